import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import { buildBusiness, buildHall, buildMember, HALL_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { HallsScreen } from "./HallsScreen";

it("opens a hall's form", async () => {
  const { getOpenedRoute } = await renderScreen(HallsScreen);

  await pressButton(/Kristal/);

  expect(getOpenedRoute()).toMatchObject({ name: "HallForm", params: { hallId: HALL_ID } });
});

it("lists archived halls under their own heading", async () => {
  await renderScreen(HallsScreen, { records: { halls: [buildHall({ archived: true })] } });

  expect(screen.getByRole("heading", { name: "Archived" })).toBeOnTheScreen();
});

it.each([
  ["staff", { members: [buildMember({ role: "staff" })] }],
  ["a read-only business", { businesses: [buildBusiness({ status: "expired" })] }],
])("offers no editing to %s", async (_name, records) => {
  await renderScreen(HallsScreen, { records });

  expect(screen.queryByRole("button", { name: /Add hall|Kristal/ })).toBeNull();
});
