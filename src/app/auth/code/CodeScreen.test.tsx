import { act, screen } from "@testing-library/react-native";

import { buildErrorResponse, type FakeResponses } from "@test/FakeServer";
import { buildAccount } from "@test/accountRecords";
import { fillField, pressButton } from "@test/interactions";
import { listRequestBodies } from "@test/listRequestBodies";
import { buildCredentials } from "@test/records";
import { renderAuthNavigator } from "@test/renderAuthNavigator";

const REFUSAL = { "POST /auth/verify-code": buildErrorResponse(401, "invalid_code") };

async function openCodeScreen(responses: FakeResponses = {}) {
  const view = await renderAuthNavigator({
    responses: {
      "POST /auth/request-code": { challengeId: "first" },
      "POST /auth/verify-code": { token: "token" },
      "GET /me": buildAccount(),
      ...responses,
    },
  });
  await fillField("E-mail", "ayse@example.com");
  await pressButton("E-mail me a code");
  return view;
}

it("signs in as soon as the code is complete", async () => {
  const { getStoredCredentials } = await openCodeScreen();

  await fillField("Six-digit code", "123 456");

  expect(getStoredCredentials()).toEqual(buildCredentials());
});

it("asks for the missing digits of an incomplete code", async () => {
  await openCodeScreen();
  await fillField("Six-digit code", "12345");

  await pressButton("Continue");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter all six digits.");
});

it("clears a wrong code", async () => {
  await openCodeScreen(REFUSAL);

  await fillField("Six-digit code", "123456");

  expect(screen.getByRole("alert")).toHaveTextContent("That code is wrong or has expired.");
  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

it("counts down before it offers a new code", async () => {
  await openCodeScreen();

  await act(() => jest.advanceTimersByTimeAsync(12_000));

  expect(screen.getByText("New code in 18 s")).toBeOnTheScreen();
});

it("verifies against the challenge of the newest code", async () => {
  const { server } = (await openCodeScreen()).services;
  server.responses["POST /auth/request-code"] = { challengeId: "second" };
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton("Send a new code");

  await fillField("Six-digit code", "123456");

  expect(listRequestBodies(server, "POST /auth/verify-code")).toEqual([
    { challengeId: "second", code: "123456", deviceName: "Test phone" },
  ]);
});

it("finishes a sign-in that failed after its code was consumed", async () => {
  const { services, getStoredCredentials } = await openCodeScreen({
    "GET /me": buildErrorResponse(503, "service_unavailable"),
  });
  await fillField("Six-digit code", "123456");
  Object.assign(services.server.responses, { ...REFUSAL, "GET /me": buildAccount() });

  await pressButton("Continue");

  expect(getStoredCredentials()).toEqual(buildCredentials());
});

it("explains a refusal that follows an unanswered attempt", async () => {
  const { network } = (await openCodeScreen(REFUSAL)).services;
  network.setOnline(false);
  await fillField("Six-digit code", "123456");
  network.setOnline(true);

  await pressButton("Continue");

  expect(screen.getByRole("alert")).toHaveTextContent(/used up when the connection dropped/);
});
