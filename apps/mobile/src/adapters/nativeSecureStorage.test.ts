import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { nativeSecureStorage } from './nativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes a value that a backup cannot move to another device', async () => {
  await nativeSecureStorage.writeValue('identity', 'text');

  expect(setItemAsync).toHaveBeenCalledWith('identity', 'text', { keychainAccessible: 1 });
});

test('does not report a locked keychain as a missing value', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Locked'));

  await expect(nativeSecureStorage.readValue('identity')).rejects.toThrow('Locked');
});
