import { buildHall } from "@test/records";

import { selectHalls } from "./hallSelection";

const crystal = buildHall({ id: "crystal" });
const garden = buildHall({ id: "garden" });

it.each([
  ["garden", "garden"],
  [null, null],
  [undefined, "crystal"],
  ["archived", "crystal"],
])("resolves requestedHallId=%s to hallId=%s", (requestedHallId, expected) => {
  expect(selectHalls([crystal, garden], requestedHallId).hallId).toBe(expected);
});

it("resolves all halls to the only hall", () => {
  expect(selectHalls([garden], null)).toEqual({ hallId: "garden", halls: [garden] });
});
