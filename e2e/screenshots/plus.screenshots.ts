import { DAY_MS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { refuseNextRequest } from '../support/networkFaults';
import { LONG_NAMES } from '../support/pairing';
import {
  openPlus,
  PREVIEW_MS,
  setPurchaseBehavior,
  STALLED_PURCHASE_TIMEOUT_MS,
  subscribeMonthly,
} from '../support/plus';
import { captureScreenshots } from '../support/screenshots';

async function captureWhenVisible(phone, text, name) {
  await expect(phone.findText(text)).toBeVisible({ timeout: STALLED_PURCHASE_TIMEOUT_MS });
  await captureScreenshots(phone, name);
}

test('Plus during and after the preview', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await environment.advanceClock(3 * DAY_MS);
  await openPlus(phone);
  await captureWhenVisible(phone, '4 days left in your free preview', 'plus-preview');
  await captureScreenshots(phone, 'plus-preview', 'small');
  await captureScreenshots(phone, 'plus-preview', 'large');

  await environment.advanceClock(PREVIEW_MS);
  await captureWhenVisible(phone, 'Your free preview has ended', 'plus-preview-over');
});

test('Plus without offers', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.page.evaluate(() => devPhone.services.billing.setOffersBehavior('stall'));
  await openPlus(phone);
  await captureWhenVisible(phone, 'Loading plans…', 'plus-offers-loading');
  await captureWhenVisible(phone, 'Plans aren’t available right now', 'plus-offers-unavailable');
});

test('Plus purchases that do not complete', async ({ environment }) => {
  const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await environment.advanceClock(PREVIEW_MS);
  await openPlus(phone);

  await phone.tapButton('Restore');
  await captureWhenVisible(phone, 'No subscription to restore', 'plus-nothing-to-restore');

  await setPurchaseBehavior(phone, 'refuse');
  await phone.tapButton('Subscribe');
  await captureWhenVisible(phone, 'The purchase didn’t go through', 'plus-failed');

  await setPurchaseBehavior(phone, 'stall');
  await phone.tapButton('Subscribe');
  await captureWhenVisible(phone, 'Waiting for the store…', 'plus-purchasing');
  await captureWhenVisible(phone, 'The store hasn’t answered yet', 'plus-stalled');

  await setPurchaseBehavior(phone, 'pend');
  await phone.tapButton('Subscribe');
  await captureWhenVisible(phone, 'Waiting for approval', 'plus-pending');

  await phone.setOnline(false);
  await phone.tapButton('Subscribe');
  await captureWhenVisible(phone, 'We can’t reach Alongside', 'plus-offline');
  await captureScreenshots(phone, 'plus-offline', 'small');
});

test('Plus purchases that the server does not record', async ({ environment }) => {
  const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await openPlus(phone);

  await refuseNextRequest(phone, 'POST /purchases', 422, 'purchase_invalid');
  await phone.tapButton('Subscribe');
  await captureWhenVisible(phone, /didn’t confirm this purchase/, 'plus-unverified');

  await refuseNextRequest(phone, 'POST /purchases', 409, 'purchase_owned_by_another_account');
  await phone.tapButton('Restore');
  await captureWhenVisible(phone, /already in use/, 'plus-other-account');

  await phone.page.route('**/purchases', (route) => route.abort());
  await phone.tapButton('Restore');
  await captureWhenVisible(phone, /isn’t confirmed yet/, 'plus-unrecorded');
});

test('Plus when the store cannot list purchases', async ({ environment }) => {
  const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await openPlus(phone);
  await phone.page.evaluate(() => {
    devPhone.services.billing.restore = () => Promise.reject(new Error('The store is unreachable'));
  });
  await phone.tapButton('Restore');
  await captureWhenVisible(phone, /couldn’t check your purchases/, 'plus-restore-failed');
});

test('Plus with a subscription', async ({ environment, backend }) => {
  const { maya, jonah } = await environment.createCouple();
  await Promise.all([openPlus(maya), openPlus(jonah)]);
  await subscribeMonthly(jonah);
  await expect(jonah.findText('Welcome to Plus.')).toBeVisible();
  await expect(jonah.findText('Welcome to Plus.')).toBeHidden();
  await captureScreenshots(jonah, 'plus-subscribed');

  await captureWhenVisible(maya, 'Jonah has you covered', 'plus-partner');
  await maya.tapButton('See plans anyway');
  await maya.tapButton('Subscribe');
  await captureWhenVisible(maya, 'You already have Plus', 'plus-partner-confirmation');

  await backend.http.put('/dev/subscriptions', { status: 'gracePeriod' });
  await captureWhenVisible(jonah, /The last payment failed/, 'plus-grace-period');

  await backend.http.put('/dev/subscriptions', { status: 'cancelled' });
  await captureWhenVisible(jonah, /won’t renew/, 'plus-cancelled');
});

test('Plus with a 30-character partner name on a small phone', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple({ names: LONG_NAMES });
  await Promise.all([openPlus(maya), openPlus(jonah)]);
  await subscribeMonthly(jonah);
  await expect(maya.findText('Unlocked by partner')).toBeVisible();
  await captureScreenshots(maya, 'plus-partner', 'small');
});
