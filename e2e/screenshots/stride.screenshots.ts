import type { Route } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { LONG_NAMES } from '../support/pairing';
import { captureScreenshots } from '../support/screenshots';
import {
  chooseLevel,
  enableContinuousSharing,
  enableLiveRoute,
  enableMap,
  findSwitch,
  simulateMovement,
  startSharedStride,
  startStride,
} from '../support/strides';

test('stride without a map', async ({ environment }) => {
  const { maya } = await environment.createCouple({ historyDays: 14 });
  await startStride(maya);
  await simulateMovement(environment, maya, 8.5 * MINUTE_MS);
  await expect(maya.findText('0.00')).toBeHidden();
  await captureScreenshots(maya, 'stride-off', 'small');
  await captureScreenshots(maya, 'stride-off');

  await maya.tapButton('Sharing: Off');
  await captureScreenshots(maya, 'stride-level-sheet');
  await maya.tapButton('Close');

  await findSwitch(maya, 'Show my map').click();
  await captureScreenshots(maya, 'stride-permission');
  await maya.page.evaluate(() =>
    devPhone.services.location.setPermission({ status: 'denied', canAskAgain: false }),
  );
  await maya.tapButton('Continue');
  await maya.tapButton('Pause');
  await expect(maya.findText(/counts steps only/)).toBeVisible();
  await captureScreenshots(maya, 'stride-permission-refused');

  await maya.tapButton('End');
  await expect(maya.findText('Walk complete')).toBeVisible();
  await captureScreenshots(maya, 'stride-summary-steps-only');
});

test('shared stride', async ({ environment }) => {
  const { maya } = await environment.createCouple({ historyDays: 14 });
  await startSharedStride(maya, 'Precise');
  await enableLiveRoute(maya);
  await simulateMovement(environment, maya, 12.3 * MINUTE_MS);
  await captureScreenshots(maya, 'stride-precise');

  await maya.tapButton('Pause');
  await captureScreenshots(maya, 'stride-paused');

  await maya.setOnline(false);
  await maya.tapButton('Resume');
  await expect(maya.findButton('Resume sharing')).toBeVisible();
  await maya.setOnline(true);
  await expect(maya.findText(/connection/)).toHaveCount(0);
  await captureScreenshots(maya, 'stride-resume-sharing');

  await maya.tapButton('Resume sharing');
  await expect(maya.findButton('Sharing: Precise')).toBeVisible();
  await maya.tapButton('Arrive');
  await expect(maya.findButton('Remove it now')).toBeVisible();
  await captureScreenshots(maya, 'stride-summary-arrived');
});

test('pending and failing sharing', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await startStride(maya);
  await enableMap(maya);
  await simulateMovement(environment, maya, 9 * MINUTE_MS);
  await captureScreenshots(maya, 'stride-private-map');

  const heldRequest = new Promise<Route>((resolve) =>
    maya.page.route('**/consent', (route) =>
      route.request().method() === 'PUT' ? resolve(route) : route.continue(),
    ),
  );
  await chooseLevel(maya, 'Approximate');
  await captureScreenshots(maya, 'stride-turning-on');
  await (await heldRequest).continue();
  await expect(maya.findButton('Sharing: Approximate')).toBeVisible();
  await captureScreenshots(maya, 'stride-approximate');

  await maya.setOnline(false);
  await expect(maya.findText(/isn’t getting your location/)).toBeVisible();
  await captureScreenshots(maya, 'stride-sharing-failing');

  await maya.tapButton('Revoke');
  await captureScreenshots(maya, 'stride-revoke-pending');

  await maya.setOnline(true);
  const touches = [{ identifier: 0, clientX: 100, clientY: 300 }];
  await maya.page
    .getByRole('img', { name: 'Map of your route' })
    .dispatchEvent('touchstart', { touches, changedTouches: touches });
  await expect(maya.findButton('Re-centre')).toBeVisible();
  await captureScreenshots(maya, 'stride-map-touched');
});

test('restored and inactive stride', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await enableContinuousSharing(maya, 'Approximate');
  await startStride(maya);
  await simulateMovement(environment, maya, 20 * MINUTE_MS);
  await captureScreenshots(maya, 'stride-continuous', 'small');
  await captureScreenshots(maya, 'stride-continuous');

  await maya.restartApp();
  await maya.tapTab('Return to your walk');
  await captureScreenshots(maya, 'stride-restored');
  await maya.tapButton('Got it');

  await environment.advanceClock(23 * MINUTE_MS);
  await environment.advanceClock(23 * MINUTE_MS);
  await expect(maya.findText('Still walking?')).toBeVisible();
  await captureScreenshots(maya, 'stride-still-walking');

  await maya.tapButton('Arrive');
  await captureScreenshots(maya, 'stride-summary-unshared-arrival');
});

test('stride without Plus or a partner', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await environment.advanceClock(8 * DAY_MS);
  await startStride(phone);
  await phone.tapButton('Sharing: Off');
  await captureScreenshots(phone, 'stride-unpaired');
  await phone.tapButton('Not now');

  await enableMap(phone);
  await simulateMovement(environment, phone, 24 * MINUTE_MS);
  await phone.tapButton('End');
  await expect(phone.findText(/This route isn’t saved/)).toBeVisible();
  await captureScreenshots(phone, 'stride-summary-free');
});

test('stride on a small phone', async ({ environment }) => {
  const { maya } = await environment.createCouple({ names: LONG_NAMES });
  await maya.addSteps(100_000);
  await startSharedStride(maya, 'Approximate');
  await simulateMovement(environment, maya, 25 * MINUTE_MS);
  await captureScreenshots(maya, 'stride-approximate', 'small');

  await maya.tapButton('Sharing: Approximate');
  await captureScreenshots(maya, 'stride-level-sheet', 'small');
  await maya.tapButton('Close');

  await maya.setOnline(false);
  await captureScreenshots(maya, 'stride-sharing-failing', 'small');
  await maya.setOnline(true);

  await maya.tapButton('Arrive');
  await expect(maya.findButton('Remove it now')).toBeVisible();
  await captureScreenshots(maya, 'stride-summary-arrived', 'small');
});
