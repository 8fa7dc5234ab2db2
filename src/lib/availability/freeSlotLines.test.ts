import { buildHall, HALL_ID, TODAY } from "@test/records";

import { formatFreeSlotLines } from "./freeSlotLines";
import type { Slot } from "./slots";

const slot: Slot = { hallId: HALL_ID, date: "2027-06-12", session: "evening" };
const halls = [buildHall()];

it.each([
  ["en", "2027-06-12", "12 Jun Sat – evening"],
  ["tr", "2027-06-12", "12 Haz Cmt – akşam"],
  ["en", "2028-05-27", "27 May Sat – evening"],
  ["en", "2028-06-03", "3 Jun 2028 Sat – evening"],
] as const)("writes in %s the evening of %s as %s", (language, date, expected) => {
  const lines = formatFreeSlotLines({ freeSlots: [{ ...slot, date }], halls }, TODAY, language);

  expect(lines).toEqual([expected]);
});

it("names the hall if several were searched", () => {
  const availability = {
    freeSlots: [slot],
    halls: [...halls, buildHall({ id: "garden", name: "Bahçe" })],
  };

  expect(formatFreeSlotLines(availability, TODAY, "en")).toEqual([
    "12 Jun Sat – evening · Kristal",
  ]);
});
