import { expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { connectSocket } from '../support/socket.js';
import {
  createPairedUsers,
  createPendingPairing,
  createUser,
  pairUsers,
} from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function updateAccount(user, update) {
  return user.client.patch('/account').send(update);
}

it('changes the given fields and keeps the others', async () => {
  const user = await createUser(server);
  await updateAccount(user, { dailyGoal: 500, stepSource: 'pedometer' }).expect(200);

  const { body } = await updateAccount(user, { weeklyGoal: 700_000 }).expect(200);

  expect(body).toMatchObject({
    displayName: 'Maya',
    stepSource: 'pedometer',
    dailyGoal: 500,
    weeklyGoal: 700_000,
  });
});

it('merges notification preferences', async () => {
  const user = await createUser(server);
  await updateAccount(user, { notificationPreferences: { arrivals: false } }).expect(200);

  const { body } = await updateAccount(user, { notificationPreferences: { plus: false } });

  expect(body.notificationPreferences).toMatchObject({
    arrivals: false,
    plus: false,
    pairing: true,
  });
});

it.each([
  ['dailyGoal', 499],
  ['dailyGoal', 100_001],
  ['dailyGoal', 7000.5],
  ['weeklyGoal', 3499],
  ['weeklyGoal', 700_001],
  ['displayName', ' \n '],
  ['displayName', '\u200B'],
  ['displayName', 'a'.repeat(31)],
  ['shareSteps', true],
])('refuses %s = %j and names the field', async (field, value) => {
  const user = await createUser(server);

  await expectError(updateAccount(user, { [field]: value }), 400, 'invalid_request', field);
});

it('states the range and the received value of an invalid goal', async () => {
  const user = await createUser(server);

  const { body } = await updateAccount(user, { dailyGoal: 250 }).expect(400);

  expect(body.message).toBe('dailyGoal: must be an integer from 500 to 100000, received 250');
});

it('counts a composed emoji as one character of the name', async () => {
  const user = await createUser(server);

  await updateAccount(user, { displayName: '🚶🏽‍♀️'.repeat(30) }).expect(200);
});

it("sends a changed name to the partner's socket", async () => {
  const { walker, partner } = await createPairedUsers(server);
  const socket = await connectSocket(server, partner.token);

  await updateAccount(walker, { displayName: 'May' }).expect(200);

  const message = await socket.waitForMessage({ type: 'partner' });
  expect(message.partner.displayName).toBe('May');
});

it.each([
  ['pending', createPendingPairing],
  ['active', pairUsers],
])(
  'tells the other user to refetch the %s pairing after a name change',
  async (_status, createPairing) => {
    const inviter = await createUser(server);
    const invitee = await createUser(server);
    await createPairing(inviter, invitee);
    // A new process has received none of the events of the pairing's creation.
    const socket = await connectSocket(await server.startPeer(), invitee.token);

    await updateAccount(inviter, { displayName: 'May' }).expect(200);

    await expect
      .poll(() => socket.messages)
      .toContainEqual({ type: 'changed', resource: 'pairing' });
  },
);
