import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SecureStorage } from "@/services/types";

/** In a browser, AsyncStorage writes to `localStorage`, unencrypted. */
export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure/${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure/${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure/${key}`),
};
