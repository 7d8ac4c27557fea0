import { subDays } from 'date-fns/subDays';
import type { PoolClient } from 'pg';
import { lockUserPair } from '../account/queries.js';
import type { AppContext } from '../AppContext.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import {
  activatePairing,
  cancelPairing,
  deactivatePairing,
  emitPairingChange,
  listUserIds,
} from './lifecycle.js';
import { createPairingView, getOtherUser, hasConfirmed, isExpired } from './pairingView.js';
import {
  deletePairingsBefore,
  findOwnPairing,
  listOpenPairings,
  lockPairing,
  saveConfirmation,
  type Pairing,
} from './queries.js';
import type { PairingView } from './schemas.js';

/** How long an ended or expired pairing is kept, so that a late retry is still recognized. */
const RETENTION_DAYS = 30;

export async function getOwnPairing(
  client: PoolClient,
  pairingId: string,
  userId: string,
): Promise<Pairing> {
  const pairing = await findOwnPairing(client, pairingId, userId);
  if (!pairing) {
    throw new ApiError(404, 'pairing_not_found', 'id matches no pairing of the user', {
      field: 'id',
    });
  }
  return pairing;
}

/** Locks both users and the pairing, and returns the pairing as it is under those locks. */
async function lockOwnPairing(
  client: PoolClient,
  pairingId: string,
  userId: string,
): Promise<Pairing> {
  await lockUserPair(client, userId, async () => {
    const pairing = await getOwnPairing(client, pairingId, userId);
    return getOtherUser(pairing, userId)?.id;
  });
  await lockPairing(client, pairingId);
  return getOwnPairing(client, pairingId, userId);
}

export async function findCurrentPairing(
  context: AppContext,
  userId: string,
): Promise<PairingView | null> {
  const [pairing] = await listOpenPairings(context.pool, userId, context.clock.getDate());
  return pairing ? createPairingView(context, pairing, userId) : null;
}

function assertConfirmable(pairing: Pairing, now: Date): void {
  if (pairing.status === 'ended') {
    throw new ApiError(410, 'pairing_ended', 'The pairing has been declined, cancelled or ended');
  }
  if (isExpired(pairing, now)) {
    throw new ApiError(410, 'invite_expired', 'The pairing expired before both users confirmed');
  }
  if (!pairing.invitee) {
    throw new ApiError(409, 'pairing_not_joined', 'No user has joined the pairing');
  }
}

export async function confirmPairing(
  context: AppContext,
  userId: string,
  pairingId: string,
  utcOffsetMinutes: number,
): Promise<PairingView> {
  const { pairing, isActivated } = await runTransaction(context.pool, async (client) => {
    const lockedPairing = await lockOwnPairing(client, pairingId, userId);
    if (lockedPairing.status === 'active') {
      return { pairing: lockedPairing, isActivated: false };
    }
    assertConfirmable(lockedPairing, context.clock.getDate());
    await saveConfirmation(client, pairingId, userId, utcOffsetMinutes);
    await emitPairingChange(client, listUserIds(lockedPairing));

    const { inviter, invitee } = await getOwnPairing(client, pairingId, userId);
    const isConfirmedByBoth = hasConfirmed(inviter) && hasConfirmed(invitee);
    if (isConfirmedByBoth) {
      await activatePairing(context, client, pairingId, [inviter, invitee]);
    }
    return {
      pairing: await getOwnPairing(client, pairingId, userId),
      isActivated: isConfirmedByBoth,
    };
  });

  const partner = getOtherUser(pairing, userId);
  if (isActivated && partner) {
    context.notifier.notify(partner.id, { kind: 'pairingConfirmed' });
  }
  return createPairingView(context, pairing, userId);
}

/** Cancels an invite, declines a request or ends an active pairing. A repeat changes nothing. */
export function endPairing(context: AppContext, userId: string, pairingId: string): Promise<void> {
  return runTransaction(context.pool, async (client) => {
    const pairing = await lockOwnPairing(client, pairingId, userId);
    if (pairing.status === 'active') {
      await deactivatePairing(context, client, pairingId, listUserIds(pairing));
    } else if (pairing.status === 'pending') {
      await cancelPairing(context, client, pairing);
    }
  });
}

export function sweepPairings({ pool, clock }: AppContext): Promise<void> {
  return deletePairingsBefore(pool, subDays(clock.getDate(), RETENTION_DAYS));
}
