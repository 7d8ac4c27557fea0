import type { AppContext } from '../AppContext.js';
import { deleteSignInCode } from '../auth/queries.js';
import { endCurrentSession } from '../auth/sessions.js';
import { runTransaction } from '../database/transaction.js';
import {
  cancelPendingPairings,
  deactivatePairing,
  emitPairingChange,
  listUserIds,
} from '../pairings/lifecycle.js';
import { findMembership, listOpenPairings } from '../pairings/queries.js';
import { emitPartnerEvents } from '../partner/events.js';
import { deleteAccountRows, getAccount, lockUserPair, updateAccount } from './queries.js';
import type { Account, AccountUpdate } from './schemas.js';

export async function applyAccountUpdate(
  { pool, clock }: AppContext,
  userId: string,
  update: AccountUpdate,
): Promise<Account> {
  const account = await updateAccount(pool, userId, update);
  // Both the partner view and the pairing view hold the name.
  if (update.displayName !== undefined) {
    await emitPartnerEvents(pool, userId);
    const pairings = await listOpenPairings(pool, userId, clock.getDate());
    await emitPairingChange(
      pool,
      pairings.flatMap(listUserIds).filter((id) => id !== userId),
    );
  }
  return account;
}

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  await runTransaction(context.pool, async (client) => {
    // A sign-in locks its code before the user, so the same order here prevents a deadlock.
    const { email, phoneNumber } = await getAccount(client, userId);
    await deleteSignInCode(client, email ?? phoneNumber ?? '');
    await lockUserPair(
      client,
      userId,
      async () => (await findMembership(client, userId))?.partnerId,
    );
    const membership = await findMembership(client, userId);
    if (membership) {
      await deactivatePairing(context, client, membership.pairingId, [
        userId,
        membership.partnerId,
      ]);
    }
    await cancelPendingPairings(context, client, userId);
    await endCurrentSession(context, client, userId);
    await deleteAccountRows(client, userId);
  });
}
