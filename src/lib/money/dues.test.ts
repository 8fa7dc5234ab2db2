import { buildPricedRecords } from "@test/moneyRecords";
import { buildBooking, buildBookingMoney, buildTables, NOW, TODAY } from "@test/records";

import { countOverdue, filterOverdue, listDues } from "./dues";

it("takes the event's day as the due date of a balance without one", () => {
  const tables = buildTables(buildPricedRecords({ booking: { date: "2027-07-03" } }));

  expect(listDues(tables, NOW)).toMatchObject([
    { balance: 70_000_00, nextDueDate: null, dueDate: "2027-07-03" },
  ]);
});

it.each([
  ["a cancelled booking", { booking: { status: "cancelled" } }],
  ["an expired option", { booking: { status: "option", optionExpiresAt: "2027-06-07T20:59:00Z" } }],
  ["a booking that is paid in full", { money: { totalAmount: 30_000_00 } }],
  ["a booking without a price", { money: { totalAmount: null } }],
] as const)("lists nothing for %s", (_, overrides) => {
  expect(listDues(buildTables(buildPricedRecords(overrides)), NOW)).toEqual([]);
});

it("lists the earliest due date first", () => {
  const tables = buildTables({
    bookings: [buildBooking({ id: "later" }), buildBooking({ id: "earlier" })],
    bookingMoney: [
      buildBookingMoney({ bookingId: "later", nextDueDate: "2027-06-15" }),
      buildBookingMoney({ bookingId: "earlier", nextDueDate: "2027-06-10" }),
    ],
  });

  expect(listDues(tables, NOW).map(({ booking }) => booking.id)).toEqual(["earlier", "later"]);
});

it.each([
  ["due yesterday", 1, { money: { nextDueDate: "2027-06-07" } }],
  ["due today", 0, { money: { nextDueDate: TODAY } }],
  ["left after the event", 1, { booking: { date: "2027-06-01", status: "completed" } }],
] as const)("counts a balance %s as %i overdue", (_, expectedCount, overrides) => {
  const tables = buildTables(buildPricedRecords(overrides));

  expect(filterOverdue(listDues(tables, NOW), TODAY)).toHaveLength(expectedCount);
  expect(countOverdue(tables, NOW)).toBe(expectedCount);
});
