import { buildHallClosure, buildTables, TODAY } from "@test/records";

import { formatClosurePeriod, listClosures } from "./closures";

it("lists coming closures nearest first, then past ones latest first", () => {
  const { hallClosures } = buildTables({
    hallClosures: ["2027-04-01", "2027-07-01", "2027-05-01", TODAY].map((date) =>
      buildHallClosure({ dateFrom: date, dateTo: date }),
    ),
  });

  const dates = listClosures(hallClosures, TODAY).map(({ dateFrom }) => dateFrom);

  expect(dates).toEqual([TODAY, "2027-07-01", "2027-05-01", "2027-04-01"]);
});

it.each([
  ["2027-06-14", "14 June 2027"],
  ["2027-06-16", "14 – 16 June 2027"],
  ["2027-07-02", "14 June – 2 July 2027"],
  ["2028-06-16", "14 June 2027 – 16 June 2028"],
])("formats the period until %s as %s", (dateTo, expectedText) => {
  expect(formatClosurePeriod(buildHallClosure({ dateTo }), "en")).toBe(expectedText);
});
