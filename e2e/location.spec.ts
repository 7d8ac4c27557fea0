import { signOut } from './support/account';
import { HOUR_MS, MINUTE_MS } from './support/environment';
import { expect, test } from './support/fixtures';
import { endPairing } from './support/pairing';
import type { Phone } from './support/phone';
import { PREVIEW_MS } from './support/plus';
import {
  createSharedStride,
  createWalkerAndPartner,
  getLocationCounts,
  NO_LOCATION_DATA,
  PENDING_NOTICE,
} from './support/sharing';
import {
  chooseLevel,
  enableContinuousSharing,
  enableLiveRoute,
  findLevelOption,
  findSwitch,
  openSharingSettings,
  simulateMovement,
  startSharedStride,
  startStride,
} from './support/strides';

function findMapArea({ page }: Phone) {
  return page.getByTestId('map-circle-area');
}

function findMapMarkers({ page }: Phone) {
  return page.getByTestId(/^map-marker/);
}

test('a stride starts with sharing off, and the partner sees no location', async ({
  environment,
  backend,
}) => {
  const { walker, partner } = await createWalkerAndPartner(environment);

  await startStride(walker);
  await simulateMovement(environment, walker, MINUTE_MS);

  await expect(walker.findButton('Sharing: Off')).toBeVisible();
  await expect(partner.findText('Not sharing')).toBeVisible();
  expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
});

test('a free user who shares Approximate appears as an area, with no pin', async ({
  environment,
}) => {
  const { walker, partner } = await createWalkerAndPartner(environment);
  await environment.advanceClock(PREVIEW_MS + MINUTE_MS);

  await startSharedStride(walker, 'Approximate');

  await expect(partner.findText('Approximate')).toBeVisible();
  await expect(findMapArea(partner)).toBeVisible();
  await expect(findMapMarkers(partner)).toHaveCount(0);
});

test('Revoke removes the point from the partner and the server within 5 seconds', async ({
  environment,
  backend,
}) => {
  const { walker, partner } = await createSharedStride(environment, 'Precise');
  await expect(findMapMarkers(partner)).toHaveCount(1);

  await walker.tapButton('Revoke');

  await expect(partner.findText('Revoked')).toBeVisible({ timeout: 5000 });
  await expect(findMapMarkers(partner)).toHaveCount(0);
  expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
});

test('a walker who is offline for 11 minutes shows as Stale', async ({ environment }) => {
  const { walker, partner } = await createSharedStride(environment, 'Approximate');

  await walker.setOnline(false);
  await environment.advanceClock(11 * MINUTE_MS);

  await expect(partner.findText('Stale')).toBeVisible();
  await expect(walker.findText('Jonah isn’t getting your location')).toBeVisible();
});

test('End deletes the live route and the latest location', async ({ environment, backend }) => {
  const { walker, partner } = await createSharedStride(environment, 'Precise');
  await enableLiveRoute(walker);
  await expect(async () => {
    await simulateMovement(environment, walker, MINUTE_MS);
    expect((await getLocationCounts(backend)).liveRoutePointCount).toBeGreaterThan(1);
  }).toPass();
  await expect(partner.page.getByTestId('map-polyline')).toBeVisible();

  await walker.tapButton('End');

  await expect(partner.findText('Ended')).toBeVisible();
  await expect.poll(() => getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
});

test('a second stride starts Off after a shared one', async ({ environment, backend }) => {
  const { walker, partner } = await createSharedStride(environment, 'Precise');
  await walker.tapButton('Stop');

  await startStride(walker);
  await simulateMovement(environment, walker, MINUTE_MS);

  await expect(walker.findButton('Sharing: Off')).toBeVisible();
  await expect(partner.findText('Ended')).toBeVisible();
  expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
});

test('the level chosen in Settings is shared only after a tap on the next stride', async ({
  environment,
}) => {
  const { walker, partner } = await createWalkerAndPartner(environment);
  await openSharingSettings(walker);
  await findLevelOption(walker, 'Approximate').click();
  await walker.page.evaluate(() =>
    devPhone.services.location.setPermission({ status: 'foreground' }),
  );
  await walker.restartApp();
  await startStride(walker);
  await expect(walker.findButton('Sharing: Off')).toBeVisible();

  await walker.tapButton('Share approximate location');

  await expect(partner.findText('Approximate')).toBeVisible();
});

const OFFLINE_DOWNGRADES = {
  Revoke: (phone: Phone) => phone.tapButton('Revoke'),
  'sign-out': async (phone: Phone) => {
    await phone.tapButton('Minimize walk');
    await signOut(phone);
  },
};

for (const [name, performDowngrade] of Object.entries(OFFLINE_DOWNGRADES)) {
  test(`an offline ${name} survives a restart and is delivered on reconnect`, async ({
    environment,
    backend,
  }) => {
    const { walker, partner } = await createSharedStride(environment, 'Precise');
    await walker.setOnline(false);
    await performDowngrade(walker);
    await walker.restartApp();
    await expect(walker.findText(PENDING_NOTICE)).toBeVisible();

    await walker.setOnline(true);

    await expect(partner.findText('Revoked')).toBeVisible();
    await expect(walker.findText(PENDING_NOTICE)).toBeHidden();
    expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
  });
}

test('sharing cannot be turned on offline, and stays off after reconnecting', async ({
  environment,
  backend,
}) => {
  const { walker } = await createWalkerAndPartner(environment);
  await startStride(walker);
  await walker.setOnline(false);

  await chooseLevel(walker, 'Approximate');
  await expect(walker.findText(/needs a connection/)).toBeVisible();
  await walker.setOnline(true);
  await simulateMovement(environment, walker, MINUTE_MS);

  await expect(walker.findButton('Sharing: Off')).toBeVisible();
  expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
});

test('after an offline Resume, sharing stays paused until the walker resumes it', async ({
  environment,
}) => {
  const { walker, partner } = await createSharedStride(environment, 'Precise');
  await walker.tapButton('Pause');
  await expect(partner.findText('Paused')).toBeVisible();
  await walker.setOnline(false);
  await walker.tapButton('Resume');
  await expect(walker.findButton('Resume sharing')).toBeVisible();
  await walker.setOnline(true);

  await walker.tapButton('Resume sharing');

  await expect(partner.findText('Precise')).toBeVisible();
});

test('Arrive shows the partner a flag for one hour', async ({ environment }) => {
  const { walker, partner } = await createSharedStride(environment, 'Precise');

  await walker.tapButton('Arrive');

  await expect(walker.findText('You’ve arrived')).toBeVisible();
  await expect(partner.findText('Arrived')).toBeVisible();
  await expect(partner.page.getByTestId('map-marker-flag')).toBeVisible();
  await environment.advanceClock(HOUR_MS + MINUTE_MS);
  await expect(partner.findText('Not sharing')).toBeVisible();
});

test('Home offers to remove the arrival point', async ({ environment, backend }) => {
  const { walker, partner } = await createSharedStride(environment, 'Approximate');
  await walker.tapButton('Arrive');
  await expect(partner.findText('Arrived')).toBeVisible();
  await walker.tapButton('Done');

  await walker.tapButton('Remove it now');

  await expect(findMapArea(partner)).toBeHidden();
  expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
});

test('a Precise stride during continuous Approximate returns to Approximate', async ({
  environment,
}) => {
  const { walker, partner } = await createWalkerAndPartner(environment);
  await enableContinuousSharing(walker, 'Approximate');
  await startStride(walker);
  await expect(walker.findButton('Continuous: Approximate')).toBeVisible();
  await chooseLevel(walker, 'Precise');
  await expect(partner.findText('Precise')).toBeVisible();

  await walker.tapButton('End');

  await expect(partner.findText('Approximate')).toBeVisible();
  await expect(findMapMarkers(partner)).toHaveCount(0);
  await expect(partner.findText(/walking/)).toBeHidden();
});

test('continuous sharing opens the Plus screen and stays off without Plus', async ({
  environment,
}) => {
  const { walker } = await createWalkerAndPartner(environment);
  await environment.advanceClock(PREVIEW_MS + MINUTE_MS);
  await openSharingSettings(walker);

  await findSwitch(walker, 'Continuous sharing').click();

  await expect(walker.findText('Alongside Plus')).toBeVisible();
  await walker.tapButton('Close');
  await expect(findSwitch(walker, 'Continuous sharing')).not.toBeChecked();
});

test('a restarted app says what the running stride shares', async ({ environment }) => {
  const { walker } = await createSharedStride(environment, 'Precise');

  await walker.restartApp();

  await expect(walker.findText('Your walk is still going')).toBeVisible();
  await expect(walker.findText('Jonah sees your precise location.')).toBeVisible();
});

test('unpairing mid-stride stops sharing while the stride continues', async ({
  environment,
  backend,
}) => {
  const { walker, partner } = await createSharedStride(environment, 'Precise');
  await partner.tapButton('Home');

  await endPairing(partner);

  await expect(walker.findButton('Sharing: Off')).toBeVisible();
  await expect(walker.findButton('Pause')).toBeVisible();
  await expect(partner.findText('You’re not paired')).toBeVisible();
  expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
});
