import { buildBooking, NOW } from "@test/records";

import { listExtensions } from "./optionExpiry";

const OPTION = buildBooking({ status: "option", optionExpiresAt: "2027-06-11T20:59:00Z" });

it.each([
  ["2027-06-20", ["2027-06-12", "2027-06-14", "2027-06-18"]],
  ["2027-06-14", ["2027-06-12", "2027-06-14"]],
  ["2027-06-11", []],
])("lists only the extensions up to an event on %s", (date, expectedDates) => {
  const extensions = listExtensions({ ...OPTION, date }, NOW);

  expect(extensions.map(({ expiryDate }) => expiryDate)).toEqual(expectedDates);
});

it("lists no extension for a cancelled option", () => {
  expect(listExtensions({ ...OPTION, status: "cancelled" }, NOW)).toEqual([]);
});
