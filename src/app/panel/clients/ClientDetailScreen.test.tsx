import { screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { pressButton } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildBusiness,
  buildClient,
  buildMember,
  buildPendingChange,
  buildWaitlistEntry,
  CLIENT_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { ClientDetailScreen } from "./ClientDetailScreen";

const params = { clientId: CLIENT_ID };

it.each([
  ["Call İlknur Işık", "tel:+905420001122"],
  ["Message İlknur Işık", "https://wa.me/905420001122"],
])("%s opens %s", async (buttonName, expectedUrl) => {
  const { services } = await renderScreen(ClientDetailScreen, { params });

  await pressButton(buttonName);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it.each([
  ["New booking", { name: "BookingForm", params: { defaults: params } }],
  ["Send offer", { name: "SendOffer", params }],
  ["Edit client", { name: "ClientForm", params }],
  [/Wedding/, { name: "BookingDetail", params: { bookingId: BOOKING_ID } }],
])("%s opens its screen", async (buttonName, expectedRoute) => {
  const records = { bookings: [buildBooking()] };
  const { getOpenedRoute } = await renderScreen(ClientDetailScreen, { params, records });

  await pressButton(buttonName);

  expect(getOpenedRoute()).toMatchObject(expectedRoute);
});

it("lists the slots that the client waits for", async () => {
  await renderScreen(ClientDetailScreen, {
    params,
    records: { waitlistEntries: [buildWaitlistEntry()] },
  });

  expect(screen.getByRole("button", { name: /Sunday, 20 June/ })).toBeOnTheScreen();
});

it.each([
  [/Call|Message/, "a client without a phone", { clients: [buildClient({ phone: null })] }],
  [/Send offer|Erase/, "staff", { members: [buildMember({ role: "staff" })] }],
  [
    /New booking|Edit|Erase/,
    "an expired trial",
    { businesses: [buildBusiness({ status: "expired" })] },
  ],
])("hides %s for %s", async (name, _case, records) => {
  await renderScreen(ClientDetailScreen, { params, records });

  expect(screen.queryByRole("button", { name })).toBeNull();
});

it("shows long notes in full on request", async () => {
  const notes = "Otopark gerekli.".repeat(20);
  await renderScreen(ClientDetailScreen, {
    params,
    records: { clients: [buildClient({ notes })] },
  });

  await pressButton("Show all");

  expect(screen.getByText(notes)).not.toHaveProp("numberOfLines", 3);
});

it("says when the client no longer exists", async () => {
  await renderScreen(ClientDetailScreen, { params, records: { clients: [] } });

  expect(screen.getByRole("heading", { name: "Nothing here" })).toBeOnTheScreen();
});

describe("erasing personal data", () => {
  const route = `DELETE /clients/${CLIENT_ID}`;

  it("warns about upcoming bookings", async () => {
    await renderScreen(ClientDetailScreen, { params, records: { bookings: [buildBooking()] } });

    await pressButton(/Erase personal data/);

    expect(screen.getByText(/1 upcoming booking stays/)).toBeOnTheScreen();
  });

  it.each([
    ["erased", new Response(null, { status: 204 })],
    ["already gone", buildErrorResponse(404, "not_found")],
  ])("closes the screen when the client is %s", async (_case, response) => {
    const responses = { [route]: response };
    const { isClosed } = await renderScreen(ClientDetailScreen, { params, responses });
    await pressButton(/Erase personal data/);

    await pressButton("Erase for good");

    expect(isClosed()).toBe(true);
  });

  it("shows why the request failed", async () => {
    const responses = { [route]: buildErrorResponse(503, "service_unavailable") };
    await renderScreen(ClientDetailScreen, { params, responses });
    await pressButton(/Erase personal data/);

    await pressButton("Erase for good");

    expect(screen.getByText(/isn’t answering right now/)).toBeOnTheScreen();
  });

  it("needs a connection", async () => {
    await renderScreen(ClientDetailScreen, { params, isOnline: false });

    await pressButton(/Erase personal data/);

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it("leads to the client's unsynced changes first", async () => {
    const queue = [
      buildPendingChange({
        entity: "clients",
        op: "update",
        recordId: CLIENT_ID,
        payload: { notes: "VIP" },
      }),
    ];
    const { getOpenedRoute } = await renderScreen(ClientDetailScreen, { params, queue });
    await pressButton(/Erase personal data/);

    await pressButton("Show these changes");

    expect(getOpenedRoute()).toMatchObject({ name: "PendingChanges" });
  });
});
