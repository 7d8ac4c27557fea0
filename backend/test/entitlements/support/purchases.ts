export const APP_ID = 'app.alongside';

/** One month after the test clock's start. */
export const FIRST_EXPIRY = '2026-04-10T12:00:00.000Z';
export const SECOND_EXPIRY = '2026-05-10T12:00:00.000Z';

export const DEFAULT_PURCHASE = {
  appId: APP_ID,
  productId: 'alongside_plus_monthly',
  state: 'active',
  expiresAt: FIRST_EXPIRY,
};

export function sendPurchase(user, { store, receipt }) {
  return user.client.post('/purchases').send({ store, receipt });
}

/** Buys a subscription for `user`, records it, and returns the mock store's purchase. */
export async function subscribeUser(mockStore, user, fields = {}) {
  const purchase = mockStore.createPurchase({ accountToken: user.id, ...fields });
  await sendPurchase(user, purchase).expect(200);
  return purchase;
}

export function sendNotification(server, { path, headers, body }) {
  return server.anonymous.post(path).set(headers).send(body);
}

export function reportPreview(user, elapsedMs) {
  return user.client.put('/entitlement/preview').send({ elapsedMs });
}

export async function fetchEntitlements(user) {
  const response = await user.client.get('/entitlement').expect(200);
  return response.body;
}
