import { expect, it } from 'vitest';
import { sweepLocations } from '../../src/location/expiry.js';
import { createLiveRouteRelay, MAX_LIVE_ROUTE_POINTS } from '../../src/location/liveRouteRelay.js';
import {
  changeStrideState,
  createFix,
  createSharedStride,
  DESTINATION,
  DESTINATION_CELL,
  downgradeConsent,
  getPartnerLocation,
  HOUR_MS,
  ORIGIN,
  ORIGIN_CELL,
  publishLocation,
  SECOND_MS,
  shareStride,
  startPreview,
  waitForLocation,
  WAYPOINT,
} from '../support/location.js';
import { connectSocket } from '../support/socket.js';
import { useTestServer } from '../support/useTestServer.js';
import { createClient, createPairedUsers } from '../support/users.js';

const server = useTestServer();

/** Publishes `position` after the stride interval, and waits until the socket has received it. */
async function publishNextPoint({ walker, socket }, position) {
  server.clock.advance(30 * SECOND_MS);
  await publishLocation(walker, position);
  const message = await waitForLocation(socket, { point: { ...position, ageMs: 0 } });
  return message.location;
}

/** Returns a couple with a precise stride whose live route holds `ORIGIN` and `WAYPOINT`. */
async function createLiveRoute(socketServer = server) {
  const { walker, partner, pairingId } = await createPairedUsers(server);
  const socket = await connectSocket(socketServer, partner.token);
  await startPreview(walker);
  const strideId = await shareStride(walker, { level: 'precise', liveRoute: true });
  await publishNextPoint({ walker, socket }, ORIGIN);
  await publishNextPoint({ walker, socket }, WAYPOINT);
  return { walker, partner, pairingId, strideId, socket };
}

it('relays the points in order to a socket on another process', async () => {
  const couple = await createLiveRoute(await server.startPeer());

  const location = await publishNextPoint(couple, DESTINATION);

  expect(location.liveRoutePoints).toEqual([ORIGIN, WAYPOINT, DESTINATION]);
});

it("serves the route from a process that holds none of the partner's sockets", async () => {
  const peer = await server.startPeer();
  const { partner } = await createSharedStride(server, { liveRoute: true });
  const viewer = { client: createClient(peer, partner.token) };

  await expect
    .poll(() => getPartnerLocation(viewer))
    .toMatchObject({ liveRoutePoints: [ORIGIN_CELL] });
});

it('holds no route while liveRoute is off', async () => {
  const { walker, partner } = await createSharedStride(server, { level: 'precise' });
  const socket = await connectSocket(server, partner.token);

  const location = await publishNextPoint({ walker, socket }, WAYPOINT);

  expect(location.liveRoutePoints).toEqual([]);
  expect(server.context.liveRouteRelay.countPoints()).toBe(0);
});

it('leaves out points published before liveRoute was last turned on', async () => {
  const couple = await createLiveRoute();
  const { walker, strideId } = couple;
  await downgradeConsent(walker, { stride: { strideId, liveRoute: false } });
  await shareStride(walker, { strideId, level: 'precise', liveRoute: true });

  const location = await publishNextPoint(couple, DESTINATION);

  expect(location.liveRoutePoints).toEqual([DESTINATION]);
});

it('adds no point for a heartbeat during a pause', async () => {
  const couple = await createLiveRoute();
  await changeStrideState(couple.walker, couple.strideId, 'paused');

  const location = await publishNextPoint(couple, WAYPOINT);

  expect(location.liveRoutePoints).toEqual([ORIGIN, WAYPOINT]);
});

it('drops precise points when the OS reduces location accuracy', async () => {
  const { walker, socket } = await createLiveRoute();

  await publishLocation(walker, { ...DESTINATION, level: 'approximate' });

  const message = await waitForLocation(socket, { state: 'approximate' });
  expect(message.location.liveRoutePoints).toEqual([DESTINATION_CELL]);
});

it.each([
  ['end', ({ walker, strideId }) => changeStrideState(walker, strideId, 'ended')],
  [
    'arrive',
    ({ walker, strideId }) => changeStrideState(walker, strideId, 'arrived', { fix: createFix() }),
  ],
  ['revoke', ({ walker }) => walker.client.delete('/location').expect(204)],
  [
    'a level change',
    ({ walker, strideId }) =>
      downgradeConsent(walker, { stride: { strideId, level: 'approximate' } }),
  ],
  [
    'unpair',
    ({ partner, pairingId }) => partner.client.delete(`/pairings/${pairingId}`).expect(204),
  ],
  ['account deletion', ({ walker }) => walker.client.delete('/account').expect(204)],
])('deletes the route from every process on %s', async (_name, sendDowngrade) => {
  const peer = await server.startPeer();
  const couple = await createLiveRoute(peer);

  await sendDowngrade(couple);

  await expect.poll(() => server.context.liveRouteRelay.countPoints()).toBe(0);
  await expect.poll(() => peer.context.liveRouteRelay.countPoints()).toBe(0);
});

it('does not serve a route that consent cleared if the process missed the event', async () => {
  const { partner } = await createLiveRoute();

  await server.pool.query('UPDATE consents SET live_route_version = version + 1');

  expect((await getPartnerLocation(partner)).liveRoutePoints).toEqual([]);
});

it('deletes the route in the sweep 2 hours after its last point', async () => {
  await createLiveRoute();
  server.clock.advance(2 * HOUR_MS);

  await sweepLocations(server.context);

  expect(server.context.liveRouteRelay.countPoints()).toBe(0);
});

it('keeps only the newest points of a long route', () => {
  const relay = createLiveRouteRelay();
  const consent = { userId: 'walker', liveRouteVersion: 1, stride: { liveRoute: true } };
  const recordedAt = server.clock.getDate();

  for (let index = 0; index <= MAX_LIVE_ROUTE_POINTS; index += 1) {
    const point = createFix({ longitude: index / 1000 });
    relay.updateRoute(consent, { point, recordedAt, consentVersion: 1 });
  }

  const points = relay.getPoints(consent, recordedAt);
  expect(points).toHaveLength(MAX_LIVE_ROUTE_POINTS);
  expect(points[0].longitude).toBe(0.001);
});
