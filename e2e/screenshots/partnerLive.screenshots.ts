import { MINUTE_MS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { LONG_NAMES } from '../support/pairing';
import { captureScreenshots } from '../support/screenshots';
import {
  enableContinuousSharing,
  enableLiveRoute,
  openPartnerLive,
  simulateMovement,
  startSharedStride,
} from '../support/strides';

async function captureState(phone: Phone, badgeLabel: string, name: string) {
  await expect(phone.findText(badgeLabel)).toBeVisible();
  await captureScreenshots(phone, `partner-live-${name}`);
}

for (const level of ['Approximate', 'Precise'] as const) {
  test(`Partner Live at the ${level} level`, async ({ environment }) => {
    const prefix = level.toLowerCase();
    const { maya, jonah } = await environment.createCouple();
    await openPartnerLive(maya);
    await startSharedStride(jonah, level);
    if (level === 'Precise') {
      await enableLiveRoute(jonah);
      for (let index = 0; index < 12; index += 1) {
        const publishResponse = jonah.page.waitForResponse('**/location');
        await simulateMovement(environment, jonah, 50_000);
        await publishResponse;
      }
    }
    await captureState(maya, level, prefix);

    await jonah.tapButton('Pause');
    await captureState(maya, 'Paused', `${prefix}-paused`);

    await jonah.setOnline(false);
    await environment.advanceClock(14 * MINUTE_MS);
    await captureState(maya, 'Stale', `${prefix}-stale`);

    await jonah.setOnline(true);
    await jonah.tapButton('Resume');
    await expect(maya.findText(level)).toBeVisible();
    await jonah.tapButton('Arrive');
    await captureState(maya, 'Arrived', `${prefix}-arrived`);
  });
}

test('Partner Live without a point', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await openPartnerLive(maya);
  await captureState(maya, 'Not sharing', 'not-sharing');

  await jonah.page.evaluate(() => devPhone.services.location.setSignal(false));
  await startSharedStride(jonah, 'Approximate');
  await captureState(maya, 'Unavailable', 'unavailable');
  await captureScreenshots(jonah, 'stride-no-fix');

  await jonah.tapButton('Stop');
  await captureState(maya, 'Ended', 'ended');

  await startSharedStride(jonah, 'Approximate');
  await jonah.tapButton('Revoke');
  await captureState(maya, 'Revoked', 'revoked');
});

test('Partner Live during continuous sharing', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await openPartnerLive(maya);
  await enableContinuousSharing(jonah, 'Precise');
  await captureState(maya, 'Precise', 'continuous');

  await maya.setOnline(false);
  await environment.advanceClock(4 * MINUTE_MS);
  await captureState(maya, 'Precise', 'offline');

  await maya.restartApp();
  await openPartnerLive(maya);
  await captureState(maya, 'Not known yet', 'unknown');
});

test('Partner Live on a small phone', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple({ names: LONG_NAMES });
  await openPartnerLive(maya);
  await captureScreenshots(maya, 'partner-live-not-sharing', 'small');

  await startSharedStride(jonah, 'Approximate');
  await expect(maya.findText('Approximate')).toBeVisible();
  await captureScreenshots(maya, 'partner-live-approximate', 'small');
});
