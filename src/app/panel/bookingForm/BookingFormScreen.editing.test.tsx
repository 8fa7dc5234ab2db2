import { act, screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import type { Change } from "@/lib/sync/changes";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { buildPricedRecords } from "@test/moneyRecords";
import { receiveRecords } from "@test/receiveRecords";
import { BOOKING_ID, buildBooking, buildPendingChange, CLIENT_ID, HALL_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BookingFormScreen } from "./BookingFormScreen";

const SLOT = { hallId: HALL_ID, date: "2027-06-20", session: "evening" } as const;
const OTHER_BOOKING = buildBooking({ id: "other" });

function buildUpdate(payload: Schemas["BookingUpdate"]): Change {
  return { entity: "bookings", op: "update", recordId: BOOKING_ID, payload };
}

function buildConflictedChange(change: Change) {
  return buildPendingChange(change, {
    status: "rejected",
    lastError: { status: 409, code: "slot_conflict" },
  });
}

async function saveAsDaytime() {
  await pressControl("radio", "Daytime");
  await pressButton("Save booking");
}

describe("editing", () => {
  function renderEditForm(bookings = [buildBooking()]) {
    return renderScreen(BookingFormScreen, {
      params: { bookingId: BOOKING_ID },
      records: { bookings },
    });
  }

  it("does not send back a field that changed while the form was open", async () => {
    const { getQueue, syncEngine } = await renderEditForm();
    await fillField("Notes", "Garden ceremony");
    await act(() => syncEngine.enqueueChanges([buildUpdate({ guestCount: 450 })]));

    await pressButton("Save booking");

    expect(getQueue().at(-1)?.payload).toEqual({ notes: "Garden ceremony" });
  });

  it("saves an edit although a price and deposit arrived while the form was open", async () => {
    const { getQueue, syncEngine } = await renderEditForm();
    await fillField("Notes", "Garden ceremony");
    await receiveRecords(syncEngine, buildPricedRecords());

    await pressButton("Save booking");

    expect(getQueue().map(({ payload }) => payload)).toEqual([{ notes: "Garden ceremony" }]);
  });

  it("closes an unchanged form without queueing anything", async () => {
    const { getQueue, isClosed } = await renderEditForm();

    await pressButton("Save booking");

    expect(isClosed()).toBe(true);
    expect(getQueue()).toEqual([]);
  });

  it("offers no way from booked back to an option", async () => {
    await renderEditForm();

    expect(screen.queryByRole("radio", { name: "Option" })).not.toBeOnTheScreen();
  });

  it("offers no other slot for a completed booking", async () => {
    await renderEditForm([buildBooking({ status: "completed", date: "2027-05-01" })]);

    expect(screen.queryByLabelText("Hall")).not.toBeOnTheScreen();
  });

  it("says so when the booking no longer exists", async () => {
    await renderEditForm([]);

    expect(screen.getByText("This record no longer exists.")).toBeOnTheScreen();
  });
});

it("reinstates and moves a cancelled booking in one change", async () => {
  const { getQueue } = await renderScreen(BookingFormScreen, {
    params: { bookingId: BOOKING_ID, defaults: { status: "booked" } },
    records: { bookings: [buildBooking({ status: "cancelled" }), OTHER_BOOKING] },
  });
  await pressControl("radio", "Daytime");

  await pressButton("Save booking");

  expect(getQueue().map(({ payload }) => payload)).toEqual([
    { ...SLOT, session: "day", status: "booked", previousStatus: "cancelled" },
  ]);
});

describe("correcting a rejected create", () => {
  const rejectedCreate = buildConflictedChange({
    entity: "bookings",
    op: "create",
    recordId: BOOKING_ID,
    payload: {
      ...SLOT,
      clientId: CLIENT_ID,
      eventType: "henna",
      guestCount: 180,
      status: "booked",
      notes: "Live music",
    },
  });

  function renderCorrection(laterChanges: Change[] = []) {
    return renderScreen(BookingFormScreen, {
      params: { rejectedChangeId: rejectedCreate.id },
      records: { bookings: [OTHER_BOOKING] },
      queue: [rejectedCreate, ...laterChanges.map((change) => buildPendingChange(change))],
    });
  }

  it("shows the conflict at the session field when it opens", async () => {
    await renderCorrection();

    expect(
      screen.getByRole("alert", { name: "Conflict – choose another session" }),
    ).toBeOnTheScreen();
  });

  it("replaces the change and keeps its other values", async () => {
    const { getQueue } = await renderCorrection();

    await saveAsDaytime();

    expect(getQueue()).toMatchObject([
      {
        op: "create",
        recordId: BOOKING_ID,
        status: "pending",
        payload: { ...rejectedCreate.payload, session: "day" },
      },
    ]);
  });

  it("keeps the queued total once", async () => {
    const payload = { totalAmount: 100_000_00 };
    const { getQueue } = await renderCorrection([
      { entity: "bookingMoney", op: "update", recordId: BOOKING_ID, payload },
    ]);

    await saveAsDaytime();

    expect(getQueue()).toMatchObject([{ entity: "bookings" }, { entity: "bookingMoney", payload }]);
  });

  it("absorbs a later edit, which then cannot undo the correction", async () => {
    const { getQueue } = await renderCorrection([buildUpdate({ ...SLOT, guestCount: 200 })]);

    await saveAsDaytime();

    expect(getQueue()).toMatchObject([{ payload: { session: "day", guestCount: 200 } }]);
  });
});

describe("correcting a rejected confirmation", () => {
  async function saveCorrection(cancellationCause: "expired" | "manual") {
    const confirmation = buildConflictedChange(
      buildUpdate({ status: "booked", previousStatus: "option" }),
    );
    const { getQueue } = await renderScreen(BookingFormScreen, {
      params: { bookingId: BOOKING_ID, rejectedChangeId: confirmation.id },
      records: {
        bookings: [buildBooking({ status: "cancelled", cancellationCause }), OTHER_BOOKING],
      },
      queue: [confirmation],
    });
    await saveAsDaytime();
    return getQueue().map(({ payload }) => payload);
  }

  it("books an option that has expired meanwhile", async () => {
    expect(await saveCorrection("expired")).toEqual([
      { ...SLOT, session: "day", status: "booked", previousStatus: "cancelled" },
    ]);
  });

  it("does not reinstate an option that a member has cancelled meanwhile", async () => {
    expect(await saveCorrection("manual")).toEqual([{ ...SLOT, session: "day" }]);
  });
});
