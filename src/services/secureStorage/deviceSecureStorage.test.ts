import * as SecureStore from 'expo-secure-store';
import { deviceSecureStorage } from './deviceSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const library = jest.mocked(SecureStore);

it('writes a value that stays readable while the phone is locked', async () => {
  await deviceSecureStorage.setItem('sessionToken', 'token');

  expect(library.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('resolves null for an absent key', async () => {
  library.getItemAsync.mockResolvedValue(null);

  expect(await deviceSecureStorage.getItem('sessionToken')).toBeNull();
});

it('rejects when the keychain is unreadable', async () => {
  library.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(deviceSecureStorage.getItem('sessionToken')).rejects.toThrow('not allowed');
});

it('deletes the keychain item on removal', async () => {
  await deviceSecureStorage.removeItem('sessionToken');

  expect(library.deleteItemAsync).toHaveBeenCalledWith('sessionToken', expect.anything());
});
