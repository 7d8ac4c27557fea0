import { DAY_MS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { LONG_NAMES } from '../support/pairing';
import { captureScreenshots } from '../support/screenshots';
import {
  findLevelOption,
  findSwitch,
  openSharingSettings,
  startSharedStride,
} from '../support/strides';

test('Sharing Settings without Plus', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await environment.advanceClock(8 * DAY_MS);
  await openSharingSettings(maya);
  await findLevelOption(maya, 'Approximate').click();
  await captureScreenshots(maya, 'sharing-free');

  await maya.tapButton('Back');
  await maya.tapTab('Start Stride');
  await captureScreenshots(maya, 'stride-sharing-offer');
  await maya.tapButton('Stop');

  await openSharingSettings(maya);
  await maya.tapButton(/^End pairing/);
  await captureScreenshots(maya, 'sharing-end-pairing');

  await maya.tapButton('End pairing');
  await captureScreenshots(maya, 'sharing-unpaired');
});

test('continuous sharing', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await openSharingSettings(maya);
  await findSwitch(maya, 'Continuous sharing').click();
  await captureScreenshots(maya, 'sharing-continuous-sheet');

  await maya.page.evaluate(() =>
    devPhone.services.location.setPermission({ status: 'foreground', canAskAgain: false }),
  );
  await maya.tapButton('Share continuously');
  await expect(maya.findButton('Open Settings')).toBeVisible();
  await captureScreenshots(maya, 'sharing-continuous-refused');

  await maya.tapButton('Open Settings');
  await maya.tapButton('Share continuously');
  await expect(findSwitch(maya, 'Continuous sharing')).toBeChecked();
  await captureScreenshots(maya, 'sharing-continuous');

  await environment.advanceClock(8 * DAY_MS);
  await expect(maya.findText('Plus has ended')).toBeVisible();
  await captureScreenshots(maya, 'sharing-plus-ended');
});

test('Sharing Settings during a stride', async ({ environment }) => {
  const { maya } = await environment.createCouple({ names: LONG_NAMES });
  await startSharedStride(maya, 'Precise');
  await maya.tapButton('Minimize walk');
  await openSharingSettings(maya);
  await captureScreenshots(maya, 'sharing-during-stride', 'small');
  await captureScreenshots(maya, 'sharing-during-stride');

  await maya.setOnline(false);
  await findLevelOption(maya, 'Off').click();
  await findSwitch(maya, 'Share step progress').click();
  await captureScreenshots(maya, 'sharing-pending');
});
