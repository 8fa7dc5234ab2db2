import { screen } from "@testing-library/react-native";

import type { Booking, Offer } from "@/lib/api/types";
import { pressButton } from "@test/interactions";
import { BOOKING_ID, buildBooking, buildOffer, buildPackage, PACKAGE_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BookingOfferBanner } from "./BookingOfferBanner";

const OFFER_ID = "offer";

function renderBanner(offerFields: Partial<Offer>, bookingFields: Partial<Booking> = {}) {
  const booking = buildBooking(bookingFields);
  const offers = [buildOffer({ id: OFFER_ID, bookingId: BOOKING_ID, ...offerFields })];
  return renderScreen(() => <BookingOfferBanner booking={booking} />, { records: { offers } });
}

it("opens the offer that awaits the client's choice", async () => {
  const { getOpenedRoute } = await renderBanner({});

  await pressButton(/^Offer · Sent/);

  expect(getOpenedRoute()).toMatchObject({ name: "OfferDetail", params: { offerId: OFFER_ID } });
});

it("names the package that the client chose", async () => {
  await renderBanner({ chosenPackageId: PACKAGE_ID });

  expect(screen.getByRole("button", { name: new RegExp(buildPackage().name) })).toBeOnTheScreen();
});

it.each<[string, Partial<Offer>, Partial<Booking>]>([
  ["an applied choice", { chosenPackageId: PACKAGE_ID }, { packageId: PACKAGE_ID }],
  ["an expired offer", { expiresAt: "2027-01-01T09:00:00Z" }, {}],
  ["an offer without a booking", { bookingId: null }, {}],
  ["a cancelled booking", {}, { status: "cancelled" }],
])("shows nothing for %s", async (_description, offerFields, bookingFields) => {
  await renderBanner(offerFields, bookingFields);

  expect(screen.queryByRole("button")).toBeNull();
});
