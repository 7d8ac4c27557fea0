import { configureStore } from '@reduxjs/toolkit';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createPersistence } from './persistence';

async function rehydrateCount(storedValue, persistence = { version: 1, migrations: {} }) {
  const storage = createFakeStorage('phone');
  await storage.setItem('persist:counter', storedValue);
  const { persistSlice, rehydrateStore } = createPersistence(storage, jest.fn());
  const store = configureStore({
    reducer: persistSlice('counter', (state = { count: 0 }) => state, persistence),
    middleware: () => [],
  });
  await rehydrateStore(store);
  return store.getState().count;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

it('migrates state that an earlier version stored', async () => {
  const storedValue = JSON.stringify({ count: '41', _persist: '{"version":1}' });
  const migrations = { 2: (state) => ({ ...state, count: state.count * 10 }) };

  expect(await rehydrateCount(storedValue, { version: 2, migrations })).toBe(410);
});

it('starts from the initial state when the stored value is not JSON', async () => {
  expect(await rehydrateCount('{"count":"4')).toBe(0);
});
