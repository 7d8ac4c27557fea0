import type { RawData, WebSocket } from 'ws';
import type { AppContext } from '../AppContext.js';
import { findSession } from '../auth/authentication.js';
import { CLOSE_CODES } from './closeCodes.js';
import { authenticateMessageSchema } from './schemas.js';
import { sendMessage } from './SocketRegistry.js';

function parseToken(data: RawData): string | null {
  try {
    return authenticateMessageSchema.parse(JSON.parse(data.toString())).token;
  } catch {
    return null;
  }
}

/** Pings detect a dead client. React Native cannot observe pings, so it also gets a message. */
function startHeartbeat(socket: WebSocket, intervalMs: number): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, intervalMs);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}

async function authenticateSocket(
  { pool, sockets, settings }: AppContext,
  socket: WebSocket,
  token: string,
): Promise<void> {
  const session = await findSession(pool, token);
  if (session && socket.readyState === socket.OPEN) {
    sockets.add(session, socket);
  }
  // The second read detects a session whose end event arrived before the socket was registered.
  if (!session || !(await findSession(pool, token))) {
    socket.close(CLOSE_CODES.unauthorized);
  } else if (socket.readyState === socket.OPEN) {
    startHeartbeat(socket, settings.socketHeartbeatIntervalMs);
    sendMessage(socket, { type: 'ready' });
  }
}

/** Authenticates a new socket by its first message. Later messages are ignored. */
export function handleConnection(context: AppContext, socket: WebSocket): void {
  const authenticationTimer = setTimeout(
    () => socket.close(CLOSE_CODES.authenticationTimeout),
    context.settings.socketAuthenticationTimeoutMs,
  );
  socket.once('close', () => clearTimeout(authenticationTimer));

  socket.once('message', (data) => {
    clearTimeout(authenticationTimer);
    const token = parseToken(data);
    if (token === null) {
      socket.close(CLOSE_CODES.malformedMessage);
      return;
    }
    authenticateSocket(context, socket, token).catch((error: unknown) => {
      context.logger.error({ err: error }, 'Socket authentication failed');
      socket.close(CLOSE_CODES.tryAgainLater);
    });
  });
}
