import type { SecureStorage } from '../../src/services/secureStorage/SecureStorage';
import type { DeviceState } from './DeviceState';

export interface FakeSecureStorage extends SecureStorage {
  /** While locked, reads reject as the iOS keychain does before the first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createFakeSecureStorage(deviceState: DeviceState): FakeSecureStorage {
  return {
    async getItem(key) {
      if (deviceState.getValue('isKeychainLocked', false)) {
        throw new Error('User interaction is not allowed.');
      }
      return deviceState.getValue<string | null>(`keychain.${key}`, null);
    },
    setItem: async (key, value) => deviceState.setValue(`keychain.${key}`, value),
    removeItem: async (key) => deviceState.setValue(`keychain.${key}`, null),
    setLocked: (isLocked) => deviceState.setValue('isKeychainLocked', isLocked),
  };
}
