import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { EmailSender, SmsSender } from './auth/senders.js';
import type { Clock } from './Clock.js';
import type { PurchaseVerifiers } from './entitlements/PurchaseVerifier.js';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter.js';
import { createLiveRouteRelay, type LiveRouteRelay } from './location/liveRouteRelay.js';
import { createNotifier, type Notifier } from './push/Notifier.js';
import type { PushSender } from './push/PushSender.js';
import { createSocketRegistry, type SocketRegistry } from './realtime/SocketRegistry.js';
import { createTaskQueue, type TaskQueue } from './TaskQueue.js';

export interface Settings {
  /** The URL at which phones reach the server. Sign-in links start with it. */
  publicUrl: string;
  /** The AES-256 key that encrypts coordinates. */
  locationKey: Buffer;
  /** The HMAC key that hashes codes and rate limit subjects. */
  hashKey: Buffer;
  /** The number of reverse proxies that append to `X-Forwarded-For`. */
  trustedProxyCount: number;
  socketAuthenticationTimeoutMs: number;
  socketHeartbeatIntervalMs: number;
  sweepIntervalMs: number;
  shutdownTimeoutMs: number;
}

export const DEFAULT_SETTINGS = {
  trustedProxyCount: 0,
  socketAuthenticationTimeoutMs: 10_000,
  socketHeartbeatIntervalMs: 25_000,
  sweepIntervalMs: 60_000,
  shutdownTimeoutMs: 10_000,
} satisfies Partial<Settings>;

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  emailSender: EmailSender;
  /** Null disables phone sign-in. */
  smsSender: SmsSender | null;
  pushSender: PushSender;
  purchaseVerifiers: PurchaseVerifiers;
}

/** The dependencies, and the in-memory state of one server process. */
export interface AppContext extends Dependencies {
  tasks: TaskQueue;
  sockets: SocketRegistry;
  rateLimiter: RateLimiter;
  notifier: Notifier;
  liveRouteRelay: LiveRouteRelay;
}

export function createAppContext(dependencies: Dependencies): AppContext {
  const tasks = createTaskQueue(dependencies.logger);
  return {
    ...dependencies,
    tasks,
    sockets: createSocketRegistry(),
    liveRouteRelay: createLiveRouteRelay(),
    rateLimiter: createRateLimiter(dependencies.pool, dependencies.settings.hashKey),
    notifier: createNotifier(dependencies.pool, dependencies.pushSender, tasks),
  };
}
