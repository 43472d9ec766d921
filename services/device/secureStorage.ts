import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

// The iOS keychain outlives an uninstall and AsyncStorage does not, so an item without its marker
// belongs to an earlier installation.
function buildMarkerKey(key: string): string {
  return `secure-item:${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(buildMarkerKey(key))) === null) {
      await deleteItemAsync(key);
      return null;
    }
    return getItemAsync(key);
  },

  async setItem(key, value) {
    // A backup cannot carry a device-only item to another phone.
    await setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
    await AsyncStorage.setItem(buildMarkerKey(key), 'true');
  },

  removeItem: deleteItemAsync,
};
