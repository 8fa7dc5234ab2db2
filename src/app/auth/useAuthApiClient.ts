import { useAuth } from "@/contexts/auth";
import { useServices } from "@/contexts/services";
import { type ApiClient, createApiClient } from "@/lib/api/apiClient";

/** Returns the API client of a user without a business, who has no sync engine yet. */
export function useAuthApiClient(): ApiClient {
  const { server } = useServices();
  const { credentials, clearCredentials } = useAuth();
  if (credentials === null) return createApiClient(server);
  return createApiClient(server, {
    token: credentials.token,
    onUnauthenticated: () => void Promise.allSettled([clearCredentials("revoked")]),
  });
}
