import {
  enableNotifications,
  openAccountRow,
  signOut,
  submitAccountDeletion,
} from './support/account';
import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/networkFaults';
import { completeOnboarding, WELCOME_TEXT } from './support/onboarding';
import type { Phone } from './support/phone';
import { PREVIEW_MS } from './support/plus';
import { findRouteRows, listRouteKeys, recordRoute, seedRoutes } from './support/routes';
import { getLocationCounts, NO_LOCATION_DATA } from './support/sharing';
import { findField } from './support/signIn';
import { startSharedStride } from './support/strides';

function readSharedFile({ page }: Phone) {
  return page.evaluate(() => devPhone.services.fileSharing.sharedFiles.at(-1)?.content ?? '');
}

test('deleting the account signs out, unpairs the partner and empties the route history', async ({
  environment,
}) => {
  const { maya, jonah } = await environment.createCouple();
  await recordRoute(environment, maya);
  await expect(findRouteRows(maya)).toHaveCount(1);
  await maya.tapTab('Home');
  await openAccountRow(maya, 'Delete account');

  await submitAccountDeletion(maya, ' delete ');

  await expect(maya.findText('Your account has been deleted.')).toBeVisible();
  await expect(jonah.findButton('Invite a partner')).toBeVisible();
  expect(await listRouteKeys(maya)).toEqual([]);
  await completeOnboarding(maya);
  await maya.tapTab('Routes');
  await expect(maya.findText('No routes yet')).toBeVisible();
  await maya.tapTab('Home');
  await maya.tapButton('Account');
  await expect(maya.findButton('Sign in')).toBeVisible();
});

test('deletion is disabled until the confirmation word is typed', async ({ environment }) => {
  const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await openAccountRow(phone, 'Delete account');

  await findField(phone, 'Type DELETE to confirm').fill('DEL');

  await expect(phone.findButton('Delete my account')).toBeDisabled();
});

test('deletion offline reports the failure and deletes nothing', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await seedRoutes(maya, 2);
  const expectedKeys = await listRouteKeys(maya);
  await openAccountRow(maya, 'Delete account');
  await maya.setOnline(false);

  await submitAccountDeletion(maya);

  await expect(maya.findText('Nothing was deleted')).toBeVisible();
  await maya.setOnline(true);
  await maya.addSteps(1234);
  await expect(jonah.findText('1,234')).toBeVisible();
  expect(await listRouteKeys(maya)).toEqual(expectedKeys);
});

test('deletion wipes the phone when its response is lost', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await seedRoutes(maya, 2);
  await openAccountRow(maya, 'Delete account');
  await dropNextResponse(maya, 'DELETE /account');

  await submitAccountDeletion(maya);

  await expect(maya.findText(WELCOME_TEXT)).toBeVisible();
  await expect.poll(() => listRouteKeys(maya)).toEqual([]);
});

test('signing out during a shared stride removes the location', async ({
  environment,
  backend,
}) => {
  const { maya, jonah } = await environment.createCouple();
  await startSharedStride(maya, 'Precise');
  await expect(jonah.findText('Precise')).toBeVisible();
  await maya.tapButton('Minimize walk');

  await signOut(maya);

  await expect(jonah.findText('Revoked')).toBeVisible();
  expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
});

test('steps export as CSV without an account', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.addSteps(7616);
  await expect(phone.findText('7,616').first()).toBeVisible();
  await openAccountRow(phone, 'Your data');

  await phone.tapButton(/^Export steps/);

  await expect.poll(() => readSharedFile(phone)).toContain('2027-01-14,7616,7000,true');
});

test('routes export as GPX without Plus', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await seedRoutes(phone, 2);
  await environment.advanceClock(PREVIEW_MS);
  await openAccountRow(phone, 'Your data');

  await phone.tapButton(/^Export routes/);

  await expect.poll(async () => (await readSharedFile(phone)).match(/<trk>/g)?.length).toBe(2);
});

test('“Delete all routes” removes them from storage', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await seedRoutes(phone, 2);
  await openAccountRow(phone, 'Your data');

  await phone.tapButton(/^Delete all routes/);
  await phone.tapButton('Delete routes');

  await expect.poll(() => listRouteKeys(phone)).toEqual([]);
});

test('“Erase this phone’s data” returns to Welcome, also after a restart', async ({
  environment,
}) => {
  const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await openAccountRow(phone, 'Your data');

  await phone.tapButton(/^Erase this phone/);
  await phone.tapButton('Erase data');

  await expect(phone.findText(WELCOME_TEXT)).toBeVisible();
  await phone.restartApp();
  await expect(phone.findText(WELCOME_TEXT)).toBeVisible();
});

test('a display name with markup, an emoji and a leading = stays text', async ({ environment }) => {
  const displayName = '=<b>Maya</b> 🌻 <img src=x>';
  const { maya, jonah } = await environment.createCouple({ names: [displayName, 'Jonah'] });
  await enableNotifications(jonah);

  await maya.tapButton('Encourage');
  await maya.tapButton('Cheer');

  await expect(jonah.findText(displayName)).toBeVisible();
  await expect.poll(jonah.listNotifications).toMatchObject([{ title: displayName }]);
});
