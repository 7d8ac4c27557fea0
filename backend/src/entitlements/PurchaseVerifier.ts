import type { Plan, Store, SubscriptionStatus } from './schemas.js';

/** The state of one subscription as its store reports it. */
export interface StoreSubscription {
  plan: Plan;
  status: SubscriptionStatus;
  /** The end of the paid period, or of the grace period if `status` is `gracePeriod`. */
  expiresAt: Date;
  /** The user id that the app attached to the purchase. A purchase made outside the app has none. */
  accountToken: string | null;
  /** The id of an earlier subscription whose paid time this one took over. */
  replacedPurchaseId?: string | null;
}

export interface StoreNotification {
  payload: string;
  authorizationHeader?: string | undefined;
}

/**
 * Each method throws `VerificationError` for input that is not authentic. Any other error means
 * that the store could not be asked, and the call may be retried.
 */
export interface PurchaseVerifier {
  /** Returns the id of the subscription that `receipt` belongs to. Renewals keep that id. */
  verifyReceipt(receipt: string): Promise<string>;
  /** Returns the id of the subscription that changed, or `null` if the notification names none. */
  verifyNotification(notification: StoreNotification): Promise<string | null>;
  /** Returns `null` if the store knows no Plus subscription of this app with that id. */
  fetchSubscription(purchaseId: string): Promise<StoreSubscription | null>;
}

/** Holds no verifier for a store that is not configured. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;

export class VerificationError extends Error {
  override readonly name = 'VerificationError';
}
