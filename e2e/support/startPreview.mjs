import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

const CONFIG_FILE = fileURLToPath(
  new URL('../../dev/preview/vite.config.mjs', import.meta.url),
);

/**
 * Global setup step. Sets E2E_PREVIEW_URL and returns its teardown.
 * It serves a build, because Vite's dev server reloads the page when a file changes.
 */
export default async function startPreview() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kokoden-preview-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true }));

  process.env.API_URL = process.env.E2E_API_URL;
  const viteConfig = {
    configFile: CONFIG_FILE,
    logLevel: 'error',
    // Without minification, the stack trace of a page error names the app's functions.
    build: { outDir: outputDirectory, minify: false },
    preview: { port: 0 },
  };
  await build(viteConfig);
  const server = await preview(viteConfig);
  process.env.E2E_PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
