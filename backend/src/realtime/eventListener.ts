import pg from 'pg';
import type { Logger } from 'pino';
import { EVENT_CHANNEL, type RealtimeEvent } from './events.js';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;

interface EventListener {
  /** Rejects if the first connection fails. A connection lost later is reopened until `stop`. */
  start(): Promise<void>;
  stop(): Promise<void>;
  isConnected(): boolean;
}

interface EventListenerOptions {
  connectionConfig: pg.ClientConfig;
  logger: Logger;
  onEvent(event: RealtimeEvent): void;
  /** Events emitted from now until the reconnection are lost. */
  onDisconnect(): void;
}

export function createEventListener(options: EventListenerOptions): EventListener {
  const { connectionConfig, logger, onEvent, onDisconnect } = options;
  let activeClient: pg.Client | null = null;
  let isStopped = false;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let probeTimer: NodeJS.Timeout | undefined;

  function handleNotification({ payload = '' }: pg.Notification): void {
    try {
      onEvent(JSON.parse(payload) as RealtimeEvent);
    } catch (error) {
      logger.error({ err: error }, `Ignored a malformed payload on ${EVENT_CHANNEL}`);
    }
  }

  function handleConnectionError(client: pg.Client, error: unknown): void {
    if (client !== activeClient) {
      return;
    }
    logger.warn({ err: error }, 'LISTEN connection lost');
    activeClient = null;
    clearInterval(probeTimer);
    void client.end();
    onDisconnect();
    scheduleReconnect();
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      reconnectTimer = setTimeout(
        () => void openConnection().catch(scheduleReconnect),
        RECONNECT_DELAY_MS,
      );
    }
  }

  async function openConnection(): Promise<void> {
    const client = new pg.Client({ ...connectionConfig, query_timeout: PROBE_INTERVAL_MS });
    const subscribeToChannel = (): Promise<unknown> => client.query(`LISTEN ${EVENT_CHANNEL}`);
    const handleError = (error: unknown): void => handleConnectionError(client, error);
    client.on('error', handleError);
    client.on('notification', handleNotification);
    try {
      await client.connect();
      await subscribeToChannel();
    } catch (error) {
      await client.end();
      throw error;
    }
    if (isStopped) {
      await client.end();
      return;
    }
    activeClient = client;
    // A half-open connection raises no error until it is written to. LISTEN is idempotent.
    probeTimer = setInterval(() => void subscribeToChannel().catch(handleError), PROBE_INTERVAL_MS);
  }

  return {
    start: openConnection,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      clearInterval(probeTimer);
      const client = activeClient;
      activeClient = null;
      await client?.end();
    },
    isConnected: () => activeClient !== null,
  };
}
