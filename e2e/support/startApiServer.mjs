import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { getDatabaseUrl } from '../../dev/database/databaseUrls.mjs';
import { prepareDatabase } from '../../dev/database/prepareDatabase.mjs';
import { checkServerPackages } from '../../dev/scripts/prerequisites.mjs';
import { runCommand } from '../../dev/scripts/runCommand.mjs';

const SERVER_DIRECTORY = new URL('../../server', import.meta.url);

/** Resolves to the URL that the server logs when it listens, and prints its later log lines. */
function waitUntilListening(serverProcess) {
  return new Promise((resolve, reject) => {
    const logLines = createInterface({ input: serverProcess.stdout });
    logLines.on('line', line => {
      const match = /Listening on (http:[^"]+)/.exec(line);
      if (match) {
        logLines.on('line', console.log);
        resolve(match[1]);
      }
    });
    serverProcess.on('exit', exitCode =>
      reject(new Error(`The server exited with code ${exitCode}.`)),
    );
  });
}

/** Global setup step. Fills the database, sets E2E_API_URL and returns its teardown. */
export default async function startApiServer() {
  checkServerPackages();
  runCommand('npm run build --silent --prefix server');
  await prepareDatabase(process.env.E2E_DATABASE_NAME);

  const serverProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(process.env.E2E_DATABASE_NAME),
      PORT: '0',
      // Every test's reports come from one IP address.
      REPORT_RATE_LIMIT_PER_HOUR: '100000',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  process.env.E2E_API_URL = await waitUntilListening(serverProcess);

  return async () => {
    serverProcess.kill();
    await exitPromise;
  };
}
