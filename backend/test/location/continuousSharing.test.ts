import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  changeStrideState,
  countLocationRows,
  createContinuousSharing,
  createFix,
  createStride,
  DESTINATION,
  DESTINATION_CELL,
  downgradeConsent,
  getPartnerLocation,
  MINUTE_MS,
  ORIGIN,
  ORIGIN_CELL,
  publishLocation,
  shareStride,
  upgradeConsent,
  WAYPOINT,
} from '../support/location.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

it('shows the point at continuousLevel without a stride', async () => {
  const { partner } = await createContinuousSharing(server, 'approximate');

  expect(await getPartnerLocation(partner)).toMatchObject({
    state: 'approximate',
    mode: 'continuous',
    point: ORIGIN_CELL,
  });
});

it('snaps the stored point when continuousLevel is lowered', async () => {
  const { walker, partner, pairingId } = await createContinuousSharing(server, 'precise');

  await downgradeConsent(walker, { continuous: { pairingId, level: 'approximate' } });

  expect((await getPartnerLocation(partner)).point).toMatchObject(ORIGIN_CELL);
});

it('deletes the point when continuous sharing is turned off', async () => {
  const { walker, pairingId } = await createContinuousSharing(server, 'precise');

  await downgradeConsent(walker, { continuous: { pairingId, level: 'off' } });

  expect(await countLocationRows(server)).toBe(0);
});

describe('with a shared stride', () => {
  async function createPreciseStride() {
    const couple = await createContinuousSharing(server, 'approximate');
    const strideId = await shareStride(couple.walker, { level: 'precise' });
    await publishLocation(couple.walker, WAYPOINT);
    return { ...couple, strideId };
  }

  it("applies the stride's level when it is lower than continuousLevel", async () => {
    const { walker, partner } = await createContinuousSharing(server, 'precise');

    await shareStride(walker, { level: 'approximate' });

    expect(await getPartnerLocation(partner)).toMatchObject({ mode: 'stride', point: ORIGIN_CELL });
  });

  it("deletes the stride's point when the stride ends", async () => {
    const { walker, strideId } = await createPreciseStride();

    await changeStrideState(walker, strideId, 'ended');

    expect(await countLocationRows(server)).toBe(0);
  });

  it("deletes the stride's point when its level is set to off", async () => {
    const { walker, strideId } = await createPreciseStride();

    await downgradeConsent(walker, { stride: { strideId, level: 'off' } });

    expect(await countLocationRows(server)).toBe(0);
  });

  it('returns to continuousLevel after the stride ends', async () => {
    const { walker, partner, strideId } = await createPreciseStride();
    await changeStrideState(walker, strideId, 'ended');

    await publishLocation(walker, DESTINATION);

    expect(await getPartnerLocation(partner)).toMatchObject({
      state: 'approximate',
      mode: 'continuous',
      point: DESTINATION_CELL,
    });
  });

  it('keeps the stride shared when continuous sharing is turned off', async () => {
    const { walker, partner, pairingId } = await createPreciseStride();

    await downgradeConsent(walker, { continuous: { pairingId, level: 'off' } });

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'precise', point: WAYPOINT });
  });

  it('replaces an arrival with the next continuous point', async () => {
    const { walker, partner, strideId } = await createPreciseStride();
    await changeStrideState(walker, strideId, 'arrived', { fix: createFix(DESTINATION) });
    server.clock.advance(5 * MINUTE_MS);

    await publishLocation(walker, ORIGIN);

    expect(await getPartnerLocation(partner)).toMatchObject({
      state: 'approximate',
      point: ORIGIN_CELL,
    });
  });

  it('keeps an arrival when the phone reports no fix', async () => {
    const { walker, partner, strideId } = await createPreciseStride();
    await changeStrideState(walker, strideId, 'arrived', { fix: createFix(DESTINATION) });
    server.clock.advance(5 * MINUTE_MS);

    await publishLocation(walker, null);

    expect(await getPartnerLocation(partner)).toMatchObject({
      state: 'arrived',
      point: DESTINATION,
    });
  });
});

describe('with a paused unshared stride', () => {
  async function createPausedStride() {
    const couple = await createContinuousSharing(server, 'precise');
    const strideId = randomUUID();
    await changeStrideState(couple.walker, strideId, 'paused');
    return { ...couple, strideId };
  }

  it('freezes the continuous point', async () => {
    const { walker, partner } = await createPausedStride();

    await publishLocation(walker, WAYPOINT);

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'paused', point: ORIGIN });
  });

  it('moves the point again after a resume', async () => {
    const { walker, partner, strideId } = await createPausedStride();

    await upgradeConsent(walker, { stride: createStride({ strideId, level: 'off' }) });
    await publishLocation(walker, WAYPOINT);

    expect(await getPartnerLocation(partner)).toMatchObject({
      mode: 'continuous',
      point: WAYPOINT,
    });
  });

  it.each(['arrived', 'ended'])('does not disclose the state %s', async (state) => {
    const { walker, partner, strideId } = await createPausedStride();

    await changeStrideState(walker, strideId, state, { fix: createFix(DESTINATION) });

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'precise', point: ORIGIN });
  });
});
