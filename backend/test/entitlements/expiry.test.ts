import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { recheckDueSubscriptions } from '../../src/entitlements/subscriptions.js';
import { createPairedUsers } from '../support/users.js';
import {
  FIRST_EXPIRY,
  reportPreview,
  SECOND_EXPIRY,
  sendNotification,
  subscribeUser,
} from './support/purchases.js';
import { useServerWithStore } from './support/useServerWithStore.js';

const { server, mockStore } = useServerWithStore('playStore');

async function fetchConsent(user) {
  const response = await user.client.get('/consent').expect(200);
  return response.body;
}

async function enableContinuousSharing(user) {
  const { consentVersion } = await fetchConsent(user);
  await user.client
    .put('/consent')
    .send({ consentVersion, continuousLevel: 'precise' })
    .expect(200);
}

async function createSharingSubscriber() {
  const { walker } = await createPairedUsers(server);
  const purchase = await subscribeUser(mockStore, walker);
  await enableContinuousSharing(walker);
  return { walker, purchase };
}

it('keeps consent past the expiry until the store has been asked', async () => {
  const { walker } = await createSharingSubscriber();

  server.clock.setDate(FIRST_EXPIRY);

  expect(await fetchConsent(walker)).toMatchObject({ continuousLevel: 'precise' });
});

it('keeps consent when the recheck finds a renewal whose notification was lost', async () => {
  const { walker, purchase } = await createSharingSubscriber();
  purchase.expiresAt = SECOND_EXPIRY;
  server.clock.setDate(FIRST_EXPIRY);

  await recheckDueSubscriptions(server.context);
  server.clock.advance(2 * millisecondsInDay);

  expect(await fetchConsent(walker)).toMatchObject({ continuousLevel: 'precise' });
});

it.each(['expired', 'deleted'])(
  'lowers consent when the recheck finds the subscription %s',
  async (state) => {
    const { walker, purchase } = await createSharingSubscriber();
    purchase.state = state;
    server.clock.setDate(FIRST_EXPIRY);

    await recheckDueSubscriptions(server.context);

    expect(await fetchConsent(walker)).toMatchObject({ continuousLevel: 'off' });
  },
);

it('repeats a recheck that failed', async () => {
  const { walker, purchase } = await createSharingSubscriber();
  purchase.expiresAt = SECOND_EXPIRY;
  server.clock.setDate(FIRST_EXPIRY);
  mockStore.storeServer.isDown = true;
  await recheckDueSubscriptions(server.context);
  mockStore.storeServer.isDown = false;
  server.clock.advance(millisecondsInHour);

  await recheckDueSubscriptions(server.context);
  server.clock.advance(2 * millisecondsInDay);

  expect(await fetchConsent(walker)).toMatchObject({ continuousLevel: 'precise' });
});

it('lowers consent when the store has confirmed no renewal a day after the expiry', async () => {
  const { walker } = await createSharingSubscriber();
  server.clock.setDate(FIRST_EXPIRY);
  mockStore.storeServer.isDown = true;

  await recheckDueSubscriptions(server.context);
  server.clock.advance(millisecondsInDay);

  expect(await fetchConsent(walker)).toMatchObject({ continuousLevel: 'off' });
});

it('does not raise consent when the partner subscribes after the preview expired', async () => {
  const { walker, partner } = await createPairedUsers(server);
  await reportPreview(walker, 0).expect(200);
  await enableContinuousSharing(walker);
  server.clock.advance(7 * millisecondsInDay);

  await subscribeUser(mockStore, partner);

  expect(await fetchConsent(walker)).toMatchObject({ continuousLevel: 'off' });
});

it("notifies the walker when a refund of the partner's subscription lowers their consent", async () => {
  const { walker, partner } = await createPairedUsers(server);
  const purchase = await subscribeUser(mockStore, partner);
  await enableContinuousSharing(walker);
  await server.context.tasks.waitUntilIdle();
  await walker.client
    .put('/push-token')
    .send({ platform: 'android', token: 'walker-token' })
    .expect(204);
  purchase.state = 'refunded';

  await sendNotification(server, mockStore.createNotification(purchase)).expect(204);
  await server.context.tasks.waitUntilIdle();

  expect(server.pushMessages).toMatchObject([{ data: { kind: 'preciseDropped' } }]);
});
