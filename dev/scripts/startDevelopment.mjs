import { concurrently } from 'concurrently';
import { createDatabaseIfMissing } from '../database/databaseAdmin.mjs';
import {
  getDatabaseUrl,
  getDevelopmentDatabaseName,
} from '../database/databaseUrls.mjs';
import { prepareDatabase } from '../database/prepareDatabase.mjs';
import { checkPortIsFree, checkServerPackages } from './prerequisites.mjs';
import { runCommand } from './runCommand.mjs';
import { exitWithError } from './setupError.mjs';

async function getCheckedPort(variableName, defaultPort) {
  const port = Number(process.env[variableName] || defaultPort);
  await checkPortIsFree(port, variableName);
  return port;
}

async function startDevelopment() {
  checkServerPackages();
  const apiPort = await getCheckedPort('PORT', 3000);
  const metroPort = await getCheckedPort('RCT_METRO_PORT', 8081);
  const previewPort = await getCheckedPort('PREVIEW_PORT', 5173);
  const databaseName = getDevelopmentDatabaseName();
  await createDatabaseIfMissing(databaseName);

  runCommand('npm run build --silent --prefix server');
  await prepareDatabase(databaseName);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'npm start --silent --prefix server',
        env: { DATABASE_URL: getDatabaseUrl(databaseName), PORT: apiPort },
      },
      { name: 'metro', command: `npm start --silent -- --port ${metroPort}` },
      {
        name: 'preview',
        command: `npm run preview --silent -- --port ${previewPort}`,
        env: { API_URL: `http://127.0.0.1:${apiPort}` },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  // concurrently has already printed each process's exit code.
  await result.catch(() => process.exit(1));
}

await startDevelopment().catch(exitWithError);
