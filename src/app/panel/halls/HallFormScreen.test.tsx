import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, flushUpdates, pressButton, pressControl } from "@test/interactions";
import { buildBooking, buildHall, buildPendingChange, HALL_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { HallFormScreen } from "./HallFormScreen";

const FIFTY_HALLS = Array.from({ length: 50 }, (_, index) => buildHall({ id: String(index) }));

async function setArchived(isArchived: boolean) {
  fireEvent(screen.getByRole("switch", { name: "Archived" }), "valueChange", isArchived);
  await flushUpdates();
}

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

it("queues nothing when nothing was edited", async () => {
  const { getQueue } = await renderScreen(HallFormScreen, { params: { hallId: HALL_ID } });

  await pressButton("Save hall");

  expect(getQueue()).toEqual([]);
});

it.each([true, false])("queues archived=%s", async (archived) => {
  const { getQueue } = await renderScreen(HallFormScreen, {
    params: { hallId: HALL_ID },
    records: { halls: [buildHall({ archived: !archived })] },
  });
  await setArchived(archived);

  await pressButton("Save hall");

  expect(getQueue().map((change) => change.payload)).toEqual([{ archived }]);
});

it.each([
  ["archiving", () => setArchived(true)],
  ["removing its session", () => pressControl("checkbox", "Evening")],
])("lists the upcoming booking that blocks %s", async (_name, editHall) => {
  await renderScreen(HallFormScreen, {
    params: { hallId: HALL_ID },
    records: { bookings: [buildBooking()] },
  });

  await editHall();

  expect(screen.getByRole("button", { name: /İlknur Işık/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save hall" })).toBeDisabled();
});

it("refuses a 51st hall", async () => {
  await renderScreen(HallFormScreen, { params: {}, records: { halls: FIFTY_HALLS } });

  expect(screen.getByText("A business can have up to 50 halls.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save hall" })).toBeDisabled();
});

it("allows editing one of 50 halls", async () => {
  await renderScreen(HallFormScreen, { params: { hallId: "0" }, records: { halls: FIFTY_HALLS } });

  expect(screen.getByRole("button", { name: "Save hall" })).toBeEnabled();
});

describe("a rejected change", () => {
  const change = buildPendingChange(
    { entity: "halls", op: "update", recordId: HALL_ID, payload: { capacity: 900 } },
    {
      status: "rejected",
      lastError: {
        status: 422,
        code: "validation_failed",
        fieldErrors: { capacity: { code: "too_large", limit: 800 } },
      },
    },
  );
  const options = { params: { rejectedChangeId: change.id }, queue: [change] };

  it("shows the server's reason", async () => {
    await renderScreen(HallFormScreen, options);

    expect(screen.getByText("Some details need correcting.")).toBeOnTheScreen();
    expect(screen.getByText("Enter 800 or less.")).toBeOnTheScreen();
  });

  it("is replaced by its correction", async () => {
    const { getQueue } = await renderScreen(HallFormScreen, options);
    await fillField("Capacity", "800");

    await pressButton("Save hall");

    expect(getQueue()).toMatchObject([{ status: "pending", payload: { capacity: 800 } }]);
  });
});
