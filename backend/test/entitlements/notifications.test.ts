import { describe, expect, it, vi } from 'vitest';
import { createUser } from '../support/users.js';
import {
  fetchEntitlements,
  FIRST_EXPIRY,
  SECOND_EXPIRY,
  sendNotification,
  subscribeUser,
} from './support/purchases.js';
import { STORES, useServerWithStore } from './support/useServerWithStore.js';

describe.each(STORES)('notifications from %s', (store) => {
  const { server, mockStore } = useServerWithStore(store);

  async function createSubscriber() {
    const user = await createUser(server);
    return { user, purchase: await subscribeUser(mockStore, user) };
  }

  function notifyChange(purchase, fields) {
    Object.assign(purchase, fields);
    return sendNotification(server, mockStore.createNotification(purchase));
  }

  it('records a purchase that the app never sent', async () => {
    const user = await createUser(server);
    const purchase = mockStore.createPurchase({ accountToken: user.id });

    await sendNotification(server, mockStore.createNotification(purchase)).expect(204);

    expect((await fetchEntitlements(user)).own).toMatchObject({ status: 'renewing' });
  });

  it('extends Plus on a renewal', async () => {
    const { user, purchase } = await createSubscriber();

    await notifyChange(purchase, { expiresAt: SECOND_EXPIRY }).expect(204);

    expect((await fetchEntitlements(user)).own).toMatchObject({ periodEndsAt: SECOND_EXPIRY });
  });

  it('keeps Plus exactly until the expiry after a cancellation', async () => {
    const { user, purchase } = await createSubscriber();

    await notifyChange(purchase, { state: 'cancelled' }).expect(204);

    expect((await fetchEntitlements(user)).own).toMatchObject({
      status: 'cancelled',
      remainingMs: Date.parse(FIRST_EXPIRY) - server.clock.getDate().getTime(),
    });
  });

  it('keeps Plus during a grace period', async () => {
    const { user, purchase } = await createSubscriber();
    const gracePeriodEndsAt = '2026-04-26T12:00:00.000Z';

    await notifyChange(purchase, { state: 'gracePeriod', gracePeriodEndsAt }).expect(204);
    server.clock.setDate('2026-04-25T12:00:00.000Z');

    expect((await fetchEntitlements(user)).own).toMatchObject({
      status: 'gracePeriod',
      periodEndsAt: gracePeriodEndsAt,
    });
  });

  it.each(['expired', 'refunded', 'onHold'])('ends Plus when the state is %s', async (state) => {
    const { user, purchase } = await createSubscriber();

    await notifyChange(purchase, { state }).expect(204);

    expect((await fetchEntitlements(user)).own).toBeNull();
  });

  it('changes nothing on a duplicate notification', async () => {
    const { user, purchase } = await createSubscriber();
    purchase.expiresAt = SECOND_EXPIRY;
    const renewal = mockStore.createNotification(purchase);
    await sendNotification(server, renewal).expect(204);
    const expected = await fetchEntitlements(user);

    await sendNotification(server, renewal).expect(204);

    expect(await fetchEntitlements(user)).toEqual(expected);
  });

  it('does not restore Plus when a renewal arrives after a later refund', async () => {
    const { user, purchase } = await createSubscriber();
    purchase.expiresAt = SECOND_EXPIRY;
    const delayedRenewal = mockStore.createNotification(purchase);
    await notifyChange(purchase, { state: 'refunded' }).expect(204);

    await sendNotification(server, delayedRenewal).expect(204);

    expect((await fetchEntitlements(user)).own).toBeNull();
  });

  it('does not restore Plus when a slow store response arrives after a later refund', async () => {
    const { user, purchase } = await createSubscriber();
    const { fetchSubscription } = mockStore.verifier;
    vi.spyOn(mockStore.verifier, 'fetchSubscription').mockImplementationOnce(async (purchaseId) => {
      const activeSubscription = await fetchSubscription(purchaseId);
      server.clock.advance(1000);
      await notifyChange(purchase, { state: 'refunded' }).expect(204);
      return activeSubscription;
    });

    await notifyChange(purchase, { expiresAt: SECOND_EXPIRY }).expect(204);

    expect((await fetchEntitlements(user)).own).toBeNull();
  });

  it('refuses a forged notification', async () => {
    const user = await createUser(server);
    const purchase = mockStore.createPurchase({ accountToken: user.id });
    const notification = mockStore.createNotification(purchase, { isForged: true });

    const response = await sendNotification(server, notification).expect(400);

    expect(response.body.code).toBe('verification_failed');
    expect((await fetchEntitlements(user)).own).toBeNull();
  });

  it("grants nothing for another app's notification", async () => {
    const user = await createUser(server);
    const purchase = mockStore.createPurchase({
      accountToken: user.id,
      appId: 'com.example.other',
    });

    await sendNotification(server, mockStore.createNotification(purchase));

    expect((await fetchEntitlements(user)).own).toBeNull();
  });

  it('stores nothing for a deleted account', async () => {
    const { user, purchase } = await createSubscriber();
    await user.client.delete('/account').expect(204);

    await notifyChange(purchase, { expiresAt: SECOND_EXPIRY }).expect(204);

    expect((await server.pool.query('SELECT 1 FROM subscriptions')).rowCount).toBe(0);
  });

  it('accepts a test notification', async () => {
    const response = await sendNotification(server, mockStore.createNotification(null));

    expect(response.status).toBe(204);
  });

  it('responds with 503 while the store is down, so that it is sent again', async () => {
    const { purchase } = await createSubscriber();
    mockStore.storeServer.isDown = true;

    const response = await notifyChange(purchase, { state: 'refunded' });

    expect(response.status).toBe(503);
  });
});
