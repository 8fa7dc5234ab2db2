import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/constants/time";
import { addMonths, MONTHS_PER_YEAR } from "@/lib/months";
import { fillField, pickDate, pressButton, pressControl } from "@test/interactions";
import { buildBooking, buildHall, buildMember, HALL_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { FindDateScreen } from "./FindDateScreen";

const halls = [buildHall(), buildHall({ id: randomUUID(), name: "Teras", capacity: 150 })];

async function searchJulySaturdayEvenings() {
  await pressButton(/^When: /);
  await pressControl("radio", "July 2027");
  await pressControl("checkbox", "Saturday");
  await pressControl("radio", "Evening");
  await fillField("Guests", "400");
}

it("opens an option for a free slot with the guest count", async () => {
  const { getOpenedRoute } = await renderScreen(FindDateScreen, { isOnline: false });
  await searchJulySaturdayEvenings();

  await pressButton("Saturday 10 July, Kristal, evening free");

  const defaults = {
    hallId: HALL_ID,
    date: "2027-07-10",
    session: "evening",
    guestCount: 400,
    status: "option",
  };
  expect(getOpenedRoute()).toMatchObject({ name: "BookingForm", params: { defaults } });
});

it("shares the free slots of the halls that are large enough", async () => {
  const bookings = ["03", "10", "24"].map((day) =>
    buildBooking({ id: randomUUID(), date: `2027-07-${day}` }),
  );
  const { services } = await renderScreen(FindDateScreen, { records: { halls, bookings } });
  await searchJulySaturdayEvenings();

  await pressButton("Share these dates");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "17 Jul Sat – evening\n31 Jul Sat – evening",
  );
});

it.each(Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths("2027-07", index)))(
  "offers July without paging in %s",
  async (currentMonth) => {
    await renderScreen(FindDateScreen);
    jest.setSystemTime(Date.parse(`${currentMonth}-15`));
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    await pressButton(/^When: /);

    expect(
      screen.getByRole("radio", { name: currentMonth === "2027-07" ? "July 2027" : "July 2028" }),
    ).toBeEnabled();
  },
);

it("searches a range of dates", async () => {
  await renderScreen(FindDateScreen);
  await pressButton(/^When: /);
  await pressButton("Choose a date range");

  await pickDate("From", "2027-06-30");
  await pickDate("To", "2027-07-02");

  expect(screen.getByRole("heading", { name: "6 free sessions" })).toBeOnTheScreen();
});

it.each([
  ["booked", { bookings: [buildBooking({ date: "2027-06-09" })] }],
  ["free", { members: [buildMember({ role: "staff", canCreateBooking: false })] }],
])("opens the Day sheet for a %s slot that the member cannot book", async (status, records) => {
  const { getOpenedRoute } = await renderScreen(FindDateScreen, { records });

  await pressButton(`Wednesday 9 June, Kristal, evening ${status}`);

  expect(getOpenedRoute()).toMatchObject({
    name: "Day",
    params: { date: "2027-06-09", hallId: HALL_ID },
  });
});

it("reaches the last of twelve halls by paging", async () => {
  const twelveHalls = Array.from({ length: 12 }, (_, index) =>
    buildHall({ id: randomUUID(), name: `Salon ${index + 1}`, capacity: 600 - index }),
  );
  await renderScreen(FindDateScreen, { records: { halls: twelveHalls } });

  await pressButton("Next halls");

  expect(screen.getByLabelText("Tuesday 8 June, Salon 12, evening free")).toBeOnTheScreen();
});

it("includes a hall that holds exactly the guest count", async () => {
  await renderScreen(FindDateScreen, { records: { halls } });

  await fillField("Guests", "150");

  expect(screen.getByText("Teras")).toBeOnTheScreen();
});

it("names the largest capacity when no hall is large enough", async () => {
  await renderScreen(FindDateScreen, { records: { halls } });

  await fillField("Guests", "1.200");

  expect(screen.getByText(/largest hall holds 600/)).toBeOnTheScreen();
});

it("shows an error for a guest count that is not a number", async () => {
  await renderScreen(FindDateScreen);

  await fillField("Guests", "4o0");

  expect(screen.getByText("This doesn’t look right. Please check it.")).toBeOnTheScreen();
});

it("returns to the rest of the current month for a new search", async () => {
  await renderScreen(FindDateScreen, { records: { halls } });
  await searchJulySaturdayEvenings();

  await pressButton("New search");

  expect(screen.getByRole("heading", { name: "92 free sessions" })).toBeOnTheScreen();
});
