import { screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { pressButton } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildClient,
  buildOffer,
  buildPackage,
  buildPendingChange,
  CLIENT_ID,
  PACKAGE_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { SendOfferScreen } from "./SendOfferScreen";

const OFFER = buildOffer({ language: "tr" });
const LINK = `https://telli.example/o/${OFFER.token}`;

function renderForm({ records, ...options }: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(SendOfferScreen, {
    params: { bookingId: BOOKING_ID, packageIds: [PACKAGE_ID] },
    records: { packages: [buildPackage()], bookings: [buildBooking()], ...records },
    responses: { "POST /offers": OFFER },
    ...options,
  });
}

it("creates the offer for the booking and its client, without prices by default", async () => {
  const { services } = await renderForm();

  await pressButton("Send on WhatsApp");

  expect(services.server.requests.at(-1)).toMatchObject({
    route: "POST /offers",
    body: {
      clientId: CLIENT_ID,
      bookingId: BOOKING_ID,
      packageIds: [PACKAGE_ID],
      showPrices: false,
    },
  });
});

it("opens the client's chat with the link, in the offer's language", async () => {
  const { services } = await renderForm();

  await pressButton("Send on WhatsApp");

  const expectedUrl = new RegExp(
    `^https://wa.me/90\\d+\\?text=Merhaba.*${encodeURIComponent(LINK)}`,
  );
  expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

it("shows the offer after sending it", async () => {
  const { getOpenedRoute } = await renderForm();

  await pressButton("Send on WhatsApp");

  expect(getOpenedRoute()).toMatchObject({ name: "OfferDetail", params: { offerId: OFFER.id } });
});

it.each([
  ["Share with another app", buildClient()],
  ["Share offer", buildClient({ phone: null })],
])("“%s” hands the link to the share menu", async (name, client) => {
  const { services } = await renderForm({ records: { clients: [client] } });

  await pressButton(name);

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(LINK));
});

it("asks for at least one package", async () => {
  await renderForm({ params: { clientId: CLIENT_ID } });

  await pressButton("Send on WhatsApp");

  expect(screen.getByText("Choose at least 1.")).toBeOnTheScreen();
});

it("disables a sixth package", async () => {
  const packageIds = ["1", "2", "3", "4", "5"];
  const packages = [...packageIds, "6"].map((id) => buildPackage({ id, name: `Menü ${id}` }));

  await renderForm({ params: { packageIds }, records: { packages } });

  expect(screen.getByRole("checkbox", { name: /Menü 6/ })).toBeDisabled();
});

it("says offline that sending needs a connection", async () => {
  await renderForm({ isOnline: false });

  expect(screen.getByText("Sending an offer needs a connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send on WhatsApp" })).toBeDisabled();
});

describe("with a queued edit of the package", () => {
  const editRoute = `PATCH /packages/${PACKAGE_ID}`;
  const unavailable = buildErrorResponse(503, "service_unavailable");
  const options = {
    queue: [
      buildPendingChange({
        entity: "packages",
        op: "update",
        recordId: PACKAGE_ID,
        payload: { items: ["Kısır"] },
      }),
    ],
    responses: { [editRoute]: unavailable, "GET /sync": unavailable, "POST /offers": OFFER },
  };

  it("sends the edit before it creates the offer", async () => {
    const { server } = (await renderForm(options)).services;
    server.responses[editRoute] = buildPackage();

    await pressButton("Send on WhatsApp");

    const writeRoutes = server.requests.filter(({ body }) => body).map(({ route }) => route);
    expect(writeRoutes).toEqual([editRoute, editRoute, "POST /offers"]);
  });

  it("creates no offer while the edit fails", async () => {
    const { server } = (await renderForm(options)).services;

    await pressButton("Send on WhatsApp");

    expect(await screen.findByText("The offer wasn’t sent")).toBeOnTheScreen();
    expect(server.requests.map(({ route }) => route)).not.toContain("POST /offers");
  });
});
