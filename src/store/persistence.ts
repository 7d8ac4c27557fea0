import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest, type Storage } from 'redux-persist';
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

/**
 * After a failed read, redux-persist continues from the initial state and would write it over the
 * stored value. The returned storage rejects writes to such a key until the next launch.
 */
function protectUnreadKeys(storage: KeyValueStorage): Storage {
  const readKeys = new Set<string>();
  return {
    async getItem(key: string) {
      const value = await storage.getItem(key);
      readKeys.add(key);
      return value;
    },
    async setItem(key: string, value: string) {
      if (!readKeys.has(key)) {
        throw new Error(`Storage key "${key}" is not written because its read failed`);
      }
      await storage.setItem(key, value);
    },
    removeItem: (key: string) => storage.removeItem(key),
  };
}

/** Each slice has its own storage key, so that a write costs only the size of that slice. */
export function createSlicePersister(
  storage: KeyValueStorage,
  onWriteError: (error: Error) => void,
): PersistSlice {
  const protectedStorage = protectUnreadKeys(storage);
  return <State>(key: string, reducer: Reducer<State>, persistence: SlicePersistence<State>) =>
    persistReducer(
      {
        key,
        storage: protectedStorage,
        version: persistence.version,
        migrate: createMigrate(persistence.migrations),
        blacklist: persistence.excludedFields,
        writeFailHandler: onWriteError,
        // The default timeout of 5 s treats a slow read as empty storage.
        timeout: 0,
      },
      reducer,
    ) as unknown as Reducer<State>;
}
