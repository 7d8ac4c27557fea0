import type { ClientBase, Pool, QueryResultRow } from 'pg';

/** The pool, or the client of a transaction. */
export type Database = Pool | ClientBase;

export type Query<Row> = (database: Database, values?: unknown[]) => Promise<Row[]>;

/** Defines a statement that each connection prepares once. `name` must be unique in the server. */
export function defineQuery<Row extends QueryResultRow = never>(
  name: string,
  text: string,
): Query<Row> {
  return async (database, values = []) => {
    const result = await database.query<Row>({ name, text, values });
    return result.rows;
  };
}

/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
