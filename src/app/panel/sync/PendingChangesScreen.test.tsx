import { screen } from "@testing-library/react-native";

import type { RequestFailure } from "@/lib/api/errors";
import { buildErrorResponse } from "@test/FakeServer";
import { pressButton } from "@test/interactions";
import { BOOKING_ID, buildBooking, buildBusiness, buildPendingChange } from "@test/records";
import { renderScreen } from "@test/renderScreen";
import {
  buildBookingCreate,
  buildBookingUpdate,
  buildFlaggedChange,
  buildMoneyUpdate,
  buildPaymentCreate,
  buildRejectedChange,
} from "@test/sync/changes";
import { EMPTY_SYNC_PAGE } from "@test/sync/startEngineWithFakes";

import { PendingChangesScreen } from "./PendingChangesScreen";

const conflict = buildRejectedChange(buildBookingCreate());
const queue = [conflict, buildPendingChange(buildPaymentCreate())];

function renderRejectedEdit(failure: RequestFailure) {
  return renderScreen(PendingChangesScreen, {
    records: { bookings: [buildBooking()] },
    queue: [buildRejectedChange(buildBookingUpdate({ guestCount: 900 }), failure)],
  });
}

it("says that everything is sent when the queue is empty", async () => {
  await renderScreen(PendingChangesScreen);

  expect(screen.getByRole("heading", { name: "Everything is sent" })).toBeOnTheScreen();
});

it("lists a change that waits offline, without actions", async () => {
  const waitingQueue = [buildPendingChange(buildBookingCreate())];
  await renderScreen(PendingChangesScreen, { isOnline: false, queue: waitingQueue });

  expect(screen.getByText("20 Jun 2027 · Evening · Kristal")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Discard|Send now/ })).toBeNull();
});

it.each<[RegExp, RequestFailure]>([
  [/^Conflict – choose another session/, { status: 409, code: "slot_conflict" }],
  [/^Not allowed/, { status: 403, code: "forbidden" }],
  [
    /^Guests: This hall holds up to 600 guests/,
    {
      status: 422,
      code: "validation_failed",
      fieldErrors: { guestCount: { code: "over_capacity", limit: 600 } },
    },
  ],
])("gives the reason %s", async (expectedText, failure) => {
  await renderRejectedEdit(failure);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("lists a deposit under the booking that it waits for", async () => {
  await renderScreen(PendingChangesScreen, { queue });

  expect(screen.getByRole("heading", { name: "Waiting for this" })).toBeOnTheScreen();
  expect(screen.getByText("₺30,000 · Cash")).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Waiting to be sent" })).toBeNull();
});

it("opens the booking form to correct a conflict", async () => {
  const { getOpenedRoute } = await renderScreen(PendingChangesScreen, { queue });

  await pressButton("Correct");

  expect(getOpenedRoute()).toMatchObject({
    name: "BookingForm",
    params: { rejectedChangeId: conflict.id },
  });
});

it("opens the booking after a status conflict", async () => {
  const { getOpenedRoute } = await renderRejectedEdit({ status: 409, code: "status_conflict" });

  await pressButton("Open booking");

  expect(getOpenedRoute()).toMatchObject({
    name: "BookingDetail",
    params: { bookingId: BOOKING_ID },
  });
});

it("sends a rejected change and its dependents on a retry", async () => {
  const responses = { "GET /sync": EMPTY_SYNC_PAGE, "POST /bookings": {}, "POST /payments": {} };
  const { getQueue } = await renderScreen(PendingChangesScreen, { queue, responses });

  await pressButton("Try again");

  expect(getQueue()).toEqual([]);
});

it("sends a flagged change on request", async () => {
  const { services, getQueue } = await renderScreen(PendingChangesScreen, {
    queue: [buildFlaggedChange(buildBookingCreate())],
    responses: {
      "GET /sync": EMPTY_SYNC_PAGE,
      "POST /bookings": buildErrorResponse(503, "service_unavailable"),
    },
  });
  services.server.responses["POST /bookings"] = {};

  await pressButton("Send now");

  expect(getQueue()).toEqual([]);
});

describe("discarding a booking that has a deposit", () => {
  it("warns about the deposit first", async () => {
    const { getQueue } = await renderScreen(PendingChangesScreen, { queue });

    await pressButton("Discard");

    expect(screen.getByRole("heading", { name: "Discarded with it" })).toBeOnTheScreen();
    expect(screen.getByText(/^Money that has changed hands/)).toBeOnTheScreen();
    expect(getQueue()).toEqual(queue);
  });

  it("removes both after the confirmation", async () => {
    const { getQueue } = await renderScreen(PendingChangesScreen, { queue });
    await pressButton("Discard");

    await pressButton("Discard 2 changes");

    expect(getQueue()).toEqual([]);
  });

  it("shows a storage failure and keeps both", async () => {
    const { services, getQueue } = await renderScreen(PendingChangesScreen, { queue });
    jest.spyOn(services.storage, "removeItem").mockRejectedValue(new Error("disk error"));
    await pressButton("Discard");

    await pressButton("Discard 2 changes");

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(getQueue()).toEqual(queue);
  });
});

it("says that the deposit behind a discarded total is still sent", async () => {
  const total = buildRejectedChange(buildMoneyUpdate());
  await renderScreen(PendingChangesScreen, {
    queue: [total, buildPendingChange(buildPaymentCreate())],
  });

  await pressButton("Discard");

  expect(screen.getByRole("heading", { name: "Sent without it" })).toBeOnTheScreen();
});

it("offers neither a correction nor a retry while the business is read-only", async () => {
  const records = { businesses: [buildBusiness({ status: "expired" })] };
  await renderScreen(PendingChangesScreen, { queue, records });

  expect(screen.queryByRole("button", { name: /Correct|Try again/ })).toBeNull();
});
