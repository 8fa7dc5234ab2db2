import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "./types";

// Readable when iOS prewarms the app on a locked phone, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not. A marker in AsyncStorage
 * identifies the values that this installation wrote, so a reinstalled app starts signed out.
 */
function getMarkerKey(key: string): string {
  return `secureStorageMarker/${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) {
      await SecureStore.deleteItemAsync(key, OPTIONS);
      return null;
    }
    return SecureStore.getItemAsync(key, OPTIONS);
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), "true");
  },

  async removeItem(key) {
    await SecureStore.deleteItemAsync(key, OPTIONS);
    await AsyncStorage.removeItem(getMarkerKey(key));
  },
};
