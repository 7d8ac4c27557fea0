import { expect, it } from 'vitest';
import { createUser } from '../support/users.js';
import {
  fetchEntitlements,
  sendNotification,
  sendPurchase,
  subscribeUser,
} from './support/purchases.js';
import { useServerWithStore } from './support/useServerWithStore.js';

const { server, mockStore } = useServerWithStore('appStore');

it('accepts a sandbox purchase', async () => {
  const user = await createUser(server);

  await subscribeUser(mockStore, user, { environment: 'Sandbox' });

  expect((await fetchEntitlements(user)).own).toMatchObject({ status: 'renewing' });
});

it('applies a sandbox notification, which has no appAppleId', async () => {
  const user = await createUser(server);
  const purchase = await subscribeUser(mockStore, user, { environment: 'Sandbox' });
  purchase.state = 'expired';

  await sendNotification(server, mockStore.createNotification(purchase)).expect(204);

  expect((await fetchEntitlements(user)).own).toBeNull();
});

it.each(['Xcode', 'LocalTesting'])(
  'refuses a receipt of the %s environment',
  async (environment) => {
    const user = await createUser(server);
    const purchase = mockStore.createPurchase({ accountToken: user.id, environment });

    const response = await sendPurchase(user, purchase).expect(400);

    expect(response.body.code).toBe('verification_failed');
  },
);

it('refuses a receipt whose payload was replaced after signing', async () => {
  const user = await createUser(server);
  const [header, , signature] = mockStore.createPurchase().receipt.split('.');
  const [, otherPayload] = mockStore.createPurchase().receipt.split('.');
  const receipt = [header, otherPayload, signature].join('.');

  const response = await sendPurchase(user, { store: 'appStore', receipt }).expect(400);

  expect(response.body.code).toBe('verification_failed');
});

it('refuses a receipt that is not a signed token', async () => {
  const user = await createUser(server);

  const response = await sendPurchase(user, { store: 'appStore', receipt: 'text' }).expect(400);

  expect(response.body.code).toBe('verification_failed');
});

it('moves a subscription that the same Apple Account buys again for another user', async () => {
  const [previousOwner, newOwner] = [await createUser(server), await createUser(server)];
  const purchase = await subscribeUser(mockStore, previousOwner);
  purchase.accountToken = newOwner.id;

  const response = await sendPurchase(newOwner, purchase).expect(200);

  expect(response.body.own).toMatchObject({ status: 'renewing' });
  expect((await fetchEntitlements(previousOwner)).own).toBeNull();
});
