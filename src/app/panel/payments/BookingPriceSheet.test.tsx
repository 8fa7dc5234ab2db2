import { screen } from "@testing-library/react-native";

import { fillField, pickDate, pressButton, pressControl } from "@test/interactions";
import { buildPricedRecords, type PricedRecordOverrides } from "@test/moneyRecords";
import { receiveRecords } from "@test/receiveRecords";
import {
  BOOKING_ID,
  buildBookingMoney,
  buildPackagePrice,
  buildPendingChange,
  PACKAGE_ID,
  TODAY,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BookingPriceSheet } from "./BookingPriceSheet";

const UNPRICED = { money: { totalAmount: null }, payments: [] };

function renderSheet(overrides?: PricedRecordOverrides) {
  return renderScreen(BookingPriceSheet, {
    params: { bookingId: BOOKING_ID },
    records: { ...buildPricedRecords(overrides), packagePrices: [buildPackagePrice()] },
  });
}

it("queues the total before its deposit", async () => {
  const { getQueue } = await renderSheet(UNPRICED);
  await fillField("Total", "100000");
  await fillField("Deposit received", "30000");
  await pressControl("radio", "Card");

  await pressButton("Save price");

  expect(getQueue().map((change) => change.payload)).toEqual([
    { totalAmount: 100_000_00 },
    { bookingId: BOOKING_ID, amount: 30_000_00, paidAt: TODAY, kind: "deposit", method: "card" },
  ]);
});

it("queues only the changed field", async () => {
  const { getQueue } = await renderSheet();
  await pickDate("Next payment due", "2027-06-15");

  await pressButton("Save price");

  expect(getQueue().map((change) => change.payload)).toEqual([{ nextDueDate: "2027-06-15" }]);
});

it("queues nothing when nothing changed", async () => {
  const { getQueue } = await renderSheet();

  await pressButton("Save price");

  expect(getQueue()).toEqual([]);
});

it("shows a saved deposit read-only", async () => {
  await renderSheet();

  expect(screen.getByLabelText("Deposit received")).toHaveDisplayValue("30,000");
  expect(screen.getByLabelText("Deposit received")).toHaveProp("readOnly", true);
});

it("shows the balance that the typed total leaves", async () => {
  await renderSheet();

  await fillField("Total", "125500");

  expect(screen.getByLabelText("Balance: ₺95,500")).toBeOnTheScreen();
});

it.each(["29999", ""])("refuses a total of %j, which is below the paid amount", async (text) => {
  await renderSheet();
  await fillField("Total", text);

  await pressButton("Save price");

  expect(screen.getByRole("alert")).toHaveTextContent(/less than the ₺30,000 already paid/);
});

it.each([
  ["", "Enter the total to record a deposit."],
  ["25000", "That is ₺5,000 more than the balance."],
])("refuses a deposit of 30,000 with a total of %j", async (totalText, expectedMessage) => {
  await renderSheet(UNPRICED);
  await fillField("Total", totalText);
  await fillField("Deposit received", "30000");

  await pressButton("Save price");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

it("keeps a saved total that differs from the package's price", async () => {
  await renderSheet({ booking: { packageId: PACKAGE_ID } });

  expect(screen.getByLabelText("Total")).toHaveDisplayValue("100,000");
});

it("applies the package's price on request", async () => {
  await renderSheet({ booking: { packageId: PACKAGE_ID } });

  await pressButton("Use ₺380,000");

  expect(screen.getByLabelText("Total")).toHaveDisplayValue("380,000");
});

it("replaces a rejected price and keeps its due date", async () => {
  const payload = { totalAmount: 20_000_00, nextDueDate: "2027-06-15" };
  const rejectedChange = buildPendingChange(
    { entity: "bookingMoney", op: "update", recordId: BOOKING_ID, payload },
    { status: "rejected", lastError: { status: 422, code: "total_below_paid" } },
  );
  const { getQueue } = await renderScreen(BookingPriceSheet, {
    params: { bookingId: BOOKING_ID, rejectedChangeId: rejectedChange.id },
    records: buildPricedRecords(),
    queue: [rejectedChange],
  });
  await fillField("Total", "95000");

  await pressButton("Save price");

  expect(getQueue()).toMatchObject([
    { status: "pending", payload: { totalAmount: 95_000_00, nextDueDate: "2027-06-15" } },
  ]);
});

it("checks a deposit against a total that was lowered while the sheet was open", async () => {
  const { syncEngine } = await renderSheet({ payments: [] });
  await fillField("Deposit received", "30000");
  await receiveRecords(syncEngine, {
    bookingMoney: [buildBookingMoney({ totalAmount: 25_000_00 })],
  });

  await pressButton("Save price");

  expect(screen.getByRole("alert")).toHaveTextContent("That is ₺5,000 more than the balance.");
});
