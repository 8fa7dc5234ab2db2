import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { buildAccount } from "@test/accountRecords";
import { fillField, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { buildCredentials } from "@test/records";
import { renderAuthNavigator } from "@test/renderAuthNavigator";

async function fillForm() {
  await fillField("E-mail", " Ayse@Example.com");
  await fillField("Password", "correct horse");
}

it("stores the credentials after a sign-in with a password", async () => {
  const { getStoredCredentials } = await renderAuthNavigator({
    responses: { "POST /auth/sign-in": { token: "token" }, "GET /me": buildAccount() },
  });
  await fillForm();

  await pressButton("Sign in");

  expect(getStoredCredentials()).toEqual(buildCredentials());
});

it("sends one request for the return key and a tap", async () => {
  const { services } = await renderAuthNavigator();
  await fillForm();

  fireEvent(screen.getByLabelText("Password"), "submitEditing");
  await pressButton("Sign in");

  expect(listRequestBodies(services.server, "POST /auth/sign-in")).toEqual([
    { email: "ayse@example.com", password: "correct horse", deviceName: "Test phone" },
  ]);
});

it("keeps what was typed after a refusal", async () => {
  await renderAuthNavigator({
    responses: { "POST /auth/sign-in": buildErrorResponse(401, "invalid_credentials") },
  });
  await fillForm();

  await pressButton("Sign in");

  expect(screen.getByText("The e-mail or password is wrong.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
});

it("shows the server's field error at its field", async () => {
  const fieldErrors = { email: { code: "invalid" } } as const;
  await renderAuthNavigator({
    responses: {
      "POST /auth/sign-in": buildErrorResponse(422, "validation_failed", { fieldErrors }),
    },
  });
  await fillForm();

  await pressButton("Sign in");

  expect(screen.getByRole("alert")).toHaveTextContent(/doesn’t look right/);
});

it("asks only for the address before mailing a code", async () => {
  await renderAuthNavigator();

  await pressButton("E-mail me a code");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter your e-mail address.");
});

it("reveals the password", async () => {
  await renderAuthNavigator();

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

it("switches the language", async () => {
  await renderAuthNavigator();

  await pressButton("Türkçe");

  expect(screen.getByRole("heading", { name: "Giriş yapın" })).toBeOnTheScreen();
});

it("opens the privacy page without an account", async () => {
  await renderAuthNavigator();

  await pressButton("Your data");

  expect(screen.getByRole("heading", { name: "Who sees it" })).toBeOnTheScreen();
});
