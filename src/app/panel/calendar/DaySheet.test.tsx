import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildBookingMoney,
  buildBusiness,
  buildHall,
  buildHallClosure,
  buildMember,
  buildPayment,
  HALL_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { DaySheet } from "./DaySheet";

const params = { date: "2027-06-20", hallId: HALL_ID };
const halls = [
  buildHall(),
  buildHall({ id: "31000000-0000-4000-8000-000000000000", name: "Bahçe", capacity: 400 }),
];
const bookings = [buildBooking()];

it.each([
  ["Hold option: Evening", { session: "evening", status: "option" }],
  ["Book: Daytime", { session: "day", status: "booked" }],
])("opens the Booking form from %s", async (buttonName, expectedDefaults) => {
  const { getOpenedRoute } = await renderScreen(DaySheet, { params });

  await pressButton(buttonName);

  expect(getOpenedRoute()).toEqual({
    name: "BookingForm",
    params: { defaults: { ...params, ...expectedDefaults } },
  });
});

it("opens the detail of a taken session", async () => {
  const { getOpenedRoute } = await renderScreen(DaySheet, { params, records: { bookings } });

  await pressButton(/İlknur Işık/);

  expect(getOpenedRoute()).toEqual({ name: "BookingDetail", params: { bookingId: BOOKING_ID } });
});

it("shows the owner a booking's balance", async () => {
  const records = { bookings, bookingMoney: [buildBookingMoney()], payments: [buildPayment()] };
  await renderScreen(DaySheet, { params, records });

  expect(screen.getByText(/₺70,000/)).toBeOnTheScreen();
});

it("shows when an option expires", async () => {
  const option = buildBooking({ status: "option", optionExpiresAt: "2027-06-11T20:59:00Z" });
  await renderScreen(DaySheet, { params, records: { bookings: [option] } });

  expect(screen.getByText("Held until 11 June, 23:59")).toBeOnTheScreen();
});

it.each([
  [/Repairs/, { records: { hallClosures: [buildHallClosure({ dateTo: params.date })] } }],
  [/has passed/, { params: { ...params, date: "2027-06-07" } }],
  [/trial has ended/, { records: { businesses: [buildBusiness({ status: "expired" })] } }],
  [
    /Ask the owner/,
    { records: { members: [buildMember({ role: "staff", canCreateBooking: false })] } },
  ],
])("says %s instead of offering to book", async (expectedText, options) => {
  await renderScreen(DaySheet, { params, ...options });

  expect(screen.getAllByText(expectedText)).toHaveLength(2);
  expect(screen.queryByRole("button", { name: /^(Book|Hold option):/ })).toBeNull();
});

it("leaves out a session that the hall does not offer", async () => {
  await renderScreen(DaySheet, {
    params,
    records: { halls: [buildHall({ sessions: ["evening"] })] },
  });

  expect(screen.queryByRole("heading", { name: "Daytime" })).toBeNull();
});

it("switches to another hall on the same day", async () => {
  await renderScreen(DaySheet, { params, records: { halls, bookings } });

  await pressButton("Bahçe, daytime free, evening free");

  expect(screen.getByText("Bahçe · up to 400 guests")).toBeOnTheScreen();
});

it("counts the free halls of each session for all halls", async () => {
  await renderScreen(DaySheet, {
    params: { ...params, hallId: null },
    records: { halls, bookings },
  });

  expect(screen.getByText("2 halls free")).toBeOnTheScreen();
  expect(screen.getByText("1 hall free")).toBeOnTheScreen();
});

it("lets the owner close the day", async () => {
  const { getOpenedRoute } = await renderScreen(DaySheet, { params });

  await pressButton("Close this day for bookings");

  expect(getOpenedRoute()).toEqual({ name: "ClosureForm", params });
});

it("does not let staff close the day", async () => {
  await renderScreen(DaySheet, { params, records: { members: [buildMember({ role: "staff" })] } });

  expect(screen.queryByRole("button", { name: "Close this day for bookings" })).toBeNull();
});
