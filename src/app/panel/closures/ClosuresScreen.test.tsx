import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import { buildHallClosure, buildMember } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { ClosuresScreen } from "./ClosuresScreen";

const closure = buildHallClosure({ sessions: ["evening"] });
const records = { hallClosures: [closure] };

it("names a closure's hall, length and only session", async () => {
  await renderScreen(ClosuresScreen, { records });

  expect(screen.getByText("Kristal · 3 days · Evening only")).toBeOnTheScreen();
});

it("queues a confirmed reopening", async () => {
  const { getQueue } = await renderScreen(ClosuresScreen, { records });
  await pressButton("Reopen: 14 – 16 June 2027");

  await pressButton("Open for bookings");

  expect(getQueue()).toMatchObject([{ op: "delete", recordId: closure.id }]);
});

it.each([
  ["to staff", { ...records, members: [buildMember({ role: "staff" })] }],
  [
    "of past days",
    { hallClosures: [buildHallClosure({ dateFrom: "2027-06-01", dateTo: "2027-06-07" })] },
  ],
])("offers no reopening %s", async (_case, caseRecords) => {
  await renderScreen(ClosuresScreen, { records: caseRecords });

  expect(screen.queryByRole("button", { name: /Reopen/ })).toBeNull();
});

it("says when no day is closed", async () => {
  await renderScreen(ClosuresScreen);

  expect(screen.getByRole("heading", { name: "No closed dates" })).toBeOnTheScreen();
});
