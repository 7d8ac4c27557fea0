import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { advanceTime, createTestStore } from '../../../test/createTestStore';
import { mockEntitlements } from '../../../test/mockEntitlements';
import { signIn } from '../../../test/sessions';
import { updateCurrentTime } from '../clock/thunks';
import { localDataErased } from '../events';
import { selectHasPlus } from './selectors';
import { fetchEntitlement, startPreview } from './thunks';

async function createPreviewStore() {
  const store = await createTestStore();
  store.dispatch(startPreview());
  return store;
}

function moveClock(store, durationMs) {
  store.services.clock.advanceTime(durationMs);
  store.dispatch(updateCurrentTime());
}

it.each([
  [true, 7 * millisecondsInDay - millisecondsInMinute],
  [false, 7 * millisecondsInDay],
])('hasPlus is %s %i ms after the first launch', async (expected, elapsedMs) => {
  const store = await createPreviewStore();

  const restartedStore = await store.restartApp(elapsedMs);

  expect(selectHasPlus(restartedStore.getState())).toBe(expected);
});

it("does not start again after the phone's data is erased", async () => {
  const store = await createPreviewStore();
  moveClock(store, 8 * millisecondsInDay);

  store.dispatch(localDataErased());
  store.dispatch(startPreview());

  expect(selectHasPlus(store.getState())).toBe(false);
});

it('stays expired when the clock is set back while the app is closed', async () => {
  const store = await createPreviewStore();
  moveClock(store, 8 * millisecondsInDay);

  const restartedStore = await store.restartApp(-5 * millisecondsInDay);

  expect(selectHasPlus(restartedStore.getState())).toBe(false);
});

it('keeps only its remaining days when the clock is set back a year', async () => {
  const store = await createPreviewStore();
  moveClock(store, 5 * millisecondsInDay);
  moveClock(store, -365 * millisecondsInDay);
  expect(selectHasPlus(store.getState())).toBe(true);

  moveClock(store, 2 * millisecondsInDay);

  expect(selectHasPlus(store.getState())).toBe(false);
});

it('reports the elapsed time once per sign-in', async () => {
  const store = await createPreviewStore();
  mockEntitlements(store.server, { preview: { remainingMs: 4 * millisecondsInDay } });
  moveClock(store, 3 * millisecondsInDay);

  await signIn(store);
  await store.dispatch(fetchEntitlement());

  expect(store.server.listRequests('PUT /entitlement/preview')).toMatchObject([
    { body: { elapsedMs: 3 * millisecondsInDay } },
  ]);
});

it('repeats a report that failed', async () => {
  const store = await createPreviewStore();
  await signIn(store);
  mockEntitlements(store.server, { preview: { remainingMs: 7 * millisecondsInDay } });

  await store.dispatch(fetchEntitlement());

  expect(store.server.listRequests('PUT /entitlement/preview')).toHaveLength(2);
});

it("ends on a new installation when the account's preview is over", async () => {
  const store = await createPreviewStore();
  mockEntitlements(store.server, { preview: { remainingMs: 0 } });

  await signIn(store);

  expect(selectHasPlus(store.getState())).toBe(false);
});

it('gets its days back from the server after the clock jumps ahead', async () => {
  const store = await createPreviewStore();
  mockEntitlements(store.server, { preview: { remainingMs: 7 * millisecondsInDay } });
  await signIn(store);

  moveClock(store, 30 * millisecondsInDay);
  await advanceTime();

  expect(selectHasPlus(store.getState())).toBe(true);
});
