import { enableNotifications, openAccountRow } from './support/account';
import { expect, test } from './support/fixtures';
import { PREVIEW_MS } from './support/plus';
import { findSwitch, startSharedStride } from './support/strides';

test('an encouragement arrives as a push', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await enableNotifications(jonah);

  await maya.tapButton('Encourage');
  await maya.tapButton('Cheer');

  await expect
    .poll(jonah.listNotifications)
    .toMatchObject([{ kind: 'encouragement', title: 'Maya' }]);
});

test('Arrive on a shared stride notifies the partner', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await enableNotifications(jonah);
  await startSharedStride(maya, 'Precise');

  await maya.tapButton('Arrive');

  await expect.poll(jonah.listNotifications).toMatchObject([{ title: 'Maya has arrived' }]);
});

test('a met goal notifies the partner', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await enableNotifications(jonah);

  await maya.addSteps(7000);

  await expect.poll(jonah.listNotifications).toMatchObject([{ kind: 'partnerGoalMet' }]);
});

test('a tap on an arrival notification opens Partner Live', async ({ environment }) => {
  const { jonah } = await environment.createCouple();

  await jonah.page.evaluate(() =>
    devPhone.services.notifications.tapNotification('partnerArrived'),
  );

  await expect(jonah.findText(/^In an emergency/)).toBeVisible();
});

test('a tap on an encouragement opens Together from a cold start', async ({ environment }) => {
  const { jonah } = await environment.createCouple();
  await jonah.page.evaluate(() => devPhone.services.notifications.setLaunchTap('encouragement'));

  await jonah.restartApp();

  await expect(jonah.findText('Encourage Maya')).toBeVisible();
});

test('the settings say when the system blocks notifications', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.page.evaluate(() => devPhone.services.notifications.setPermission('denied'));
  await phone.restartApp();

  await openAccountRow(phone, 'Notifications');

  await expect(phone.findText('Notifications are blocked')).toBeVisible();
});

test('the goal progress switch opens Plus after the preview', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await environment.advanceClock(PREVIEW_MS);
  await openAccountRow(phone, 'Notifications');

  await findSwitch(phone, 'Goal progress').click();

  await expect(phone.findButton('Subscribe')).toBeVisible();
});
