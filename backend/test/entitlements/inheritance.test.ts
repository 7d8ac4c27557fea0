import { expect, it } from 'vitest';
import { hasPlus } from '../../src/entitlements/entitlement.js';
import { connectSocket } from '../support/socket.js';
import { createPairedUsers, createPendingPairing, createUser } from '../support/users.js';
import {
  fetchEntitlements,
  reportPreview,
  SECOND_EXPIRY,
  subscribeUser,
} from './support/purchases.js';
import { useServerWithStore } from './support/useServerWithStore.js';

const { server, mockStore } = useServerWithStore('playStore');

function checkPlus(user) {
  return hasPlus(server.pool, user.id, server.clock.getDate());
}

it("gives the partner a subscription's remaining time and none of its details", async () => {
  const { walker, partner, pairingId } = await createPairedUsers(server);

  await subscribeUser(mockStore, partner);

  const { remainingMs } = (await fetchEntitlements(partner)).own;
  expect(await fetchEntitlements(walker)).toEqual({
    own: null,
    partner: { pairingId, remainingMs },
    preview: null,
  });
});

it("reports a purchase to the partner's socket", async () => {
  const { walker, partner } = await createPairedUsers(server);
  const socket = await connectSocket(server, walker.token);

  await subscribeUser(mockStore, partner);

  expect(await socket.waitForMessage({ resource: 'entitlement' })).toEqual({
    type: 'changed',
    resource: 'entitlement',
  });
});

it('ends the inherited entitlement with the pairing', async () => {
  const { walker, partner, pairingId } = await createPairedUsers(server);
  await subscribeUser(mockStore, partner);

  await partner.client.delete(`/pairings/${pairingId}`).expect(204);

  expect(await checkPlus(walker)).toBe(false);
  expect(await checkPlus(partner)).toBe(true);
});

it('does not let the partner inherit a preview', async () => {
  const { walker, partner } = await createPairedUsers(server);

  await reportPreview(partner, 0).expect(200);

  expect(await checkPlus(walker)).toBe(false);
});

it('does not let a pending partner inherit a subscription', async () => {
  const [inviter, invitee] = [await createUser(server), await createUser(server)];
  await subscribeUser(mockStore, inviter);

  await createPendingPairing(inviter, invitee);

  expect(await checkPlus(invitee)).toBe(false);
});

it("returns the longer of a user's two subscriptions", async () => {
  const user = await createUser(server);

  await subscribeUser(mockStore, user, { expiresAt: SECOND_EXPIRY });
  await subscribeUser(mockStore, user);

  expect((await fetchEntitlements(user)).own).toMatchObject({ periodEndsAt: SECOND_EXPIRY });
});
