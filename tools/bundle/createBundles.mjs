/** Writes each platform's release bundle and its Hermes bytecode to build/<platform>/. */
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
const DEVELOPMENT_DIRECTORY = path.join(PROJECT_ROOT, 'dev', path.sep);
const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const cliPath = createRequire(import.meta.url).resolve('react-native/cli.js');
// The bytecode version must match the runtime, so the compiler is React Native's own dependency.
const hermescPath = createRequire(cliPath).resolve(
  `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
);

function runCommand(command, args) {
  const { error, status } = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw (
      error ??
      new Error(`${command} ${args.join(' ')} exited with status ${status}.`)
    );
  }
}

function assertNoDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source =>
    source.startsWith(DEVELOPMENT_DIRECTORY),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists modules from dev/: ${developmentSources.join(', ')}`,
    );
  }
}

function createBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    cliPath,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(PROJECT_ROOT, bytecodePath)}: ${megabytes} MB`);
}

try {
  PLATFORMS.forEach(createBundle);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
