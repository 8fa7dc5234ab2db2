/** The routes that only the development server has. */

import { type ApiClient, createApiClient } from "@/lib/api/apiClient";
import type { ServerConnection } from "@/services/types";

import { API_URL } from "./environment";

export type Dataset = "empty" | "demo" | "long-names";

export interface Login {
  email: string;
  password: string;
  token: string;
  memberId: string;
}

export interface TestBusiness {
  businessId: string;
  owner: Login;
  staff: Login;
}

export const server: Pick<ServerConnection, "baseUrl" | "fetch"> = { baseUrl: API_URL, fetch };

async function sendDevRequest(method: string, path: string, body?: object) {
  const headers = { "Content-Type": "application/json" };
  const response = await fetch(`${API_URL}/dev${path}`, {
    method,
    headers,
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} /dev${path} returned status=${response.status}`);
  return response;
}

/** Creates a business of its own for one test. */
export async function createBusiness(dataset: Dataset) {
  const business: TestBusiness = await (
    await sendDevRequest("POST", "/businesses", { dataset })
  ).json();
  return business;
}

/** Returns the same member's login with the token of a new auth session. */
export async function createSecondLogin(login: Login): Promise<Login> {
  const { token }: Login = await (
    await sendDevRequest("POST", `/members/${login.memberId}/tokens`)
  ).json();
  return { ...login, token };
}

export function createMemberApiClient({ token }: Login): ApiClient {
  return createApiClient(server, { token });
}

export async function listMailedCodes(recipient: string) {
  const response = await sendDevRequest("GET", `/mails?recipient=${encodeURIComponent(recipient)}`);
  const mails: { code: string }[] = await response.json();
  return mails.map((mail) => mail.code);
}

export async function listPushes({ memberId }: Login) {
  const pushes: { title: string; body: string }[] = await (
    await sendDevRequest("GET", `/pushes?memberId=${memberId}`)
  ).json();
  return pushes;
}

export async function runJobs() {
  await sendDevRequest("POST", "/run-jobs");
}

export async function setTrial(
  { businessId }: TestBusiness,
  trial: { trialEndsAt?: string; status?: string },
) {
  await sendDevRequest("PUT", `/businesses/${businessId}/trial`, trial);
}
