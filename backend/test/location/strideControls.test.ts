import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  changeStrideState,
  countLocationRows,
  createFix,
  createSharedStride,
  DESTINATION,
  DESTINATION_CELL,
  downgradeConsent,
  getPartnerLocation,
  HOUR_MS,
  MINUTE_MS,
  observePushKinds,
  ORIGIN,
  publishLocation,
  shareStride,
  WAYPOINT,
  WAYPOINT_CELL,
} from '../support/location.js';
import { useTestServer } from '../support/useTestServer.js';
import { createPairedUsers } from '../support/users.js';

const server = useTestServer();

describe('pause', () => {
  it('keeps the point frozen when a heartbeat has other coordinates', async () => {
    const { walker, partner, strideId } = await createSharedStride(server, { level: 'precise' });
    await changeStrideState(walker, strideId, 'paused');

    await publishLocation(walker, WAYPOINT);

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'paused', point: ORIGIN });
  });

  it('freezes at the first heartbeat if the phone went offline before the pause', async () => {
    const { walker, partner, strideId } = await createSharedStride(server, { level: 'precise' });
    server.clock.advance(20 * MINUTE_MS);
    await changeStrideState(walker, strideId, 'paused');

    await publishLocation(walker, WAYPOINT);
    server.clock.advance(5 * MINUTE_MS);
    await publishLocation(walker, DESTINATION);

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'paused', point: WAYPOINT });
  });

  it('stays paused while heartbeats arrive', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);
    await changeStrideState(walker, strideId, 'paused');

    server.clock.advance(9 * MINUTE_MS);
    await publishLocation(walker);
    server.clock.advance(9 * MINUTE_MS);

    expect((await getPartnerLocation(partner)).state).toBe('paused');
  });

  it('turns stale when heartbeats stop', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);
    await changeStrideState(walker, strideId, 'paused');

    server.clock.advance(11 * MINUTE_MS);

    expect((await getPartnerLocation(partner)).state).toBe('stale');
  });

  it('moves the point again after a resume', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);
    await changeStrideState(walker, strideId, 'paused');

    await shareStride(walker, { strideId, state: 'active' });
    await publishLocation(walker, WAYPOINT);

    expect(await getPartnerLocation(partner)).toMatchObject({
      state: 'approximate',
      point: WAYPOINT_CELL,
    });
  });

  it('stores no stride if neither the stride nor continuous sharing is on', async () => {
    const { walker } = await createPairedUsers(server);

    const response = await changeStrideState(walker, randomUUID(), 'paused');

    expect(response.body.stride).toBeNull();
  });
});

describe.each(['stopped', 'ended'])('state %s', (state) => {
  it('deletes the point and shows ended', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);

    await changeStrideState(walker, strideId, state, { fix: createFix(DESTINATION) });

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'ended', point: null });
    expect(await countLocationRows(server)).toBe(0);
  });
});

describe('arrive', () => {
  const fix = createFix(DESTINATION);

  it.each([
    ['approximate', DESTINATION_CELL],
    ['precise', DESTINATION],
  ])('holds the final point at the level %s', async (level, expectedPoint) => {
    const { walker, partner, strideId } = await createSharedStride(server, { level });

    await changeStrideState(walker, strideId, 'arrived', { fix });

    expect(await getPartnerLocation(partner)).toMatchObject({
      state: 'arrived',
      point: { ...expectedPoint, level },
      staleInMs: null,
      expiresInMs: HOUR_MS,
    });
  });

  it('refuses a later publish', async () => {
    const { walker, strideId } = await createSharedStride(server);

    await changeStrideState(walker, strideId, 'arrived', { fix });

    await publishLocation(walker, WAYPOINT, 403);
  });

  it('notifies the partner once when the request is retried', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);
    const listPushKinds = await observePushKinds(server, partner);
    const downgradeId = randomUUID();

    await changeStrideState(walker, strideId, 'arrived', { downgradeId, fix });
    await changeStrideState(walker, strideId, 'arrived', { downgradeId });

    expect(await listPushKinds()).toEqual(['partnerArrived']);
  });

  it('discloses nothing for a stride whose sharing is off', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);
    const listPushKinds = await observePushKinds(server, partner);
    await downgradeConsent(walker, { stride: { strideId, level: 'off' } });

    await changeStrideState(walker, strideId, 'arrived', { fix });

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'notSharing', point: null });
    expect(await listPushKinds()).toEqual([]);
  });

  it("shows the tap's time and no point for an arrival queued offline", async () => {
    const { walker, partner, strideId } = await createSharedStride(server);

    await changeStrideState(walker, strideId, 'arrived', { ageMs: 20 * MINUTE_MS });

    expect(await getPartnerLocation(partner)).toMatchObject({
      state: 'arrived',
      point: null,
      eventAgeMs: 20 * MINUTE_MS,
      expiresInMs: 40 * MINUTE_MS,
    });
  });

  it('neither shows nor announces an arrival queued for over an hour', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);
    const listPushKinds = await observePushKinds(server, partner);

    await changeStrideState(walker, strideId, 'arrived', { ageMs: 61 * MINUTE_MS });

    expect((await getPartnerLocation(partner)).state).toBe('notSharing');
    expect(await listPushKinds()).toEqual([]);
  });

  it('stores no final point from a stale fix', async () => {
    const { walker, strideId } = await createSharedStride(server);

    await changeStrideState(walker, strideId, 'arrived', {
      fix: { ...fix, ageMs: 11 * MINUTE_MS },
    });

    expect(await countLocationRows(server)).toBe(0);
  });

  it('removes the held point when its level is set to off', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);
    await changeStrideState(walker, strideId, 'arrived', { fix });

    await downgradeConsent(walker, { stride: { strideId, level: 'off' } });

    expect((await getPartnerLocation(partner)).state).toBe('notSharing');
    expect(await countLocationRows(server)).toBe(0);
  });

  it('removes the held point when another stride is shared', async () => {
    const { walker, strideId } = await createSharedStride(server);
    await changeStrideState(walker, strideId, 'arrived', { fix });

    await shareStride(walker);

    expect(await countLocationRows(server)).toBe(0);
  });
});
