import pg from 'pg';
import { SetupError } from '../scripts/setupError.mjs';
import { getDatabaseUrl } from './databaseUrls.mjs';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5000;
const INVALID_AUTHORIZATION_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

function describeConnectionError(error, { user, host, port }) {
  // pg itself raises the SASL error, which has no code, when the URL has no password.
  const isLoginError =
    error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) ||
    error.message.startsWith('SASL');
  return isLoginError
    ? `PostgreSQL at ${host}:${port} rejected the login of user "${user}". Set DATABASE_URL to postgres://USER:PASSWORD@${host}:${port}.`
    : `Cannot connect to PostgreSQL at ${host}:${port} (${error.code ?? error.message}). Start it, or set DATABASE_URL to a running server.`;
}

/** Passes a client of `databaseName` to `callback`, and disconnects afterwards. */
export async function runWithClient(databaseName, callback) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch(error => {
      throw new SetupError(describeConnectionError(error, client));
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}

function runAdminQuery(statement, values) {
  return runWithClient(MAINTENANCE_DATABASE_NAME, client =>
    client.query(statement, values),
  );
}

export async function checkDatabaseConnection() {
  await runAdminQuery('SELECT 1');
}

export async function createDatabaseIfMissing(databaseName) {
  const { rowCount } = await runAdminQuery(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount > 0) {
    return;
  }
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
  ).catch(error => {
    throw error.code === INSUFFICIENT_PRIVILEGE
      ? new SetupError(
          `Cannot create database ${databaseName}. Set DATABASE_URL to a user that has the CREATEDB privilege.`,
        )
      : error;
  });
}

export async function dropDatabase(databaseName) {
  await runAdminQuery(
    `DROP DATABASE ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
