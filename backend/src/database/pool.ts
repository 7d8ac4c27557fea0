import pg from 'pg';
import type { Logger } from 'pino';

export const DEFAULT_POOL_SIZE = 10;
const DATABASE_TIMEOUT_MS = 10_000;
/** Detects a half-open connection, so it exceeds the timeouts that PostgreSQL enforces. */
const RESPONSE_TIMEOUT_MS = 12_000;

export function createPool(databaseUrl: string, logger: Logger, size = DEFAULT_POOL_SIZE): pg.Pool {
  const types = new pg.TypeOverrides();
  // By default pg parses a `date` as midnight in the server's time zone.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    types,
    keepAlive: true,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    statement_timeout: DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
  });

  // An `error` event without a listener ends the process. The pool listens only to idle clients.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}
