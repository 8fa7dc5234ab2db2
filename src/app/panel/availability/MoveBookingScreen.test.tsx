import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import type { RecordLists } from "@/lib/sync/tables";
import { pressButton } from "@test/interactions";
import { receiveRecords } from "@test/receiveRecords";
import {
  BOOKING_ID,
  buildBooking,
  buildBusiness,
  buildHall,
  buildMember,
  HALL_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { MoveBookingScreen } from "./MoveBookingScreen";

const TARGET_SLOT = { hallId: HALL_ID, date: "2027-06-09", session: "day" } as const;
const TARGET_LABEL = /^Wednesday 9 June, Kristal, daytime/;
const otherBooking = buildBooking({ id: randomUUID(), ...TARGET_SLOT });

function renderMoveScreen(records: RecordLists = {}) {
  return renderScreen(MoveBookingScreen, {
    params: { bookingId: BOOKING_ID },
    records: { bookings: [buildBooking()], ...records },
    isOnline: false,
  });
}

it("queues the hall, date and session together", async () => {
  const { getQueue } = await renderMoveScreen();
  await pressButton(TARGET_LABEL);

  await pressButton("Move booking");

  expect(getQueue().map((change) => change.payload)).toEqual([TARGET_SLOT]);
});

it("closes after the move", async () => {
  const { isClosed } = await renderMoveScreen();

  await pressButton(TARGET_LABEL);
  await pressButton("Move booking");

  expect(isClosed()).toBe(true);
});

it("shows both dates in the confirmation", async () => {
  await renderMoveScreen();

  await pressButton(TARGET_LABEL);

  expect(screen.getByText("Sunday, 20 June 2027")).toBeOnTheScreen();
  expect(screen.getByText("Wednesday, 9 June 2027")).toBeOnTheScreen();
});

it("queues nothing when the confirmation is cancelled", async () => {
  const { getQueue } = await renderMoveScreen();
  await pressButton(TARGET_LABEL);

  await pressButton("Cancel");

  expect(getQueue()).toEqual([]);
});

it("warns that an option will end earlier", async () => {
  await renderMoveScreen({
    bookings: [buildBooking({ status: "option", optionExpiresAt: "2027-06-11T20:59:00Z" })],
  });

  await pressButton(TARGET_LABEL);

  expect(screen.getByText("The option will now end on the day of the event.")).toBeOnTheScreen();
});

it("does not offer a taken slot", async () => {
  await renderMoveScreen({ bookings: [buildBooking(), otherBooking] });

  expect(screen.queryByRole("button", { name: TARGET_LABEL })).toBeNull();
});

it("refuses a slot that was taken while the confirmation was open", async () => {
  const { syncEngine, getQueue } = await renderMoveScreen();
  await pressButton(TARGET_LABEL);
  await receiveRecords(syncEngine, { bookings: [otherBooking] });

  await pressButton("Move booking");

  expect(screen.getByText("Conflict – choose another session")).toBeOnTheScreen();
  expect(getQueue()).toEqual([]);
});

it("leaves out a hall that is too small", async () => {
  await renderMoveScreen({
    halls: [buildHall(), buildHall({ id: randomUUID(), name: "Teras", capacity: 399 })],
  });

  expect(screen.queryByText("Teras")).toBeNull();
});

it("keeps the booking's own hall after its capacity was reduced", async () => {
  await renderMoveScreen({ halls: [buildHall({ capacity: 399 })] });

  expect(screen.getByRole("button", { name: TARGET_LABEL })).toBeEnabled();
});

it.each([
  ["without the permission", { members: [buildMember({ role: "staff", canEditBooking: false })] }],
  ["after the trial", { businesses: [buildBusiness({ status: "expired" })] }],
  ["for a completed booking", { bookings: [buildBooking({ status: "completed" })] }],
])("offers no slots %s", async (_description, records) => {
  await renderMoveScreen(records);

  expect(screen.getByRole("heading", { name: "This booking can’t be moved" })).toBeOnTheScreen();
});

it("says that a missing booking no longer exists", async () => {
  await renderMoveScreen({ bookings: [] });

  expect(screen.getByText("This record no longer exists.")).toBeOnTheScreen();
});
