import type { Booking } from "@/lib/api/types";
import { buildBooking, buildHall, buildHallClosure, buildTables, NOW, TODAY } from "@test/records";

import { listBookingsInClosure, listBookingsInRemovedSessions } from "./blockingBookings";

function buildBookingTable(overrides: Partial<Booking>) {
  return buildTables({ bookings: [buildBooking({ date: "2027-06-15", ...overrides })] }).bookings;
}

it.each<[Partial<Booking>, number]>([
  [{ date: "2027-06-14" }, 1],
  [{ date: "2027-06-16" }, 1],
  [{ date: "2027-06-17" }, 0],
  [{ session: "day" }, 0],
  [{ hallId: "other" }, 0],
  [{ status: "cancelled" }, 0],
  [{ status: "option", optionExpiresAt: "2027-06-09T20:59:00Z" }, 1],
  [{ status: "option", optionExpiresAt: "2027-06-07T20:59:00Z" }, 0],
])("closing the evenings of 14 to 16 June over %j lists %i", (overrides, expectedCount) => {
  const closure = buildHallClosure({ sessions: ["evening"] });

  expect(listBookingsInClosure(buildBookingTable(overrides), closure, NOW)).toHaveLength(
    expectedCount,
  );
});

it("a closure of all halls lists a booking in any hall", () => {
  const bookings = buildBookingTable({ hallId: "other" });

  expect(listBookingsInClosure(bookings, buildHallClosure({ hallId: null }), NOW)).toHaveLength(1);
});

it.each<[Partial<Booking>, number]>([
  [{ date: TODAY }, 1],
  [{ date: "2027-06-07" }, 0],
  [{ session: "day" }, 0],
  [{ hallId: "other" }, 0],
])("removing a hall's evening session over %j lists %i", (overrides, expectedCount) => {
  const hall = buildHall({ sessions: ["day"] });

  expect(listBookingsInRemovedSessions(buildBookingTable(overrides), hall, NOW)).toHaveLength(
    expectedCount,
  );
});
