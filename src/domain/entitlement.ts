import { millisecondsInDay } from 'date-fns/constants';

export const PREVIEW_DURATION_MS = 7 * millisecondsInDay;

export type Plan = 'monthly' | 'annual';
export type BillingStore = 'appStore' | 'playStore';

interface TimedEntitlement {
  /** The time, on the phone's clock, at which Plus ends unless the server reports otherwise. */
  expiresAt: number;
}

export interface OwnEntitlement extends TimedEntitlement {
  source: 'own';
  plan: Plan;
  store: BillingStore;
  status: 'renewing' | 'cancelled' | 'gracePeriod';
  /** The store's end of the paid or grace period. `expiresAt` also allows for a late renewal. */
  periodEndsAt: number;
}

export interface PartnerEntitlement extends TimedEntitlement {
  source: 'partner';
  pairingId: string;
}

export interface PreviewEntitlement extends TimedEntitlement {
  source: 'preview';
}

export type Entitlement = OwnEntitlement | PartnerEntitlement | PreviewEntitlement;
