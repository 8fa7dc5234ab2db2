import { buildBusiness, NOW } from "@test/records";

import { countTrialDaysLeft, isTrialExpired } from "./trial";

it.each([
  ["2027-06-20T09:00:00Z", 12],
  ["2027-06-11T09:00:01Z", 4],
  ["2027-06-08T09:00:01Z", 1],
  ["2027-06-08T09:00:00Z", 0],
  ["2027-06-06T09:00:00Z", 0],
])("rounds the time until %s up to %i days", (trialEndsAt, expectedDayCount) => {
  expect(countTrialDaysLeft(buildBusiness({ trialEndsAt }), NOW)).toBe(expectedDayCount);
});

it("counts 15 days on a device whose clock is behind the business's creation", () => {
  expect(countTrialDaysLeft(buildBusiness(), Date.parse("2027-06-05T08:59:00Z"))).toBe(15);
});

it("treats a business that the server has expired as expired, whatever the clock says", () => {
  expect(isTrialExpired(buildBusiness({ status: "expired" }), NOW)).toBe(true);
});

it("never expires an activated business", () => {
  const business = buildBusiness({ status: "active", trialEndsAt: "2027-06-06T09:00:00Z" });

  expect(isTrialExpired(business, NOW)).toBe(false);
});
