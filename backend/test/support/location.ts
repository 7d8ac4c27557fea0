import { randomUUID } from 'node:crypto';
import { PREVIEW_DURATION_MS } from '../../src/entitlements/entitlement.js';
import { snapToGrid } from '../../src/location/grid.js';
import { getPartnerView } from './steps.js';
import { createPairedUsers } from './users.js';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

// The three positions lie in different grid cells.
export const ORIGIN = { latitude: 51.501364, longitude: -0.141893 };
export const WAYPOINT = { latitude: 51.513845, longitude: -0.098351 };
export const DESTINATION = { latitude: 51.529972, longitude: -0.127676 };
export const ORIGIN_CELL = snapToGrid(ORIGIN);
export const WAYPOINT_CELL = snapToGrid(WAYPOINT);
export const DESTINATION_CELL = snapToGrid(DESTINATION);

let lastSequence = 0;

export function createFix(overrides = {}) {
  return { ...ORIGIN, accuracyM: 8, level: 'precise', ageMs: 0, ...overrides };
}

export function startPreview(user, remainingMs = PREVIEW_DURATION_MS) {
  const elapsedMs = PREVIEW_DURATION_MS - remainingMs;
  return user.client.put('/entitlement/preview').send({ elapsedMs }).expect(200);
}

export async function getConsent(user) {
  const response = await user.client.get('/consent').expect(200);
  return response.body;
}

export async function getPartnerLocation(viewer) {
  return (await getPartnerView(viewer)).location;
}

/** Sends an upgrade under the current consentVersion and returns the response. */
export async function upgradeConsent(user, upgrade, expectedStatus = 200) {
  const { consentVersion } = await getConsent(user);
  return user.client
    .put('/consent')
    .send({ consentVersion, ...upgrade })
    .expect(expectedStatus);
}

export function createStride(overrides = {}) {
  return {
    strideId: randomUUID(),
    state: 'active',
    level: 'approximate',
    liveRoute: false,
    ...overrides,
  };
}

/** Returns the strideId. */
export async function shareStride(walker, overrides = {}) {
  const stride = createStride(overrides);
  await upgradeConsent(walker, { stride });
  return stride.strideId;
}

export function downgradeConsent(user, downgrade) {
  return user.client
    .post('/consent/downgrades')
    .send({ downgradeId: randomUUID(), ...downgrade })
    .expect(200);
}

export function changeStrideState(walker, strideId, state, overrides = {}) {
  return walker.client
    .put(`/strides/${strideId}/state`)
    .send({ downgradeId: randomUUID(), state, ...overrides })
    .expect(200);
}

/** Returns the body that the phone would send now. `fix` is null, or overrides of `createFix`. */
export async function createLocationUpdate(walker, fix = {}) {
  const { consentVersion } = await getConsent(walker);
  lastSequence += 1;
  return { consentVersion, sequence: lastSequence, fix: fix && createFix(fix) };
}

export async function publishLocation(walker, fix = {}, expectedStatus = 204) {
  const update = await createLocationUpdate(walker, fix);
  return walker.client.put('/location').send(update).expect(expectedStatus);
}

/** Returns a couple whose walker has Plus, shares a stride and has published `ORIGIN`. */
export async function createSharedStride(server, overrides = {}) {
  const couple = await createPairedUsers(server);
  await startPreview(couple.walker);
  const strideId = await shareStride(couple.walker, overrides);
  await publishLocation(couple.walker);
  return { ...couple, strideId };
}

/** Returns a couple whose walker has Plus, shares continuously and has published `ORIGIN`. */
export async function createContinuousSharing(server, continuousLevel) {
  const couple = await createPairedUsers(server);
  await startPreview(couple.walker);
  await upgradeConsent(couple.walker, { continuousLevel });
  await publishLocation(couple.walker);
  return couple;
}

export async function countLocationRows(server) {
  const { rowCount } = await server.pool.query('SELECT FROM latest_locations');
  return rowCount;
}

/** Registers a push token, and returns a function that lists the kinds of push sent to it. */
export async function observePushKinds(server, user) {
  const token = randomUUID().replaceAll('-', '');
  await user.client.put('/push-token').send({ platform: 'android', token }).expect(204);
  return async () => {
    await server.context.tasks.waitUntilIdle();
    return server.pushMessages.filter((push) => push.token === token).map((push) => push.data.kind);
  };
}

export function waitForLocation(socket, location) {
  return socket.waitForMessage({ type: 'partnerLocation', location });
}
