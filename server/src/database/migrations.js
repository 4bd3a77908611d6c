import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { translateDatabaseError } from './database-errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw translateDatabaseError(error, databaseUrl);
  }
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    await client.end();
  }
}
