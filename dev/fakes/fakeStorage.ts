import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  setFull(isFull: boolean): void;
}

/** AsyncStorage under a key prefix, so that several simulated phones can share one browser. */
export function createFakeStorage(phoneId: string): FakeStorage {
  const prefix = `${phoneId}/`;
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  let isFull = false;
  return {
    getItem: (key) => AsyncStorage.getItem(addPrefix(key)),
    async setItem(key, value) {
      if (isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      await AsyncStorage.setItem(addPrefix(key), value);
    },
    removeItem: (key) => AsyncStorage.removeItem(addPrefix(key)),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    async multiGet(keys) {
      const entries = await AsyncStorage.multiGet(keys.map(addPrefix));
      return entries.map(([key, value]) => [removePrefix(key), value]);
    },
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(addPrefix)),
    setFull(value) {
      isFull = value;
    },
  };
}
