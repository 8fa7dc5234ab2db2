import { act, screen } from "@testing-library/react-native";

import { buildAccount } from "@test/accountRecords";
import { fillField, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { renderAuthNavigator } from "@test/renderAuthNavigator";

const SIGN_UP = { name: "Ayşe Yılmaz", email: "ayse@example.com", language: "en" };

async function submitSignUp(password: string) {
  const { services } = await renderAuthNavigator({
    responses: { "POST /auth/sign-up": { challengeId: "challenge" } },
  });
  await fillField("E-mail", SIGN_UP.email);
  await pressButton(/Start your 15-day trial/);
  await fillField("Full name", SIGN_UP.name);
  await fillField("Password (optional)", password);
  await pressButton("Create account");
  return { listSignUps: () => listRequestBodies(services.server, "POST /auth/sign-up") };
}

it("signs up without a password", async () => {
  const { listSignUps } = await submitSignUp("");

  expect(listSignUps()).toEqual([{ ...SIGN_UP, password: null }]);
});

it("names the minimum length of a password", async () => {
  await submitSignUp("short");

  expect(screen.getByRole("alert")).toHaveTextContent("Use at least 8 characters.");
});

it("repeats the name and the password for a new code", async () => {
  const body = { ...SIGN_UP, password: "correct horse" };
  const { listSignUps } = await submitSignUp(body.password);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await pressButton("Send a new code");

  expect(listSignUps()).toEqual([body, body]);
});

it("keeps the form when the user returns to change the address", async () => {
  await submitSignUp("");

  await pressButton("Change address");

  expect(screen.getByLabelText("Full name")).toHaveDisplayValue(SIGN_UP.name);
});

it("says that an existing account keeps its password", async () => {
  await submitSignUp("correct horse");

  expect(screen.getByText(/its password stays as it is/)).toBeOnTheScreen();
});

it.each([
  ["Welcome to Telli", /Start your 15-day trial/],
  ["Join your team", "I have an invite code"],
])("continues to %p after a sign-up through %p", async (expectedTitle, linkName) => {
  await renderAuthNavigator({
    responses: {
      "POST /auth/sign-up": { challengeId: "challenge" },
      "POST /auth/verify-code": { token: "token" },
      "GET /me": buildAccount({ member: null, business: null }),
    },
  });
  await fillField("E-mail", SIGN_UP.email);
  await pressButton(linkName);
  await fillField("Full name", SIGN_UP.name);
  await pressButton("Create account");

  await fillField("Six-digit code", "123456");

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});
