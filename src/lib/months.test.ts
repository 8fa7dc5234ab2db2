import { addMonths, getMonthRange, listDates, listMonthWeeks } from "./months";

it.each([
  ["2027-12", 1, "2028-01"],
  ["2027-01", -1, "2026-12"],
  ["2027-06", 24, "2029-06"],
])("addMonths(%s, %i) is %s", (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

it.each([
  ["2027-02", "2027-02-28"],
  ["2028-02", "2028-02-29"],
  ["2027-12", "2027-12-31"],
])("ends %s on %s", (month, expected) => {
  expect(getMonthRange(month).dateTo).toBe(expected);
});

it("lists no dates for a range that ends before it starts", () => {
  expect(listDates({ dateFrom: "2027-06-08", dateTo: "2027-06-01" })).toEqual([]);
});

it.each([
  ["2027-02", 4, "2027-02-01", "2027-02-28"],
  ["2027-06", 5, "2027-05-31", "2027-07-04"],
  ["2027-08", 6, "2027-07-26", "2027-09-05"],
])("covers %s with %i weeks from Monday %s to Sunday %s", (month, weekCount, dateFrom, dateTo) => {
  const weeks = listMonthWeeks(month);

  expect(weeks).toHaveLength(weekCount);
  expect(weeks.flat()).toEqual(listDates({ dateFrom, dateTo }));
});
