import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { buildBooking, NOW } from "@test/records";

import { getCountdown, isOptionExpired } from "./status";

it.each([
  [20 * SECOND_MS, 1, "minutes"],
  [59.5 * MINUTE_MS, 59, "minutes"],
  [14.9 * HOUR_MS, 14, "hours"],
  [48 * HOUR_MS, 48, "hours"],
  [3.5 * DAY_MS, 3, "days"],
])("counts %d ms down as %d %s", (remainingMs, count, unit) => {
  expect(getCountdown(remainingMs)).toEqual({ unit, count });
});

it.each([
  [{ status: "option", optionExpiresAt: "2027-06-08T09:00:01Z" }, false],
  [{ status: "option", optionExpiresAt: "2027-06-08T09:00:00Z" }, true],
  [{ status: "cancelled", cancellationCause: "expired" }, true],
  [{ status: "cancelled", cancellationCause: "manual" }, false],
] as const)("isOptionExpired(%j) is %s", (fields, expected) => {
  expect(isOptionExpired(buildBooking(fields), NOW)).toBe(expected);
});
