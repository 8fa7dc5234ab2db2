import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { type AuthState, createAuthStore, type Credentials } from "@/lib/auth/authStore";

import { useServices } from "./services";
import { useRequiredContext } from "./useRequiredContext";

const AuthContext = createContext<AuthState | null>(null);

export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services));
  const authState = useStore(store);

  useEffect(() => {
    void store.getState().loadCredentials();
  }, [store]);

  return authState.isLoaded && <AuthContext value={authState}>{children}</AuthContext>;
}

export function useAuth(): AuthState {
  return useRequiredContext(AuthContext, "AuthProvider");
}

export function useCredentials(): Credentials {
  const { credentials } = useAuth();
  if (credentials === null) throw new Error("useCredentials needs a signed-in user");
  return credentials;
}
