import { monthsInYear } from 'date-fns/constants';
import type { Plan } from './entitlement';

export interface Offer {
  plan: Plan;
  /** The price of one period, formatted by the store. */
  displayPrice: string;
  /** The price of one period in units of `currencyCode`. */
  price: number;
  currencyCode: string;
}

export function calculateMonthlyPrice({ plan, price }: Offer): number {
  return plan === 'annual' ? price / monthsInYear : price;
}

/** Returns how much cheaper `offer` is than the monthly plan in `offers`, rounded down. */
export function calculateSavingPercent(offer: Offer, offers: Offer[]): number {
  const monthlyOffer = offers.find(({ plan }) => plan === 'monthly');
  if (!monthlyOffer) return 0;
  const savingPercent = 100 - (100 * calculateMonthlyPrice(offer)) / monthlyOffer.price;
  return Math.max(0, Math.floor(savingPercent));
}
