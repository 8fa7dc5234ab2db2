import type { RecordLists } from "@/lib/sync/tables";
import { buildBooking, buildHall, buildHallClosure, buildTables, NOW } from "@test/records";

import { summarizeSessions } from "./sessionSummary";

const DATE = "2027-06-20";
const halls = [buildHall(), buildHall({ id: "garden" })];
const booking = buildBooking();
const gardenOption = buildBooking({
  id: "option",
  hallId: "garden",
  status: "option",
  optionExpiresAt: "2027-06-11T20:59:00Z",
});

it.each<[string, number, RecordLists]>([
  ["free", 2, {}],
  ["free", 1, { bookings: [booking] }],
  ["option", 0, { bookings: [booking, gardenOption] }],
  [
    "booked",
    0,
    { bookings: [booking], hallClosures: [buildHallClosure({ hallId: "garden", dateTo: DATE })] },
  ],
  ["closed", 0, { hallClosures: [buildHallClosure({ hallId: null, dateTo: DATE })] }],
])("summarizes two halls as %s with %i free", (status, freeHallCount, records) => {
  const [, evening] = summarizeSessions(buildTables({ halls, ...records }), halls, DATE, NOW);

  expect(evening).toMatchObject({ status, freeHallCount });
});
