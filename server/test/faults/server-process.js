import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { startServerProcess } from '../support/processes.js';
import { RAISED_RATE_LIMIT } from '../support/report-fixtures.js';

/** Identifies the server process's connections in pg_stat_activity. */
export const SERVER_APPLICATION_NAME = 'server_under_test';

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
