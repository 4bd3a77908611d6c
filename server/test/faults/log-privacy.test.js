import { describe, expect, it } from 'vitest';
import { createReport, postReport } from '../support/report-fixtures.js';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { SHIBUYA_TILE_KEY, TILE_PATH } from '../support/spot-fixtures.js';
import { startDatabaseProxy } from './database-proxy.js';
import { startServer } from './server-process.js';

const CLIENT_ADDRESS = '192.0.2.77';
const SEARCH_TEXT = 'Kichijoji';
const COMMENT = 'A private comment';
const DEVICE_TOKEN = 'feedc0de-0000-4000-8000-000000000000';
const PRIVATE_DATA = new RegExp(
  [CLIENT_ADDRESS, SHIBUYA_TILE_KEY, SEARCH_TEXT, COMMENT, DEVICE_TOKEN].join(
    '|',
  ),
  'i',
);
const ENVIRONMENT = {
  TRUSTED_PROXIES: '127.0.0.1',
  REPORT_RATE_LIMIT_PER_HOUR: '3',
};

const spot = setUpReportedSpot();

/** Sends private data in valid, invalid and rate-limited requests, and returns all that the server printed. */
async function collectLog({ http, stop }) {
  const paths = [
    TILE_PATH,
    `${TILE_PATH},`,
    `/places?q=${SEARCH_TEXT}`,
    `/${SEARCH_TEXT}`,
    `/${SEARCH_TEXT}%`,
  ];
  for (const path of paths) {
    await http.get(path).set('x-forwarded-for', CLIENT_ADDRESS);
  }
  for (const reason of ['no_outlet', 'no_outlet', 'invalid', 'no_outlet']) {
    const report = createReport(spot.id, {
      reason,
      comment: COMMENT,
      deviceToken: DEVICE_TOKEN,
    });
    await postReport(http, report).set('x-forwarded-for', CLIENT_ADDRESS);
  }
  const { stdout, stderr } = await stop();
  return stdout + stderr;
}

describe("the server's log has no address, tile key, search text, comment or token", () => {
  it('in normal operation', async () => {
    const log = await collectLog(
      await startServer(spot.testApp.databaseUrl, ENVIRONMENT),
    );
    expect(log).not.toMatch(PRIVATE_DATA);
  });

  it('while the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(spot.testApp.databaseUrl);
    const server = await startServer(proxy.url, ENVIRONMENT);
    proxy.closeConnections();
    const log = await collectLog(server);
    expect(log).toContain('Cannot use PostgreSQL');
    expect(log).not.toMatch(PRIVATE_DATA);
  });

  it('after an unexpected error whose message quotes the input', async () => {
    const { database, databaseUrl } = spot.testApp;
    await database.query(
      'ALTER TABLE reports ADD CONSTRAINT failing_cast CHECK (comment::integer > 0)',
    );
    const log = await collectLog(await startServer(databaseUrl, ENVIRONMENT));
    await database.query('ALTER TABLE reports DROP CONSTRAINT failing_cast');
    expect(log).toContain('insertReport');
    expect(log).not.toMatch(PRIVATE_DATA);
  });
});
