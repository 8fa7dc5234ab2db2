import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

const mockKeychain = new Map<string, string>();

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual<object>("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: (key: string) => Promise.resolve(mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn((key: string, value: string) =>
    Promise.resolve(mockKeychain.set(key, value)),
  ),
  deleteItemAsync: (key: string) => Promise.resolve(mockKeychain.delete(key)),
}));

beforeEach(() => secureStorage.setItem("token", "secret"));

it("returns a stored value", async () => {
  expect(await secureStorage.getItem("token")).toBe("secret");
});

it("deletes a removed value from the keychain", async () => {
  await secureStorage.removeItem("token");

  expect(mockKeychain.size).toBe(0);
});

it("writes no secret to AsyncStorage", async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain("secret");
});

it("restricts a value to this device", () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("token", "secret", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

describe("after a reinstall", () => {
  beforeEach(() => AsyncStorage.clear());

  it("ignores the previous installation's value", async () => {
    expect(await secureStorage.getItem("token")).toBeNull();
  });

  it("deletes the previous installation's value from the keychain", async () => {
    await secureStorage.getItem("token");

    expect(mockKeychain.size).toBe(0);
  });
});
