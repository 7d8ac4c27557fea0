import { enableNotifications } from './support/account';
import { DAY_MS } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openPartnerLive } from './support/strides';

async function sendCheers(phone: Phone, count: number) {
  for (let index = 0; index < count; index += 1) await phone.tapButton('Cheer');
  await expect(phone.findText('You · Queued')).toHaveCount(0);
}

test('an encouragement from Home appears in the partner’s list without a refresh', async ({
  environment,
}) => {
  const { maya, jonah } = await environment.createCouple();
  await jonah.tapTab('Together');

  await maya.tapButton('Encourage');
  await maya.tapButton('Almost there');

  await expect(jonah.findText('You’re almost there')).toBeVisible();
});

test('an encouragement from Partner Live gives the partner an unread badge', async ({
  environment,
}) => {
  const { maya, jonah } = await environment.createCouple();
  await openPartnerLive(maya);

  await maya.tapButton('Encourage');
  await maya.tapButton('Cheer');

  await expect(jonah.page.getByRole('tab', { name: /Together, 1 / })).toBeVisible();
});

test('an encouragement turns from Sent to Seen when the partner opens the list', async ({
  environment,
}) => {
  const { maya, jonah } = await environment.createCouple();
  await maya.tapTab('Together');
  await maya.tapButton('Cheer');
  await expect(maya.findText(/ · Sent$/)).toBeVisible();

  await jonah.tapTab('Together');

  await expect(maya.findText(/ · Seen$/)).toBeVisible();
});

test('an encouragement sent offline is delivered exactly once after a restart', async ({
  environment,
}) => {
  const { maya, jonah } = await environment.createCouple();
  await jonah.tapTab('Together');
  await maya.tapTab('Together');
  await maya.setOnline(false);
  await maya.tapButton('Cheer');
  await expect(maya.findText('You · Queued')).toBeVisible();

  await maya.restartApp();
  await maya.setOnline(true);

  await maya.tapTab('Together');
  await expect(maya.findText(/ · Seen$/)).toBeVisible();
  await expect(jonah.findText('Cheering you on')).toHaveCount(1);
  await expect(maya.findText('19 left today')).toBeVisible();
});

test('the 21st encouragement of a day is refused with a message', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await maya.tapTab('Together');
  await sendCheers(maya, 20);

  await maya.tapButton('Cheer');

  await expect(
    maya.findText('That’s 20 kind words today. You can send more tomorrow.'),
  ).toBeVisible();
  await expect(jonah.page.getByRole('tab', { name: /Together, 20 / })).toBeVisible();
});

test('scrolling to the end of the list loads older encouragements', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await maya.tapTab('Together');
  await maya.tapButton('Almost there');
  await sendCheers(maya, 4);
  await environment.advanceClock(DAY_MS);
  await sendCheers(maya, 20);

  await jonah.tapTab('Together');
  await jonah.findButton('Cheer').hover();

  await expect(async () => {
    await jonah.page.mouse.wheel(0, 2000);
    await expect(jonah.findText('You’re almost there')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('an encouragement is listed while push is down', async ({ environment, backend }) => {
  const { maya, jonah } = await environment.createCouple();
  await enableNotifications(jonah);
  await backend.http.put('/dev/push', { isDown: true });
  await jonah.tapTab('Together');

  await maya.tapButton('Encourage');
  await maya.tapButton('Cheer');

  await expect(jonah.findText('Cheering you on')).toBeVisible();
  expect(await jonah.listNotifications()).toEqual([]);
});

test('“Let’s walk” offers a stride that starts with sharing Off', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await maya.tapTab('Together');
  await maya.tapButton('Let’s walk');
  await jonah.tapTab('Together');

  await jonah.tapButton('Start Stride');

  await expect(jonah.findButton('Sharing: Off')).toBeVisible();
});
