import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "@test/interactions";
import { buildOffer, PACKAGE_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { OffersScreen } from "./OffersScreen";

const chosenOffer = buildOffer({ chosenPackageId: PACKAGE_ID });
const records = { offers: [chosenOffer, buildOffer({ revokedAt: "2027-06-07T09:00:00Z" })] };

it("explains offers while there are none", async () => {
  await renderScreen(OffersScreen);

  expect(screen.getByRole("heading", { name: "No offers yet" })).toBeOnTheScreen();
});

it("opens an offer", async () => {
  const { getOpenedRoute } = await renderScreen(OffersScreen, { records });

  await pressButton(/Prefers Altın Menü/);

  expect(getOpenedRoute()).toMatchObject({
    name: "OfferDetail",
    params: { offerId: chosenOffer.id },
  });
});

it("filters by status", async () => {
  await renderScreen(OffersScreen, { records });

  await pressControl("radio", "Revoked 1");

  expect(screen.getByRole("button", { name: /Altın Menü/ })).toHaveTextContent(/Revoked/);
});

it("leads from a filter without results back to all offers", async () => {
  await renderScreen(OffersScreen, { records });
  await pressControl("radio", "Expired 0");

  await pressButton("Show all offers");

  expect(screen.getAllByRole("button", { name: /Altın Menü/ })).toHaveLength(2);
});
