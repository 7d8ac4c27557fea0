import {
  createTemporaryDatabase,
  exitIfDatabaseUnreachable,
  migrateDatabase,
} from '../../dev/databases.js';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const template = await createTemporaryDatabase().catch(exitIfDatabaseUnreachable);
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
