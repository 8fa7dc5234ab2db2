import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@test/interactions";
import { BOOKING_ID, buildBooking } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { CancelBookingSheet } from "./CancelBookingSheet";

function renderSheet() {
  return renderScreen(CancelBookingSheet, {
    params: { bookingId: BOOKING_ID },
    records: { bookings: [buildBooking()] },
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
