import { expect, it } from 'vitest';
import {
  createContinuousSharing,
  createSharedStride,
  DESTINATION,
  getPartnerLocation,
  MINUTE_MS,
  ORIGIN_CELL,
  publishLocation,
  SECOND_MS,
  shareStride,
  WAYPOINT,
  WAYPOINT_CELL,
} from '../support/location.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

it('refuses a second stride point after 10 seconds and keeps the first', async () => {
  const { walker, partner } = await createSharedStride(server);
  server.clock.advance(10 * SECOND_MS);

  const response = await publishLocation(walker, WAYPOINT, 429);

  expect(response.headers['retry-after']).toBe('20');
  expect((await getPartnerLocation(partner)).point).toMatchObject(ORIGIN_CELL);
});

it('accepts a stride point that network jitter made 8 seconds early', async () => {
  const { walker } = await createSharedStride(server);
  server.clock.advance(22 * SECOND_MS);

  await publishLocation(walker, WAYPOINT, 204);
});

it('does not let the jitter tolerance raise the average rate', async () => {
  const { walker } = await createSharedStride(server);
  server.clock.advance(22 * SECOND_MS);
  await publishLocation(walker, WAYPOINT);
  server.clock.advance(22 * SECOND_MS);

  await publishLocation(walker, DESTINATION, 429);
});

it.each([
  [4, 429],
  [5, 204],
])('answers a continuous point after %i minutes with %i', async (minuteCount, expectedStatus) => {
  const { walker } = await createContinuousSharing(server, 'approximate');
  server.clock.advance(minuteCount * MINUTE_MS);

  await publishLocation(walker, WAYPOINT, expectedStatus);
});

it('accepts a point immediately after a level change', async () => {
  const { walker, partner, strideId } = await createSharedStride(server);
  await shareStride(walker, { strideId, level: 'precise' });

  await publishLocation(walker, WAYPOINT);

  expect((await getPartnerLocation(partner)).point).toMatchObject(WAYPOINT);
});

it('shows unavailable immediately when the phone reports no fix', async () => {
  const { walker, partner } = await createSharedStride(server);

  await publishLocation(walker, null);

  expect(await getPartnerLocation(partner)).toMatchObject({ state: 'unavailable', point: null });
});

it('accepts the first fix immediately after a report of no fix', async () => {
  const { walker, partner } = await createSharedStride(server);
  await publishLocation(walker, null);

  await publishLocation(walker, WAYPOINT);

  expect((await getPartnerLocation(partner)).point).toMatchObject(WAYPOINT_CELL);
});
