import { inject } from 'vitest';
import { createTemporaryDatabase, listTableNames } from '../../dev/databases.js';

/** Creates a migrated, empty database and returns `{name, url, drop}`. */
export function createTestDatabase() {
  return createTemporaryDatabase(inject('templateDatabaseName'));
}

/** Returns the rows of every table in the catalogue as text, by table name. */
export async function dumpTables(pool) {
  const contents = {};
  for (const tableName of await listTableNames(pool)) {
    const { rows } = await pool.query(`SELECT record::text FROM ${tableName} AS record ORDER BY 1`);
    contents[tableName] = rows.map(({ record }) => record).join('\n');
  }
  return contents;
}

export async function findTablesContaining(pool, text) {
  const contents = await dumpTables(pool);
  return Object.keys(contents).filter((tableName) => contents[tableName].includes(text));
}
