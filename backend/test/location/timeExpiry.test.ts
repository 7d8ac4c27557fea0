import { describe, expect, it } from 'vitest';
import { sweepLocations } from '../../src/location/expiry.js';
import { findTablesContaining } from '../support/database.js';
import {
  changeStrideState,
  countLocationRows,
  createContinuousSharing,
  createFix,
  createLocationUpdate,
  createSharedStride,
  createStride,
  getConsent,
  getPartnerLocation,
  HOUR_MS,
  MINUTE_MS,
  ORIGIN_CELL,
  publishLocation,
  shareStride,
} from '../support/location.js';
import { useTestServer } from '../support/useTestServer.js';
import { createPairedUsers } from '../support/users.js';

const server = useTestServer();

const FINAL_STATES = [
  [
    'arrived',
    (walker, strideId) => changeStrideState(walker, strideId, 'arrived', { fix: createFix() }),
  ],
  ['ended', (walker, strideId) => changeStrideState(walker, strideId, 'ended')],
  ['revoked', (walker) => walker.client.delete('/location').expect(204)],
];

describe('a point', () => {
  it("counts the time until stale and until expiry from the fix's age", async () => {
    const { walker, partner } = await createPairedUsers(server);
    await shareStride(walker);
    await publishLocation(walker, { ageMs: MINUTE_MS });

    server.clock.advance(2 * MINUTE_MS);

    expect(await getPartnerLocation(partner)).toMatchObject({
      point: { ageMs: 3 * MINUTE_MS },
      staleInMs: 7 * MINUTE_MS,
      expiresInMs: 117 * MINUTE_MS,
      stateAfterExpiry: 'unavailable',
    });
  });

  it.each([
    [10, 'approximate'],
    [11, 'stale'],
  ])('of a stride after %i minutes is %s', async (minuteCount, state) => {
    const { partner } = await createSharedStride(server);

    server.clock.advance(minuteCount * MINUTE_MS);

    expect(await getPartnerLocation(partner)).toMatchObject({ state, point: ORIGIN_CELL });
  });

  it.each([
    [30, 'approximate'],
    [31, 'stale'],
  ])('of continuous sharing after %i minutes is %s', async (minuteCount, state) => {
    const { partner } = await createContinuousSharing(server, 'approximate');

    server.clock.advance(minuteCount * MINUTE_MS);

    expect(await getPartnerLocation(partner)).toMatchObject({ state, point: ORIGIN_CELL });
  });

  it('is unavailable after 2 hours, before any sweep', async () => {
    const { partner } = await createSharedStride(server);

    server.clock.advance(2 * HOUR_MS);

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'unavailable', point: null });
  });

  it.each([
    [119, 1],
    [120, 0],
  ])('swept after %i minutes leaves %i rows', async (minuteCount, expectedRowCount) => {
    await createSharedStride(server);
    server.clock.advance(minuteCount * MINUTE_MS);

    await sweepLocations(server.context);

    expect(await countLocationRows(server)).toBe(expectedRowCount);
  });
});

describe.each(FINAL_STATES)('the state %s', (state, finishSharing) => {
  async function createFinalState() {
    const couple = await createSharedStride(server);
    await finishSharing(couple.walker, couple.strideId);
    return couple;
  }

  it.each([
    [59, state],
    [60, 'notSharing'],
  ])('after %i minutes is %s', async (minuteCount, expectedState) => {
    const { partner } = await createFinalState();

    server.clock.advance(minuteCount * MINUTE_MS);

    expect((await getPartnerLocation(partner)).state).toBe(expectedState);
  });

  it('is deleted by the sweep after an hour', async () => {
    await createFinalState();
    server.clock.advance(HOUR_MS);

    await sweepLocations(server.context);

    const { rowCount } = await server.pool.query(
      'SELECT FROM consents WHERE stride_id IS NOT NULL OR revoked_at IS NOT NULL',
    );
    expect(rowCount).toBe(0);
    expect(await countLocationRows(server)).toBe(0);
  });

  it('expires without invalidating consentVersion', async () => {
    const { walker } = await createFinalState();
    const { consentVersion } = await getConsent(walker);

    server.clock.advance(HOUR_MS);

    await walker.client
      .put('/consent')
      .send({ consentVersion, stride: createStride() })
      .expect(200);
  });
});

describe('a stride opt-in', () => {
  it('ends 12 hours after it began, although its level changed since', async () => {
    const { walker, partner, strideId } = await createSharedStride(server);
    server.clock.advance(11 * HOUR_MS);
    await shareStride(walker, { strideId, level: 'precise' });
    await publishLocation(walker);

    server.clock.advance(HOUR_MS);

    expect(await getPartnerLocation(partner)).toMatchObject({ state: 'notSharing', point: null });
  });

  it('refuses a publish after 12 hours', async () => {
    const { walker } = await createSharedStride(server);
    const update = await createLocationUpdate(walker);

    server.clock.advance(12 * HOUR_MS);

    await walker.client.put('/location').send(update).expect(403);
  });

  it('leaves continuous sharing paused when it ends during a pause', async () => {
    const { walker } = await createContinuousSharing(server, 'precise');
    await shareStride(walker, { state: 'paused' });

    server.clock.advance(12 * HOUR_MS);

    expect((await getConsent(walker)).stride).toMatchObject({ state: 'paused', level: 'off' });
  });
});

it('leaves no record of a stride 24 hours after it ended', async () => {
  const { walker, strideId } = await createSharedStride(server);
  await changeStrideState(walker, strideId, 'ended');
  server.clock.advance(24 * HOUR_MS);

  await sweepLocations(server.context);

  expect(await findTablesContaining(server.pool, strideId)).toEqual([]);
});
