import { parseArgs } from 'node:util';
import { DEFAULT_SETTINGS, type Settings } from '../src/AppContext.js';
import { createSmsGatewaySender, createSmtpSender } from '../src/auth/smtpSender.js';
import { exitOnConfigError } from '../src/config/ConfigError.js';
import { createApp } from '../src/createApp.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { waitForShutdownSignal } from '../src/shutdownSignal.js';
import { createTemporaryDatabase, findOrCreateDatabase, migrateDatabase } from './databases.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { createFakePushSender } from './fakePushSender.js';
import { SMS_GATEWAY_ADDRESS, startInbox } from './inbox.js';
import { locationCountsRoute } from './locationCountsRoute.js';
import { devMiddleware, listLanAddresses, LOOPBACK_ADDRESS } from './network.js';
import { createOffsetClock } from './offsetClock.js';
import { createDevRoutes } from './routes.js';
import { seedDemoCouple } from './seed.js';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '4000' },
    throwaway: { type: 'boolean' },
    lan: { type: 'boolean' },
  },
});

const shutdownSignal = waitForShutdownSignal();
const temporaryDatabase = options.throwaway
  ? await createTemporaryDatabase().catch(exitOnConfigError)
  : null;
const database =
  temporaryDatabase ?? (await findOrCreateDatabase('alongside_dev').catch(exitOnConfigError));
await migrateDatabase(database.url);

const logger = createLogger('warn', process.stderr);
const pool = createPool(database.url, logger);
const clock = createOffsetClock();
const inbox = await startInbox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
const emailSender = createSmtpSender(inbox.smtpOptions);
const pushSender = createFakePushSender();
const purchaseVerifier = createFakePurchaseVerifier(clock);
const settings: Settings = {
  ...DEFAULT_SETTINGS,
  // Set below, once the port is bound.
  publicUrl: '',
  // Fixed, so that invite codes and locations survive a restart.
  locationKey: Buffer.alloc(32, 'development location key'),
  hashKey: Buffer.alloc(32, 'development hash key'),
};

const app = createApp(
  {
    pool,
    clock,
    logger,
    settings,
    emailSender,
    smsSender: createSmsGatewaySender(emailSender, SMS_GATEWAY_ADDRESS),
    pushSender,
    purchaseVerifiers: { appStore: purchaseVerifier },
  },
  {
    middleware: devMiddleware,
    routes: [
      ...createDevRoutes({ clock, inbox, pushSender }),
      purchaseVerifier.route,
      locationCountsRoute,
    ],
  },
);

try {
  if (!options.throwaway) {
    await seedDemoCouple(app.context);
  }
  const port = await app.listen(Number(options.port), options.lan ? '0.0.0.0' : LOOPBACK_ADDRESS);
  const [publicAddress = LOOPBACK_ADDRESS] = options.lan ? listLanAddresses() : [];
  settings.publicUrl = `http://${publicAddress}:${port}`;
  console.log(`Backend listening on http://${LOOPBACK_ADDRESS}:${port}`);
  await shutdownSignal;
} catch (error) {
  console.error(`The backend did not start. ${String(error)}`);
  process.exitCode = 1;
}

await app.close();
await Promise.all([pool.end(), inbox.close()]);
await temporaryDatabase?.drop();
