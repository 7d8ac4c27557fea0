import { Platform } from 'react-native';
import { StoreBilling, type StoreTransaction } from '../../../modules/store-billing';
import type { Plan } from '../../domain/entitlement';
import type { Billing, Purchase } from './Billing';

const PLANS: Plan[] = ['annual', 'monthly'];

/** Both stores use these product ids. */
const PRODUCT_IDS: Record<Plan, string> = {
  annual: 'alongside_plus_annual',
  monthly: 'alongside_plus_monthly',
};

/** Prefers an unfinished transaction, which the server may not have recorded yet. */
function pickPurchase(transactions: StoreTransaction[]): Purchase | null {
  return transactions.find(({ isFinished }) => !isFinished) ?? transactions[0] ?? null;
}

export const storeBilling: Billing = {
  store: Platform.OS === 'ios' ? 'appStore' : 'playStore',

  async getOffers() {
    const products = await StoreBilling.getProducts(Object.values(PRODUCT_IDS));
    return PLANS.flatMap((plan) =>
      products
        .filter(({ productId }) => productId === PRODUCT_IDS[plan])
        .map(({ displayPrice, price, currencyCode }) => ({
          plan,
          displayPrice,
          price,
          currencyCode,
        })),
    );
  },

  async purchase(plan, accountId) {
    const result = await StoreBilling.purchaseProduct(PRODUCT_IDS[plan], accountId);
    return result.status === 'purchased'
      ? { status: 'purchased', purchase: result.transaction }
      : result;
  },

  restore: async () => pickPurchase(await StoreBilling.restoreTransactions()),

  currentEntitlement: async () => pickPurchase(await StoreBilling.getActiveTransactions()),

  async finishPurchase({ isFinished, transactionId }) {
    if (!isFinished) await StoreBilling.finishTransaction(transactionId);
  },

  addPurchaseListener(listener) {
    const subscription = StoreBilling.addListener('onTransactionUpdate', listener);
    return () => subscription.remove();
  },

  showSubscriptionSettings: () => StoreBilling.showSubscriptionSettings(),
};
