import { createStore, type StoreApi } from "zustand/vanilla";

import { createApiClient, type HttpConnection, readBody } from "@/lib/api/apiClient";
import type { Schemas } from "@/lib/api/types";
import type { Services } from "@/services/types";

export const CREDENTIALS_KEY = "telli.credentials";

/** What the app needs to start offline. One stored value, so token and member always match. */
export interface Credentials extends Omit<Schemas["Account"], "member" | "business"> {
  token: string;
  /** Null until the user has created or joined a business. */
  memberId: string | null;
}

export type SignOutCause = "manual" | "revoked";

export interface AuthState {
  isLoaded: boolean;
  credentials: Credentials | null;
  signOutCause: SignOutCause | null;
  loadCredentials: () => Promise<void>;
  signIn: (token: string) => Promise<void>;
  refreshAccount: () => Promise<void>;
  clearCredentials: (cause: SignOutCause) => Promise<void>;
}

export async function fetchCredentials(
  server: HttpConnection,
  token: string,
): Promise<Credentials> {
  const account = await readBody(createApiClient(server, { token }).GET("/me"));
  const { user, member, isPushEnabled, publicBaseUrl, supportEmail } = account;
  return { token, memberId: member?.id ?? null, user, isPushEnabled, publicBaseUrl, supportEmail };
}

export function createAuthStore({
  server,
  secureStorage,
}: Pick<Services, "server" | "secureStorage">): StoreApi<AuthState> {
  return createStore<AuthState>((set, get) => ({
    isLoaded: false,
    credentials: null,
    signOutCause: null,

    async loadCredentials() {
      // An unreadable value, as after a device restore, means signed out.
      const stored = await secureStorage
        .getItem(CREDENTIALS_KEY)
        .then((json): unknown => JSON.parse(json ?? "null"))
        .catch(() => null);
      set({ isLoaded: true, credentials: isCredentials(stored) ? stored : null });
    },

    async signIn(token) {
      const credentials = await fetchCredentials(server, token);
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      set({ credentials, signOutCause: null });
    },

    async refreshAccount() {
      const token = get().credentials?.token;
      if (token === undefined) return;
      const credentials = await fetchCredentials(server, token);
      if (get().credentials?.token !== token) return;
      set({ credentials });
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    },

    async clearCredentials(cause) {
      set({ credentials: null, signOutCause: cause });
      await secureStorage.removeItem(CREDENTIALS_KEY);
    },
  }));
}

function isCredentials(value: unknown): value is Credentials {
  return typeof value === "object" && value !== null && "token" in value;
}
