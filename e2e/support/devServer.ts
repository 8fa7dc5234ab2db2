import type { HttpConnection } from "@/lib/api/apiClient";
import { createDevServerClient } from "@test/createDevServerClient";

import { API_URL } from "./environment";

export type { Dataset, Login } from "@test/createDevServerClient";

export const server: HttpConnection = { baseUrl: API_URL, fetch };

export const {
  createBusiness,
  createSecondLogin,
  createMemberApiClient,
  listMailedCodes,
  listPushes,
  runJobs,
  setTrial,
} = createDevServerClient(API_URL);
