import { DAY_MS, HOUR_MS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { LONG_NAMES } from '../support/pairing';
import { captureScreenshots } from '../support/screenshots';

test('encouragement sheet and list', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple({ historyDays: 30 });
  await maya.tapButton('Encourage');
  await captureScreenshots(maya, 'encourage-sheet');
  await maya.tapButton('Cheer');
  await captureScreenshots(maya, 'encourage-sent');

  await jonah.tapTab('Together');
  await jonah.tapButton('Proud of you');
  await expect(jonah.findText(/ · Sent$/)).toBeVisible();
  await environment.advanceClock(DAY_MS - HOUR_MS);
  await Promise.all([maya.addSteps(5460), jonah.addSteps(4960)]);
  await jonah.tapButton('Let’s walk');
  await expect(maya.findText(/^On its way/)).toBeHidden();
  await captureScreenshots(maya, 'encourage-unread');

  await maya.tapTab('Together');
  await expect(maya.findText('Walk with me?')).toBeVisible();
  await maya.setOnline(false);
  await maya.tapButton('Almost there');
  await captureScreenshots(maya, 'encourage-queued');
});

test('daily limit', async ({ environment }) => {
  const { maya } = await environment.createCouple({ historyDays: 30 });
  await maya.tapTab('Together');
  for (let index = 0; index <= 20; index += 1) await maya.tapButton('Cheer');
  await captureScreenshots(maya, 'encourage-limit');
});

test('encouragement sheet on a small phone', async ({ environment }) => {
  const { maya } = await environment.createCouple({ names: LONG_NAMES });
  await maya.tapButton('Encourage');
  await captureScreenshots(maya, 'encourage-sheet', 'small');
});
