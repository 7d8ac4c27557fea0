import type { BillingStore, Plan } from '../../domain/entitlement';
import type { Offer } from '../../domain/offers';
import type { Unsubscribe } from '../Unsubscribe';

/** A paid subscription. It grants nothing until the server has verified `receipt`. */
export interface Purchase {
  transactionId: string;
  receipt: string;
  isFinished: boolean;
}

/**
 * `pending`: the payment awaits approval, and the purchase reaches `addPurchaseListener` later.
 * `alreadyOwned`: the store account has this subscription already, and nothing was charged.
 */
export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** The phone's app store. Each promise rejects if the store refuses or cannot be reached. */
export interface Billing {
  store: BillingStore;
  /** Omits plans that the store does not sell to this user. */
  getOffers(): Promise<Offer[]>;
  /** The store attaches `accountId` to the purchase, which binds it to that account. */
  purchase(plan: Plan, accountId: string): Promise<PurchaseResult>;
  /** Like `currentEntitlement`, but syncs with the store first and may ask for its password. */
  restore(): Promise<Purchase | null>;
  /** Returns the store account's active subscription. */
  currentEntitlement(): Promise<Purchase | null>;
  /**
   * Call only after the server has recorded `purchase`. Until then the store delivers it again,
   * and Google Play refunds it after three days.
   */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Reports purchases that complete outside `purchase`, such as approvals and renewals. */
  addPurchaseListener(listener: (purchase: Purchase) => void): Unsubscribe;
  showSubscriptionSettings(): Promise<void>;
}
