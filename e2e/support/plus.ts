import type { PurchaseBehavior } from '../../dev/fakes/fakeBilling';
import { openAccountRow } from './account';
import { DAY_MS } from './environment';
import { expect } from './fixtures';
import type { Phone } from './phone';

export const PREVIEW_MS = 7 * DAY_MS;

/** Longer than the app waits for the store before it shows a message. */
export const STALLED_PURCHASE_TIMEOUT_MS = 40_000;

/** Starts on Home. */
export function openPlus(phone: Phone) {
  return openAccountRow(phone, 'Alongside Plus');
}

export function setPurchaseBehavior(phone: Phone, behavior: PurchaseBehavior) {
  return phone.page.evaluate(
    (value) => devPhone.services.billing.setPurchaseBehavior(value),
    behavior,
  );
}

/** Starts on the Plus screen of a signed-in phone. */
export async function subscribeMonthly(phone: Phone) {
  await phone.page.getByRole('radio', { name: /^Monthly/ }).click();
  await phone.tapButton('Subscribe');
  await expect(phone.findText('Monthly plan')).toBeVisible();
}
