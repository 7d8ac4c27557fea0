import { DAY_MS, MINUTE_MS, type Environment } from './support/environment';
import { expect, test } from './support/fixtures';
import { endPairing } from './support/pairing';
import { openPlus, PREVIEW_MS, setPurchaseBehavior, subscribeMonthly } from './support/plus';
import { signInWithEmail } from './support/signIn';
import {
  chooseLevel,
  findLevelOption,
  openPartnerLive,
  startSharedStride,
} from './support/strides';

const EMAIL = 'maya@example.com';
const PREVIEW_ENDED_TEXT = 'Your free preview has ended';

/** Returns a signed-in phone on the Plus screen, after its preview. */
async function createPhoneWithoutPlus(environment: Environment) {
  const phone = await environment.createSignedInPhone(EMAIL, 'Maya');
  await environment.advanceClock(PREVIEW_MS);
  await openPlus(phone);
  await expect(phone.findText(PREVIEW_ENDED_TEXT)).toBeVisible();
  return phone;
}

test('tapping Precise after the preview opens Plus and leaves the level unchanged', async ({
  environment,
}) => {
  const { maya, jonah } = await environment.createCouple();
  await environment.advanceClock(PREVIEW_MS);
  await startSharedStride(maya, 'Approximate');

  await chooseLevel(maya, 'Precise');

  await expect(maya.findText(PREVIEW_ENDED_TEXT)).toBeVisible();
  await maya.tapButton('Close');
  await expect(maya.findButton('Sharing: Approximate')).toBeVisible();
  await expect(jonah.findText('Approximate')).toBeVisible();
});

test('a partner’s subscription unlocks Precise until the pairing ends', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await environment.advanceClock(PREVIEW_MS);
  await Promise.all([openPlus(maya), openPlus(jonah)]);

  await subscribeMonthly(jonah);

  await expect(maya.findText('Unlocked by partner')).toBeVisible();
  await Promise.all([maya.restartApp(), jonah.restartApp()]);
  await startSharedStride(maya, 'Precise');
  await expect(jonah.findText('Precise')).toBeVisible();

  await endPairing(jonah);

  await maya.tapButton('Minimize walk');
  await openPlus(maya);
  await expect(maya.findText(PREVIEW_ENDED_TEXT)).toBeVisible();
});

test('a preview ends after 7 days, and reinstalling does not restart it', async ({
  environment,
}) => {
  const phone = await environment.createSignedInPhone(EMAIL, 'Maya');
  await openPlus(phone);
  await expect(phone.findText('7 days left in your free preview')).toBeVisible();
  await environment.advanceClock(PREVIEW_MS + MINUTE_MS);
  await expect(phone.findText(PREVIEW_ENDED_TEXT)).toBeVisible();

  const reinstalledPhone = await environment.createSignedInPhone(EMAIL);

  await openPlus(reinstalledPhone);
  await expect(reinstalledPhone.findText(PREVIEW_ENDED_TEXT)).toBeVisible();
});

test('a refused purchase changes nothing and shows a message', async ({ environment }) => {
  const phone = await createPhoneWithoutPlus(environment);
  await setPurchaseBehavior(phone, 'refuse');

  await phone.tapButton('Subscribe');

  await expect(phone.findText('The purchase didn’t go through')).toBeVisible();
  await expect(phone.findText(PREVIEW_ENDED_TEXT)).toBeVisible();
  await expect(phone.findButton('Subscribe')).toBeEnabled();
});

test('a stalled purchase changes nothing and shows a message', async ({ environment }) => {
  const phone = await createPhoneWithoutPlus(environment);
  await setPurchaseBehavior(phone, 'stall');
  await phone.page.clock.install();

  await phone.tapButton('Subscribe');
  await phone.page.clock.runFor(MINUTE_MS);

  await expect(phone.findText('The store hasn’t answered yet')).toBeVisible();
  await expect(phone.findText(PREVIEW_ENDED_TEXT)).toBeVisible();
  await expect(phone.findButton('Subscribe')).toBeEnabled();
});

test('Plus expiring mid-stride lowers Precise permanently and tells the walker', async ({
  environment,
}) => {
  const { maya, jonah } = await environment.createCouple();
  await environment.advanceClock(PREVIEW_MS - 3 * MINUTE_MS);
  await startSharedStride(maya, 'Precise');
  await expect(jonah.findText('Precise')).toBeVisible();

  await environment.advanceClock(3 * MINUTE_MS);

  await expect(jonah.findText('Approximate')).toBeVisible();
  await expect(maya.findText('Plus has ended')).toBeVisible();

  await openPlus(jonah);
  await subscribeMonthly(jonah);

  await maya.tapButton('Sharing: Approximate');
  await expect(findLevelOption(maya, 'Precise')).not.toContainText('Plus');
  await expect(findLevelOption(maya, 'Approximate')).toBeChecked();
  await jonah.restartApp();
  await environment.advanceClock(MINUTE_MS);
  await openPartnerLive(jonah);
  await expect(jonah.findText('Approximate')).toBeVisible();
});

test('subscribing asks for sign-in and then resumes with the chosen plan', async ({
  environment,
  backend,
}) => {
  const phone = await environment.createOnboardedPhone();
  await openPlus(phone);
  await phone.page.getByRole('radio', { name: /^Monthly/ }).click();
  await phone.tapButton('Subscribe');

  await signInWithEmail(phone, backend, EMAIL, 'Maya');

  await expect(phone.findText('Monthly plan')).toBeVisible();
});

test('a pending purchase turns Plus on once it is approved', async ({ environment }) => {
  const phone = await createPhoneWithoutPlus(environment);
  await setPurchaseBehavior(phone, 'pend');
  await phone.tapButton('Subscribe');
  await expect(phone.findText('Waiting for approval')).toBeVisible();

  await phone.page.evaluate(() => devPhone.services.billing.approvePendingPurchase());

  await expect(phone.findText('Annual plan')).toBeVisible();
});

test('a subscription keeps working offline after a restart', async ({ environment }) => {
  const phone = await createPhoneWithoutPlus(environment);
  await subscribeMonthly(phone);
  await phone.setOnline(false);
  await environment.advanceClock(20 * DAY_MS);

  await phone.restartApp();

  await openPlus(phone);
  await expect(phone.findText('Monthly plan')).toBeVisible();
});

test('a subscription renews at the end of its period', async ({ environment }) => {
  const phone = await createPhoneWithoutPlus(environment);
  await subscribeMonthly(phone);
  await expect(phone.findText('Renews on 21 February 2027')).toBeVisible();

  await environment.advanceClock(31 * DAY_MS);

  await expect(phone.findText('Renews on 21 March 2027')).toBeVisible();
});

test('a refund ends Plus on both phones', async ({ environment, backend }) => {
  const { maya, jonah } = await environment.createCouple();
  await environment.advanceClock(PREVIEW_MS);
  await Promise.all([openPlus(maya), openPlus(jonah)]);
  await subscribeMonthly(jonah);
  await expect(maya.findText('Unlocked by partner')).toBeVisible();

  await backend.http.put('/dev/subscriptions', { status: 'inactive' });

  await expect(jonah.findText(PREVIEW_ENDED_TEXT)).toBeVisible();
  await expect(maya.findText(PREVIEW_ENDED_TEXT)).toBeVisible();
});
