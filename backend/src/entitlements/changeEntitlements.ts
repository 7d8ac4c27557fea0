import type { PoolClient } from 'pg';
import { lockUsers } from '../account/queries.js';
import type { AppContext } from '../AppContext.js';
import { runTransaction } from '../database/transaction.js';
import { applyEntitlementExpiry } from '../location/expiry.js';
import { findMembership } from '../pairings/queries.js';
import { emitEvent } from '../realtime/events.js';

async function addPartnerIds(client: PoolClient, userIds: string[]): Promise<string[]> {
  const affectedIds = new Set(userIds);
  for (const userId of userIds) {
    const membership = await findMembership(client, userId);
    if (membership) {
      affectedIds.add(membership.partnerId);
    }
  }
  return [...affectedIds];
}

/**
 * Runs `writeChange`, which changes the entitlements of `userIds` and so of their partners.
 * Expiry is applied to consent before the write, so that regaining Plus raises no sharing level,
 * and after it, because the write may have ended Plus.
 */
export async function changeEntitlements(
  context: AppContext,
  userIds: string[],
  writeChange: (client: PoolClient) => Promise<void>,
): Promise<void> {
  const loweredUserIds = await runTransaction(context.pool, async (client) => {
    await lockUsers(client, userIds);
    const affectedIds = await addPartnerIds(client, userIds);
    const idsLoweredBefore = await applyEntitlementExpiry(context, client, affectedIds);
    await writeChange(client);
    const idsLoweredAfter = await applyEntitlementExpiry(context, client, affectedIds);
    for (const recipientId of affectedIds) {
      await emitEvent(client, { type: 'changed', resource: 'entitlement', recipientId });
    }
    return [...idsLoweredBefore, ...idsLoweredAfter];
  });
  for (const userId of loweredUserIds) {
    context.notifier.notify(userId, { kind: 'preciseDropped' });
  }
}
