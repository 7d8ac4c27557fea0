import { createTemporaryDatabase, migrateDatabase } from '../../dev/databases.js';
import { exitOnConfigError } from '../../src/config/ConfigError.js';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const template = await createTemporaryDatabase().catch(exitOnConfigError);
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
