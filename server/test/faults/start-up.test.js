import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../support/database-admin.js';
import { spawnServer } from '../support/processes.js';
import { startTestApp } from '../support/test-app.js';
import { startDatabaseProxy } from './database-proxy.js';
import { startServer } from './server-process.js';

/** Asserts that the server exits with status 1 and one line on standard error, and returns that line. */
async function getStartupError(environment) {
  const { child, result } = spawnServer(environment);
  onTestFinished(() => child.kill('SIGKILL'));
  const { exitCode, stdout, stderr } = await result;
  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  expect(stderr).toMatch(/^.+\n$/);
  return stderr;
}

async function createMigratedDatabase() {
  const testApp = await startTestApp();
  onTestFinished(testApp.stop);
  return testApp;
}

describe('a server that cannot start', () => {
  it('names a missing DATABASE_URL', async () => {
    expect(await getStartupError({ DATABASE_URL: '' })).toContain(
      'DATABASE_URL must be set',
    );
  });

  it("names an unreachable database's address, without the password", async () => {
    const { databaseUrl } = await createMigratedDatabase();
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.closeConnections();
    const url = new URL(proxy.url);
    url.password = 'secret-password';

    const message = await getStartupError({ DATABASE_URL: url.href });
    expect(message).toContain(`Cannot use PostgreSQL at ${url.host}`);
    expect(message).not.toContain(url.password);
  });

  it('names a certificate file that does not exist', async () => {
    const url = new URL((await createMigratedDatabase()).databaseUrl);
    url.searchParams.set('sslrootcert', 'missing.pem');

    expect(await getStartupError({ DATABASE_URL: url.href })).toContain(
      'missing.pem',
    );
  });

  it('says to create a database that does not exist', async () => {
    const { url, drop } = await createTemporaryDatabase();
    await drop();
    expect(await getStartupError({ DATABASE_URL: url })).toContain(
      'Create the database',
    );
  });

  it('says to migrate an empty database', async () => {
    const { url, drop } = await createTemporaryDatabase();
    onTestFinished(drop);
    expect(await getStartupError({ DATABASE_URL: url })).toContain(
      'Run `npm run migrate`.',
    );
  });

  it('names a pending migration', async () => {
    const { database, databaseUrl } = await createMigratedDatabase();
    await database.query(`DELETE FROM migrations WHERE name = '0002_reports'`);
    expect(await getStartupError({ DATABASE_URL: databaseUrl })).toContain(
      '0002_reports. Run `npm run migrate`.',
    );
  });

  it('names a port that is in use', async () => {
    const { databaseUrl } = await createMigratedDatabase();
    const { port } = new URL((await startServer(databaseUrl)).url);
    expect(
      await getStartupError({ DATABASE_URL: databaseUrl, PORT: port }),
    ).toContain(
      `Cannot use port ${port} (listen EADDRINUSE: address already in use`,
    );
  });
});
