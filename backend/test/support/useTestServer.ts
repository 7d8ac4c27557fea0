import { randomBytes } from 'node:crypto';
import { levels } from 'pino';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { deleteAllRows } from '../../dev/databases.js';
import { DEFAULT_SETTINGS } from '../../src/AppContext.js';
import { createApp } from '../../src/createApp.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';
import { createTestDatabase } from './database.js';

export const START_TIME = '2026-03-10T12:00:00.000Z';

/** Returns a clock that stands at `START_TIME` until it is moved. */
function createFakeClock() {
  let timeMs = Date.parse(START_TIME);
  return {
    getDate: () => new Date(timeMs),
    advance(durationMs) {
      timeMs += durationMs;
    },
    setDate(date) {
      timeMs = new Date(date).getTime();
    },
  };
}

function createRecordingSender(messages, result?) {
  return {
    async send(message) {
      messages.push(message);
      return result;
    },
  };
}

/** A 500 response does not state its cause. */
function printServerErrors(logLines) {
  for (const line of logLines.filter((text) => JSON.parse(text).level >= levels.values.error)) {
    console.error(line);
  }
}

/**
 * Gives the test file its own database, and each test a new app on empty tables.
 * `overrides` replaces dependencies and single settings. As a function, it is called per test.
 */
export function useTestServer(overrides = {}) {
  const server = {};
  let database;
  let dependencies;
  let apps;

  async function startApp() {
    const app = createApp(dependencies);
    apps.add(app);
    const url = `http://127.0.0.1:${await app.listen(0, '127.0.0.1')}`;
    return {
      url,
      context: app.context,
      anonymous: supertest.agent(url),
      async close() {
        apps.delete(app);
        await app.close();
      },
    };
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    server.databaseUrl = database.url;
    server.pool = createPool(database.url, createLogger('silent'));
    server.startPeer = startApp;
  });

  beforeEach(async ({ onTestFailed }) => {
    onTestFailed(() => printServerErrors(server.logLines));
    await deleteAllRows(server.pool);
    apps = new Set();
    Object.assign(server, { logLines: [], emails: [], smsMessages: [], pushMessages: [] });
    const { settings, ...replacements } = typeof overrides === 'function' ? overrides() : overrides;
    dependencies = {
      pool: server.pool,
      clock: createFakeClock(),
      logger: createLogger('debug', { write: (line) => server.logLines.push(line) }),
      emailSender: createRecordingSender(server.emails),
      smsSender: createRecordingSender(server.smsMessages),
      pushSender: createRecordingSender(server.pushMessages, 'sent'),
      purchaseVerifiers: {},
      settings: {
        ...DEFAULT_SETTINGS,
        publicUrl: 'https://api.alongside.test',
        locationKey: randomBytes(32),
        hashKey: randomBytes(32),
        ...settings,
      },
      ...replacements,
    };
    Object.assign(server, { clock: dependencies.clock }, await startApp());
  });

  afterEach(() => Promise.all([...apps].map((app) => app.close())));

  afterAll(async () => {
    await server.pool.end();
    await database.drop();
  });

  return server;
}
