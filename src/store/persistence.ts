import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  type MigrationManifest,
  type Persistor,
  type Storage,
} from 'redux-persist';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';

export interface SlicePersistence<State> {
  /** Increment on each change of the stored shape, and add that version to `migrations`. */
  version: number;
  migrations: MigrationManifest;
  /** Fields that are kept in memory only. */
  excludedFields?: (keyof State & string)[];
}

export type PersistSlice = <State>(
  key: string,
  reducer: Reducer<State>,
  persistence: SlicePersistence<State>,
) => Reducer<State>;

interface Persistence {
  /** Gives the slice its own storage key, so that a write costs only the size of that slice. */
  persistSlice: PersistSlice;
  /** Rejects, and changes neither `store` nor storage, unless every slice can be read. */
  rehydrateStore(store: Store): Promise<Persistor>;
}

const KEY_PREFIX = 'persist:';

/**
 * All slices are read before redux-persist starts. After a failed read of its own, it would
 * continue from the initial state and write that over the stored value.
 */
export function createPersistence(
  storage: KeyValueStorage,
  onWriteError: (error: Error) => void,
): Persistence {
  const storageKeys: string[] = [];
  let preloadedValues = new Map<string, string | null>();
  const preloadedStorage: Storage = {
    getItem: async (key: string) => preloadedValues.get(key),
    setItem: (key: string, value: string) => storage.setItem(key, value),
    removeItem: (key: string) => storage.removeItem(key),
  };

  return {
    persistSlice<State>(
      key: string,
      reducer: Reducer<State>,
      persistence: SlicePersistence<State>,
    ) {
      storageKeys.push(KEY_PREFIX + key);
      return persistReducer(
        {
          key,
          keyPrefix: KEY_PREFIX,
          storage: preloadedStorage,
          version: persistence.version,
          migrate: createMigrate(persistence.migrations),
          blacklist: persistence.excludedFields,
          writeFailHandler: onWriteError,
          // The default timeout of 5 s treats a slow migration as empty storage.
          timeout: 0,
        },
        reducer,
      ) as unknown as Reducer<State>;
    },

    async rehydrateStore(store) {
      preloadedValues = new Map(await storage.multiGet(storageKeys));
      return new Promise((resolve) => {
        const persistor = persistStore(store, null, () => resolve(persistor));
      });
    },
  };
}
