import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { getEncouragementPage, sendEncouragement } from '../support/encouragements.js';
import {
  changeStrideState,
  createFix,
  createSharedStride,
  downgradeConsent,
  observePushKinds,
  startPreview,
} from '../support/location.js';
import { createDay, START_DATE, uploadDay } from '../support/steps.js';
import { createPairedUsers, createUser, pairUsers } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function registerPushToken(user, token) {
  return user.client.put('/push-token').send({ platform: 'ios', token }).expect(204);
}

async function listPushMessages() {
  await server.context.tasks.waitUntilIdle();
  return server.pushMessages;
}

async function createObservedCouple() {
  const couple = await createPairedUsers(server);
  return { ...couple, listPushKinds: await observePushKinds(server, couple.partner) };
}

describe('events', () => {
  it('notifies the inviter of a request and the invitee of the confirmation', async () => {
    const inviter = await createUser(server, { displayName: 'Maya' });
    const invitee = await createUser(server, { displayName: 'Jonah' });
    await registerPushToken(inviter, 'inviter');
    await registerPushToken(invitee, 'invitee');

    await pairUsers(inviter, invitee);

    expect(await listPushMessages()).toMatchObject([
      { token: 'inviter', title: 'Jonah wants to pair with you', data: { kind: 'pairingRequest' } },
      { token: 'invitee', title: 'You and Maya are paired', data: { kind: 'pairingConfirmed' } },
    ]);
  });

  it('sends one push for an encouragement and its retry', async () => {
    const { walker, pairingId, listPushKinds } = await createObservedCouple();
    const id = randomUUID();

    await sendEncouragement(walker, pairingId, { id }).expect(200);
    await sendEncouragement(walker, pairingId, { id }).expect(200);

    expect(await listPushKinds()).toEqual(['encouragement']);
  });

  it('puts no coordinate in the arrival push', async () => {
    const { walker, partner, strideId } = await createSharedStride(server, { level: 'precise' });
    await registerPushToken(partner, 'partner');

    await changeStrideState(walker, strideId, 'arrived', { fix: createFix() });

    const messages = await listPushMessages();
    expect(messages).toMatchObject([{ title: 'Maya has arrived' }]);
    expect(JSON.stringify(messages)).not.toMatch(/\d/);
  });

  it.each([
    ['encouragements', { kind: 'encouragement', encouragementKind: 'cheer' }],
    ['pairing', { kind: 'pairingRequest', requesterName: 'Jonah' }],
    ['pairing', { kind: 'pairingConfirmed' }],
    ['arrivals', { kind: 'partnerArrived' }],
    ['goalProgress', { kind: 'partnerGoalMet' }],
    ['plus', { kind: 'preciseDropped' }],
  ])('sends only while the %s group is on: %j', async (group, notification) => {
    const user = await createUser(server);
    const listPushKinds = await observePushKinds(server, user);
    server.context.notifier.notify(user.id, notification);
    expect(await listPushKinds()).toHaveLength(1);

    await user.client.patch('/account').send({ notificationPreferences: { [group]: false } });
    server.context.notifier.notify(user.id, notification);

    expect(await listPushKinds()).toHaveLength(1);
  });
});

describe("partner's goal", () => {
  async function createCoupleWithPlus() {
    const couple = await createObservedCouple();
    await startPreview(couple.partner);
    return couple;
  }

  it('notifies once a day, even if the count drops and recovers', async () => {
    const { walker, listPushKinds } = await createCoupleWithPlus();

    for (const steps of [7000, 7500, 6000, 8000]) {
      await uploadDay(walker, createDay(START_DATE, steps));
    }

    expect(await listPushKinds()).toEqual(['partnerGoalMet']);
  });

  it('notifies again on the next day', async () => {
    const { walker, listPushKinds } = await createCoupleWithPlus();
    await uploadDay(walker, createDay(START_DATE, 7000));
    server.clock.setDate('2026-03-11T12:00:00Z');

    await uploadDay(walker, createDay('2026-03-11', 7000));

    expect(await listPushKinds()).toHaveLength(2);
  });

  it('does not notify below the goal', async () => {
    const { walker, listPushKinds } = await createCoupleWithPlus();

    await uploadDay(walker, createDay(START_DATE, 6999));

    expect(await listPushKinds()).toEqual([]);
  });

  it('does not notify for a backfilled date', async () => {
    const { walker, listPushKinds } = await createCoupleWithPlus();
    server.clock.setDate('2026-03-11T09:00:00Z');

    await uploadDay(walker, createDay(START_DATE, 8000));

    expect(await listPushKinds()).toEqual([]);
  });

  it('does not notify for a date before the pairing that travel has kept in progress', async () => {
    server.clock.setDate('2026-03-10T02:00:00Z');
    const { walker, listPushKinds } = await createCoupleWithPlus();

    await uploadDay(walker, createDay('2026-03-09', 8000, { endsAt: '2026-03-10T07:00:00Z' }));

    expect(await listPushKinds()).toEqual([]);
  });

  it('does not notify while the steps are hidden', async () => {
    const { walker, listPushKinds } = await createCoupleWithPlus();
    await downgradeConsent(walker, { shareSteps: false });

    await uploadDay(walker, createDay(START_DATE, 8000));

    expect(await listPushKinds()).toEqual([]);
  });

  it('does not notify a partner without Plus', async () => {
    const { walker, listPushKinds } = await createObservedCouple();
    await startPreview(walker);

    await uploadDay(walker, createDay(START_DATE, 8000));

    expect(await listPushKinds()).toEqual([]);
  });
});

describe('delivery', () => {
  /** Notifies `user`, and returns the tokens of all pushes sent so far. */
  async function notifyUser(user) {
    server.context.notifier.notify(user.id, { kind: 'preciseDropped' });
    return (await listPushMessages()).map(({ token }) => token);
  }

  async function createUserWithToken() {
    const user = await createUser(server);
    await registerPushToken(user, 'device');
    return user;
  }

  it('stores and lists an encouragement whose push fails', async () => {
    const { walker, partner, pairingId } = await createObservedCouple();
    vi.spyOn(server.context.pushSender, 'send').mockRejectedValue(new Error('Push timeout'));

    await sendEncouragement(walker, pairingId).expect(200);

    await expect.poll(() => server.logLines.join('')).toContain('Push timeout');
    expect((await getEncouragementPage(partner)).encouragements).toHaveLength(1);
  });

  it('keeps a token after a failure of the push service', async () => {
    const user = await createUserWithToken();
    vi.spyOn(server.context.pushSender, 'send').mockRejectedValueOnce(new Error('Push timeout'));
    await notifyUser(user);

    expect(await notifyUser(user)).toEqual(['device']);
  });

  it('deletes a token that the push service reports as invalid', async () => {
    const user = await createUserWithToken();
    vi.spyOn(server.context.pushSender, 'send').mockResolvedValueOnce('invalidToken');
    await notifyUser(user);

    expect(await notifyUser(user)).toEqual([]);
  });

  it('sends only to the newest token of a session', async () => {
    const user = await createUserWithToken();

    await registerPushToken(user, 'rotated');

    expect(await notifyUser(user)).toEqual(['rotated']);
  });

  it("stops sending an account's pushes to a token that another account registers", async () => {
    const firstUser = await createUserWithToken();

    const secondUser = await createUserWithToken();

    expect(await notifyUser(firstUser)).toEqual([]);
    expect(await notifyUser(secondUser)).toEqual(['device']);
  });
});
