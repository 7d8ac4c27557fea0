import { expect, it } from 'vitest';
import {
  changeStrideState,
  countLocationRows,
  createContinuousSharing,
  createFix,
  createLocationUpdate,
  createSharedStride,
  createStride,
  DESTINATION,
  DESTINATION_CELL,
  getConsent,
  getPartnerLocation,
  MINUTE_MS,
  observePushKinds,
  ORIGIN_CELL,
  publishLocation,
  shareStride,
  startPreview,
  upgradeConsent,
  WAYPOINT,
} from '../support/location.js';
import { connectSocket } from '../support/socket.js';
import { useTestServer } from '../support/useTestServer.js';
import { createPairedUsers } from '../support/users.js';

const server = useTestServer();

/** Returns a couple whose walker has published a precise point and has 1 minute of Plus left. */
async function createExpiringStride() {
  const couple = await createPairedUsers(server);
  await startPreview(couple.walker, MINUTE_MS);
  const strideId = await shareStride(couple.walker, { level: 'precise', liveRoute: true });
  await publishLocation(couple.walker);
  return { ...couple, strideId };
}

it.each([
  ['a precise stride', { stride: createStride({ level: 'precise' }) }],
  ['continuous sharing', { continuousLevel: 'approximate' }],
])('refuses %s without Plus', async (_name, upgrade) => {
  const { walker } = await createPairedUsers(server);

  const response = await upgradeConsent(walker, upgrade, 403);

  expect(response.body.code).toBe('plus_required');
});

it('snaps the point and clears the live route on the first read after expiry', async () => {
  const { partner } = await createExpiringStride();

  server.clock.advance(MINUTE_MS);

  expect(await getPartnerLocation(partner)).toMatchObject({
    state: 'approximate',
    point: ORIGIN_CELL,
    liveRoutePoints: [],
  });
});

it('commits the lower level although the publish that detected expiry is refused', async () => {
  const { walker } = await createExpiringStride();
  const update = await createLocationUpdate(walker, WAYPOINT);
  server.clock.advance(MINUTE_MS);

  await walker.client.put('/location').send(update).expect(403);

  const { rows } = await server.pool.query('SELECT stride_level FROM consents WHERE user_id = $1', [
    walker.id,
  ]);
  expect(rows).toEqual([{ stride_level: 'approximate' }]);
});

it('snaps a held arrival point', async () => {
  const { walker, partner, strideId } = await createExpiringStride();
  await changeStrideState(walker, strideId, 'arrived', { fix: createFix(DESTINATION) });

  server.clock.advance(MINUTE_MS);

  expect(await getPartnerLocation(partner)).toMatchObject({
    state: 'arrived',
    point: DESTINATION_CELL,
  });
});

it('turns continuous sharing off and deletes its point', async () => {
  const { walker, partner } = await createContinuousSharing(server, 'approximate');
  await startPreview(walker, MINUTE_MS);

  server.clock.advance(MINUTE_MS);

  expect((await getPartnerLocation(partner)).state).toBe('notSharing');
  expect(await countLocationRows(server)).toBe(0);
});

it('sends the walker one push when concurrent requests detect expiry', async () => {
  const { walker, partner } = await createExpiringStride();
  const listPushKinds = await observePushKinds(server, walker);
  server.clock.advance(MINUTE_MS);

  await Promise.all([getPartnerLocation(partner), getPartnerLocation(partner), getConsent(walker)]);

  expect(await listPushKinds()).toEqual(['preciseDropped']);
});

it("tells the walker's socket that consent changed", async () => {
  const { walker, partner } = await createExpiringStride();
  const socket = await connectSocket(server, walker.token);
  server.clock.advance(MINUTE_MS);

  await getPartnerLocation(partner);

  await socket.waitForMessage({ type: 'changed', resource: 'consent' });
});

it('reports when consent was lowered', async () => {
  const { walker } = await createExpiringStride();

  server.clock.advance(MINUTE_MS);

  expect((await getConsent(walker)).plusExpiredAt).toBe(server.clock.getDate().toISOString());
});

it('leaves an approximate stride and its consentVersion unchanged', async () => {
  const { walker } = await createSharedStride(server, { level: 'approximate' });
  await startPreview(walker, MINUTE_MS);
  const update = await createLocationUpdate(walker, WAYPOINT);

  server.clock.advance(MINUTE_MS);

  await walker.client.put('/location').send(update).expect(204);
});
