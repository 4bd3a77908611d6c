import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { parseConfig } from '../../src/config/environment.js';
import { DatabaseService } from '../../src/database/database.service.js';

/** Returns the URL of `databaseName` on the server in DATABASE_URL. */
function getDatabaseUrl(databaseName) {
  const url = new URL(parseConfig(process.env).databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminStatement(statement) {
  const database = new DatabaseService({
    connectionString: getDatabaseUrl('postgres'),
  });
  try {
    await database.query(statement);
  } finally {
    await database.onApplicationShutdown();
  }
}

/** Creates a uniquely named copy of `templateName`. The database in DATABASE_URL is never opened. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `kokoden_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () =>
      runAdminStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
