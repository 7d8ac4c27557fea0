import type { Pool } from 'pg';
import { systemClock } from './Clock.js';
import { loadConfig } from './config/config.js';
import { ConfigError, exitOnConfigError, throwConnectionError } from './config/ConfigError.js';
import { createApp } from './createApp.js';
import { listPendingMigrations } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { waitForShutdownSignal } from './shutdownSignal.js';

async function assertMigrated(pool: Pool): Promise<void> {
  const [pendingMigration] = await listPendingMigrations(pool).catch(throwConnectionError);
  if (pendingMigration) {
    throw new ConfigError(
      `The database at DATABASE_URL lacks migration ${pendingMigration}. Run: npm run migrate`,
    );
  }
}

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger, config.poolSize);
  await assertMigrated(pool);

  const app = createApp({ ...config.dependencies, pool, logger, clock: systemClock });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: await app.listen(config.port, config.host) }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server shutting down');
  await app.close();
  await pool.end();
}

await runServer().catch(exitOnConfigError);
// An idle APNs connection would keep the process alive.
process.exit(0);
