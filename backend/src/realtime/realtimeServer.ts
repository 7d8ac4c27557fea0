import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { AppContext } from '../AppContext.js';
import { CLOSE_CODES } from './closeCodes.js';
import { handleConnection } from './connection.js';
import { enqueueEvent } from './delivery.js';
import { createEventListener } from './eventListener.js';

const MAX_MESSAGE_BYTES = 1024;

interface RealtimeServer {
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Destroys the sockets that have not completed the closing handshake. */
  terminateSockets(): void;
}

export function createRealtimeServer(context: AppContext, httpServer: Server): RealtimeServer {
  const { pool, logger } = context;
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/realtime',
    maxPayload: MAX_MESSAGE_BYTES,
  });

  function closeSockets(code: number): void {
    socketServer.clients.forEach((socket) => socket.close(code));
  }

  const eventListener = createEventListener({
    connectionConfig: pool.options,
    logger,
    onEvent: (event) => enqueueEvent(context, event),
    // A lost event may be a revoke. Clients refetch when they reconnect.
    onDisconnect() {
      context.liveRouteRelay.clear();
      closeSockets(CLOSE_CODES.tryAgainLater);
    },
  });

  httpServer.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', (error) => logger.debug({ err: error }, 'Socket protocol error'));
      if (eventListener.isConnected()) {
        handleConnection(context, socket);
      } else {
        socket.close(CLOSE_CODES.tryAgainLater);
      }
    });
  });

  return {
    start: eventListener.start,
    async stop() {
      socketServer.close();
      closeSockets(CLOSE_CODES.serverShutdown);
      await eventListener.stop();
    },
    terminateSockets() {
      socketServer.clients.forEach((socket) => socket.terminate());
    },
  };
}
