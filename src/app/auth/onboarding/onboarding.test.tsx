import { screen } from "@testing-library/react-native";

import { buildErrorResponse, type FakeResponses } from "@test/FakeServer";
import { buildAccount } from "@test/accountRecords";
import { fillField, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { buildCredentials, MEMBER_ID } from "@test/records";
import { renderAuthNavigator } from "@test/renderAuthNavigator";

const credentials = buildCredentials({ memberId: null });
const ACCOUNT_WITHOUT_BUSINESS = buildAccount({ member: null, business: null });

/** `responses` apply only after the Welcome screen has requested the account. */
async function openForm(buttonName: RegExp, responses: FakeResponses) {
  const view = await renderAuthNavigator({ credentials });
  await pressButton(buttonName);
  Object.assign(view.services.server.responses, { "GET /me": buildAccount(), ...responses });
  return view;
}

describe("NameScreen", () => {
  it("continues after saving the name of an account without one", async () => {
    await renderAuthNavigator({
      credentials: { ...credentials, user: { ...credentials.user, name: "" } },
      responses: { "PATCH /me": {}, "GET /me": ACCOUNT_WITHOUT_BUSINESS },
    });
    await fillField("Full name", "Ayşe Yılmaz");

    await pressButton("Continue");

    expect(screen.getByRole("heading", { name: "Welcome to Telli" })).toBeOnTheScreen();
  });
});

describe("WelcomeScreen", () => {
  it("stores a membership that the server already has", async () => {
    const responses = { "GET /me": buildAccount() };

    const { getStoredCredentials } = await renderAuthNavigator({ credentials, responses });

    expect(getStoredCredentials()).toMatchObject({ memberId: MEMBER_ID });
  });

  it("signs out without a connection", async () => {
    const { getStoredCredentials } = await renderAuthNavigator({ credentials, isOnline: false });

    await pressButton("Sign out");

    expect(getStoredCredentials()).toBeNull();
  });
});

describe("CreateBusinessScreen", () => {
  async function submitBusiness(hallResponse: object) {
    const view = await openForm(/I run a hall/, {
      "POST /businesses": { token: "owner-token" },
      "POST /halls": hallResponse,
    });
    await fillField("Business name", "Nilüfer Davet");
    await fillField("Hall name", "Safir");
    await fillField("Capacity", "450");
    await pressButton("Open my calendar");
    return view;
  }

  it("stores the owner's token", async () => {
    const { getStoredCredentials } = await submitBusiness({});

    expect(getStoredCredentials()).toMatchObject({ token: "owner-token", memberId: MEMBER_ID });
  });

  it("retries with the same hall id and values", async () => {
    const { services } = await submitBusiness(buildErrorResponse(503, "service_unavailable"));
    const [hall] = listRequestBodies(services.server, "POST /halls");

    await pressButton("Open my calendar");

    expect(listRequestBodies(services.server, "POST /halls")).toEqual([hall, hall]);
  });

  it("returns to sign-in with a notice when the auth session has ended", async () => {
    await submitBusiness(buildErrorResponse(401, "unauthenticated"));

    expect(screen.getByText("This phone was signed out")).toBeOnTheScreen();
  });
});

describe("JoinBusinessScreen", () => {
  async function submitCode(responses: FakeResponses) {
    const view = await openForm(/I work at a hall/, responses);
    await fillField("Invite code", "acde-2345");
    await pressButton("Join");
    return view;
  }

  it("stores the member's token", async () => {
    const { getStoredCredentials } = await submitCode({
      "POST /invites/accept": { token: "staff-token" },
    });

    expect(getStoredCredentials()).toMatchObject({ token: "staff-token", memberId: MEMBER_ID });
  });

  it.each([
    [422, "invalid_invite", "That invite code is wrong, used or expired."],
    [403, "trial_expired", "This business’s trial has ended. Ask the owner to activate it."],
  ] as const)("explains status=%d code=%s", async (status, code, expectedMessage) => {
    await submitCode({
      "POST /invites/accept": buildErrorResponse(status, code),
      "GET /me": ACCOUNT_WITHOUT_BUSINESS,
    });

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });
});

describe("DeleteNonMemberAccountScreen", () => {
  async function confirmDeletion(account: object) {
    const view = await openForm(/Delete account/, { "GET /me": account, "DELETE /me": {} });
    await fillField("Current password", "correct horse");
    await pressButton("Delete my account");
    await pressButton("Delete for good");
    return listRequestBodies(view.services.server, "DELETE /me");
  }

  it("deletes the account and returns to sign-in", async () => {
    const deletions = await confirmDeletion(ACCOUNT_WITHOUT_BUSINESS);

    expect(deletions).toEqual([{ password: "correct horse" }]);
    expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("keeps an account that has created a business on another device", async () => {
    expect(await confirmDeletion(buildAccount())).toEqual([]);
  });
});
