import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createPool } from '../../src/database/pool.js';
import { runTransaction } from '../../src/database/transaction.js';
import { createLogger } from '../../src/logger.js';

let pool;

beforeEach(() => {
  pool = createPool(process.env.DATABASE_URL, createLogger('silent'), 1);
});

afterEach(async () => {
  vi.useRealTimers();
  await pool.end();
});

it('discards a connection that stops responding in a transaction', async () => {
  const transaction = runTransaction(pool, async (client) => {
    // A failover leaves the socket open without delivering a response.
    client.connection.stream.pause();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }).setTimerTickMode('nextTimerAsync');
    await client.query('SELECT 1');
  });

  await expect(transaction).rejects.toThrow('Query read timeout');
  expect(pool.totalCount).toBe(0);
});
