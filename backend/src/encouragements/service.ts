import { lockRequester } from '../account/queries.js';
import type { AppContext } from '../AppContext.js';
import type { Database } from '../database/query.js';
import { runTransaction } from '../database/transaction.js';
import { formatDate } from '../dates.js';
import { ApiError } from '../http/ApiError.js';
import { createNotPairedError } from '../pairings/errors.js';
import { findMembership, type Membership } from '../pairings/queries.js';
import { emitEvent } from '../realtime/events.js';
import {
  countSentEncouragements,
  countUnreadEncouragements,
  findEncouragement,
  listEncouragements,
  saveEncouragement,
  saveReadTime,
  type EncouragementRow,
} from './queries.js';
import type {
  Encouragement,
  EncouragementPage,
  EncouragementQuery,
  EncouragementReceipt,
  NewEncouragement,
} from './schemas.js';

const DAILY_LIMIT = 20;

async function getMembership(database: Database, userId: string): Promise<Membership> {
  const membership = await findMembership(database, userId);
  if (!membership) {
    throw createNotPairedError();
  }
  return membership;
}

function convertToEncouragement(row: EncouragementRow, viewerId: string): Encouragement {
  return {
    id: row.id,
    kind: row.kind,
    direction: row.senderId === viewerId ? 'sent' : 'received',
    sentAt: row.sentAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

function emitEncouragementsChange(database: Database, recipientId: string): Promise<void> {
  return emitEvent(database, { type: 'changed', resource: 'encouragements', recipientId });
}

export async function sendEncouragement(
  { pool, clock, notifier }: AppContext,
  senderId: string,
  { id, pairingId, kind, utcOffsetMinutes }: NewEncouragement,
): Promise<EncouragementReceipt> {
  const sentAt = clock.getDate();
  const senderDate = formatDate(sentAt, utcOffsetMinutes);

  const result = await runTransaction(pool, async (client) => {
    await lockRequester(client, senderId);
    const membership = await findMembership(client, senderId);
    // An encouragement queued for a former partner must not reach a new one.
    if (membership?.pairingId !== pairingId) {
      throw createNotPairedError();
    }
    const sentCount = await countSentEncouragements(client, senderId, senderDate);
    const storedRow = await findEncouragement(client, pairingId, id);
    if (storedRow) {
      return { row: storedRow, sentCount, recipientId: null };
    }
    if (sentCount >= DAILY_LIMIT) {
      // Not a 429, which a client would retry.
      const message = `A user may send ${DAILY_LIMIT} encouragements per local day`;
      throw new ApiError(409, 'daily_limit_reached', message);
    }
    const row = { id, pairingId, senderId, senderDate, kind, sentAt, readAt: null };
    await saveEncouragement(client, row);
    await emitEncouragementsChange(client, membership.partnerId);
    return { row, sentCount: sentCount + 1, recipientId: membership.partnerId };
  });

  if (result.recipientId) {
    notifier.notify(result.recipientId, { kind: 'encouragement', encouragementKind: kind });
  }
  return {
    encouragement: convertToEncouragement(result.row, senderId),
    remainingToday: DAILY_LIMIT - result.sentCount,
  };
}

export async function getEncouragementPage(
  { pool, clock }: AppContext,
  userId: string,
  { before, limit, utcOffsetMinutes }: EncouragementQuery,
): Promise<EncouragementPage> {
  const { pairingId, partnerId } = await getMembership(pool, userId);
  const localDate = formatDate(clock.getDate(), utcOffsetMinutes);
  const rows = await listEncouragements(pool, pairingId, before, limit + 1);
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    encouragements: rows.slice(0, limit).map((row) => convertToEncouragement(row, userId)),
    nextBefore: cursorRow?.id ?? null,
    unreadCount: await countUnreadEncouragements(pool, partnerId),
    remainingToday: DAILY_LIMIT - (await countSentEncouragements(pool, userId, localDate)),
  };
}

export async function markEncouragementsRead(
  { pool, clock }: AppContext,
  userId: string,
  throughId: string,
): Promise<void> {
  await runTransaction(pool, async (client) => {
    await lockRequester(client, userId);
    const membership = await getMembership(client, userId);
    if (!(await findEncouragement(client, membership.pairingId, throughId))) {
      const message = 'throughId matches no encouragement of the pairing';
      throw new ApiError(404, 'encouragement_not_found', message, { field: 'throughId' });
    }
    const changedCount = await saveReadTime(client, membership, throughId, clock.getDate());
    if (changedCount > 0) {
      await emitEncouragementsChange(client, membership.partnerId);
    }
  });
}
