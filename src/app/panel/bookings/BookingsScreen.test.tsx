import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildBookingMoney,
  buildClient,
  buildMember,
  buildPayment,
  buildPendingChange,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BookingsScreen } from "./BookingsScreen";

const SEARCH_LABEL = "Search by name or phone";
const records = {
  clients: [buildClient(), buildClient({ id: "murat", name: "Murat Kaya" })],
  bookings: [
    buildBooking(),
    buildBooking({ id: "past", clientId: "murat", date: "2027-05-01", status: "completed" }),
  ],
};

it("starts with the upcoming bookings under their month", async () => {
  await renderScreen(BookingsScreen, { records });

  expect(screen.getByRole("heading", { name: "June 2027" })).toBeOnTheScreen();
  expect(screen.queryByText("Murat Kaya")).not.toBeOnTheScreen();
});

it("filters by a status chip", async () => {
  await renderScreen(BookingsScreen, { records });

  await pressControl("radio", "Completed 1");

  expect(screen.getByText("Murat Kaya")).toBeOnTheScreen();
  expect(screen.queryByText("İlknur Işık")).not.toBeOnTheScreen();
});

it("searches past bookings too", async () => {
  await renderScreen(BookingsScreen, { records });

  await fillField(SEARCH_LABEL, "murat");

  expect(screen.getByText("Murat Kaya")).toBeOnTheScreen();
});

it("says so when a search has no results", async () => {
  await renderScreen(BookingsScreen, { records });

  await fillField(SEARCH_LABEL, "kemal");

  expect(screen.getByRole("heading", { name: "No matching bookings" })).toBeOnTheScreen();
});

it("leads from an empty filter to all bookings", async () => {
  await renderScreen(BookingsScreen, { records });
  await pressControl("radio", "Cancelled 0");

  await pressButton("Show all");

  expect(screen.getByRole("radio", { name: "All 2" })).toBeChecked();
});

it("has an empty state", async () => {
  await renderScreen(BookingsScreen);

  expect(screen.getByRole("heading", { name: "No bookings yet" })).toBeOnTheScreen();
});

it("shows the owner each booking's balance", async () => {
  await renderScreen(BookingsScreen, {
    records: { ...records, bookingMoney: [buildBookingMoney()], payments: [buildPayment()] },
  });

  expect(screen.getByText("Balance ₺70,000")).toBeOnTheScreen();
});

it("marks a booking whose change is not synced", async () => {
  const change = buildPendingChange({
    entity: "bookings",
    op: "update",
    recordId: BOOKING_ID,
    payload: { notes: "Edited" },
  });

  await renderScreen(BookingsScreen, { records, queue: [change], isOnline: false });

  expect(screen.getByRole("button", { name: /İlknur Işık/ })).toHaveTextContent(/Pending/);
});

it("opens a booking", async () => {
  const { getOpenedRoute } = await renderScreen(BookingsScreen, { records });

  await pressButton(/İlknur Işık/);

  expect(getOpenedRoute()).toMatchObject({
    name: "BookingDetail",
    params: { bookingId: BOOKING_ID },
  });
});

it("offers no new booking without the permission", async () => {
  const members = [buildMember({ role: "staff", canCreateBooking: false })];

  await renderScreen(BookingsScreen, { records: { members } });

  expect(screen.queryByRole("button", { name: "New booking" })).not.toBeOnTheScreen();
});
