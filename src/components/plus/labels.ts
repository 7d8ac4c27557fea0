import type { BillingStore, Plan } from '../../domain/entitlement';

export const PLAN_NAMES: Record<Plan, string> = { annual: 'Annual', monthly: 'Monthly' };

export const STORE_NAMES: Record<BillingStore, string> = {
  appStore: 'the App Store',
  playStore: 'Google Play',
};
