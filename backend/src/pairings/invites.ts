import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { PoolClient } from 'pg';
import { getAccount, lockRequester } from '../account/queries.js';
import type { AppContext } from '../AppContext.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import { deriveInviteCode, hashInviteCode } from './inviteCodes.js';
import { cancelPairing, emitPairingChange } from './lifecycle.js';
import { createPairingView, getOtherUser, isExpired } from './pairingView.js';
import {
  findPairingByCode,
  listOpenPairings,
  saveInvite,
  saveInvitee,
  type Pairing,
} from './queries.js';
import type { PairingView } from './schemas.js';
import { getOwnPairing } from './service.js';

const INVITE_LIFETIME_HOURS = 24;

function createInviteError(status: number, code: string, reason: string): ApiError {
  return new ApiError(status, code, `inviteCode ${reason}`, { field: 'inviteCode' });
}

/** Each user confirms a pairing by the other's name, so both need one. */
async function requireDisplayName(client: PoolClient, userId: string): Promise<string> {
  const { displayName } = await getAccount(client, userId);
  if (displayName === null) {
    throw new ApiError(409, 'display_name_required', 'displayName must be set before pairing');
  }
  return displayName;
}

/** Cancels the user's expired pairings and returns the pending ones. Refuses a paired user. */
async function prunePendingPairings(
  context: AppContext,
  client: PoolClient,
  userId: string,
): Promise<Pairing[]> {
  const now = context.clock.getDate();
  const pairings = await listOpenPairings(client, userId, now);
  if (pairings.some(({ status }) => status === 'active')) {
    throw new ApiError(409, 'already_paired', 'The user already has an active pairing');
  }
  for (const expiredPairing of pairings.filter((pairing) => isExpired(pairing, now))) {
    await cancelPairing(context, client, expiredPairing);
  }
  return pairings.filter((pairing) => !isExpired(pairing, now));
}

async function generateInvite(
  context: AppContext,
  client: PoolClient,
  inviterId: string,
): Promise<Pairing> {
  const { hashKey } = context.settings;
  const id = randomUUID();
  const createdAt = context.clock.getDate();
  const isCodeUnique = await saveInvite(client, {
    id,
    inviterId,
    inviteCodeHash: hashInviteCode(hashKey, deriveInviteCode(hashKey, id)),
    createdAt,
    expiresAt: addHours(createdAt, INVITE_LIFETIME_HOURS),
  });
  return isCodeUnique
    ? getOwnPairing(client, id, inviterId)
    : generateInvite(context, client, inviterId);
}

/** Returns the user's unused invite if there is one, so that a retry invalidates no code. */
export function createInvite(context: AppContext, userId: string): Promise<PairingView> {
  return runTransaction(context.pool, async (client) => {
    await lockRequester(client, userId);
    await requireDisplayName(client, userId);
    const pairings = await prunePendingPairings(context, client, userId);
    const invite =
      pairings.find(({ invitee }) => invitee === null) ??
      (await generateInvite(context, client, userId));
    return createPairingView(context, invite, userId);
  });
}

function assertJoinable(invite: Pairing | null, userId: string, now: Date): asserts invite {
  if (invite?.inviter.id === userId) {
    throw createInviteError(409, 'own_invite', 'belongs to the requesting user');
  }
  if (invite?.invitee) {
    throw createInviteError(410, 'invite_used', 'has been used');
  }
  if (invite?.status !== 'pending') {
    throw createInviteError(404, 'invite_not_found', 'matches no invite');
  }
  if (isExpired(invite, now)) {
    throw createInviteError(410, 'invite_expired', 'has expired');
  }
}

export async function joinPairing(
  context: AppContext,
  userId: string,
  inviteCode: string,
): Promise<PairingView> {
  const codeHash = hashInviteCode(context.settings.hashKey, inviteCode);
  const { pairing, requesterName } = await runTransaction(context.pool, async (client) => {
    await lockRequester(client, userId, (await findPairingByCode(client, codeHash))?.inviter.id);
    const ownPairings = await prunePendingPairings(context, client, userId);
    // The invite may have changed while the locks were awaited.
    const invite = await findPairingByCode(client, codeHash);

    // A retry, or the second of two crossed invites, gets the pairing that the two users share.
    const sharedPairing =
      invite && ownPairings.find((own) => getOtherUser(own, userId)?.id === invite.inviter.id);
    if (sharedPairing) {
      return { pairing: sharedPairing, requesterName: null };
    }

    const now = context.clock.getDate();
    const displayName = await requireDisplayName(client, userId);
    assertJoinable(invite, userId, now);
    await saveInvitee(client, invite.id, userId, addHours(now, INVITE_LIFETIME_HOURS));
    await emitPairingChange(client, [invite.inviter.id]);
    return { pairing: await getOwnPairing(client, invite.id, userId), requesterName: displayName };
  });

  if (requesterName !== null) {
    context.notifier.notify(pairing.inviter.id, { kind: 'pairingRequest', requesterName });
  }
  return createPairingView(context, pairing, userId);
}
