import supertest from 'supertest';
import { inject } from 'vitest';
import { parseConfig } from '../../src/config/environment.js';
import { createApp } from '../../src/create-app.js';
import { DatabaseService } from '../../src/database/database.service.js';
import { createTemporaryDatabase } from './database-admin.js';

/**
 * Starts the application in this process, on its own migrated database.
 *
 * @param {Record<string, string>} environment Variables other than DATABASE_URL.
 */
export async function startTestApp(environment = {}) {
  const temporaryDatabase = await createTemporaryDatabase(
    inject('templateName'),
  );
  const config = parseConfig({
    ...environment,
    DATABASE_URL: temporaryDatabase.url,
  });
  const app = await createApp(config);
  await app.listen(0, '127.0.0.1');
  return {
    http: supertest(app.getHttpServer()),
    database: app.get(DatabaseService),
    databaseUrl: temporaryDatabase.url,
    dropDatabase: temporaryDatabase.drop,
    async stop() {
      await app.close();
      await temporaryDatabase.drop();
    },
  };
}
