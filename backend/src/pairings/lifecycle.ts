import type { PoolClient } from 'pg';
import type { AppContext } from '../AppContext.js';
import type { Database } from '../database/query.js';
import { formatDate } from '../dates.js';
import { resetConsents } from '../location/lifecycle.js';
import { emitEvent } from '../realtime/events.js';
import { deleteCheckpoints } from '../streaks/queries.js';
import type { ConfirmedUser } from './pairingView.js';
import {
  deleteMemberships,
  listOpenPairings,
  markPairingActive,
  markPairingEnded,
  saveMembership,
  type Pairing,
} from './queries.js';

export function listUserIds({ inviter, invitee }: Pairing): string[] {
  return invitee ? [inviter.id, invitee.id] : [inviter.id];
}

export async function emitPairingChange(database: Database, userIds: string[]): Promise<void> {
  for (const recipientId of userIds) {
    await emitEvent(database, { type: 'changed', resource: 'pairing', recipientId });
  }
}

export async function cancelPairing(
  { clock }: AppContext,
  client: PoolClient,
  pairing: Pairing,
): Promise<void> {
  await markPairingEnded(client, pairing.id, clock.getDate());
  await emitPairingChange(client, listUserIds(pairing));
}

export async function cancelPendingPairings(
  context: AppContext,
  client: PoolClient,
  ...userIds: string[]
): Promise<void> {
  const pairings: Pairing[] = [];
  for (const userId of userIds) {
    pairings.push(...(await listOpenPairings(client, userId, context.clock.getDate())));
  }
  // Two couples may cancel the same pairings at once. A fixed order prevents a deadlock.
  pairings.sort((first, second) => first.id.localeCompare(second.id));
  for (const pairing of pairings.filter(({ status }) => status === 'pending')) {
    await cancelPairing(context, client, pairing);
  }
}

/** The caller holds the locks of both users. */
export async function activatePairing(
  context: AppContext,
  client: PoolClient,
  pairingId: string,
  [inviter, invitee]: [ConfirmedUser, ConfirmedUser],
): Promise<void> {
  const now = context.clock.getDate();
  const addMember = (user: ConfirmedUser, partnerId: string): Promise<void> =>
    saveMembership(client, user.id, {
      pairingId,
      partnerId,
      startDate: formatDate(now, user.utcOffsetMinutes),
    });

  await resetConsents(context, client, [inviter.id, invitee.id]);
  await markPairingActive(client, pairingId, now);
  await addMember(inviter, invitee.id);
  await addMember(invitee, inviter.id);
  await cancelPendingPairings(context, client, inviter.id, invitee.id);
}

/** Ends an active pairing and deletes what the two users shared. The caller holds their locks. */
export async function deactivatePairing(
  context: AppContext,
  client: PoolClient,
  pairingId: string,
  userIds: string[],
): Promise<void> {
  await resetConsents(context, client, userIds);
  await markPairingEnded(client, pairingId, context.clock.getDate());
  await deleteMemberships(client, pairingId);
  await deleteCheckpoints(client, pairingId);
  await emitPairingChange(client, userIds);
}
