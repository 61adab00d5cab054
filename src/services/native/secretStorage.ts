import type * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../clientServices';

type SecureStoreLibrary = Pick<
  typeof SecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

export function createSecretStorage(secureStore: SecureStoreLibrary): SecretStorage {
  // Background sync needs the tokens while the phone is locked; a restored backup must not get them.
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => secureStore.getItemAsync(key, options),
    setItem: (key, value) => secureStore.setItemAsync(key, value, options),
    removeItem: (key) => secureStore.deleteItemAsync(key, options),
  };
}
