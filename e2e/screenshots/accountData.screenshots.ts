import { openAccountRow, submitAccountDeletion } from '../support/account';
import { DAY_MS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreenshots } from '../support/screenshots';

test('notification settings', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await openAccountRow(phone, 'Notifications');
  await captureScreenshots(phone, 'notifications-undetermined');
  await phone.tapButton('Turn on notifications');
  await captureScreenshots(phone, 'notifications');

  await phone.page.evaluate(() => devPhone.services.notifications.setPermission('denied'));
  await environment.advanceClock(8 * DAY_MS);
  await phone.restartApp();
  await openAccountRow(phone, 'Notifications');
  await captureScreenshots(phone, 'notifications-blocked');
});

test('data and privacy', async ({ environment }) => {
  const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await openAccountRow(phone, 'Privacy');
  await captureScreenshots(phone, 'privacy');
  await phone.tapButton('Back');
  await phone.tapButton(/^Your data/);
  await captureScreenshots(phone, 'data');
  await phone.tapButton(/^Delete all routes/);
  await captureScreenshots(phone, 'data-delete-routes');
  await phone.tapButton('Cancel');
  await phone.setOnline(false);
  await phone.tapButton(/^Erase this phone/);
  await phone.tapButton('Erase data');
  await captureScreenshots(phone, 'data-erase-offline');
});

test('account deletion', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await openAccountRow(maya, 'Delete account');
  await captureScreenshots(maya, 'delete-account');
  await maya.setOnline(false);
  await submitAccountDeletion(maya);
  await captureScreenshots(maya, 'delete-account-offline');
});

test('account deletion of a subscriber', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await openAccountRow(maya, 'Alongside Plus');
  await maya.tapButton('Subscribe');
  await expect(maya.findButton(/^Manage/)).toBeVisible();
  await maya.restartApp();
  await openAccountRow(maya, 'Delete account');
  await captureScreenshots(maya, 'delete-account-subscriber');
});

test('recovery from a render error', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.page.evaluate(() => Reflect.deleteProperty(devPhone.services, 'config'));
  await phone.tapButton('Account');
  await expect(phone.findButton('Back to Alongside')).toBeVisible();
  expect(phone.errors.splice(0)).not.toEqual([]);
  await captureScreenshots(phone, 'recovery');
});
