import { describe, expect, it } from 'vitest';
import { createUser } from '../support/users.js';
import {
  fetchEntitlements,
  FIRST_EXPIRY,
  sendPurchase,
  subscribeUser,
} from './support/purchases.js';
import { STORES, useServerWithStore } from './support/useServerWithStore.js';

describe.each(STORES)('POST /purchases with %s', (store) => {
  const { server, mockStore } = useServerWithStore(store);

  it.each(['monthly', 'annual'])('grants Plus for a valid %s purchase', async (plan) => {
    const user = await createUser(server);
    const purchase = mockStore.createPurchase({
      accountToken: user.id,
      productId: `alongside_plus_${plan}`,
    });

    const response = await sendPurchase(user, purchase).expect(200);

    expect(response.body.own).toMatchObject({
      store,
      plan,
      status: 'renewing',
      periodEndsAt: FIRST_EXPIRY,
    });
  });

  it('refuses a forged receipt', async () => {
    const user = await createUser(server);
    const receipt = mockStore.forgeReceipt(mockStore.createPurchase({ accountToken: user.id }));

    const response = await sendPurchase(user, { store, receipt }).expect(400);

    expect(response.body.code).toBe('verification_failed');
    expect((await fetchEntitlements(user)).own).toBeNull();
  });

  it.each([
    ['another app', { appId: 'com.example.other' }],
    ['a product other than Plus', { productId: 'other_product' }],
  ])('refuses a purchase of %s', async (_description, fields) => {
    const user = await createUser(server);
    const purchase = mockStore.createPurchase({ accountToken: user.id, ...fields });

    const response = await sendPurchase(user, purchase).expect(400);

    expect(response.body.code).toBe('verification_failed');
    expect((await fetchEntitlements(user)).own).toBeNull();
  });

  it("refuses another account's purchase, even if it arrives first", async () => {
    const [buyer, otherUser] = [await createUser(server), await createUser(server)];
    const purchase = mockStore.createPurchase({ accountToken: buyer.id });

    const response = await sendPurchase(otherUser, purchase).expect(409);

    expect(response.body.code).toBe('purchase_owned_by_another_account');
    expect((await fetchEntitlements(otherUser)).own).toBeNull();
  });

  it('binds a purchase without an account token to one of two racing accounts', async () => {
    const users = [await createUser(server), await createUser(server)];
    const purchase = mockStore.createPurchase();

    const responses = await Promise.all(users.map((user) => sendPurchase(user, purchase)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("restores a deleted account's purchase to a new account", async () => {
    const [deletedUser, newUser] = [await createUser(server), await createUser(server)];
    const purchase = await subscribeUser(mockStore, deletedUser);
    await deletedUser.client.delete('/account').expect(204);

    const response = await sendPurchase(newUser, purchase).expect(200);

    expect(response.body.own).toMatchObject({ status: 'renewing' });
  });

  it('changes nothing when a receipt is replayed', async () => {
    const user = await createUser(server);
    const purchase = await subscribeUser(mockStore, user);
    const expected = await fetchEntitlements(user);

    const response = await sendPurchase(user, purchase).expect(200);

    expect(response.body).toEqual(expected);
  });

  it('grants nothing when a receipt is replayed after a refund', async () => {
    const user = await createUser(server);
    const purchase = await subscribeUser(mockStore, user);
    purchase.state = 'refunded';

    const response = await sendPurchase(user, purchase).expect(200);

    expect(response.body.own).toBeNull();
  });

  it('responds with 503 and grants nothing while the store is down', async () => {
    const user = await createUser(server);
    const purchase = mockStore.createPurchase({ accountToken: user.id });
    mockStore.storeServer.isDown = true;

    const response = await sendPurchase(user, purchase).expect(503);

    expect(response.body.code).toBe('store_unavailable');
    expect((await fetchEntitlements(user)).own).toBeNull();
  });

  it('keeps a recorded subscription while the store is down', async () => {
    const user = await createUser(server);
    const purchase = await subscribeUser(mockStore, user);
    mockStore.storeServer.isDown = true;

    await sendPurchase(user, purchase).expect(503);

    expect((await fetchEntitlements(user)).own).toMatchObject({ status: 'renewing' });
  });

  it('refuses a purchase from a store that is not configured', async () => {
    const user = await createUser(server);
    const otherStore = STORES.find((name) => name !== store);

    const response = await sendPurchase(user, { store: otherStore, receipt: 'receipt' }).expect(
      400,
    );

    expect(response.body).toMatchObject({ code: 'store_not_configured', field: 'store' });
  });
});
