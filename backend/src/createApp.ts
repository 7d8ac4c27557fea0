import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createAppContext, type AppContext, type Dependencies } from './AppContext.js';
import { createExpressApp } from './http/expressApp.js';
import { createHttpServer } from './http/httpServer.js';
import type { Route } from './http/route.js';
import { createRealtimeServer } from './realtime/realtimeServer.js';
import { routes } from './routes.js';
import { scheduleSweeps } from './sweeps.js';

const IDLE_CHECK_INTERVAL_MS = 50;

/** What an entry point mounts in addition to the API. */
interface AppExtensions {
  middleware?: RequestHandler[];
  routes?: Route[];
}

export interface App {
  context: AppContext;
  /** Resolves with the bound port. Port 0 selects a free one. */
  listen(port: number, host?: string): Promise<number>;
  /** Completes requests and background tasks in progress. The caller then ends the pool. */
  close(): Promise<void>;
}

export function createApp(dependencies: Dependencies, extensions: AppExtensions = {}): App {
  const context = createAppContext(dependencies);
  const httpServer = createHttpServer(
    createExpressApp(
      context,
      [...routes, ...(extensions.routes ?? [])],
      extensions.middleware ?? [],
    ),
  );
  const realtimeServer = createRealtimeServer(context, httpServer);
  const stopSweeps = scheduleSweeps(context);

  async function closeConnections(): Promise<void> {
    // `close` ends only the keep-alive connections that are idle when it is called.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => {
      httpServer.closeAllConnections();
      realtimeServer.terminateSockets();
    }, context.settings.shutdownTimeoutMs);
    await Promise.all([once(httpServer.close(), 'close'), realtimeServer.stop()]);
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return {
    context,
    async listen(port, host) {
      await realtimeServer.start();
      await once(httpServer.listen(port, host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      stopSweeps();
      await closeConnections();
      await context.tasks.waitUntilIdle();
    },
  };
}
