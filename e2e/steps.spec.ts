import { openAccountRow } from './support/account';
import { DAY_MS, MINUTE_MS } from './support/environment';
import { expect, test } from './support/fixtures';
import { completeOnboarding, openStepSource } from './support/onboarding';
import { findPartnerCard, toggleStepSharing } from './support/pairing';
import type { Phone } from './support/phone';
import { findField } from './support/signIn';

function findRings({ page }: Phone) {
  return page.getByRole('img', { name: 'Steps today' });
}

function findStreak({ page }: Phone) {
  return page.getByRole('img', { name: 'Streak' });
}

test('counts steps after onboarding without an account or a network', async ({ environment }) => {
  const phone = await environment.createPhone();
  await phone.setOnline(false);

  await openStepSource(phone);
  await phone.page.getByRole('radio', { name: 'Phone pedometer' }).click();
  await phone.tapButton('Continue');
  await findField(phone, 'Daily goal').fill('8 000');
  await phone.tapButton('Save');
  await phone.addSteps(2_000);

  await expect(findRings(phone)).toHaveAccessibleName('Steps today: 2,000. 25% of 8,000.');
  await expect(phone.findText('2,000 of 56,000')).toBeVisible();
});

test('continues to Home when the step permission is denied', async ({ environment }) => {
  const phone = await environment.createPhone();
  await phone.page.evaluate(() => devPhone.services.stepSources.health.setPermission('denied'));

  await openStepSource(phone);
  await phone.tapButton('Continue');
  await expect(phone.findButton('Open Settings')).toBeVisible();
  await phone.tapButton('Continue anyway');
  await phone.tapButton('Save');

  await expect(findRings(phone)).toContainText('No data');
  await expect(phone.findText('Steps unavailable')).toBeVisible();
});

test('refuses a goal outside its limits beside the field', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await openAccountRow(phone, 'Goals');

  await findField(phone, 'Daily goal').fill('250');
  await phone.tapButton('Save');

  await expect(phone.findText('Choose a daily goal between 500 and 100,000 steps.')).toBeVisible();
});

test('keeps a typed weekly goal when the daily goal changes', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await openAccountRow(phone, 'Goals');

  await findField(phone, 'Weekly goal').fill('30000');
  await findField(phone, 'Daily goal').fill('9000');
  await phone.tapButton('Save');
  await expect(phone.findText('9,000 a day')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.findText('Goal: 30,000')).toBeVisible();
});

test('asks before discarding an edited goal', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await openAccountRow(phone, 'Goals');
  await findField(phone, 'Daily goal').fill('9000');

  await phone.tapButton('Back');
  await phone.tapButton('Keep editing');
  await expect(findField(phone, 'Daily goal')).toHaveValue('9000');
  await phone.tapButton('Back');
  await phone.tapButton('Discard');

  await expect(phone.findText('7,000 a day')).toBeVisible();
});

test('a three-day streak resets to 0 after a missed day, and the best stays 3', async ({
  environment,
}) => {
  const phone = await environment.createPhone();
  await completeOnboarding(phone, '5,000');

  for (const expectedStreak of ['1 day', '2 days', '3 days']) {
    await phone.addSteps(5_200);
    await expect(findStreak(phone)).toContainText(expectedStreak);
    await environment.advanceClock(DAY_MS);
  }
  await phone.addSteps(100);
  await expect(findRings(phone)).toContainText('2% of 5,000');
  await expect(findStreak(phone)).toHaveAccessibleName('Streak: 3 days. Best: 3 days.');
  await environment.advanceClock(DAY_MS);

  await expect(findStreak(phone)).toHaveAccessibleName('Streak: 0 days. Best: 3 days.');
});

test('shows new steps on the partner’s Home without a refresh', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();

  await maya.addSteps(3_500);

  await expect(findPartnerCard(jonah)).toContainText('3,500');
  await expect(findPartnerCard(jonah)).toContainText('50% of 7,000');
});

test('shows the age of the partner’s steps', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await maya.addSteps(3_500);
  await expect(findPartnerCard(jonah)).toContainText('3,500');

  await environment.advanceClock(90 * MINUTE_MS);

  await expect(findPartnerCard(jonah)).toContainText('Updated 1 hr ago');
});

test('starts the couple streak once both meet their goals', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await maya.addSteps(7_100);
  await expect(findPartnerCard(jonah)).toContainText('7,100');
  await expect(findPartnerCard(jonah)).toContainText('Start a streak');

  await jonah.addSteps(7_000);

  await expect(findPartnerCard(maya)).toContainText('1-day couple streak');
  await expect(findPartnerCard(jonah)).toContainText('1-day couple streak');
});

test('hides the steps and the couple streak until sharing is on again', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await maya.addSteps(3_500);
  await expect(findPartnerCard(jonah)).toContainText('3,500');

  await toggleStepSharing(maya);

  await expect(findPartnerCard(jonah)).toContainText('Steps not shared');
  await expect(findPartnerCard(jonah)).toContainText('Streak hidden');
  await expect(findPartnerCard(jonah)).not.toContainText('3,500');

  await toggleStepSharing(maya);

  await expect(findPartnerCard(jonah)).toContainText('3,500');
});

test('syncs steps counted offline after a restart and a reconnection', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await maya.setOnline(false);
  await maya.addSteps(4_200);
  await expect(findRings(maya)).toContainText('4,200');
  await maya.restartApp();
  await expect(maya.findText(/You’re offline/)).toBeVisible();
  await expect(findPartnerCard(jonah)).toContainText('No data');

  await maya.setOnline(true);

  await expect(findPartnerCard(jonah)).toContainText('4,200');
});
