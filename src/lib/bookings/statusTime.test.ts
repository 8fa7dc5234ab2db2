import { buildBooking, buildTables, NOW } from "@test/records";

import { getStatusTime } from "./statusTime";

const MIDNIGHT = "2027-06-07T21:00:00Z";

it.each([
  ["midnight while an option is running", "2027-06-08T09:00:01Z", MIDNIGHT],
  ["midnight after yesterday's expiry", "2027-06-07T20:59:00Z", MIDNIGHT],
  ["an expiry of this morning", "2027-06-08T06:00:00Z", "2027-06-08T06:00:00Z"],
  ["an expiry at this instant", "2027-06-08T09:00:00Z", "2027-06-08T09:00:00Z"],
])("returns %s", (_, optionExpiresAt, expectedInstant) => {
  const tables = buildTables({ bookings: [buildBooking({ status: "option", optionExpiresAt })] });

  expect(getStatusTime(tables.bookings, NOW)).toBe(Date.parse(expectedInstant));
});
