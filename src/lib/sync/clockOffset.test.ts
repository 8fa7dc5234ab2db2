import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import { NOW } from "@test/records";

import { calculateClockOffsetMs } from "./clockOffset";

const DATE_HEADER = new Date(NOW).toUTCString();

it.each([
  ["a day ahead", NOW + DAY_MS, -DAY_MS],
  ["an hour behind", NOW - HOUR_MS, HOUR_MS],
  ["a minute ahead", NOW + MINUTE_MS, 0],
])("calculates the offset of a clock that is %s", (_, deviceTime, expectedOffsetMs) => {
  const requestTimes = { sentAt: deviceTime, receivedAt: deviceTime };

  expect(calculateClockOffsetMs(DATE_HEADER, requestTimes)).toBe(expectedOffsetMs);
});

it("returns 0 for a response that a suspended app reads an hour late", () => {
  expect(calculateClockOffsetMs(DATE_HEADER, { sentAt: NOW, receivedAt: NOW + HOUR_MS })).toBe(0);
});

it("returns 0 without a Date header", () => {
  expect(calculateClockOffsetMs(null, { sentAt: NOW, receivedAt: NOW })).toBe(0);
});
