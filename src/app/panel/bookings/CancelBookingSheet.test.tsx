import { screen } from "@testing-library/react-native";

import type { RecordLists } from "@/lib/sync/tables";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { BOOKING_ID, buildBooking, buildBookingMoney, buildPayment } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { CancelBookingSheet } from "./CancelBookingSheet";

const DEPOSIT_RECORDS = { bookingMoney: [buildBookingMoney()], payments: [buildPayment()] };

function renderSheet(records?: RecordLists) {
  return renderScreen(CancelBookingSheet, {
    params: { bookingId: BOOKING_ID },
    records: { bookings: [buildBooking()], ...records },
  });
}

it("queues the cancellation with a typed reason", async () => {
  const { getQueue } = await renderSheet();
  await fillField("Reason", " Moved abroad ");

  await pressButton("Cancel booking");

  expect(getQueue().map(({ payload }) => payload)).toEqual([
    { status: "cancelled", previousStatus: "booked", cancellationReason: "Moved abroad" },
  ]);
});

it("fills the reason from a quick choice", async () => {
  await renderSheet();

  await pressControl("radio", "Event postponed");

  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Event postponed");
});

it("closes after cancelling without a reason", async () => {
  const { isClosed } = await renderSheet();

  await pressButton("Cancel booking");

  expect(isClosed()).toBe(true);
});

it("does not cancel a booking that holds money before the refund is chosen", async () => {
  const { getQueue } = await renderSheet(DEPOSIT_RECORDS);

  await pressButton("Cancel booking");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose what is refunded.");
  expect(getQueue()).toEqual([]);
});

it("queues the refund after the cancellation", async () => {
  const { getQueue } = await renderSheet(DEPOSIT_RECORDS);
  await pressControl("radio", "All of it");

  await pressButton("Cancel booking");

  expect(getQueue()).toMatchObject([
    { payload: { status: "cancelled" } },
    { payload: { kind: "refund", amount: 30_000_00 } },
    { payload: { isRefundDecided: true } },
  ]);
});
