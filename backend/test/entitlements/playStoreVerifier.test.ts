import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createUser } from '../support/users.js';
import {
  APP_ID,
  fetchEntitlements,
  sendNotification,
  sendPurchase,
  subscribeUser,
} from './support/purchases.js';
import { encodeJson } from './support/signing.js';
import { ACCESS_TOKEN } from './support/useMockPlayStore.js';
import { useServerWithStore } from './support/useServerWithStore.js';

const { server, mockStore } = useServerWithStore('playStore');

it.each(['pending', 'paused'])('grants nothing for a %s subscription', async (state) => {
  const user = await createUser(server);

  await subscribeUser(mockStore, user, { state });

  expect((await fetchEntitlements(user)).own).toBeNull();
});

it("gives a resubscription made in the Play Store to the expired subscription's account", async () => {
  const user = await createUser(server);
  const purchase = mockStore.createPurchase({
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    },
  });

  await sendNotification(server, mockStore.createNotification(purchase)).expect(204);

  expect((await fetchEntitlements(user)).own).toMatchObject({ status: 'renewing' });
});

it("ends a subscription that another account's purchase replaces", async () => {
  const [previousOwner, newOwner] = [await createUser(server), await createUser(server)];
  const { receipt } = await subscribeUser(mockStore, previousOwner, { state: 'cancelled' });

  await subscribeUser(mockStore, newOwner, { linkedPurchaseToken: receipt });

  expect((await fetchEntitlements(previousOwner)).own).toBeNull();
});

it('does not reactivate a replaced subscription on a late notification', async () => {
  const [previousOwner, newOwner] = [await createUser(server), await createUser(server)];
  const replacedPurchase = await subscribeUser(mockStore, previousOwner, { state: 'cancelled' });
  await subscribeUser(mockStore, newOwner, { linkedPurchaseToken: replacedPurchase.receipt });

  await sendNotification(server, mockStore.createNotification(replacedPurchase)).expect(204);

  expect((await fetchEntitlements(previousOwner)).own).toBeNull();
});

it('keeps a subscription whose replacement is not paid', async () => {
  const user = await createUser(server);
  const { receipt } = await subscribeUser(mockStore, user);

  await subscribeUser(mockStore, user, { linkedPurchaseToken: receipt, state: 'pending' });

  expect((await fetchEntitlements(user)).own).toMatchObject({ status: 'renewing' });
});

it("gives a replacement that names a deleted account to the replaced subscription's owner", async () => {
  const user = await createUser(server);
  const accountToken = randomUUID();
  const { receipt } = await subscribeUser(mockStore, user, { accountToken, state: 'cancelled' });
  const replacement = mockStore.createPurchase({ accountToken, linkedPurchaseToken: receipt });

  await sendNotification(server, mockStore.createNotification(replacement)).expect(204);

  expect((await fetchEntitlements(user)).own).toMatchObject({ status: 'renewing' });
});

it('ends Plus on a voided purchase notification', async () => {
  const user = await createUser(server);
  const purchase = await subscribeUser(mockStore, user);
  purchase.state = 'refunded';
  const notification = mockStore.createNotification(purchase);
  notification.body.message.data = encodeJson(
    { packageName: APP_ID, voidedPurchaseNotification: { purchaseToken: purchase.receipt } },
    'base64',
  );

  await sendNotification(server, notification).expect(204);

  expect((await fetchEntitlements(user)).own).toBeNull();
});

it.each([
  ['another audience', { aud: 'https://other.test' }],
  ['another issuer', { iss: 'https://other.test' }],
  ['another service account', { email: 'other@alongside.test' }],
  ['an unverified email address', { email_verified: false }],
  ['a past expiry', { iat: 1, exp: 2 }],
])('refuses a notification whose identity token has %s', async (_description, claims) => {
  const notification = mockStore.createNotification(mockStore.createPurchase(), { claims });

  const response = await sendNotification(server, notification).expect(400);

  expect(response.body.code).toBe('verification_failed');
});

it('refuses a notification without an identity token', async () => {
  const notification = mockStore.createNotification(mockStore.createPurchase());

  const response = await sendNotification(server, { ...notification, headers: {} }).expect(400);

  expect(response.body.code).toBe('verification_failed');
});

it('logs neither the purchase token nor the access token when the store is down', async () => {
  const user = await createUser(server);
  const purchase = await subscribeUser(mockStore, user);
  mockStore.storeServer.isDown = true;

  await sendPurchase(user, purchase).expect(503);

  const log = server.logLines.join('');
  expect(log).toContain('Store request failed');
  expect(log).not.toContain(purchase.receipt);
  expect(log).not.toContain(ACCESS_TOKEN);
});
