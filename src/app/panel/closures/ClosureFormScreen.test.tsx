import { screen } from "@testing-library/react-native";

import { pickDate, pressButton, pressControl, selectOption } from "@test/interactions";
import { buildBooking, buildPendingChange, HALL_ID, TODAY } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { ClosureFormScreen } from "./ClosureFormScreen";
import { buildClosureFormValues } from "./closureForm";

async function saveWithReason() {
  await pressControl("radio", "Repairs");
  await pressButton("Close these days");
}

it("queues a closure of all halls with a quick reason", async () => {
  const { getQueue } = await renderScreen(ClosureFormScreen, { params: {} });
  await pickDate("Last day", "2027-06-10");

  await saveWithReason();

  expect(getQueue().map((change) => change.payload)).toEqual([
    {
      hallId: null,
      dateFrom: TODAY,
      dateTo: "2027-06-10",
      sessions: ["day", "evening"],
      reason: "Repairs",
    },
  ]);
});

it("queues a closure of the chosen hall", async () => {
  const { getQueue } = await renderScreen(ClosureFormScreen, { params: {} });
  await selectOption("Hall", HALL_ID);

  await saveWithReason();

  expect(getQueue()).toMatchObject([{ payload: { hallId: HALL_ID } }]);
});

it("moves the last day along with a later first day", async () => {
  await renderScreen(ClosureFormScreen, { params: {} });

  await pickDate("First day", "2027-07-01");

  expect(screen.getByRole("button", { name: "Last day: 1 Jul 2027" })).toBeOnTheScreen();
});

it("requires a reason", async () => {
  await renderScreen(ClosureFormScreen, { params: {} });

  await pressButton("Close these days");

  expect(screen.getByRole("alert")).toHaveTextContent("Please fill this in.");
});

it("replaces a rejected closure", async () => {
  const payload = { ...buildClosureFormValues(HALL_ID, "2027-07-01"), reason: "Boya" };
  const change = buildPendingChange(
    { entity: "hallClosures", op: "create", recordId: "1", payload },
    { status: "rejected" },
  );
  const { getQueue } = await renderScreen(ClosureFormScreen, {
    params: { rejectedChangeId: change.id },
    queue: [change],
  });

  await pressButton("Close these days");

  expect(getQueue()).toMatchObject([{ status: "pending", recordId: "1", payload }]);
});

describe("offline, over an evening booking", () => {
  const options = {
    params: { date: "2027-06-20" },
    records: { bookings: [buildBooking()] },
    isOnline: false,
  };

  it("refuses the closure and lists the booking", async () => {
    const { getQueue } = await renderScreen(ClosureFormScreen, options);

    await saveWithReason();

    expect(screen.getByRole("button", { name: /İlknur Işık/ })).toBeOnTheScreen();
    expect(getQueue()).toEqual([]);
  });

  it("accepts the closure once the evening is left out", async () => {
    const { getQueue } = await renderScreen(ClosureFormScreen, options);
    await saveWithReason();
    await pressControl("checkbox", "Evening");

    await pressButton("Close these days");

    expect(getQueue()).toMatchObject([{ payload: { sessions: ["day"] } }]);
  });
});
