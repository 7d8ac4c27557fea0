import { expect } from 'vitest';

/** Blocks every write to the table, and returns the function that releases the lock. */
export async function lockTable(pool, tableName) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE`);
  return async () => {
    await client.query('ROLLBACK');
    client.release();
  };
}

async function listBlockedBackendIds(pool) {
  const { rows } = await pool.query(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.map((row) => row.pid);
}

export async function waitForBlockedQueries(pool, expectedCount) {
  await expect.poll(() => listBlockedBackendIds(pool)).toHaveLength(expectedCount);
}
