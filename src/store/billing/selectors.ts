import type { Offer } from '../../domain/offers';
import type { PurchaseStatus } from '../../domain/purchaseStatus';
import type { RootState } from '../types';

export function selectOffers(state: RootState): Offer[] | null {
  return state.billing.offers;
}

export function selectPurchaseStatus(state: RootState): PurchaseStatus {
  return state.billing.purchaseStatus;
}

export function selectIsBillingBusy(state: RootState): boolean {
  const status = selectPurchaseStatus(state);
  return status === 'purchasing' || status === 'restoring';
}

export function selectIsPurchaseUnrecorded(state: RootState): boolean {
  return selectPurchaseStatus(state) === 'unrecorded';
}
