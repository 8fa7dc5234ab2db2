import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@test/interactions";
import { buildPricedRecords } from "@test/moneyRecords";
import { BOOKING_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { CancelBookingSheet } from "./CancelBookingSheet";

const CANCELLATION = { entity: "bookings" };
const DECISION = { entity: "bookingMoney", payload: { isRefundDecided: true } };

function renderCancelSheet(records = buildPricedRecords()) {
  return renderScreen(CancelBookingSheet, { params: { bookingId: BOOKING_ID }, records });
}

it("requires a choice while the booking holds money", async () => {
  const { getQueue } = await renderCancelSheet();

  await pressButton("Cancel booking");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose what is refunded.");
  expect(getQueue()).toEqual([]);
});

it("queues only the decision when nothing is refunded", async () => {
  const { getQueue } = await renderCancelSheet();
  await pressControl("radio", "Nothing");

  await pressButton("Cancel booking");

  expect(getQueue()).toMatchObject([CANCELLATION, DECISION]);
});

it("queues a refund of everything that was paid", async () => {
  const { getQueue } = await renderCancelSheet();
  await pressControl("radio", "All of it");

  await pressButton("Cancel booking");

  const refund = { payload: { kind: "refund", amount: 30_000_00 } };
  expect(getQueue()).toMatchObject([CANCELLATION, refund, DECISION]);
});

it("queues a partial refund with its method", async () => {
  const { getQueue } = await renderCancelSheet();
  await pressControl("radio", "A part");
  await fillField("Refund amount", "12500");
  await pressControl("radio", "Transfer");

  await pressButton("Cancel booking");

  const refund = { payload: { kind: "refund", amount: 12_500_00, method: "transfer" } };
  expect(getQueue()).toMatchObject([CANCELLATION, refund, DECISION]);
});

it.each([
  ["", "Enter an amount above zero."],
  ["31000", "That is ₺1,000 more than has been paid."],
])("refuses a partial refund of %j", async (text, expectedMessage) => {
  await renderCancelSheet();
  await pressControl("radio", "A part");
  await fillField("Refund amount", text);

  await pressButton("Cancel booking");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

it("asks nothing when no money is held", async () => {
  const { getQueue } = await renderCancelSheet(buildPricedRecords({ payments: [] }));

  await pressButton("Cancel booking");

  expect(getQueue()).toMatchObject([CANCELLATION]);
});
