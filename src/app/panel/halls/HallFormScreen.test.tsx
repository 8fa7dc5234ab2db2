import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/interactions";
import { HALL_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { HallFormScreen } from "./HallFormScreen";

it("queues a new hall", async () => {
  const { getQueue } = await renderScreen(HallFormScreen, { params: {} });
  await fillField("Hall name", " Teras ");
  await fillField("Capacity", "150");

  await pressButton("Save hall");

  expect(getQueue()).toMatchObject([
    { op: "create", payload: { name: "Teras", capacity: 150, sessions: ["day", "evening"] } },
  ]);
});

it("queues only the edited field of an existing hall", async () => {
  const { getQueue } = await renderScreen(HallFormScreen, { params: { hallId: HALL_ID } });
  await fillField("Capacity", "700");

  await pressButton("Save hall");

  expect(getQueue().map((change) => change.payload)).toEqual([{ capacity: 700 }]);
});

it("closes after saving", async () => {
  const { isClosed } = await renderScreen(HallFormScreen, { params: { hallId: HALL_ID } });
  await fillField("Capacity", "700");

  await pressButton("Save hall");

  expect(isClosed()).toBe(true);
});

it("names the capacity limit at its field", async () => {
  await renderScreen(HallFormScreen, { params: { hallId: HALL_ID } });
  await fillField("Capacity", "20001");

  await pressButton("Save hall");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter 20,000 or less.");
});

it("asks before discarding an edit", async () => {
  await renderScreen(HallFormScreen, { params: {} });
  await fillField("Hall name", "Teras");

  await pressButton("Close");

  expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
});
