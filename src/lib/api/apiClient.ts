import createClient, { type Client } from "openapi-fetch";

import { SECOND_MS } from "@/constants/time";
import type { ServerConnection } from "@/services/types";

import { readApiError } from "./errors";
import type { paths } from "./schema";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Its methods reject with an `ApiError` for every status other than 2xx. */
export type ApiClient = Client<paths>;

export type HttpConnection = Pick<ServerConnection, "baseUrl" | "fetch">;

interface ApiClientOptions {
  token?: string;
  timeoutMs?: number;
  onUnauthenticated?: () => void;
}

export function createApiClient(
  server: HttpConnection,
  { token, timeoutMs = REQUEST_TIMEOUT_MS, onUnauthenticated }: ApiClientOptions = {},
): ApiClient {
  const apiClient = createClient<paths>({
    baseUrl: server.baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: (request) => server.fetch(request, { signal: AbortSignal.timeout(timeoutMs) }),
  });
  apiClient.use({
    async onResponse({ response }) {
      if (response.status === 401) onUnauthenticated?.();
      if (!response.ok) throw await readApiError(response);
    },
  });
  return apiClient;
}

/** Resolves to the body of a request that must have one. */
export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await request;
  if (data === undefined) throw new Error("expected a response body, but the response was empty");
  return data;
}
