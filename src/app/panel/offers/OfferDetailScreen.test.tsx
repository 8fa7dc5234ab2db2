import { fireEvent, screen } from "@testing-library/react-native";

import type { Offer } from "@/lib/api/types";
import { pressButton } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildBookingMoney,
  buildBusiness,
  buildOffer,
  buildPackage,
  buildPackagePrice,
  CLIENT_ID,
  PACKAGE_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { OfferDetailScreen } from "./OfferDetailScreen";

const OFFER_ID = "offer";
const CHOICE = { chosenPackageId: PACKAGE_ID, chosenAt: "2027-06-07T09:00:00Z" };

function renderOffer(
  fields: Partial<Offer>,
  { records, ...options }: Parameters<typeof renderScreen>[1] = {},
) {
  return renderScreen(OfferDetailScreen, {
    params: { offerId: OFFER_ID },
    records: {
      offers: [buildOffer({ id: OFFER_ID, ...fields })],
      packages: [buildPackage()],
      packagePrices: [buildPackagePrice({ pricePerGuest: 1_200_00 })],
      ...records,
    },
    ...options,
  });
}

it("shows the price as sent, not the package's current one", async () => {
  await renderOffer({});

  expect(screen.getByText("₺950")).toBeOnTheScreen();
});

it("shares an image without a price when the offer hides prices", async () => {
  await renderOffer({ showPrices: false, packages: [{ ...buildPackage(), pricePerGuest: null }] });

  await pressButton("Share Altın Menü as an image");

  expect(screen.getByText("Kuzu tandır")).toBeOnTheScreen();
  expect(screen.queryByText(/₺|Show the price/)).toBeNull();
});

it("shares the server's cards as a PDF without margins", async () => {
  const responses = { [`GET /offers/${OFFER_ID}/cards`]: { html: "<p>cards</p>" } };
  const { services } = await renderOffer({}, { responses });

  await pressButton("Share PDF");

  expect(services.sharing.sharePdf).toHaveBeenCalledWith({
    fileName: "Lale Davet menus",
    html: "<p>cards</p>",
    marginPoints: 0,
  });
});

it("copies the link", async () => {
  const { services } = await renderOffer({ token: "abc" });

  await pressButton("Copy link");

  expect(services.sharing.copyText).toHaveBeenCalledWith("https://telli.example/o/abc");
});

it("sends the same link again", async () => {
  const { services } = await renderOffer({ token: "abc" });

  await pressButton("Send again");

  expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining("%2Fo%2Fabc"));
});

it.each(["Send again", "Copy link", "Share PDF"])("disables “%s” offline", async (name) => {
  await renderOffer({}, { isOnline: false });

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

it("revokes the offer after a confirmation", async () => {
  const { services } = await renderOffer({});
  await pressButton("More actions");
  await pressButton("Revoke offer");

  await pressButton("Revoke offer");

  expect(services.server.requests.at(-1)?.route).toBe(`DELETE /offers/${OFFER_ID}`);
});

it("starts a new offer from an expired one", async () => {
  const { getOpenedRoute } = await renderOffer({ expiresAt: "2027-06-01T09:00:00Z" });

  await pressButton("Send a new offer");

  expect(getOpenedRoute()).toMatchObject({
    name: "SendOffer",
    params: { clientId: CLIENT_ID, packageIds: [PACKAGE_ID] },
  });
});

describe("the client's choice", () => {
  const fields = { ...CHOICE, bookingId: BOOKING_ID };
  const bookings = [buildBooking({ guestCount: 100 })];
  const bookingMoney = [buildBookingMoney({ totalAmount: 80_000_00 })];
  const packageChange = { recordId: BOOKING_ID, payload: { packageId: PACKAGE_ID } };
  const totalChange = { recordId: BOOKING_ID, payload: { totalAmount: 95_000_00 } };

  it("is marked on its card", async () => {
    await renderOffer(CHOICE);

    expect(screen.getByLabelText("Altın Menü")).toHaveTextContent(/The client’s choice/);
  });

  it("starts a booking for a client without one", async () => {
    const { getOpenedRoute } = await renderOffer(CHOICE);

    await pressButton("Start a booking with it");

    expect(getOpenedRoute()).toMatchObject({
      name: "BookingForm",
      params: { defaults: { clientId: CLIENT_ID, packageId: PACKAGE_ID } },
    });
  });

  it("gives an unpriced booking a total at the offered price", async () => {
    const { getQueue } = await renderOffer(fields, { records: { bookings } });
    await pressButton("Apply to booking");

    await pressButton("Apply");

    expect(getQueue()).toMatchObject([packageChange, totalChange]);
  });

  it("keeps a saved total by default", async () => {
    const { getQueue } = await renderOffer(fields, { records: { bookings, bookingMoney } });
    await pressButton("Apply to booking");

    await pressButton("Apply");

    expect(getQueue()).toMatchObject([packageChange]);
  });

  it("replaces a saved total on request", async () => {
    const { getQueue } = await renderOffer(fields, { records: { bookings, bookingMoney } });
    await pressButton("Apply to booking");
    fireEvent(screen.getByLabelText("Set the total to ₺95,000"), "valueChange", true);

    await pressButton("Apply");

    expect(getQueue()).toMatchObject([packageChange, totalChange]);
  });

  it("asks which booking is meant when the offer has none", async () => {
    await renderOffer(CHOICE, { records: { bookings } });

    await pressButton("Apply to booking");

    expect(screen.getByRole("button", { name: /Kristal/ })).toBeOnTheScreen();
  });

  it.each([
    ["Open booking", { bookings: [buildBooking({ packageId: PACKAGE_ID })] }],
    ["Restore the package to use it", { bookings, packages: [buildPackage({ archived: true })] }],
  ])("leads to “%s” where it cannot be applied", async (name, records) => {
    await renderOffer(fields, { records });

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("cannot be applied in a read-only business", async () => {
    const businesses = [buildBusiness({ status: "expired" })];
    await renderOffer(fields, { records: { bookings, businesses } });

    expect(screen.queryByRole("button", { name: "Apply to booking" })).toBeNull();
  });
});
