import type { Booking } from "@/lib/api/types";
import { addDays } from "@/lib/dates";
import { buildBooking, buildTables, HALL_ID, NOW, TODAY } from "@test/records";

import { listComingUp } from "./comingUp";

function listIds(overrides: Partial<Booking>[]) {
  const { bookings } = buildTables({ bookings: overrides.map(buildBooking) });
  return listComingUp(bookings, HALL_ID, NOW).map((booking) => booking.id);
}

it("orders events by date and then session", () => {
  const ids = listIds([
    { id: "later", date: "2027-07-01" },
    { id: "evening", date: TODAY, session: "evening" },
    { id: "day", date: TODAY, session: "day" },
  ]);

  expect(ids).toEqual(["day", "evening", "later"]);
});

it("puts expiring options first, by expiry", () => {
  const ids = listIds([
    { id: "event", date: TODAY },
    { id: "tomorrow", status: "option", optionExpiresAt: "2027-06-09T20:59:00Z" },
    {
      id: "tonight",
      date: "2028-01-01",
      status: "option",
      optionExpiresAt: "2027-06-08T20:59:00Z",
    },
  ]);

  expect(ids).toEqual(["tonight", "tomorrow", "event"]);
});

it("includes only the expiring options of another hall", () => {
  const ids = listIds([
    { id: "event", hallId: "garden" },
    { id: "option", hallId: "garden", status: "option", optionExpiresAt: "2027-06-09T20:59:00Z" },
  ]);

  expect(ids).toEqual(["option"]);
});

it.each<Partial<Booking>>([
  { date: "2027-06-07" },
  { status: "cancelled" },
  { status: "option", optionExpiresAt: "2027-06-07T20:59:00Z" },
])("leaves out a booking with %j", (overrides) => {
  expect(listIds([overrides])).toEqual([]);
});

it("lists at most six events", () => {
  const overrides = Array.from({ length: 9 }, (_, index) => ({
    id: String(index),
    date: addDays(TODAY, index),
  }));

  expect(listIds(overrides)).toHaveLength(6);
});

it("lists at most twenty expiring options", () => {
  const option = { status: "option", optionExpiresAt: "2027-06-09T20:59:00Z" } as const;
  const overrides = Array.from({ length: 21 }, (_, index) => ({ ...option, id: String(index) }));

  expect(listIds(overrides)).toHaveLength(20);
});
