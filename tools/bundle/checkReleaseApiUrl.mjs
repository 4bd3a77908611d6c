/**
 * Prints the API URL that a release bundle would contain, and fails unless it
 * uses HTTPS. Gradle and Xcode run this from the project root.
 */
import { transformSync } from '@babel/core';

/** Runs the Babel plugin itself, so that .env files have the same precedence as in the bundle. */
function readReleaseApiUrl() {
  process.env.NODE_ENV = 'production';
  const { ast } = transformSync(
    "import { KOKODEN_API_URL } from '@env'; export default KOKODEN_API_URL;",
    {
      ast: true,
      configFile: false,
      plugins: [['module:react-native-dotenv', { quiet: true }]],
    },
  );
  return ast.program.body[0].declaration.value ?? '';
}

const apiUrl = readReleaseApiUrl();
if (apiUrl.startsWith('https://') && URL.canParse(apiUrl)) {
  console.log(apiUrl);
} else {
  // Xcode lists lines with the "error:" prefix as build errors.
  console.error(
    `error: A release build needs an https:// URL in KOKODEN_API_URL, but its value is "${apiUrl}". Set it in .env.production. See docs/building.md.`,
  );
  process.exitCode = 1;
}
