import { screen } from "@testing-library/react-native";

import { buildErrorResponse, type FakeResponses } from "@test/FakeServer";
import { fillField, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { buildCredentials } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { ChangePasswordScreen } from "./ChangePasswordScreen";

const PASSWORD_ROUTE = "PUT /me/password";
const CODE_ROUTE = "POST /me/reauthenticate";

const buildRefusal = (fieldName: string) =>
  buildErrorResponse(422, "validation_failed", {
    fieldErrors: { [fieldName]: { code: "invalid" } },
  });

describe("with the current password", () => {
  async function submitPasswords(response: object) {
    const view = await renderScreen(ChangePasswordScreen, {
      responses: { [PASSWORD_ROUTE]: response },
    });
    await fillField("Current password", "old password");
    await fillField("New password", "new password");
    await pressButton("Save password");
    return view;
  }

  it("sends both passwords", async () => {
    const { services } = await submitPasswords({});

    expect(listRequestBodies(services.server, PASSWORD_ROUTE)).toEqual([
      { password: "new password", currentPassword: "old password" },
    ]);
  });

  it("shows a wrong one at its field", async () => {
    await submitPasswords(buildRefusal("currentPassword"));

    expect(screen.getByRole("alert")).toHaveTextContent("That isn’t your current password.");
  });
});

describe("with a mailed code", () => {
  async function submitCode(responses: FakeResponses) {
    const view = await renderScreen(ChangePasswordScreen, {
      credentials: { user: { ...buildCredentials().user, hasPassword: false } },
      responses: { "POST /auth/request-code": { challengeId: "challenge" }, ...responses },
    });
    await pressButton("E-mail me a code");
    await fillField("Six-digit code", "123456");
    await fillField("New password", "new password");
    await pressButton("Save password");
    return view;
  }

  it("closes after setting the first password", async () => {
    const { isClosed } = await submitCode({ [CODE_ROUTE]: {}, [PASSWORD_ROUTE]: {} });

    expect(isClosed()).toBe(true);
  });

  it("shows a wrong one at its field", async () => {
    await submitCode({ [CODE_ROUTE]: buildRefusal("code") });

    expect(screen.getByRole("alert")).toHaveTextContent("That code is wrong or has expired.");
  });

  it("retries without sending the consumed code again", async () => {
    const failure = buildErrorResponse(503, "service_unavailable");
    const { services } = await submitCode({ [CODE_ROUTE]: {}, [PASSWORD_ROUTE]: failure });

    await pressButton("Save password");

    expect(listRequestBodies(services.server, CODE_ROUTE)).toHaveLength(1);
    expect(listRequestBodies(services.server, PASSWORD_ROUTE)).toHaveLength(2);
  });
});
