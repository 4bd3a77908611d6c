import { readSampleSpots } from '../samples/dataFiles.mjs';
import { runCommand } from '../scripts/runCommand.mjs';
import { runWithClient } from './databaseAdmin.mjs';
import { getDatabaseUrl } from './databaseUrls.mjs';
import { insertSpots } from './insertSpots.mjs';

async function isTableEmpty(client, tableName) {
  const { rowCount } = await client.query(
    `SELECT FROM ${client.escapeIdentifier(tableName)} LIMIT 1`,
  );
  return rowCount === 0;
}

/**
 * Migrates `databaseName` with the built server. Loads the gazetteer if the database has no places,
 * and the samples if it has no spots.
 */
export async function prepareDatabase(databaseName) {
  const runServerCommand = command =>
    runCommand(`npm run cli --silent --prefix server -- ${command}`, {
      DATABASE_URL: getDatabaseUrl(databaseName),
    });

  runServerCommand('migrate');
  await runWithClient(databaseName, async client => {
    if (await isTableEmpty(client, 'places')) {
      console.log(`${databaseName} has no places. Loading the gazetteer.`);
      runServerCommand('places:import');
    }
    if (await isTableEmpty(client, 'spots')) {
      const spots = readSampleSpots();
      await insertSpots(client, spots);
      console.log(
        `${databaseName} had no spots. Loaded ${spots.length} fictional sample spots.`,
      );
    } else {
      console.log(`${databaseName} already has spots. Loaded no samples.`);
    }
  });
}
