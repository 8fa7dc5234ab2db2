import { buildAccount } from "@test/accountRecords";
import { createFakeServices } from "@test/createFakeServices";
import { buildCredentials } from "@test/records";

import { createAuthStore, CREDENTIALS_KEY } from "./authStore";

function createSubject() {
  const services = createFakeServices({ responses: { "GET /me": buildAccount() } });

  async function loadStoredCredentials() {
    const { getState } = createAuthStore(services);
    await getState().loadCredentials();
    return getState().credentials;
  }

  return { ...services, getState: createAuthStore(services).getState, loadStoredCredentials };
}

describe("loadCredentials", () => {
  it("restores a sign-in without a connection", async () => {
    const { getState, network, loadStoredCredentials } = createSubject();
    await getState().signIn("token");
    network.setOnline(false);

    expect(await loadStoredCredentials()).toEqual(buildCredentials());
  });

  it("starts signed out when the keystore fails", async () => {
    const { getState, secureStorage } = createSubject();
    jest.spyOn(secureStorage, "getItem").mockRejectedValue(new Error("cannot decrypt"));

    await getState().loadCredentials();

    expect(getState()).toMatchObject({ isLoaded: true, credentials: null });
  });

  it.each(["{}", '{"token":'])("starts signed out when the stored value is %s", async (json) => {
    const { getState, secureStorage } = createSubject();
    await secureStorage.setItem(CREDENTIALS_KEY, json);

    await getState().loadCredentials();

    expect(getState()).toMatchObject({ isLoaded: true, credentials: null });
  });
});

describe("signIn", () => {
  it("has no memberId for a user without a business", async () => {
    const { getState, server } = createSubject();
    server.responses["GET /me"] = buildAccount({ member: null, business: null });

    await getState().signIn("token");

    expect(getState().credentials).toEqual(buildCredentials({ memberId: null }));
  });

  it("stores nothing when the account cannot be fetched", async () => {
    const { getState, network, loadStoredCredentials } = createSubject();
    network.setOnline(false);

    await expect(getState().signIn("token")).rejects.toThrow();

    expect(await loadStoredCredentials()).toBeNull();
  });

  it("clears the cause of the previous sign-out", async () => {
    const { getState } = createSubject();
    await getState().clearCredentials("revoked");

    await getState().signIn("token");

    expect(getState().signOutCause).toBeNull();
  });
});

describe("refreshAccount", () => {
  it("stores the server's current account", async () => {
    const { getState, server, loadStoredCredentials } = createSubject();
    await getState().signIn("token");
    server.responses["GET /me"] = buildAccount({ isPushEnabled: true });

    await getState().refreshAccount();

    expect(await loadStoredCredentials()).toEqual(buildCredentials({ isPushEnabled: true }));
  });

  it("ignores a response that arrives after a sign-out", async () => {
    const { getState, loadStoredCredentials } = createSubject();
    await getState().signIn("token");

    await Promise.all([getState().refreshAccount(), getState().clearCredentials("manual")]);

    expect(getState().credentials).toBeNull();
    expect(await loadStoredCredentials()).toBeNull();
  });
});

describe("clearCredentials", () => {
  it("erases the stored token and keeps the cause", async () => {
    const { getState, loadStoredCredentials } = createSubject();
    await getState().signIn("token");

    await getState().clearCredentials("revoked");

    expect(getState()).toMatchObject({ credentials: null, signOutCause: "revoked" });
    expect(await loadStoredCredentials()).toBeNull();
  });
});
