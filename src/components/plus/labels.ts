import { millisecondsInDay } from 'date-fns/constants';
import type { BillingStore, Plan } from '../../domain/entitlement';
import { formatCount } from '../../domain/formatNumbers';

export const PLAN_NAMES: Record<Plan, string> = { annual: 'Annual', monthly: 'Monthly' };

export const STORE_NAMES: Record<BillingStore, string> = {
  appStore: 'the App Store',
  playStore: 'Google Play',
};

/** Returns "4 days left". A part of a day counts as a day. */
export function formatDaysLeft(remainingMs: number): string {
  return `${formatCount(Math.ceil(remainingMs / millisecondsInDay), 'day')} left`;
}
