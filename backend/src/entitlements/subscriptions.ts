import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import type { AppContext } from '../AppContext.js';
import { ApiError } from '../http/ApiError.js';
import { callStore } from './callStore.js';
import { changeEntitlements } from './changeEntitlements.js';
import { isRenewable } from './entitlement.js';
import type { StoreNotification } from './PurchaseVerifier.js';
import {
  claimDueSubscriptions,
  deactivateSubscription,
  findSubscriptionOwnerId,
  findUserIdByAccountToken,
  markSubscriptionReplaced,
  saveSubscription,
  type SubscriptionKey,
} from './queries.js';
import type { Purchase, Store } from './schemas.js';

const RECHECK_INTERVAL_MINUTES = 10;
const RECHECK_BATCH_SIZE = 50;

async function endSubscription(
  context: AppContext,
  key: SubscriptionKey,
  checkedAt: Date,
): Promise<void> {
  const ownerId = await findSubscriptionOwnerId(context.pool, key);
  if (ownerId) {
    await changeEntitlements(context, [ownerId], (client) =>
      deactivateSubscription(client, key, checkedAt),
    );
  }
}

/**
 * Saves the state that the store reports now, and returns whether it knows the subscription.
 *
 * The owner is the account that the store names. If it names none, or a deleted one, the owner is
 * that of the replaced subscription, or else the first `claimantId`. A subscription without an
 * owner is not saved.
 */
async function refreshSubscription(
  context: AppContext,
  key: SubscriptionKey,
  claimantId: string | null = null,
): Promise<boolean> {
  const checkedAt = context.clock.getDate();
  const subscription = await callStore(context, key.store, (verifier) =>
    verifier.fetchSubscription(key.purchaseId),
  );
  if (!subscription) {
    await endSubscription(context, key, checkedAt);
    return false;
  }

  const { plan, status, expiresAt, accountToken, replacedPurchaseId } = subscription;
  const replacedKey = replacedPurchaseId ? { ...key, purchaseId: replacedPurchaseId } : null;
  const buyerId = await findUserIdByAccountToken(context.pool, accountToken);
  const previousOwnerId = await findSubscriptionOwnerId(context.pool, key);
  const replacedOwnerId = replacedKey && (await findSubscriptionOwnerId(context.pool, replacedKey));
  const userId = buyerId ?? previousOwnerId ?? replacedOwnerId ?? claimantId;
  if (userId === null) {
    return true;
  }

  const nextCheckAt = isRenewable(status)
    ? max([expiresAt, addMinutes(checkedAt, RECHECK_INTERVAL_MINUTES)])
    : null;
  const update = { ...key, userId, plan, status, expiresAt, checkedAt, nextCheckAt };
  const affectedIds = [userId, previousOwnerId, replacedOwnerId].filter((id) => id !== null);
  await changeEntitlements(context, affectedIds, async (client) => {
    await saveSubscription(client, { ...update, shouldReplaceOwner: buyerId !== null });
    // An unpaid replacement leaves the earlier subscription in force.
    if (replacedKey && status !== 'inactive') {
      await markSubscriptionReplaced(client, replacedKey);
    }
  });
  return true;
}

/** A receipt only identifies a subscription, so replaying it after a refund grants nothing. */
export async function recordPurchase(
  context: AppContext,
  userId: string,
  { store, receipt }: Purchase,
): Promise<void> {
  const purchaseId = await callStore(context, store, (verifier) => verifier.verifyReceipt(receipt));
  const key = { store, purchaseId };
  if (!(await refreshSubscription(context, key, userId))) {
    throw new ApiError(400, 'verification_failed', `${store} has no Plus subscription for receipt`);
  }
  if ((await findSubscriptionOwnerId(context.pool, key)) !== userId) {
    throw new ApiError(
      409,
      'purchase_owned_by_another_account',
      'receipt belongs to another account',
    );
  }
}

/** A notification only identifies a subscription, so duplicates and their order do not matter. */
export async function handleStoreNotification(
  context: AppContext,
  store: Store,
  notification: StoreNotification,
): Promise<void> {
  const purchaseId = await callStore(context, store, (verifier) =>
    verifier.verifyNotification(notification),
  );
  if (purchaseId !== null) {
    await refreshSubscription(context, { store, purchaseId });
  }
}

/** Asks the stores about renewable subscriptions that passed their expiry without a notification. */
export async function recheckDueSubscriptions(context: AppContext): Promise<void> {
  const now = context.clock.getDate();
  const keys = await claimDueSubscriptions(context.pool, {
    now,
    retryAt: addMinutes(now, RECHECK_INTERVAL_MINUTES),
    maxCount: RECHECK_BATCH_SIZE,
  });
  await Promise.all(
    keys.map((key) =>
      refreshSubscription(context, key).catch((error: unknown) => {
        context.logger.warn({ err: error, store: key.store }, 'Subscription recheck failed');
      }),
    ),
  );
}
