import { openAccountRow } from './support/account';
import { DAY_MS, MINUTE_MS } from './support/environment';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';
import {
  createInvite,
  createUnpairedUsers,
  endPairing,
  findPartnerCard,
  joinInvite,
  readInviteCode,
  submitInviteCode,
} from './support/pairing';
import { findField, signInWithEmail } from './support/signIn';

test('pairs two new users who sign in on the way and both confirm', async ({
  environment,
  backend,
}) => {
  const maya = await environment.createOnboardedPhone();
  const jonah = await environment.createOnboardedPhone();
  await maya.addSteps(3_500);

  await maya.tapButton('Invite a partner');
  await maya.tapButton('Create an invite');
  await signInWithEmail(maya, backend, 'maya@example.com', 'Maya');
  await joinInvite(jonah, await readInviteCode(maya));
  await signInWithEmail(jonah, backend, 'jonah@example.com', 'Jonah');
  await expect(maya.findText('Pair with Jonah?')).toBeVisible();
  await jonah.tapButton('Confirm pairing');
  await expect(jonah.findText('Waiting for Maya')).toBeVisible();
  await maya.tapButton('Confirm pairing');
  await maya.tapButton('Done');
  await jonah.tapButton('Done');

  await expect(findPartnerCard(maya)).toContainText('Jonah');
  await expect(findPartnerCard(jonah)).toContainText('3,500');
});

test('accepts an invite code in lower case with spaces', async ({ environment }) => {
  const { maya, jonah } = await createUnpairedUsers(environment);
  const inviteCode = await createInvite(maya);

  await joinInvite(jonah, [...inviteCode.toLowerCase()].join(' '));

  await expect(jonah.findText('Pair with Maya?')).toBeVisible();
});

test('fills in the code from an invite link', async ({ environment }) => {
  const { maya, jonah } = await createUnpairedUsers(environment);

  await jonah.openLink(`pair?code=${await createInvite(maya)}`);
  await jonah.tapButton('Join');

  await expect(jonah.findText('Pair with Maya?')).toBeVisible();
});

test('keeps an invite link that opens a fresh installation until after onboarding', async ({
  environment,
}) => {
  const phone = await environment.createPhone();

  await phone.openLink('pair?code=K7M2QX');
  await completeOnboarding(phone);

  await expect(findField(phone, 'Invite code')).toHaveValue('K7M2QX');
});

test('pastes a copied invite code', async ({ environment }) => {
  const maya = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await maya.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const inviteCode = await createInvite(maya);

  await maya.tapButton('Copy');
  await maya.tapButton('Paste');

  await expect(findField(maya, 'Invite code')).toHaveValue(inviteCode);
});

test('refuses a cancelled invite', async ({ environment }) => {
  const { maya, jonah } = await createUnpairedUsers(environment);
  const inviteCode = await createInvite(maya);
  const cancellation = maya.page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
  );
  await maya.tapButton('Cancel invite');
  await cancellation;

  await joinInvite(jonah, inviteCode);

  await expect(jonah.findText(/We don’t recognise that code/)).toBeVisible();
});

test('expires an invite after 24 hours on both phones', async ({ environment }) => {
  const { maya, jonah } = await createUnpairedUsers(environment);
  const inviteCode = await createInvite(maya);

  await environment.advanceClock(DAY_MS + MINUTE_MS);
  await joinInvite(jonah, inviteCode);

  await expect(jonah.findText(/That invite has expired/)).toBeVisible();
  await expect(maya.findText('The invite expired')).toBeVisible();
});

test('tells the requester when the inviter declines', async ({ environment }) => {
  const { maya, jonah } = await createUnpairedUsers(environment);
  await joinInvite(jonah, await createInvite(maya));
  await jonah.tapButton('Confirm pairing');
  await expect(jonah.findText('Waiting for Maya')).toBeVisible();

  await maya.tapButton('Decline');

  await expect(jonah.findText('The pairing wasn’t confirmed')).toBeVisible();
});

test('refuses a second pairing while one is active', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  const unpairedUser = await environment.createSignedInPhone('priya@example.com', 'Priya');
  const inviteCode = await createInvite(unpairedUser);

  await openAccountRow(maya, 'Pairing');
  await maya.tapButton('Enter another code');
  await submitInviteCode(maya, inviteCode);

  await expect(maya.findText('End current pairing first')).toBeVisible();
  await expect(maya.findText(/^You’re paired with Jonah/)).toBeVisible();
});

test('removes the partner from both phones when one ends the pairing', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();

  await endPairing(maya);
  await expect(jonah.findText('Your pairing has ended')).toBeVisible();
  await maya.restartApp();

  await expect(findPartnerCard(jonah)).toBeHidden();
  await expect(maya.findButton('Invite a partner')).toBeVisible();
});
