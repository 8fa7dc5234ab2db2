import { buildBooking, buildClient, buildTables, NOW } from "@test/records";

import { buildListRows, groupByFilter, searchBookings } from "./list";

const tables = buildTables({
  clients: [
    buildClient(),
    buildClient({ id: "murat", name: "Murat Kaya", phone: "+905320009988" }),
  ],
  bookings: [
    buildBooking({ id: "evening", date: "2027-07-03" }),
    buildBooking({ id: "day", date: "2027-07-03", session: "day", clientId: "murat" }),
    buildBooking({ id: "past", date: "2027-05-01", status: "completed", clientId: "erased" }),
    buildBooking({
      id: "held",
      date: "2027-06-20",
      status: "option",
      optionExpiresAt: "2027-06-11T20:59:00Z",
    }),
    buildBooking({
      id: "expired",
      date: "2027-06-21",
      status: "option",
      optionExpiresAt: "2027-06-07T20:59:00Z",
    }),
  ],
});
const bookings = searchBookings(tables, "");

it.each([
  ["all", ["evening", "day", "expired", "held", "past"]],
  ["upcoming", ["held", "day", "evening"]],
  ["option", ["held"]],
  ["booked", ["day", "evening"]],
  ["completed", ["past"]],
  ["cancelled", ["expired"]],
] as const)("lists the bookings of the %s filter in order", (filter, expectedIds) => {
  expect(groupByFilter(bookings, NOW)[filter].map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  ["ilknur isik", ["held", "expired", "evening"]],
  ["0532 000 99", ["day"]],
  ["kemal", []],
])("finds the bookings of the query %j", (query, expectedIds) => {
  expect(searchBookings(tables, query).map(({ id }) => id)).toEqual(expectedIds);
});

it("puts a header before each month", () => {
  const keys = buildListRows(bookings).map(({ key }) => key);

  expect(keys).toEqual([
    "2027-05",
    "past",
    "2027-06",
    "held",
    "expired",
    "2027-07",
    "day",
    "evening",
  ]);
});
