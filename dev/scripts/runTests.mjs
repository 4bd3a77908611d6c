import { checkDatabaseConnection } from '../database/databaseAdmin.mjs';
import {
  getDatabaseUrl,
  getDevelopmentDatabaseName,
} from '../database/databaseUrls.mjs';
import { checkServerPackages, findChromium } from './prerequisites.mjs';
import { runCommand } from './runCommand.mjs';
import { exitWithError } from './setupError.mjs';

async function runTests() {
  checkServerPackages();
  findChromium();
  await checkDatabaseConnection();

  runCommand('npm run lint');
  runCommand('npm run format:check');
  runCommand('npm run generate:api:check');
  runCommand('npm run test:app');
  // The server's tests read only the address and the login, and create their own databases.
  runCommand('npm test --prefix server', {
    DATABASE_URL: getDatabaseUrl(getDevelopmentDatabaseName()),
  });
  runCommand('npm run test:e2e');
}

await runTests().catch(exitWithError);
