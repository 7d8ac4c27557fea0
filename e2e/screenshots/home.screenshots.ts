import { DAY_MS, MINUTE_MS } from '../support/environment';
import { test } from '../support/fixtures';
import { createInvite, LONG_NAMES, toggleStepSharing } from '../support/pairing';
import type { Phone } from '../support/phone';
import { captureScreenshots } from '../support/screenshots';
import { simulateMovement, startSharedStride } from '../support/strides';

async function captureBothTabs(phone: Phone, state: string, displayName?: 'small') {
  await captureScreenshots(phone, `home-${state}`, displayName);
  await phone.tapTab('Together');
  await captureScreenshots(phone, `together-${state}`, displayName);
  await phone.tapTab('Home');
}

test('Home and Together before pairing', async ({ environment, backend }) => {
  const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await captureScreenshots(phone, 'home-steps-unavailable');
  await phone.addSteps(3_180);
  await captureBothTabs(phone, 'unpaired');

  await createInvite(phone);
  await phone.tapButton('Back');
  await captureBothTabs(phone, 'waiting');

  await backend.http.post('/dev/sessions', { email: phone.email });
  await phone.findButton('Sign in again').waitFor();
  await captureScreenshots(phone, 'home-signed-out');
  await phone.tapButton('Account');
  await captureScreenshots(phone, 'account-signed-out');
});

test('Home and Together without an account', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.addSteps(3_180);
  await captureBothTabs(phone, 'no-account');

  await environment.advanceClock(6.7 * DAY_MS);
  await phone.addSteps(2_040);
  await captureScreenshots(phone, 'home-preview-ending');
});

test('Home and Together on the first day of a pairing', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await maya.addSteps(1_260);
  await captureBothTabs(maya, 'first-day');
});

test('Home and Together with history', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple({ historyDays: 40 });
  await environment.advanceClock(2 * MINUTE_MS);
  await captureScreenshots(maya, 'home-paired');
  await maya.tapTab('Together');
  await jonah.tapTab('Together');
  await jonah.tapButton(/Proud of you/);
  await jonah.tapButton(/Let’s walk/);
  await maya.findText('Walk with me?').waitFor();
  await captureScreenshots(maya, 'together-paired');
  await maya.tapTab('Home');

  await maya.setOnline(false);
  await captureScreenshots(maya, 'home-offline');
  await maya.setOnline(true);
  await maya.addSteps(2_400);
  await jonah.addSteps(1_100);
  await maya.findText('7-day couple streak').waitFor();
  await captureScreenshots(maya, 'home-goal-met');

  await jonah.tapTab('Home');
  await toggleStepSharing(jonah);
  await maya.findText('Steps not shared').waitFor();
  await captureBothTabs(maya, 'steps-hidden');
});

test('Home during and after a shared stride', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple({ historyDays: 40 });
  await startSharedStride(jonah, 'Approximate');
  await simulateMovement(environment, jonah, 4 * MINUTE_MS);
  await jonah.tapButton('Minimize walk');
  await captureScreenshots(jonah, 'home-sharing', 'small');
  await captureScreenshots(jonah, 'home-sharing');
  await maya.findText('See their walk').waitFor();
  await captureScreenshots(maya, 'home-partner-walking');

  await jonah.tapTab('Return to your walk');
  await jonah.tapButton('Arrive');
  await jonah.tapButton('Done');
  await jonah.findButton('Remove it now').waitFor();
  await captureScreenshots(jonah, 'home-arrived');
});

test('Home after travel', async ({ environment, backend }) => {
  const couple = { names: ['Maya', 'Jonah'], historyDays: 40, timeZone: 'America/New_York' };
  const { data: users } = await backend.http.post('/dev/couples', couple);
  const phone = await environment.createSignedInPhone(users[0].email);
  await phone.findText(/^Today ends at/).waitFor();
  await captureScreenshots(phone, 'home-travel');
});

test('a small phone with long names and six-digit counts', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple({ names: LONG_NAMES, historyDays: 40 });
  await maya.addSteps(103_648);
  await jonah.addSteps(100_000);
  await maya.findText('106,180').waitFor();
  await captureBothTabs(maya, 'paired', 'small');
  await maya.findButton(/your steps/).scrollIntoViewIfNeeded();
  await captureScreenshots(maya, 'home-scrolled', 'small');
  await maya.tapButton('Account');
  await captureScreenshots(maya, 'account', 'small');
});

test('Account', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await maya.tapButton('Account');
  await captureScreenshots(maya, 'account');
  await maya.tapButton(/^Week starts/);
  await captureScreenshots(maya, 'account-week-start');
  await maya.tapButton('Close');
  await maya.findText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreenshots(maya, 'account-scrolled');
  await maya.tapButton('Sign out');
  await captureScreenshots(maya, 'account-sign-out');
});
