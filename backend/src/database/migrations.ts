import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import type { Database } from './query.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
/** The default of node-pg-migrate, which `npm run migrate` uses. */
export const MIGRATIONS_TABLE = 'pgmigrations';
const UNDEFINED_TABLE_CODE = '42P01';

/** Returns the file names of the migrations that have not been applied. */
export async function listPendingMigrations(database: Database): Promise<string[]> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql'));
  try {
    const { rows } = await database.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return fileNames.filter((fileName) => !rows.some(({ name }) => fileName === `${name}.sql`));
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) {
      return fileNames;
    }
    throw error;
  }
}
