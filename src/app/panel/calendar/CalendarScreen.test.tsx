import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "@test/interactions";
import {
  BOOKING_ID,
  buildBooking,
  buildBusiness,
  buildHall,
  buildHallClosure,
  buildMember,
  buildPendingChange,
  HALL_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { CalendarScreen } from "./CalendarScreen";

const garden = buildHall({
  id: "31000000-0000-4000-8000-000000000000",
  name: "Bahçe",
  capacity: 400,
});
const halls = [buildHall(), garden];
const staff = buildMember({ role: "staff", canCreateBooking: false });

const queryButton = (name: string | RegExp) => screen.queryByRole("button", { name });

describe("day cell", () => {
  const expiringOption = buildBooking({
    status: "option",
    optionExpiresAt: "2027-06-09T20:59:00Z",
  });
  const pendingEdit = buildPendingChange({
    entity: "bookings",
    op: "update",
    recordId: BOOKING_ID,
    payload: { guestCount: 300 },
  });

  it.each([
    ["daytime free, evening booked", { records: { bookings: [buildBooking()] } }],
    ["daytime free, evening option, option expiring", { records: { bookings: [expiringOption] } }],
    [
      "daytime free, evening booked, waiting to sync",
      { records: { bookings: [buildBooking()] }, queue: [pendingEdit] },
    ],
    [
      "daytime closed, evening closed",
      { records: { hallClosures: [buildHallClosure({ dateTo: "2027-06-20" })] } },
    ],
    [
      "daytime not offered, evening free",
      { records: { halls: [buildHall({ sessions: ["evening"] })] } },
    ],
  ])("reads %s", async (expected, options) => {
    await renderScreen(CalendarScreen, options);

    expect(queryButton(`Sunday 20 June, ${expected}`)).toBeOnTheScreen();
  });

  it("counts the free halls when all halls are selected", async () => {
    await renderScreen(CalendarScreen, { records: { halls, bookings: [buildBooking()] } });

    await pressControl("radio", "All halls");

    expect(
      queryButton("Sunday 20 June, daytime 2 halls free, evening 1 hall free"),
    ).toBeOnTheScreen();
  });

  it("names a holiday and leaves its sessions free", async () => {
    await renderScreen(CalendarScreen, {
      isOnline: true,
      params: { date: "2027-08-30", hallId: HALL_ID },
      responses: { "GET /holidays": { items: [{ date: "2027-08-30", name: "Victory Day" }] } },
    });

    expect(
      await screen.findByLabelText("Monday 30 August, daytime free, evening free, Victory Day"),
    ).toBeOnTheScreen();
  });

  it("opens the Day sheet of the selected hall", async () => {
    const { getOpenedRoute } = await renderScreen(CalendarScreen, { records: { halls } });
    await pressControl("radio", "Bahçe");

    await pressButton(/^Saturday 12 June/);

    expect(getOpenedRoute()).toMatchObject({
      name: "Day",
      params: { date: "2027-06-12", hallId: garden.id },
    });
  });
});

describe("month", () => {
  it.each([
    ["Next month", "July 2027"],
    ["Previous month", "May 2027"],
  ])("changes with %s to %s", async (buttonName, expected) => {
    await renderScreen(CalendarScreen);

    await pressButton(buttonName);

    expect(queryButton(`Choose a month: ${expected}`)).toBeOnTheScreen();
  });

  it("jumps to a month of another year", async () => {
    await renderScreen(CalendarScreen);
    await pressButton("Choose a month: June 2027");
    await pressButton("Next year");

    await pressControl("radio", "September 2028");

    expect(queryButton("Choose a month: September 2028")).toBeOnTheScreen();
  });

  it("returns to the current month with Today", async () => {
    await renderScreen(CalendarScreen, { params: { date: "2029-01-05", hallId: HALL_ID } });

    await pressButton("Today");

    expect(queryButton("Choose a month: June 2027")).toBeOnTheScreen();
  });

  it("stops at the last month that can be booked", async () => {
    await renderScreen(CalendarScreen, { params: { date: "2037-06-01", hallId: HALL_ID } });

    expect(queryButton("Next month")).toBeDisabled();
  });
});

it("shows the month and hall of its route", async () => {
  await renderScreen(CalendarScreen, {
    records: { halls },
    params: { date: "2028-09-02", hallId: garden.id },
  });

  expect(queryButton("Choose a month: September 2028")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Bahçe" })).toBeChecked();
});

it("lists a booking that is coming up", async () => {
  await renderScreen(CalendarScreen, { records: { bookings: [buildBooking()] } });

  expect(queryButton(/İlknur Işık/)).toBeOnTheScreen();
});

it("names the year of a booking that is coming up in another year", async () => {
  await renderScreen(CalendarScreen, {
    records: { bookings: [buildBooking({ date: "2028-07-15" })] },
  });

  expect(screen.getByText("Saturday, 15 July 2028")).toBeOnTheScreen();
});

it.each([
  ["Share free days", {}, "ShareFreeDays"],
  ["New booking", {}, "BookingForm"],
  ["Import from a spreadsheet", {}, "Import"],
  ["Add hall", { halls: [] }, "HallForm"],
])("lets the owner press %s", async (buttonName, records, routeName) => {
  const { getOpenedRoute } = await renderScreen(CalendarScreen, { records });

  await pressButton(buttonName);

  expect(getOpenedRoute()).toMatchObject({ name: routeName });
});

it.each([
  ["New booking", "without the permission", { members: [staff] }],
  ["New booking", "after the trial", { businesses: [buildBusiness({ status: "expired" })] }],
  ["Import from a spreadsheet", "from staff", { members: [staff] }],
  ["Add hall", "from staff", { members: [staff], halls: [] }],
])("hides %s %s", async (buttonName, _description, records) => {
  await renderScreen(CalendarScreen, { records });

  expect(queryButton(buttonName)).toBeNull();
});
