import { expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { connectSocket } from '../support/socket.js';
import { createPairedUsers, createUser } from '../support/users.js';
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
