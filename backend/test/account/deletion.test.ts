import { expect, it } from 'vitest';
import { createFakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { findTablesContaining } from '../support/database.js';
import { sendEncouragement } from '../support/encouragements.js';
import { expectError } from '../support/errors.js';
import {
  downgradeConsent,
  publishLocation,
  shareStride,
  startPreview,
} from '../support/location.js';
import { lockTable, waitForBlockedQueries } from '../support/locks.js';
import { requestEmailCode, signIn, verifyEmailCode } from '../support/signIn.js';
import { connectSocket } from '../support/socket.js';
import { createDay, createDays, listDays, START_DATE, uploadDays } from '../support/steps.js';
import {
  confirmPairing,
  createPairedUsers,
  createPendingPairing,
  createUser,
} from '../support/users.js';
import { START_TIME, useTestServer } from '../support/useTestServer.js';

const PUSH_TOKEN = 'walker-device';
const server = useTestServer(() => ({
  purchaseVerifiers: {
    appStore: createFakePurchaseVerifier({ getDate: () => server.clock.getDate() }),
  },
}));

function deleteAccount(user) {
  return user.client.delete('/account').expect(204);
}

/** Resolves once an account deletion has reached the statement that deletes its session. */
async function waitForSessionDeletion() {
  const text = `SELECT FROM pg_stat_activity WHERE datname = current_database()
    AND wait_event_type = 'Lock' AND query LIKE 'DELETE FROM sessions %'`;
  await expect.poll(async () => (await server.pool.query(text)).rowCount).toBe(1);
}

/** Returns a couple whose walker has used every feature that stores a row. */
async function createCoupleWithData() {
  const couple = await createPairedUsers(server);
  const { walker, partner, pairingId } = couple;
  server.clock.setDate('2026-03-15T12:00:00Z');
  for (const user of [walker, partner]) {
    await uploadDays(user, createDays(START_DATE, [8000, 8000, 8000]));
    await sendEncouragement(user, pairingId).expect(200);
  }
  await startPreview(walker);
  const receipt = `monthly/${walker.id}/${START_TIME}`;
  await walker.client.post('/purchases').send({ store: 'appStore', receipt }).expect(200);
  await downgradeConsent(walker, { shareSteps: false });
  await shareStride(walker, { liveRoute: true });
  await publishLocation(walker);
  await walker.client.put('/push-token').send({ platform: 'ios', token: PUSH_TOKEN }).expect(204);
  await requestEmailCode(server, walker.email);
  return couple;
}

it('leaves no table that mentions the user', async () => {
  const { walker, pairingId } = await createCoupleWithData();
  const identifiers = [walker.id, walker.email, 'Maya', pairingId, PUSH_TOKEN];
  const findMentions = () =>
    Promise.all(identifiers.map((identifier) => findTablesContaining(server.pool, identifier)));
  expect(await findMentions()).not.toContainEqual([]);

  await deleteAccount(walker);

  expect((await findMentions()).flat()).toEqual([]);
});

it("closes the user's socket on another process", async () => {
  const user = await createUser(server);
  const socket = await connectSocket(await server.startPeer(), user.token);

  await deleteAccount(user);

  expect(await socket.waitForClose()).toBe(4401);
});

it('tells the partner, who then has no pairing', async () => {
  const { walker, partner } = await createPairedUsers(server);
  const socket = await connectSocket(server, partner.token);

  await deleteAccount(walker);

  await socket.waitForMessage({ type: 'changed', resource: 'pairing' });
  await partner.client.get('/pairings/current').expect(200, { pairing: null });
});

it('tells a pending partner, who then has no pairing', async () => {
  const inviter = await createUser(server);
  const invitee = await createUser(server);
  await createPendingPairing(inviter, invitee);
  const socket = await connectSocket(server, invitee.token);

  await deleteAccount(inviter);

  await socket.waitForMessage({ type: 'changed', resource: 'pairing' });
  await invitee.client.get('/pairings/current').expect(200, { pairing: null });
});

it("keeps the partner's own steps", async () => {
  const { walker, partner } = await createCoupleWithData();

  await deleteAccount(walker);

  expect(await listDays(partner)).toHaveLength(3);
});

it('responds to a retry with 401', async () => {
  const user = await createUser(server);
  await deleteAccount(user);

  await expectError(user.client.delete('/account'), 401, 'unauthorized');
});

it('reports a deleted account as deleted', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  await server.anonymous.get(`/accounts/${user.id}/status`).expect(200, { isDeleted: true });
});

it('reports an account without a session as not deleted', async () => {
  const user = await createUser(server);

  await user.client.delete('/auth/session').expect(204);

  await server.anonymous.get(`/accounts/${user.id}/status`).expect(200, { isDeleted: false });
});

it('gives the address a new account at the next sign-in', async () => {
  const user = await createUser(server);
  await deleteAccount(user);

  const { account } = await signIn(server, user.email);

  expect(account.id).not.toBe(user.id);
});

it('refuses a sign-in code that is entered during the deletion', async () => {
  const user = await createUser(server);
  const { code } = await requestEmailCode(server, user.email);
  const releaseLock = await lockTable(server.pool, 'sessions');
  const deletion = Promise.resolve(deleteAccount(user));
  await waitForBlockedQueries(server.pool, 1);
  const verification = Promise.resolve(verifyEmailCode(server, user.email, code));
  await waitForBlockedQueries(server.pool, 2);

  await Promise.all([releaseLock(), deletion]);

  await expectError(verification, 410, 'code_expired');
});

it('refuses a write by a partner whose pairing was activated during the deletion', async () => {
  const inviter = await createUser(server);
  const invitee = await createUser(server);
  const pairingId = await createPendingPairing(inviter, invitee);
  await confirmPairing(inviter, pairingId).expect(200);
  const resumeActivation = await lockTable(server.pool, 'pairing_members');
  const resumeDeletion = await lockTable(server.pool, 'sessions');
  const activation = Promise.resolve(confirmPairing(invitee, pairingId).expect(200));
  await waitForBlockedQueries(server.pool, 1);
  const deletion = Promise.resolve(deleteAccount(inviter));
  await waitForBlockedQueries(server.pool, 2);
  await Promise.all([resumeActivation(), activation]);
  await waitForSessionDeletion();

  const encouragement = Promise.resolve(sendEncouragement(invitee, pairingId));
  await waitForBlockedQueries(server.pool, 2);
  await Promise.all([resumeDeletion(), deletion]);

  await expectError(encouragement, 403, 'not_paired');
});

it('deletes both accounts when the deletions race with writes by both partners', async () => {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    const { walker, partner, pairingId } = await createPairedUsers(server);

    const responses = await Promise.all(
      [walker, partner].flatMap((user) => [
        sendEncouragement(user, pairingId),
        user.client.delete('/account'),
        user.client.put('/steps').send({ days: [createDay(START_DATE, 8000)] }),
        user.client.put('/push-token').send({ platform: 'ios', token: user.id }),
        user.client.put('/entitlement/preview').send({ elapsedMs: 0 }),
        user.client.delete('/location'),
        user.client.delete(`/pairings/${pairingId}`),
      ]),
    );

    expect(responses.map(({ status }) => status)).not.toContain(500);
  }

  expect(await findTablesContaining(server.pool, '@example.com')).toEqual([]);
});
