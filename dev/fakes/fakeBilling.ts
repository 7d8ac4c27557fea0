import type { Plan } from '../../src/domain/entitlement';
import type { Offer } from '../../src/domain/offers';
import type { Billing, Purchase } from '../../src/services/billing/Billing';
import type { Clock } from '../../src/services/clock/Clock';
import { createEmitter } from './createEmitter';
import type { DeviceState } from './DeviceState';

export type PurchaseBehavior = 'grant' | 'refuse' | 'stall' | 'pend' | 'cancel';
export type OffersBehavior = 'available' | 'unavailable' | 'stall';

export interface FakeBilling extends Billing {
  setPurchaseBehavior(behavior: PurchaseBehavior): void;
  setOffersBehavior(behavior: OffersBehavior): void;
  /** Completes the purchase that the behavior `pend` left waiting. */
  approvePendingPurchase(): void;
}

const OFFERS: Offer[] = [
  { plan: 'annual', displayPrice: '$29.99', price: 29.99, currencyCode: 'USD' },
  { plan: 'monthly', displayPrice: '$3.99', price: 3.99, currencyCode: 'USD' },
];

function createUnsettledPromise(): Promise<never> {
  return new Promise(() => {});
}

/** Issues receipts in the format that backend/dev/fakePurchaseVerifier.ts accepts. */
export function createFakeBilling(clock: Clock, deviceState: DeviceState): FakeBilling {
  const purchaseUpdates = createEmitter<Purchase>();

  function createPurchase(plan: Plan, accountToken: string): Purchase {
    const receipt = [plan, accountToken, new Date(clock.getTime()).toISOString()].join('/');
    return { transactionId: receipt, receipt, isFinished: false };
  }

  async function getActivePurchase(): Promise<Purchase | null> {
    return deviceState.getValue<Purchase | null>('activePurchase', null);
  }

  return {
    store: 'appStore',

    async getOffers() {
      const behavior = deviceState.getValue<OffersBehavior>('offersBehavior', 'available');
      if (behavior === 'unavailable') throw new Error('offersBehavior is "unavailable"');
      return behavior === 'stall' ? createUnsettledPromise() : OFFERS;
    },

    async purchase(plan, accountId) {
      const purchase = createPurchase(plan, accountId);
      switch (deviceState.getValue<PurchaseBehavior>('purchaseBehavior', 'grant')) {
        case 'grant':
          deviceState.setValue('activePurchase', purchase);
          return { status: 'purchased', purchase };
        case 'pend':
          deviceState.setValue('pendingPurchase', purchase);
          return { status: 'pending' };
        case 'cancel':
          return { status: 'cancelled' };
        case 'stall':
          return createUnsettledPromise();
        case 'refuse':
          throw new Error('purchaseBehavior is "refuse"');
      }
    },

    restore: getActivePurchase,
    currentEntitlement: getActivePurchase,
    finishPurchase: async (purchase) =>
      deviceState.setValue('activePurchase', { ...purchase, isFinished: true }),
    addPurchaseListener: purchaseUpdates.addListener,
    showSubscriptionSettings: async () =>
      console.info('A phone opens the store’s subscription settings here.'),

    setPurchaseBehavior: (behavior) => deviceState.setValue('purchaseBehavior', behavior),
    setOffersBehavior: (behavior) => deviceState.setValue('offersBehavior', behavior),
    approvePendingPurchase() {
      const purchase = deviceState.getValue<Purchase | null>('pendingPurchase', null);
      if (!purchase) return;
      deviceState.setValue('pendingPurchase', null);
      deviceState.setValue('activePurchase', purchase);
      purchaseUpdates.emitValue(purchase);
    },
  };
}
