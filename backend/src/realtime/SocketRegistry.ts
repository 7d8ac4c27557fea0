import type { WebSocket } from 'ws';
import type { Session } from '../auth/authentication.js';
import { CLOSE_CODES } from './closeCodes.js';
import type { RealtimeMessage } from './schemas.js';

export const MAX_SOCKETS_PER_USER = 4;
const MAX_BUFFERED_BYTES = 256 * 1024;

/** The authenticated sockets of this process. */
export interface SocketRegistry {
  add(session: Session, socket: WebSocket): void;
  has(userId: string): boolean;
  send(userId: string, message: RealtimeMessage): void;
  closeSession(session: Session): void;
  closeUser(userId: string, code: number): void;
}

interface Connection {
  sessionId: string;
  socket: WebSocket;
}

/** Sends `message`, or terminates a socket whose client has stopped reading. */
export function sendMessage(socket: WebSocket, message: RealtimeMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(message));
  }
}

export function createSocketRegistry(): SocketRegistry {
  const connectionsByUserId = new Map<string, Connection[]>();

  function getConnections(userId: string): Connection[] {
    return connectionsByUserId.get(userId) ?? [];
  }

  function removeSocket(userId: string, socket: WebSocket): void {
    const remaining = getConnections(userId).filter((connection) => connection.socket !== socket);
    if (remaining.length === 0) {
      connectionsByUserId.delete(userId);
    } else {
      connectionsByUserId.set(userId, remaining);
    }
  }

  return {
    add({ userId, sessionId }, socket) {
      const connections = [...getConnections(userId), { sessionId, socket }];
      if (connections.length > MAX_SOCKETS_PER_USER) {
        connections.shift()?.socket.close(CLOSE_CODES.tooManySockets);
      }
      connectionsByUserId.set(userId, connections);
      socket.once('close', () => removeSocket(userId, socket));
    },
    has: (userId) => connectionsByUserId.has(userId),
    send(userId, message) {
      getConnections(userId).forEach(({ socket }) => sendMessage(socket, message));
    },
    closeSession({ userId, sessionId }) {
      getConnections(userId)
        .filter((connection) => connection.sessionId === sessionId)
        .forEach(({ socket }) => socket.close(CLOSE_CODES.unauthorized));
    },
    closeUser(userId, code) {
      getConnections(userId).forEach(({ socket }) => socket.close(code));
    },
  };
}
