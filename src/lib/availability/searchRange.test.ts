import { moveRangeStart } from "./searchRange";

it.each([
  ["keeps the end when the start stays before it", "2029-06-15", "2029-06-20"],
  ["keeps the length when the start passes the end", "2029-08-01", "2029-08-11"],
  ["keeps the length when the range would exceed a year", "2027-07-01", "2027-07-11"],
])("%s", (_description, dateFrom, dateTo) => {
  const range = { dateFrom: "2029-06-10", dateTo: "2029-06-20" };

  expect(moveRangeStart(range, dateFrom)).toEqual({ dateFrom, dateTo });
});
