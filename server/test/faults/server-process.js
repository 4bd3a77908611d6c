import supertest from 'supertest';
import { expect, onTestFinished, vi } from 'vitest';
import { startServerProcess } from '../support/processes.js';
import { RAISED_RATE_LIMIT } from '../support/report-fixtures.js';
import { SHIBUYA_TILE_KEY } from '../support/spot-fixtures.js';

/** Identifies the server process's connections in pg_stat_activity. */
export const SERVER_APPLICATION_NAME = 'server_under_test';
export const TILE_PATH = `/spots?tiles=${SHIBUYA_TILE_KEY}`;

/** Starts a server process that is killed when the current test ends. */
export async function startServer(databaseUrl, environment) {
  const server = await startServerProcess({
    ...RAISED_RATE_LIMIT,
    DATABASE_URL: databaseUrl,
    PGAPPNAME: SERVER_APPLICATION_NAME,
    ...environment,
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, http: supertest(server.url) };
}

/** Repeats `assertion` until it passes. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 10 });
}

/** Runs `callback` while every spot is locked, which keeps reports in flight. */
export function runWithSpotsLocked(database, callback) {
  return database.runTransaction(async transaction => {
    await transaction.query('SELECT FROM spots FOR UPDATE');
    await callback();
  });
}

export function waitForBlockedQueries(database, queryCount) {
  return waitUntil(async () => {
    const { rowCount } = await database.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    expect(rowCount).toBeGreaterThanOrEqual(queryCount);
  });
}
