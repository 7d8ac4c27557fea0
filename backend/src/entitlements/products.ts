import type { Plan } from './schemas.js';

/** Both stores use these product ids. */
const PLANS_BY_PRODUCT_ID = new Map<string, Plan>([
  ['alongside_plus_monthly', 'monthly'],
  ['alongside_plus_annual', 'annual'],
]);

export function findPlan(productId: string | null | undefined): Plan | undefined {
  return PLANS_BY_PRODUCT_ID.get(productId ?? '');
}
