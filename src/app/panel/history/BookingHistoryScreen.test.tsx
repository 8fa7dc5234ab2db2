import { act, screen } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/FakeServer";
import { pressButton } from "@test/interactions";
import { BOOKING_ID, buildBooking, buildPendingChange, HALL_ID, MEMBER_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BookingHistoryScreen } from "./BookingHistoryScreen";
import type { HistoryEntry } from "./fieldChanges";

const ROUTE = `GET /bookings/${BOOKING_ID}/history`;
const params = { bookingId: BOOKING_ID };

function buildPage(overrides: Partial<HistoryEntry> = {}, nextCursor: number | null = null) {
  const entry: HistoryEntry = {
    id: 2,
    action: "updated",
    createdAt: "2027-06-07T11:30:00Z",
    memberId: MEMBER_ID,
    oldValues: {},
    newValues: {},
    ...overrides,
  };
  return { items: [entry], nextCursor };
}

function renderHistory(response: object, { isOnline = true } = {}) {
  const records = { bookings: [buildBooking()] };
  return renderScreen(BookingHistoryScreen, {
    params,
    records,
    isOnline,
    responses: { [ROUTE]: response },
  });
}

it.each([
  [MEMBER_ID, "Ayşe Yılmaz · 7 Jun 2027, 14:30"],
  ["removed", "Former team member · 7 Jun 2027, 14:30"],
  [null, "Automatic · 7 Jun 2027, 14:30"],
])("describes an entry of memberId=%s as %s", async (memberId, expectedText) => {
  await renderHistory(buildPage({ memberId }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each<[string, HistoryEntry["oldValues"], HistoryEntry["newValues"]]>([
  ["Date: changed from 19 Jun 2027 to 20 Jun 2027", { date: "2027-06-19" }, { date: "2027-06-20" }],
  ["Status: changed from Option to Booked", { status: "option" }, { status: "booked" }],
  ["Notes: changed from VIP to None", { notes: "VIP" }, { notes: "" }],
  ["Hall: Kristal", {}, { hallId: HALL_ID }],
  ["Client: Erased client", {}, { clientId: "erased" }],
  ["Option until: 11 Jun, 23:59", {}, { optionExpiresAt: "2027-06-11T20:59:00Z" }],
  ["Total: ₺0", { totalAmount: null }, { totalAmount: 0 }],
  ["Amount: ₺12,500.75", {}, { amount: 12_500_75 }],
])("shows %s", async (expectedLabel, oldValues, newValues) => {
  await renderHistory(buildPage({ oldValues, newValues }));

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it("titles a refund as money paid out", async () => {
  await renderHistory(buildPage({ action: "payment_added", newValues: { kind: "refund" } }));

  expect(await screen.findByRole("heading", { name: "Refund paid" })).toBeOnTheScreen();
});

it("appends the next page", async () => {
  const { services } = await renderHistory(buildPage({}, 2));
  await screen.findByRole("heading", { name: "Details changed" });
  services.server.responses[ROUTE] = buildPage({ id: 1, action: "created" });

  await pressButton("Show older changes");

  expect(await screen.findByRole("heading", { name: "Booking created" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Details changed" })).toBeOnTheScreen();
});

it("loads on retry after an error", async () => {
  const { services } = await renderHistory(buildErrorResponse(500, "internal_error"));
  await screen.findByRole("heading", { name: "Couldn’t load this" });
  services.server.responses[ROUTE] = buildPage();

  await pressButton("Try again");

  expect(await screen.findByRole("heading", { name: "Details changed" })).toBeOnTheScreen();
});

it("loads when the connection returns", async () => {
  const { services } = await renderHistory(buildPage(), { isOnline: false });
  await screen.findByRole("heading", { name: "No connection" });

  act(() => services.network.setOnline(true));

  expect(await screen.findByRole("heading", { name: "Details changed" })).toBeOnTheScreen();
});

it("says when the booking has not reached the server", async () => {
  const payload = { ...buildBooking(), guestCount: 400, status: "booked" } as const;
  const queue = [
    buildPendingChange({ entity: "bookings", op: "create", recordId: BOOKING_ID, payload }),
  ];

  await renderScreen(BookingHistoryScreen, { params, queue });

  expect(screen.getByRole("heading", { name: "Not synced yet" })).toBeOnTheScreen();
});
