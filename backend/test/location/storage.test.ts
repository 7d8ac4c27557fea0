import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { findLocation } from '../../src/location/locationQueries.js';
import { EVENT_CHANNEL } from '../../src/realtime/events.js';
import { findTablesContaining } from '../support/database.js';
import {
  changeStrideState,
  countLocationRows,
  createFix,
  createLocationUpdate,
  createSharedStride,
  DESTINATION,
  getPartnerLocation,
  MINUTE_MS,
  ORIGIN,
  ORIGIN_CELL,
  publishLocation,
  shareStride,
  WAYPOINT,
} from '../support/location.js';
import { useTestServer } from '../support/useTestServer.js';
import { createPairedUsers } from '../support/users.js';

const server = useTestServer();

const COORDINATES = [ORIGIN, WAYPOINT, DESTINATION, ORIGIN_CELL].flatMap(Object.values);

function encodeAsHex(coordinate) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(coordinate);
  return bytes.toString('hex');
}

it('keeps one row however many points are published', async () => {
  const { walker } = await createSharedStride(server, { level: 'precise', liveRoute: true });

  for (const position of [WAYPOINT, DESTINATION]) {
    server.clock.advance(MINUTE_MS);
    await publishLocation(walker, position);
  }

  expect(await countLocationRows(server)).toBe(1);
});

it('stores the snapped point, not the exact one, under approximate consent', async () => {
  const { walker } = await createSharedStride(server, { level: 'approximate' });

  const location = await findLocation(server.pool, server.context.settings.locationKey, walker.id);

  expect(location.point).toMatchObject(ORIGIN_CELL);
});

it.each(['approximate', 'precise'])('has no readable %s coordinate in any table', async (level) => {
  await createSharedStride(server, { level, liveRoute: true });

  for (const text of [...COORDINATES.map(String), ...COORDINATES.map(encodeAsHex)]) {
    expect(await findTablesContaining(server.pool, text)).toEqual([]);
  }
});

it('keeps latest_locations out of the write-ahead log', async () => {
  const { rows } = await server.pool.query(
    "SELECT relpersistence, reloptions FROM pg_class WHERE relname = 'latest_locations'",
  );

  expect(rows).toEqual([{ relpersistence: 'u', reloptions: ['fillfactor=10'] }]);
});

it('puts only ids and a flag in the NOTIFY payload of a publish', async () => {
  const { walker, partner } = await createPairedUsers(server);
  await shareStride(walker, { liveRoute: true });
  const listener = await server.pool.connect();
  onTestFinished(() => listener.release(true));
  await listener.query(`LISTEN ${EVENT_CHANNEL}`);

  const [[notification]] = await Promise.all([
    once(listener, 'notification'),
    publishLocation(walker),
  ]);

  expect(JSON.parse(notification.payload)).toEqual({
    type: 'location',
    walkerId: walker.id,
    recipientId: partner.id,
    hasLiveRoute: true,
  });
});

it('logs no coordinate of an accepted, refused, malformed or failed request', async () => {
  const { walker, partner, strideId } = await createSharedStride(server, { level: 'precise' });
  await getPartnerLocation(partner);
  await publishLocation(walker, WAYPOINT, 429);
  await publishLocation(walker, { ...WAYPOINT, accuracyM: -1 }, 400);
  const truncatedBody = JSON.stringify(await createLocationUpdate(walker, WAYPOINT)).slice(0, -1);
  await walker.client.put('/location').type('json').send(truncatedBody).expect(400);
  server.clock.advance(MINUTE_MS);
  await server.pool.query(
    'ALTER TABLE latest_locations ADD CONSTRAINT fault CHECK (false) NOT VALID',
  );
  await publishLocation(walker, WAYPOINT, 500);
  await server.pool.query('ALTER TABLE latest_locations DROP CONSTRAINT fault');
  await changeStrideState(walker, strideId, 'arrived', { fix: createFix(DESTINATION) });

  const log = server.logLines.join('');

  expect(log).toContain('Request failed');
  expect(COORDINATES.filter((coordinate) => log.includes(String(coordinate)))).toEqual([]);
});

it('shows unavailable for a point stored under a replaced key', async () => {
  const { partner } = await createSharedStride(server);

  server.context.settings.locationKey = randomBytes(32);

  expect(await getPartnerLocation(partner)).toMatchObject({ state: 'unavailable', point: null });
});
