import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { OperatorError } from '../common/operator-error.js';
import { translateDatabaseError } from './database-errors.js';
import { MIGRATIONS_DIRECTORY } from './migration-status.js';

const CONNECTION_TIMEOUT_MS = 10_000;

async function connectClient(databaseUrl) {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw translateDatabaseError(error, databaseUrl);
  }
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Several hosts may run `npm run migrate` at once during a deployment.
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } catch (error) {
    // node-pg-migrate appends a stack trace to some messages.
    const [firstLine] = error.message.split('\n');
    throw new OperatorError(`No migration was applied: ${firstLine}`, {
      cause: error,
    });
  } finally {
    await client.end();
  }
}
