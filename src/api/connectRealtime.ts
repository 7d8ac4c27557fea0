import { calculateBackoffMs } from './backoff';
import type { ApiSchemas } from './types';

export type RealtimeMessage = ApiSchemas['RealtimeMessage'];

const SESSION_ENDED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 10_000;
/** Longer than the server's heartbeat interval, with a margin for a slow network. */
const HEARTBEAT_TIMEOUT_MS = 45_000;
const MAX_RECONNECT_DELAY_MS = 15_000;

interface RealtimeOptions {
  token: string;
  openSocket(): WebSocket;
  onMessage(message: RealtimeMessage): void;
  /** `failureCount` is the number of connections lost since the last `ready` message. */
  onDisconnect(failureCount: number): void;
  onSessionEnd(): void;
}

/** Keeps an authenticated WebSocket open until the session ends or the returned function is called. */
export function connectRealtime(options: RealtimeOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    // A dead connection reports its close late or never, so the handlers are detached first.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    restartTimer(openConnection, calculateBackoffMs(failureCount, MAX_RECONNECT_DELAY_MS));
    options.onDisconnect(failureCount);
  }

  function openConnection(): void {
    socket = options.openSocket();
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket.onopen = () =>
      socket?.send(JSON.stringify({ type: 'authenticate', token: options.token }));
    socket.onmessage = (event) => {
      const message = JSON.parse(event.data) as RealtimeMessage;
      if (message.type === 'ready') failureCount = 0;
      restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
      options.onMessage(message);
    };
    socket.onclose = (event) => {
      if (event.code !== SESSION_ENDED_CLOSE_CODE) return scheduleReconnect();
      closeSocket();
      options.onSessionEnd();
    };
  }

  openConnection();
  return closeSocket;
}
