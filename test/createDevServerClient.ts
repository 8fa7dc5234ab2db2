import { createApiClient } from "@/lib/api/apiClient";
import type { Business } from "@/lib/api/types";

export type Dataset = "empty" | "demo" | "long-names";

export interface Login {
  email: string;
  password: string;
  token: string;
  memberId: string;
}

interface SeededBusiness {
  businessId: string;
  owner: Login;
  staff: Login;
}

/** Calls the routes that only the development server has. */
export function createDevServerClient(baseUrl: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${baseUrl}/dev${path}`, {
      method,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} /dev${path} returned status=${response.status}`);
    return response;
  }

  /** Creates a business of its own for one test. */
  async function createBusiness(dataset: Dataset) {
    const response = await sendRequest("POST", "/businesses", { dataset });
    const business: SeededBusiness = await response.json();
    return business;
  }

  /** Returns the same member's login with the token of a new auth session. */
  async function createSecondLogin(login: Login): Promise<Login> {
    const response = await sendRequest("POST", `/members/${login.memberId}/tokens`);
    const { token }: Login = await response.json();
    return { ...login, token };
  }

  function createMemberApiClient({ token }: Login) {
    return createApiClient({ baseUrl, fetch }, { token });
  }

  async function listMailedCodes(recipient: string) {
    const response = await sendRequest("GET", `/mails?recipient=${encodeURIComponent(recipient)}`);
    const mails: { code: string }[] = await response.json();
    return mails.map((mail) => mail.code);
  }

  async function listPushes({ memberId }: Login) {
    const response = await sendRequest("GET", `/pushes?memberId=${memberId}`);
    const pushes: { title: string; body: string }[] = await response.json();
    return pushes;
  }

  async function runJobs() {
    await sendRequest("POST", "/run-jobs");
  }

  /** Affects every business of this server. */
  async function setClockOffset(offsetSeconds: number) {
    await sendRequest("PUT", "/clock", { offsetSeconds });
  }

  async function setTrial(
    { businessId }: SeededBusiness,
    trial: Partial<Pick<Business, "trialEndsAt" | "status">>,
  ) {
    await sendRequest("PUT", `/businesses/${businessId}/trial`, trial);
  }

  return {
    createBusiness,
    createSecondLogin,
    createMemberApiClient,
    listMailedCodes,
    listPushes,
    runJobs,
    setClockOffset,
    setTrial,
  };
}
