import { buildBooking, buildHall, buildTables, HALL_ID, NOW } from "@test/records";

import { listAlternativeSlots } from "./alternatives";

const booking = buildBooking();
const tables = buildTables({
  halls: [buildHall(), buildHall({ id: "terrace", capacity: 150 })],
  bookings: [booking],
});

it("lists the free slots of the requested session first", () => {
  expect(listAlternativeSlots(tables, { ...booking, guestCount: null }, NOW)).toMatchObject([
    { hallId: "terrace", session: "evening" },
    { hallId: HALL_ID, session: "day" },
    { hallId: "terrace", session: "day" },
  ]);
});

it("leaves out halls that are too small", () => {
  expect(listAlternativeSlots(tables, { ...booking, guestCount: 151 }, NOW)).toMatchObject([
    { hallId: HALL_ID, session: "day" },
  ]);
});
