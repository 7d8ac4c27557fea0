import { millisecondsInDay } from 'date-fns/constants';
import { advanceTime, createTestStore, TEST_START_TIME } from '../../../test/createTestStore';
import {
  mockEntitlements,
  OWN_SUBSCRIPTION,
  PARTNER_SUBSCRIPTION,
} from '../../../test/mockEntitlements';
import { openApp, pairWithPartner, signIn } from '../../../test/sessions';
import { pairingEnded, resourceChanged } from '../events';
import { endPairing } from '../pairing/thunks';
import { signOut } from '../session/thunks';
import { selectEntitlement, selectHasPlus, selectPlusExpiresAt } from './selectors';
import { fetchEntitlement, startPreview } from './thunks';

async function createEntitledStore(entitlements) {
  const store = await createTestStore();
  mockEntitlements(store.server, entitlements);
  await signIn(store);
  return store;
}

it.each([
  ['own', { own: OWN_SUBSCRIPTION, partner: PARTNER_SUBSCRIPTION }],
  ['partner', { partner: PARTNER_SUBSCRIPTION }],
  ['preview', {}],
])('selects the source %s when no earlier one applies', async (expectedSource, entitlements) => {
  const store = await createEntitledStore(entitlements);

  store.dispatch(startPreview());

  expect(selectEntitlement(store.getState())?.source).toBe(expectedSource);
});

it('selects the latest expiry of all sources', async () => {
  const partner = { ...PARTNER_SUBSCRIPTION, remainingMs: 90 * millisecondsInDay };

  const store = await createEntitledStore({ own: OWN_SUBSCRIPTION, partner });

  expect(selectPlusExpiresAt(store.getState())).toBe(TEST_START_TIME + partner.remainingMs);
});

it.each([
  [true, 29],
  [false, 30],
])('hasPlus is %s after %i of 30 days offline', async (expected, dayCount) => {
  const store = await createEntitledStore({ own: OWN_SUBSCRIPTION });
  store.server.setResponse('GET /entitlement', 'networkError');

  const restartedStore = await store.restartApp(dayCount * millisecondsInDay);
  await restartedStore.dispatch(fetchEntitlement());

  expect(selectHasPlus(restartedStore.getState())).toBe(expected);
});

it('loses Plus when the server reports that the subscription ended', async () => {
  const store = await createEntitledStore({ own: OWN_SUBSCRIPTION });
  mockEntitlements(store.server);

  store.dispatch(resourceChanged('entitlement'));
  await advanceTime();

  expect(selectHasPlus(store.getState())).toBe(false);
});

it('inherits Plus when a pairing with a subscriber starts', async () => {
  const store = await createEntitledStore({});
  mockEntitlements(store.server, { partner: PARTNER_SUBSCRIPTION });

  await pairWithPartner(store);

  expect(selectEntitlement(store.getState())?.source).toBe('partner');
});

it('loses inherited Plus as soon as the pairing ends', async () => {
  const store = await createEntitledStore({ partner: PARTNER_SUBSCRIPTION });

  store.dispatch(pairingEnded({ pairingId: PARTNER_SUBSCRIPTION.pairingId }));

  expect(selectHasPlus(store.getState())).toBe(false);
});

it('ignores inherited Plus that the server still reports for an ended pairing', async () => {
  const store = await createEntitledStore({ partner: PARTNER_SUBSCRIPTION });
  store.dispatch(pairingEnded({ pairingId: PARTNER_SUBSCRIPTION.pairingId }));

  await store.dispatch(fetchEntitlement());

  expect(selectHasPlus(store.getState())).toBe(false);
});

it('regains inherited Plus when the server refuses to end the pairing', async () => {
  const store = await createEntitledStore({ partner: PARTNER_SUBSCRIPTION });
  await pairWithPartner(store);
  store.server.setResponse('DELETE /pairings/:id', {
    status: 400,
    body: { code: 'invalid_request' },
  });

  await store.dispatch(endPairing());
  await advanceTime();

  expect(selectHasPlus(store.getState())).toBe(true);
});

it('reloads the entitlements in the foreground when the socket does not connect', async () => {
  const store = await createEntitledStore({});
  mockEntitlements(store.server, { partner: PARTNER_SUBSCRIPTION });

  await openApp(store);

  expect(selectHasPlus(store.getState())).toBe(true);
});

it("loses the account's subscription on sign-out", async () => {
  const store = await createEntitledStore({ own: OWN_SUBSCRIPTION });

  await store.dispatch(signOut());

  expect(selectHasPlus(store.getState())).toBe(false);
});
