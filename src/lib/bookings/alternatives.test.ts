import { buildBooking, buildHall, buildTables, NOW } from "@test/records";

import { listAlternatives } from "./alternatives";

const booking = buildBooking();
const tables = buildTables({
  halls: [buildHall(), buildHall({ id: "terrace", name: "Teras", capacity: 150 })],
  bookings: [booking],
});

function listAlternativeNames(guestCount: number | null) {
  return listAlternatives(tables, { ...booking, guestCount }, NOW).map(
    ({ hall, session }) => `${hall.name} ${session}`,
  );
}

it("lists the free slots of the requested session first", () => {
  expect(listAlternativeNames(null)).toEqual(["Teras evening", "Kristal day", "Teras day"]);
});

it("leaves out halls that are too small", () => {
  expect(listAlternativeNames(151)).toEqual(["Kristal day"]);
});
