import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/core/ports';

// Background work needs the secrets while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The store accepts only letters, digits, dots, dashes and underscores. */
const entryName = (key: string) => base64urlnopad.encode(utf8ToBytes(key));

export const secrets: SecretStore = {
  get: (key) => SecureStore.getItemAsync(entryName(key), options),
  set: (key, value) => SecureStore.setItemAsync(entryName(key), value, options),
  remove: (key) => SecureStore.deleteItemAsync(entryName(key), options),
  location: async () => 'keychain',
};
