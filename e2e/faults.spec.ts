import { HOUR_MS, MINUTE_MS, type Environment } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  createOutageSwitch,
  delayNextRequest,
  dropNextResponse,
  refuseNextRequest,
  stallNextResponse,
} from './support/networkFaults';
import { expectOutboxDeliveredOnce, fillOutbox } from './support/outbox';
import { findPartnerCard } from './support/pairing';
import type { Phone } from './support/phone';
import { findRouteRows, listRouteKeys, seedRoutes } from './support/routes';
import {
  createSharedStride,
  createWalkerAndPartner,
  getLocationCounts,
  NO_LOCATION_DATA,
  PENDING_NOTICE,
} from './support/sharing';
import { findField, openSignIn, signInWithEmail } from './support/signIn';
import {
  chooseLevel,
  enableMap,
  simulateMovement,
  startSharedStride,
  startStride,
} from './support/strides';

async function startRecording(environment: Environment, phone: Phone, durationMs: number) {
  await startStride(phone);
  await enableMap(phone);
  await simulateMovement(environment, phone, durationMs);
}

test.describe('server outage', () => {
  async function createStrideDuringOutage(environment: Environment, backendUrl: string) {
    const { maya: walker, jonah: partner } = await environment.createCouple();
    const setServerDown = await createOutageSwitch([walker, partner], backendUrl);
    await startSharedStride(walker, 'Precise');
    await expect(findPartnerCard(partner)).toContainText('Precise');
    await setServerDown(true);
    return { walker, partner, setServerDown };
  }

  test('the partner sees Stale, and sharing recovers without a tap', async ({
    environment,
    backend,
  }) => {
    const { partner, setServerDown } = await createStrideDuringOutage(environment, backend.url);
    await environment.advanceClock(11 * MINUTE_MS);
    await expect(findPartnerCard(partner)).toContainText('Stale');

    await setServerDown(false);

    await expect(findPartnerCard(partner)).toContainText('Precise');
  });

  test('a Revoke during it is delivered afterwards', async ({ environment, backend }) => {
    const { walker, partner, setServerDown } = await createStrideDuringOutage(
      environment,
      backend.url,
    );
    await walker.tapButton('Revoke');
    await expect(walker.findText(PENDING_NOTICE)).toBeVisible();

    await setServerDown(false);

    await expect(findPartnerCard(partner)).toContainText('Revoked');
    expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
  });
});

for (const [fault, applyFault] of [
  ['is lost', dropNextResponse],
  ['takes over 10 seconds', stallNextResponse],
] as const) {
  test(`an opt-in whose response ${fault} ends Off on both sides`, async ({
    environment,
    backend,
  }) => {
    const { walker, partner } = await createWalkerAndPartner(environment);
    await startStride(walker);
    await applyFault(walker, 'PUT /consent');

    await chooseLevel(walker, 'Precise');

    await expect(walker.findText(/needs a connection/)).toBeVisible({ timeout: 25_000 });
    await expect(walker.findButton('Sharing: Off')).toBeVisible();
    await expect(partner.findText('Not sharing')).toBeVisible();
    expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
  });
}

test.describe('requests out of order', () => {
  test('a point that arrives after Revoke is refused', async ({ environment, backend }) => {
    const { walker, partner } = await createSharedStride(environment, 'Precise');
    const { requests, deliverRequest } = await delayNextRequest(walker, 'PUT /location');
    await environment.advanceClock(MINUTE_MS);
    await expect.poll(() => requests).toHaveLength(1);
    await walker.tapButton('Revoke');
    await expect(partner.findText('Revoked')).toBeVisible();

    expect(await deliverRequest()).toBe(403);

    expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
  });

  test('a Revoke that arrives again does not end later sharing', async ({
    environment,
    backend,
  }) => {
    const { walker, partner } = await createSharedStride(environment, 'Precise');
    const { deliverRequest } = await delayNextRequest(walker, 'DELETE /location');
    await walker.tapButton('Revoke');
    await expect(partner.findText('Revoked')).toBeVisible();
    await chooseLevel(walker, 'Approximate');
    await expect(partner.findText('Approximate')).toBeVisible();

    expect(await deliverRequest()).toBe(204);

    expect(await getLocationCounts(backend)).toMatchObject({ locationRowCount: 1 });
  });
});

test.describe('a fault in the middle of the outbox', () => {
  test('a lost response duplicates nothing', async ({ environment }) => {
    const { walker, partner } = await fillOutbox(environment);
    const requests = await dropNextResponse(walker, 'POST /encouragements');

    await walker.setOnline(true);

    await expectOutboxDeliveredOnce(walker, partner);
    expect(requests).toHaveLength(1);
  });

  for (const [status, code] of [
    [429, 'rate_limited'],
    [500, 'internal_error'],
  ] as const) {
    test(`a ${status} loses nothing`, async ({ environment }) => {
      const { walker, partner } = await fillOutbox(environment);
      const requestLists = [];
      for (const endpoint of ['DELETE /location', 'PUT /steps', 'POST /encouragements']) {
        requestLists.push(await refuseNextRequest(walker, endpoint, status, code));
      }

      await walker.setOnline(true);

      await expectOutboxDeliveredOnce(walker, partner);
      expect(requestLists.flat()).toHaveLength(3);
    });
  }

  test('a 401 keeps the rest for the next sign-in', async ({ environment }) => {
    const { walker, partner } = await fillOutbox(environment);
    await refuseNextRequest(walker, 'POST /encouragements', 401, 'unauthorized');
    await walker.setOnline(true);
    await expect(walker.findButton('Cheer')).toBeHidden();

    await walker.page.evaluate((email) => devPhone.controls.signIn(email), walker.email);

    await expectOutboxDeliveredOnce(walker, partner);
  });

  test('a 403 drops only the refused item, with a notice', async ({ environment }) => {
    const { walker, partner } = await fillOutbox(environment);
    await refuseNextRequest(walker, 'POST /encouragements', 403, 'forbidden');

    await walker.setOnline(true);

    await expect(walker.findText(/couldn’t be/)).toBeVisible();
    await partner.tapButton('Home');
    await partner.tapTab('Together');
    await expect(partner.findText('You’re almost there')).toHaveCount(1);
    await expect(partner.findText('Cheering you on')).toHaveCount(0);
  });

  test('a 403 for Revoke still ends with the location removed', async ({
    environment,
    backend,
  }) => {
    const { walker } = await fillOutbox(environment);
    await refuseNextRequest(walker, 'DELETE /location', 403, 'forbidden');

    await walker.setOnline(true);

    await expect.poll(() => getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
  });
});

test('sign-in reports a failed email, and works on the next try', async ({
  environment,
  backend,
}) => {
  const phone = await environment.createOnboardedPhone();
  await refuseNextRequest(phone, 'POST /auth/email', 503, 'delivery_failed');
  await openSignIn(phone);
  await findField(phone, 'Email').fill('maya@example.com');
  await phone.tapButton('Send code');
  await expect(phone.findText(/^We couldn’t send the code/)).toBeVisible();

  await signInWithEmail(phone, backend, 'maya@example.com', 'Maya');

  await expect(phone.findButton('Sign out')).toBeVisible();
});

for (const [direction, offsetMs] of [
  ['fast', HOUR_MS],
  ['slow', -HOUR_MS],
] as const) {
  test(`a walker’s clock that is an hour ${direction} does not affect staleness`, async ({
    environment,
  }) => {
    const { walker, partner } = await createWalkerAndPartner(environment);
    await walker.page.evaluate((value) => devPhone.controls.advanceClock(value), offsetMs);
    await partner.page.evaluate((value) => devPhone.controls.advanceClock(value), -offsetMs);
    await startSharedStride(walker, 'Precise');
    await expect(partner.findText('Precise')).toBeVisible();
    await Promise.all([walker.setOnline(false), partner.setOnline(false)]);

    await environment.advanceClock(8 * MINUTE_MS);
    await expect(partner.findText('Updated 8 min ago')).toBeVisible();
    await expect(partner.findText('Precise')).toBeVisible();

    await environment.advanceClock(3 * MINUTE_MS);
    await expect(partner.findText('Stale')).toBeVisible();
  });
}

test.describe('storage', () => {
  /** Asserts that the app reported the write failures, and no other error. */
  function clearStorageErrors({ errors }: Phone) {
    expect(errors).not.toEqual([]);
    errors.splice(0).forEach((error) => expect(error).toContain('SQLITE_FULL'));
  }

  test('Revoke works while it is full, and holds after a restart', async ({
    environment,
    backend,
  }) => {
    const { walker, partner } = await createSharedStride(environment, 'Precise');
    await walker.page.evaluate(() => devPhone.services.storage.setFull(true));

    await walker.tapButton('Revoke');
    await expect(partner.findText('Revoked')).toBeVisible();
    await walker.restartApp();

    await expect(walker.findText('Location sharing has stopped')).toBeVisible();
    expect(await getLocationCounts(backend)).toEqual(NO_LOCATION_DATA);
    clearStorageErrors(walker);
  });

  test('a route that does not fit is reported, and older routes remain', async ({
    environment,
  }) => {
    const phone = await environment.createOnboardedPhone();
    await seedRoutes(phone, 2);
    await startRecording(environment, phone, 5 * MINUTE_MS);
    await phone.page.evaluate(() => devPhone.services.storage.setFull(true));

    await phone.tapButton('End');

    await expect(phone.findText('This route couldn’t be saved')).toBeVisible();
    await phone.tapButton('Done');
    await phone.tapTab('Routes');
    await expect(findRouteRows(phone)).toHaveCount(2);
    clearStorageErrors(phone);
  });

  test('a route with one corrupt chunk opens with the rest of its points', async ({
    environment,
  }) => {
    const phone = await environment.createOnboardedPhone();
    await startRecording(environment, phone, HOUR_MS);
    await simulateMovement(environment, phone, 30 * MINUTE_MS);
    await phone.tapButton('Stop');
    await phone.tapTab('Routes');
    await expect(findRouteRows(phone)).toHaveCount(1);
    const chunkKey = (await listRouteKeys(phone)).find((key) => key.startsWith('route/points/'));
    await phone.page.evaluate((key) => devPhone.services.storage.setItem(key, '[[52'), chunkKey);

    await findRouteRows(phone).click();

    await expect(phone.findText(/^Part of this route couldn’t be read/)).toBeVisible();
    await expect(phone.page.getByTestId('map-polyline')).toBeVisible();
  });
});
