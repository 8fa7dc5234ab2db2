import { addDays, getBusinessDate, getEndOfDay, getLatestEventDate, getWeekday } from "./dates";

it.each([
  ["2027-07-02T20:59:59Z", "2027-07-02"],
  ["2027-07-02T21:00:00Z", "2027-07-03"],
])("reads the instant %s as %s in Istanbul", (instant, expectedDate) => {
  expect(getBusinessDate(instant)).toBe(expectedDate);
});

it("ends a day at 23:59 in Istanbul", () => {
  expect(getEndOfDay("2027-07-03")).toBe("2027-07-03T20:59:00.000Z");
});

it("adds days across a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

it("numbers Sunday as the last day of the week", () => {
  expect(getWeekday("2027-06-20")).toBe(7);
});

it("limits an event date to ten years ahead", () => {
  expect(getLatestEventDate("2028-02-29")).toBe("2038-02-28");
});
