import { screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { fillField, pressButton } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";

import { ContractTermsScreen } from "./ContractTermsScreen";

const SAVE_ROUTE = "PUT /business/contract-terms";

async function editTerms(saveResponse: object) {
  const responses = {
    "GET /business/contract-terms": { terms: "Old" },
    [SAVE_ROUTE]: saveResponse,
  };
  const view = await renderScreen(ContractTermsScreen, { responses });
  await screen.findByDisplayValue("Old");
  await fillField("Your terms", "New");
  return view;
}

it("sends the edited terms", async () => {
  const { services } = await editTerms({ terms: "New" });

  await pressButton("Save terms");

  expect(services.server.requests).toContainEqual({ route: SAVE_ROUTE, body: { terms: "New" } });
});

it("keeps the text when saving fails", async () => {
  await editTerms(buildErrorResponse(503, "service_unavailable"));

  await pressButton("Save terms");

  expect(await screen.findByText(/isn’t answering/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your terms")).toHaveDisplayValue("New");
});

it("says that the terms need a connection", async () => {
  await renderScreen(ContractTermsScreen, { isOnline: false });

  expect(await screen.findByRole("heading", { name: "No connection" })).toBeOnTheScreen();
});
