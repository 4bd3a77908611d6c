import { execFileSync } from 'node:child_process';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../support/database-admin.js';
import { runCli } from '../support/processes.js';
import { submitReports } from '../support/report-fixtures.js';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { TILE_PATH } from '../support/spot-fixtures.js';
import { startServer } from './server-process.js';

const spot = setUpReportedSpot();

const getListedSpots = async ({ http }) =>
  (await http.get(TILE_PATH)).body.tiles[0].spots;

/** Copies the database with the commands in docs/deployment.md, and returns the copy's URL. */
async function restoreFromBackup() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const archive = execFileSync('pg_dump', [
    '--format=custom',
    '--exclude-table-data=tile_versions',
    spot.testApp.databaseUrl,
  ]);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${url}`],
    { input: archive },
  );
  return url;
}

describe('a database restored from pg_dump', () => {
  it('serves the same spots', async () => {
    await spot.submitReports(3);
    const server = await startServer(await restoreFromBackup());
    expect(await getListedSpots(server)).toEqual(
      await getListedSpots(spot.testApp),
    );
  });

  it('counts the restored reports and invalidates a cached tile', async () => {
    await spot.submitReports(2);
    const server = await startServer(await restoreFromBackup());
    await getListedSpots(server);
    await submitReports(server.http, spot.id, 1);
    expect(await getListedSpots(server)).toMatchObject([{ status: 'flagged' }]);
  });

  it('resets a verified spot', async () => {
    await spot.submitReports(5);
    const url = await restoreFromBackup();
    await runCli(url, ['spots:verify', spot.id]);
    expect(await getListedSpots(await startServer(url))).toMatchObject([
      { status: 'active', reportCount: 0 },
    ]);
  });
});
