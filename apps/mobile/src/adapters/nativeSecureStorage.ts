import type { SecureStorage } from '@app/core/api/client/identityStore';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

/** A backup that is restored to another device must not clone this device's identity. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  readValue: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  writeValue: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
};
