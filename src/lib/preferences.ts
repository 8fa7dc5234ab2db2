import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/services/types";

export const PREFERENCES_KEY = "preferences";

const preferencesSchema = z.object({
  /** Null follows the device. */
  language: z.enum(["tr", "en"]).nullable().catch(null),
  theme: z.enum(["system", "light", "dark"]).catch("system"),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  isLoaded: boolean;
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

/** The device's own settings, which outlive a sign-out. */
export function createPreferencesStore(storage: KeyValueStorage): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    language: null,
    theme: "system",
    isLoaded: false,

    async loadPreferences() {
      set({
        ...(await readStoredValue(storage, PREFERENCES_KEY, preferencesSchema)),
        isLoaded: true,
      });
    },

    async updatePreferences(changes) {
      set(changes);
      await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferencesSchema.parse(get())));
    },
  }));
}

/** Reads a setting that has a default. Resolves to null if it is absent or unreadable. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? "null"));
  } catch {
    return null;
  }
}
