import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import {
  changeStrideState,
  countLocationRows,
  createLocationUpdate,
  createStride,
  downgradeConsent,
  getConsent,
  publishLocation,
  shareStride,
} from '../support/location.js';
import { lockTable, waitForBlockedQueries } from '../support/locks.js';
import { createClient, createPairedUsers } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const ROUND_COUNT = 30;

const server = useTestServer();

describe.each([
  ['revoke', ({ walker }) => walker.client.delete('/location').expect(204)],
  ['end', ({ walker, strideId }) => changeStrideState(walker, strideId, 'ended')],
  [
    'off',
    ({ walker, strideId }) => downgradeConsent(walker, { stride: { strideId, level: 'off' } }),
  ],
  [
    'unpair',
    ({ partner, pairingId }) => partner.client.delete(`/pairings/${pairingId}`).expect(204),
  ],
  ['sign-out', ({ walker }) => walker.client.delete('/auth/session').expect(204)],
  [
    "deletion of the partner's account",
    ({ partner }) => partner.client.delete('/account').expect(204),
  ],
  [
    "deletion of the walker's account",
    ({ walker }) => walker.client.delete('/account').expect(204),
  ],
])('%s', (_name, sendDowngrade) => {
  it('leaves no point when a publish on another process races it', async () => {
    const peer = await server.startPeer();
    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      await server.pool.query('DELETE FROM rate_limits');
      const couple = await createPairedUsers(server);
      const strideId = await shareStride(couple.walker);
      const update = await createLocationUpdate(couple.walker);
      const peerClient = createClient(peer, couple.walker.token);

      // The varying delay moves the publish across the downgrade's transaction.
      const [publishResponse] = await Promise.all([
        setTimeout(roundIndex % 6).then(() => peerClient.put('/location').send(update)),
        setTimeout(2).then(() => sendDowngrade({ ...couple, strideId })),
      ]);

      expect([204, 401, 403]).toContain(publishResponse.status);
      expect(await countLocationRows(server)).toBe(0);
    }
  });

  it('leaves no point from a publish that had passed its consent check', async () => {
    const couple = await createPairedUsers(server);
    const strideId = await shareStride(couple.walker);
    const unlockTable = await lockTable(server.pool, 'latest_locations');
    const publishResponse = publishLocation(couple.walker);
    await waitForBlockedQueries(server.pool, 1);
    const downgradeResponse = Promise.resolve(sendDowngrade({ ...couple, strideId }));
    await waitForBlockedQueries(server.pool, 2);

    await unlockTable();
    await Promise.all([publishResponse, downgradeResponse]);

    expect(await countLocationRows(server)).toBe(0);
  });
});

it('accepts one of several concurrent upgrades under the same consentVersion', async () => {
  const { walker } = await createPairedUsers(server);
  const { consentVersion } = await getConsent(walker);

  const responses = await Promise.all(
    Array.from({ length: 4 }, () =>
      walker.client.put('/consent').send({ consentVersion, stride: createStride() }),
    ),
  );

  expect(responses.map((response) => response.status).toSorted()).toEqual([200, 403, 403, 403]);
});
