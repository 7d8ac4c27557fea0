import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  changeStrideState,
  countLocationRows,
  createContinuousSharing,
  createLocationUpdate,
  createSharedStride,
  createStride,
  DESTINATION,
  DESTINATION_CELL,
  downgradeConsent,
  getConsent,
  getPartnerLocation,
  MINUTE_MS,
  ORIGIN_CELL,
  publishLocation,
  shareStride,
  upgradeConsent,
  WAYPOINT,
  WAYPOINT_CELL,
} from '../support/location.js';
import { useTestServer } from '../support/useTestServer.js';
import { createPairedUsers, createUser, pairUsers } from '../support/users.js';

const server = useTestServer();

describe('a delayed upgrade', () => {
  it.each([
    ['off', (walker, strideId) => downgradeConsent(walker, { stride: { strideId, level: 'off' } })],
    ['pause', (walker, strideId) => changeStrideState(walker, strideId, 'paused')],
    ['end', (walker, strideId) => changeStrideState(walker, strideId, 'ended')],
    ['revoke', (walker) => walker.client.delete('/location').expect(204)],
  ])('is refused after the downgrade %s overtook it', async (_name, sendDowngrade) => {
    const { walker } = await createPairedUsers(server);
    const { consentVersion } = await getConsent(walker);
    const stride = createStride();
    await sendDowngrade(walker, stride.strideId);

    const response = await walker.client.put('/consent').send({ consentVersion, stride });

    expect(response).toMatchObject({ status: 403, body: { code: 'consent_outdated' } });
    expect((await getConsent(walker)).stride).toBeNull();
  });

  it('is refused in a later pairing', async () => {
    const { walker, pairingId } = await createPairedUsers(server);
    const { consentVersion } = await getConsent(walker);
    await walker.client.delete(`/pairings/${pairingId}`).expect(204);
    await pairUsers(walker, await createUser(server));

    await walker.client
      .put('/consent')
      .send({ consentVersion, stride: createStride() })
      .expect(403);
  });

  it('does not show steps that were hidden later', async () => {
    const { walker } = await createPairedUsers(server);
    const { consentVersion } = await getConsent(walker);
    await downgradeConsent(walker, { shareSteps: false });

    await walker.client.put('/consent').send({ consentVersion, shareSteps: true }).expect(403);

    expect((await getConsent(walker)).shareSteps).toBe(false);
  });
});

it('refuses to reopen a finished stride under the current consentVersion', async () => {
  const { walker, strideId } = await createSharedStride(server);
  await changeStrideState(walker, strideId, 'ended');

  const response = await upgradeConsent(walker, { stride: createStride({ strideId }) }, 403);

  expect(response.body.code).toBe('stride_finished');
});

describe('a delayed publish', () => {
  it('is refused in a later stride', async () => {
    const { walker, strideId } = await createSharedStride(server);
    const delayedUpdate = await createLocationUpdate(walker, WAYPOINT);
    await changeStrideState(walker, strideId, 'ended');
    await shareStride(walker);

    await walker.client.put('/location').send(delayedUpdate).expect(403);

    expect(await countLocationRows(server)).toBe(0);
  });

  it.each([
    ['a point', WAYPOINT],
    ['no fix', null],
  ])('of %s does not replace a newer point', async (_name, delayedFix) => {
    const { walker, partner } = await createSharedStride(server);
    const delayedUpdate = await createLocationUpdate(walker, delayedFix);
    server.clock.advance(MINUTE_MS);
    await publishLocation(walker, DESTINATION);
    server.clock.advance(MINUTE_MS);

    await walker.client.put('/location').send(delayedUpdate).expect(204);

    expect((await getPartnerLocation(partner)).point).toMatchObject(DESTINATION_CELL);
  });
});

it('ignores a later request whose fix is older than the stored one', async () => {
  const { walker, partner } = await createSharedStride(server);
  server.clock.advance(MINUTE_MS);

  await publishLocation(walker, { ...WAYPOINT, ageMs: 5 * MINUTE_MS });

  expect((await getPartnerLocation(partner)).point).toMatchObject(ORIGIN_CELL);
});

describe('a delayed downgrade', () => {
  it.each([
    ['off', (walker, strideId) => downgradeConsent(walker, { stride: { strideId, level: 'off' } })],
    ['pause', (walker, strideId) => changeStrideState(walker, strideId, 'paused')],
    ['arrive', (walker, strideId) => changeStrideState(walker, strideId, 'arrived')],
    ['end', (walker, strideId) => changeStrideState(walker, strideId, 'ended')],
  ])('%s of an earlier stride leaves the current stride shared', async (_name, sendDowngrade) => {
    const { walker, partner, strideId: earlierStrideId } = await createSharedStride(server);
    await shareStride(walker);
    await publishLocation(walker, WAYPOINT);

    await sendDowngrade(walker, earlierStrideId);

    expect(await getPartnerLocation(partner)).toMatchObject({
      state: 'approximate',
      point: WAYPOINT_CELL,
    });
  });

  it('pause of a finished stride does not freeze continuous sharing', async () => {
    const { walker, partner } = await createContinuousSharing(server, 'precise');
    const strideId = randomUUID();
    await changeStrideState(walker, strideId, 'ended');

    await changeStrideState(walker, strideId, 'paused');

    expect((await getPartnerLocation(partner)).state).toBe('precise');
  });

  it('of an earlier pairing leaves sharing in the current pairing on', async () => {
    const { walker, partner, pairingId } = await createContinuousSharing(server, 'precise');
    await walker.client.delete(`/pairings/${pairingId}`).expect(204);
    await pairUsers(walker, partner);
    await upgradeConsent(walker, { continuousLevel: 'precise' });

    await walker.client.delete('/location').query({ pairingId }).expect(204);
    await downgradeConsent(walker, { continuous: { pairingId, level: 'off' } });

    expect((await getConsent(walker)).continuousLevel).toBe('precise');
  });
});

describe('a replayed downgrade', () => {
  const downgradeId = randomUUID();

  it.each([
    [
      'off',
      (walker, strideId) =>
        downgradeConsent(walker, { downgradeId, stride: { strideId, level: 'off' } }),
    ],
    ['pause', (walker, strideId) => changeStrideState(walker, strideId, 'paused', { downgradeId })],
    ['revoke', (walker) => walker.client.delete('/location').query({ downgradeId }).expect(204)],
    ['hide steps', (walker) => downgradeConsent(walker, { downgradeId, shareSteps: false })],
  ])('%s does not undo a later upgrade', async (_name, sendDowngrade) => {
    const { walker, strideId } = await createSharedStride(server);
    await sendDowngrade(walker, strideId);
    const upgrade = await upgradeConsent(walker, {
      stride: createStride({ strideId }),
      shareSteps: true,
    });

    await sendDowngrade(walker, strideId);

    expect(await getConsent(walker)).toEqual(upgrade.body);
  });
});
