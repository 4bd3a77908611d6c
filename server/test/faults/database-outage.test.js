import { describe, expect, it } from 'vitest';
import {
  runWithSpotsLocked,
  waitForBlockedQueries,
} from '../support/database-locks.js';
import { createReport, postReport } from '../support/report-fixtures.js';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { TILE_PATH } from '../support/spot-fixtures.js';
import { waitUntil } from '../support/wait-until.js';
import { startDatabaseProxy } from './database-proxy.js';
import { SERVER_APPLICATION_NAME, startServer } from './server-process.js';

const spot = setUpReportedSpot();

const terminateServerConnections = () =>
  spot.testApp.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [SERVER_APPLICATION_NAME],
  );

const getReadStatus = async ({ http }) => (await http.get(TILE_PATH)).status;
const getReportStatus = async ({ http }) =>
  (await postReport(http, createReport(spot.id))).status;
const getStatuses = server =>
  Promise.all([getReadStatus(server), getReportStatus(server)]);
const waitForRecovery = server =>
  waitUntil(async () => expect(await getStatuses(server)).toEqual([200, 201]));

describe('terminated database connections', () => {
  it('give 503 under load, and the process recovers', async () => {
    const server = await startServer(spot.testApp.databaseUrl);
    const statuses = [];
    await waitUntil(async () => {
      const batches = Array.from({ length: 10 }, () => getStatuses(server));
      await Promise.race(batches);
      await terminateServerConnections();
      statuses.push(...(await Promise.all(batches)).flat());
      expect(statuses.filter(status => status === 503).length).toBeGreaterThan(
        30,
      );
    });
    expect([200, 201, 503]).toEqual(expect.arrayContaining(statuses));
    await waitForRecovery(server);
  });

  it('store nothing of a report in flight', async () => {
    const { database, databaseUrl } = spot.testApp;
    const server = await startServer(databaseUrl);
    await runWithSpotsLocked(database, async () => {
      const statusPromise = getReportStatus(server);
      await waitForBlockedQueries(database, 1);
      await terminateServerConnections();
      expect(await statusPromise).toBe(503);
    });
    expect(await spot.getStoredReports()).toEqual([]);
  });
});

describe('a network fault between the server and the database', () => {
  it.each(['closeConnections', 'stallConnections'])(
    'gives 503 during %s, and the process recovers',
    async faultName => {
      const proxy = await startDatabaseProxy(spot.testApp.databaseUrl);
      const server = await startServer(proxy.url);
      proxy[faultName]();
      expect(await getStatuses(server)).toEqual([503, 503]);
      proxy.restoreService();
      await waitForRecovery(server);
    },
  );
});

describe('a database that cannot write', () => {
  it('serves reads and answers reports with 503 when it is read-only', async () => {
    const server = await startServer(spot.testApp.databaseUrl, {
      PGOPTIONS: '-c default_transaction_read_only=on',
    });
    expect(await getStatuses(server)).toEqual([200, 503]);
  });

  it('serves reads while more reports wait for a lock than the pool has connections', async () => {
    const { database, databaseUrl } = spot.testApp;
    const server = await startServer(databaseUrl);
    let statusPromises;
    await runWithSpotsLocked(database, async () => {
      statusPromises = Array.from({ length: 20 }, () =>
        getReportStatus(server),
      );
      await waitForBlockedQueries(database, 5);
      expect(await getReadStatus(server)).toBe(200);
    });
    await Promise.all(statusPromises);
  });
});
