import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../services';

// Readable while the screen is locked, so the queue can drain, and never restored onto another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureVault: TokenVault = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
