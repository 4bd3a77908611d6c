import { applyMigrations } from '../../src/database/migrations.js';
import { createTemporaryDatabase } from './database-admin.js';

/** Migrates one template database, which every test file clones. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  await applyMigrations(template.url);
  project.provide('templateName', template.name);
  return template.drop;
}
