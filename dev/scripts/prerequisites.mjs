import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import which from 'which';
import { SetupError } from './setupError.mjs';

const CHROMIUM_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

// On macOS, a port that is bound on one of these addresses can still be bound on the others.
const LISTEN_ADDRESSES = ['127.0.0.1', '::1', '0.0.0.0', '::'];

/** npm runs every script in the project's root, so the path is relative to that. */
export function checkServerPackages() {
  if (!existsSync('server/node_modules/.package-lock.json')) {
    throw new SetupError(
      "The server's packages are not installed. Run `npm ci --prefix server`.",
    );
  }
}

export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_CANDIDATES)
    .map(candidate => which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** @param {string} settingName The environment variable or option that selects `port`. */
export async function checkPortIsFree(port, settingName) {
  for (const address of LISTEN_ADDRESSES) {
    const server = createServer();
    try {
      await once(server.listen(port, address), 'listening');
      await once(server.close(), 'close');
    } catch (error) {
      if (error.code === 'EADDRINUSE') {
        throw new SetupError(
          `Port ${port} is in use. Stop the process that uses it, or set ${settingName} to another port.`,
        );
      }
      if (error.code === 'ERR_SOCKET_BAD_PORT') {
        throw new SetupError(`${settingName} must be a port number.`);
      }
      // Any other error, such as that of a host without IPv6, does not mean that the port is in use.
    }
  }
}
