import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getEncouragementPage, sendEncouragement } from '../support/encouragements.js';
import { expectError } from '../support/errors.js';
import { connectSocket } from '../support/socket.js';
import { createPairedUsers, createUser, pairUsers } from '../support/users.js';
import { START_TIME, useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

/** Returns a couple whose walker has sent `count` encouragements, with the ids in order. */
async function createCoupleWithEncouragements(count, overrides = {}) {
  const couple = await createPairedUsers(server);
  const ids = Array.from({ length: count }, () => randomUUID());
  for (const id of ids) {
    await sendEncouragement(couple.walker, couple.pairingId, { id, ...overrides }).expect(200);
  }
  return { ...couple, ids };
}

function markEncouragementsRead(user, throughId) {
  return user.client.post('/encouragements/read').send({ throughId }).expect(204);
}

describe('sending', () => {
  it('lists an encouragement as sent for one user and received for the other', async () => {
    const { walker, partner, ids } = await createCoupleWithEncouragements(1, { kind: 'proud' });

    const encouragement = { id: ids[0], kind: 'proud', sentAt: START_TIME, readAt: null };
    expect(await getEncouragementPage(walker)).toMatchObject({
      encouragements: [{ ...encouragement, direction: 'sent' }],
      unreadCount: 0,
      remainingToday: 19,
    });
    expect(await getEncouragementPage(partner)).toMatchObject({
      encouragements: [{ ...encouragement, direction: 'received' }],
      unreadCount: 1,
      remainingToday: 20,
    });
  });

  it("tells the recipient's socket", async () => {
    const { walker, partner, pairingId } = await createPairedUsers(server);
    const socket = await connectSocket(server, partner.token);

    await sendEncouragement(walker, pairingId).expect(200);

    await expect
      .poll(() => socket.messages)
      .toContainEqual({ type: 'changed', resource: 'encouragements' });
  });

  it('stores one encouragement for concurrent retries', async () => {
    const { walker, partner, pairingId } = await createPairedUsers(server);
    const id = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() => sendEncouragement(walker, pairingId, { id }).expect(200)),
    );

    expect((await getEncouragementPage(partner)).encouragements).toMatchObject([{ id }]);
  });

  it('does not deliver an encouragement for a former partner to a new one', async () => {
    const { walker, pairingId } = await createPairedUsers(server);
    await walker.client.delete(`/pairings/${pairingId}`).expect(204);
    await pairUsers(walker, await createUser(server));

    await expectError(sendEncouragement(walker, pairingId), 403, 'not_paired');
  });

  it('deletes the encouragements when the pairing ends', async () => {
    const { partner, pairingId } = await createCoupleWithEncouragements(2);

    await partner.client.delete(`/pairings/${pairingId}`).expect(204);

    expect((await server.pool.query('SELECT FROM encouragements')).rowCount).toBe(0);
  });
});

describe('daily limit', () => {
  it('admits exactly 20 of 100 concurrent sends', async () => {
    const { walker, partner, pairingId } = await createPairedUsers(server);

    const responses = await Promise.all(
      Array.from({ length: 100 }, () => sendEncouragement(walker, pairingId)),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(20);
    expect(responses.filter(({ body }) => body.code === 'daily_limit_reached')).toHaveLength(80);
    expect((await getEncouragementPage(partner)).unreadCount).toBe(20);
  });

  it('accepts a retry of the 20th', async () => {
    const { walker, pairingId, ids } = await createCoupleWithEncouragements(20);

    const { body } = await sendEncouragement(walker, pairingId, { id: ids.at(-1) }).expect(200);

    expect(body.remainingToday).toBe(0);
  });

  it("resets at the sender's local midnight", async () => {
    const tokyo = { utcOffsetMinutes: 9 * 60 };
    const { walker, pairingId } = await createCoupleWithEncouragements(20, tokyo);

    server.clock.setDate('2026-03-10T23:59:59+09:00');
    await sendEncouragement(walker, pairingId, tokyo).expect(409);

    server.clock.setDate('2026-03-11T00:00:00+09:00');
    await sendEncouragement(walker, pairingId, tokyo).expect(200);
  });
});

describe('reading', () => {
  it('pages from newest to oldest without a gap or repeat when one arrives in between', async () => {
    const { walker, partner, pairingId, ids } = await createCoupleWithEncouragements(4);

    const first = await getEncouragementPage(partner, { limit: 2 });
    await sendEncouragement(walker, pairingId).expect(200);
    const second = await getEncouragementPage(partner, { limit: 2, before: first.nextBefore });

    const listedIds = [...first.encouragements, ...second.encouragements].map(({ id }) => id);
    expect(listedIds).toEqual(ids.toReversed());
    expect(second.nextBefore).toBeNull();
  });

  it('shows the sender as seen only the encouragements up to throughId', async () => {
    const { walker, partner, ids } = await createCoupleWithEncouragements(3);
    const socket = await connectSocket(server, walker.token);

    await markEncouragementsRead(partner, ids[1]);

    await socket.waitForMessage({ type: 'changed', resource: 'encouragements' });
    const { encouragements } = await getEncouragementPage(walker);
    expect(encouragements.map(({ readAt }) => readAt)).toEqual([null, START_TIME, START_TIME]);
  });

  it('does not let the sender mark their own encouragement as seen', async () => {
    const { walker, partner, ids } = await createCoupleWithEncouragements(1);

    await markEncouragementsRead(walker, ids[0]);

    expect((await getEncouragementPage(partner)).unreadCount).toBe(1);
  });
});
