import { TODAY } from "@test/records";

import { getShareRange, restoreShareSettings, type ShareSettings } from "./shareSettings";

const stored: ShareSettings = {
  hallId: null,
  calendarHallId: "crystal",
  range: { dateFrom: "2027-06-01", dateTo: "2027-06-30" },
  filter: { weekdays: [6], session: "evening" },
};

it("defaults to the 90 days from today", () => {
  const { range } = restoreShareSettings(null, "crystal", TODAY);

  expect(getShareRange(range, TODAY)).toEqual({ dateFrom: TODAY, dateTo: "2027-09-05" });
});

it("restores every setting while the Calendar shows the same hall", () => {
  expect(restoreShareSettings(stored, "crystal", TODAY)).toEqual(stored);
});

it("follows the Calendar to another hall", () => {
  expect(restoreShareSettings(stored, "garden", TODAY).hallId).toBe("garden");
});

it("replaces a range that has passed with the default", () => {
  expect(restoreShareSettings(stored, "crystal", "2027-07-01").range).toEqual({ dayCount: 90 });
});
