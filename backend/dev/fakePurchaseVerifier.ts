import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { z } from 'zod';
import {
  VerificationError,
  type PurchaseVerifier,
  type StoreSubscription,
} from '../src/entitlements/PurchaseVerifier.js';
import { planSchema, subscriptionStatusSchema, type Plan } from '../src/entitlements/schemas.js';
import { handleStoreNotification } from '../src/entitlements/subscriptions.js';
import type { Clock } from '../src/Clock.js';
import { definePublicRoute, type Route } from '../src/http/route.js';

interface FakePurchaseVerifier extends PurchaseVerifier {
  /** `PUT /dev/subscriptions`, which changes the status of every subscription. */
  route: Route;
}

const PERIOD_MONTHS: Record<Plan, number> = { monthly: 1, annual: 12 };

/** The receipt of the app's fake billing. It is its own purchase id, so it outlives a restart. */
const receiptSchema = z
  .string()
  .transform((receipt) => receipt.split('/'))
  .pipe(z.tuple([planSchema, z.uuid(), z.iso.datetime()]));

async function verifyReceipt(receipt: string): Promise<string> {
  if (!receiptSchema.safeParse(receipt).success) {
    throw new VerificationError('receipt must have the form <plan>/<accountToken>/<purchasedAt>');
  }
  return receipt;
}

/** Fakes the App Store. A subscription renews until the dev route gives it another status. */
export function createFakePurchaseVerifier(clock: Clock): FakePurchaseVerifier {
  const changedSubscriptions = new Map<string, StoreSubscription>();

  function getRenewedSubscription(purchaseId: string): StoreSubscription {
    const [plan, accountToken, purchasedAt] = receiptSchema.parse(purchaseId);
    const elapsedMonths = differenceInMonths(clock.getDate(), purchasedAt);
    const periodCount = Math.floor(elapsedMonths / PERIOD_MONTHS[plan]) + 1;
    const expiresAt = addMonths(purchasedAt, periodCount * PERIOD_MONTHS[plan]);
    return { plan, accountToken, expiresAt, status: 'renewing' };
  }

  return {
    verifyReceipt,
    verifyNotification: ({ payload }) => verifyReceipt(payload),
    fetchSubscription: async (purchaseId) =>
      changedSubscriptions.get(purchaseId) ?? getRenewedSubscription(purchaseId),
    route: definePublicRoute({
      method: 'put',
      path: '/dev/subscriptions',
      operationId: 'setSubscriptionStatus',
      summary: "Sets every subscription's status and sends the store's notification",
      body: z.strictObject({ status: subscriptionStatusSchema.exclude(['renewing']) }),
      async handle({ context, body: { status } }) {
        const { rows } = await context.pool.query<{ purchaseId: string }>(
          'SELECT purchase_id AS "purchaseId" FROM subscriptions',
        );
        for (const { purchaseId } of rows) {
          changedSubscriptions.set(purchaseId, { ...getRenewedSubscription(purchaseId), status });
          await handleStoreNotification(context, 'appStore', { payload: purchaseId });
        }
      },
    }),
  };
}
