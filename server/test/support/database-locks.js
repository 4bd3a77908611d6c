import { expect } from 'vitest';
import { waitUntil } from './wait-until.js';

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
