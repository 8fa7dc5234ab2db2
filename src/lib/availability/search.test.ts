import type { RecordLists } from "@/lib/sync/tables";
import { buildBooking, buildHall, buildHallClosure, buildTables, NOW } from "@test/records";

import { type AvailabilityQuery, EMPTY_SLOT_FILTER, searchAvailability } from "./search";

const DATE = "2027-06-20";

function listFreeSlots(overrides: Partial<AvailabilityQuery>, records: RecordLists = {}) {
  const tables = buildTables(records);
  const halls = [...tables.halls.values()];
  const query = { ...EMPTY_SLOT_FILTER, dateFrom: DATE, dateTo: DATE, halls, ...overrides };
  const { freeSlots } = searchAvailability(tables, query, NOW);
  return freeSlots.map(({ date, session }) => `${date} ${session}`);
}

it.each<[string, RecordLists]>([
  ["is booked", { bookings: [buildBooking()] }],
  [
    "is held",
    { bookings: [buildBooking({ status: "option", optionExpiresAt: "2027-06-11T20:59:00Z" })] },
  ],
  ["is closed", { hallClosures: [buildHallClosure({ dateTo: DATE, sessions: ["evening"] })] }],
  [
    "is closed in all halls",
    { hallClosures: [buildHallClosure({ hallId: null, dateTo: DATE, sessions: ["evening"] })] },
  ],
  ["is not offered", { halls: [buildHall({ sessions: ["day"] })] }],
])("leaves out an evening that %s", (_description, records) => {
  expect(listFreeSlots({}, records)).toEqual([`${DATE} day`]);
});

it.each([
  ["a cancelled booking", buildBooking({ status: "cancelled" })],
  [
    "an expired option",
    buildBooking({ status: "option", optionExpiresAt: "2027-06-07T20:59:00Z" }),
  ],
  ["another hall's booking", buildBooking({ hallId: "other" })],
])("finds an evening that has only %s", (_description, booking) => {
  expect(listFreeSlots({}, { bookings: [booking] })).toContain(`${DATE} evening`);
});

it("finds the Saturday evenings of July", () => {
  const freeSlots = listFreeSlots({
    dateFrom: "2027-07-01",
    dateTo: "2027-07-31",
    weekdays: [6],
    session: "evening",
  });

  expect(freeSlots).toEqual(["03", "10", "17", "24", "31"].map((day) => `2027-07-${day} evening`));
});

it("starts at today", () => {
  const freeSlots = listFreeSlots({ dateFrom: "2027-06-01", dateTo: "2027-06-08", session: "day" });

  expect(freeSlots).toEqual(["2027-06-08 day"]);
});

it("ends at the last date that can be booked", () => {
  const freeSlots = listFreeSlots({ dateFrom: "2037-06-08", dateTo: "2037-06-30", session: "day" });

  expect(freeSlots).toEqual(["2037-06-08 day"]);
});
