import { defineQuery, getOnlyRow, type Database } from '../database/query.js';
import type { Membership } from '../pairings/queries.js';
import { MAX_UNREAD_COUNT, type EncouragementKind } from './schemas.js';

export interface EncouragementRow {
  id: string;
  pairingId: string;
  senderId: string;
  senderDate: string;
  kind: EncouragementKind;
  sentAt: Date;
  readAt: Date | null;
}

const COLUMNS = `id, pairing_id AS "pairingId", sender_id AS "senderId",
  sender_date AS "senderDate", kind, sent_at AS "sentAt", read_at AS "readAt"`;

const SEQUENCE_SUBQUERY = '(SELECT sequence FROM encouragements WHERE pairing_id = $1 AND id = $2)';

const selectEncouragement = defineQuery<EncouragementRow>(
  'selectEncouragement',
  `SELECT ${COLUMNS} FROM encouragements WHERE pairing_id = $1 AND id = $2`,
);

const selectNewestEncouragements = defineQuery<EncouragementRow>(
  'selectNewestEncouragements',
  `SELECT ${COLUMNS} FROM encouragements WHERE pairing_id = $1 ORDER BY sequence DESC LIMIT $2`,
);

const selectEncouragementsBefore = defineQuery<EncouragementRow>(
  'selectEncouragementsBefore',
  `SELECT ${COLUMNS} FROM encouragements
   WHERE pairing_id = $1 AND sequence < ${SEQUENCE_SUBQUERY} ORDER BY sequence DESC LIMIT $3`,
);

const selectSentCount = defineQuery<{ count: number }>(
  'selectSentCount',
  'SELECT count(*)::integer FROM encouragements WHERE sender_id = $1 AND sender_date = $2',
);

const selectUnreadCount = defineQuery<{ count: number }>(
  'selectUnreadCount',
  `SELECT count(*)::integer FROM (
     SELECT FROM encouragements WHERE sender_id = $1 AND read_at IS NULL LIMIT ${MAX_UNREAD_COUNT}
   ) AS unread`,
);

const insertEncouragement = defineQuery(
  'insertEncouragement',
  `INSERT INTO encouragements (id, pairing_id, sender_id, sender_date, kind, sent_at)
   VALUES ($1, $2, $3, $4, $5, $6)`,
);

const updateReadAt = defineQuery<{ id: string }>(
  'updateReadAt',
  `UPDATE encouragements SET read_at = $4
   WHERE sender_id = $3 AND read_at IS NULL AND sequence <= ${SEQUENCE_SUBQUERY} RETURNING id`,
);

export async function findEncouragement(
  database: Database,
  pairingId: string,
  id: string,
): Promise<EncouragementRow | null> {
  const [row] = await selectEncouragement(database, [pairingId, id]);
  return row ?? null;
}

export function listEncouragements(
  database: Database,
  pairingId: string,
  beforeId: string | undefined,
  limit: number,
): Promise<EncouragementRow[]> {
  return beforeId === undefined
    ? selectNewestEncouragements(database, [pairingId, limit])
    : selectEncouragementsBefore(database, [pairingId, beforeId, limit]);
}

export async function countSentEncouragements(
  database: Database,
  senderId: string,
  senderDate: string,
): Promise<number> {
  return getOnlyRow(await selectSentCount(database, [senderId, senderDate])).count;
}

export async function countUnreadEncouragements(
  database: Database,
  senderId: string,
): Promise<number> {
  return getOnlyRow(await selectUnreadCount(database, [senderId])).count;
}

export async function saveEncouragement(database: Database, row: EncouragementRow): Promise<void> {
  const { id, pairingId, senderId, senderDate, kind, sentAt } = row;
  await insertEncouragement(database, [id, pairingId, senderId, senderDate, kind, sentAt]);
}

/** Marks the partner's encouragements up to `throughId` as read, and returns how many changed. */
export async function saveReadTime(
  database: Database,
  { pairingId, partnerId }: Membership,
  throughId: string,
  now: Date,
): Promise<number> {
  const rows = await updateReadAt(database, [pairingId, throughId, partnerId, now]);
  return rows.length;
}
