import { screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { buildAccount } from "@test/accountRecords";
import { fillField, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { buildCredentials } from "@test/records";
import { renderAuthNavigator } from "@test/renderAuthNavigator";

async function enterNewPassword(passwordResponse: object) {
  const view = await renderAuthNavigator({
    responses: {
      "POST /auth/request-code": { challengeId: "challenge" },
      "POST /auth/verify-code": { token: "token" },
      "PUT /me/password": passwordResponse,
      "GET /me": buildAccount(),
    },
  });
  await fillField("E-mail", "ayse@example.com");
  await pressButton("Forgot password?");
  await pressButton("Send code");
  await fillField("Six-digit code", "123456");
  await fillField("New password", "correct horse");
  return view;
}

it("signs in after saving the password", async () => {
  const { services, getStoredCredentials } = await enterNewPassword({});

  await pressButton("Save and sign in");

  expect(listRequestBodies(services.server, "PUT /me/password")).toEqual([
    { password: "correct horse" },
  ]);
  expect(getStoredCredentials()).toEqual(buildCredentials());
});

it("offers a new code when the verification has expired", async () => {
  await enterNewPassword(buildErrorResponse(403, "reauthentication_required"));

  await pressButton("Save and sign in");

  expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
});
