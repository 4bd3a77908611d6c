import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/database/databaseAdmin.mjs';

/** Global setup step. Sets E2E_DATABASE_NAME and returns its teardown. */
export default async function createTemporaryDatabase() {
  const databaseName = `kokoden_e2e_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  process.env.E2E_DATABASE_NAME = databaseName;
  return () => dropDatabase(databaseName);
}
