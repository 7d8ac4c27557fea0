import { inject } from 'vitest';
import { createTemporaryDatabase, listTableNames } from '../../dev/databases.js';

/** Creates a migrated, empty database and returns `{name, url, drop}`. */
export function createTestDatabase() {
  return createTemporaryDatabase(inject('templateDatabaseName'));
}

/** Returns the names of the tables in which any row, cast to text, contains `text`. */
export async function findTablesContaining(pool, text) {
  const tableNames = [];
  for (const tableName of await listTableNames(pool)) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${tableName} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}
