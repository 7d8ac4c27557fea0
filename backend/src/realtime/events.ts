import { defineQuery, type Database } from '../database/query.js';
import type { ChangedResource } from './schemas.js';

export const EVENT_CHANNEL = 'alongside_events';

/** Events hold ids only, because PostgreSQL may write NOTIFY payloads to disk. */
export type RealtimeEvent =
  | { type: 'changed'; recipientId: string; resource: ChangedResource }
  | { type: 'partner'; recipientId: string }
  | { type: 'location'; recipientId: string; walkerId: string; hasLiveRoute: boolean }
  | { type: 'sessionEnded'; recipientId: string; sessionId: string };

const notifyChannel = defineQuery('notifyChannel', `SELECT pg_notify('${EVENT_CHANNEL}', $1)`);

/** Sends `event` to every server process. In a transaction, it is sent on commit. */
export async function emitEvent(database: Database, event: RealtimeEvent): Promise<void> {
  await notifyChannel(database, [JSON.stringify(event)]);
}
