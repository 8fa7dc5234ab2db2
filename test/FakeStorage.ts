import type { KeyValueStorage } from "@/services/types";

/** Every write goes through `setItem` or `removeItem`, one key at a time, as on iOS. */
export class FakeStorage implements KeyValueStorage {
  constructor(readonly values = new Map<string, string>()) {}

  getItem(key: string) {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  setItem(key: string, value: string) {
    this.values.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string) {
    this.values.delete(key);
    return Promise.resolve();
  }

  getAllKeys() {
    return Promise.resolve([...this.values.keys()]);
  }

  multiGet(keys: readonly string[]) {
    return Promise.resolve(
      keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]),
    );
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) await this.removeItem(key);
  }
}
