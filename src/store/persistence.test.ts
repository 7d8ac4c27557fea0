import { configureStore, createAction, createReducer } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createSlicePersister } from './persistence';

const STORED_VALUE = JSON.stringify({ count: '41', _persist: '{"version":1}' });
const countIncremented = createAction('countIncremented');
const reducer = createReducer({ count: 0 }, (builder) =>
  builder.addCase(countIncremented, ({ count }) => ({ count: count + 1 })),
);

async function createStorage() {
  const storage = createFakeStorage('phone');
  await storage.setItem('persist:counter', STORED_VALUE);
  return storage;
}

async function incrementStoredCount(storage, persistence = { version: 1, migrations: {} }) {
  const store = configureStore({
    reducer: createSlicePersister(storage, jest.fn())('counter', reducer, persistence),
    middleware: () => [],
  });
  const persistor = await new Promise((resolve) => {
    const result = persistStore(store, null, () => resolve(result));
  });
  store.dispatch(countIncremented());
  await persistor.flush();
  return store.getState().count;
}

afterEach(() => jest.restoreAllMocks());

it('migrates state that an earlier version stored', async () => {
  const migrations = { 2: (state) => ({ ...state, count: state.count * 10 }) };

  expect(await incrementStoredCount(await createStorage(), { version: 2, migrations })).toBe(411);
});

it('keeps the stored value when its read fails', async () => {
  const storage = await createStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  // redux-persist logs the rejected write.
  jest.spyOn(console, 'error').mockImplementation();

  await incrementStoredCount(storage);

  expect(await storage.getItem('persist:counter')).toBe(STORED_VALUE);
});
