import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../common/operator-error.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/**
 * @param {import('./database.service.js').Queryable} database
 * @throws {OperatorError} When the database is unreachable or a migration is pending.
 */
export async function assertMigrationsApplied(database) {
  const { rows } = await database.query('SELECT name FROM migrations');
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => path.parse(fileName).name)
    .filter(name => !rows.some(row => row.name === name));
  if (pendingNames.length > 0) {
    throw new OperatorError(
      `Pending database migrations: ${pendingNames.join(', ')}. Run \`npm run migrate\`.`,
    );
  }
}
