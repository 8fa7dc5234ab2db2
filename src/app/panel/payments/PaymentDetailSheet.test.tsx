import { screen } from "@testing-library/react-native";

import { buildPaymentChange } from "@/lib/money/changes";
import { pressButton } from "@test/interactions";
import { buildPricedRecords, PAYMENT_ID } from "@test/moneyRecords";
import { BOOKING_ID, buildBusiness, buildPendingChange, TODAY } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { PaymentDetailSheet } from "./PaymentDetailSheet";

const params = { paymentId: PAYMENT_ID };

it("offers the receipt of a synced payment", async () => {
  await renderScreen(PaymentDetailSheet, { params, records: buildPricedRecords() });

  await pressButton("Share receipt");

  expect(screen.getByRole("heading", { name: "Receipt" })).toBeOnTheScreen();
});

it("offers no receipt before the payment has synced", async () => {
  const change = buildPaymentChange(PAYMENT_ID, {
    bookingId: BOOKING_ID,
    amount: 30_000_00,
    paidAt: TODAY,
    kind: "deposit",
    method: "cash",
  });

  await renderScreen(PaymentDetailSheet, {
    params,
    records: buildPricedRecords({ payments: [] }),
    queue: [buildPendingChange(change)],
  });

  expect(screen.getByText("The receipt will be ready once this has synced.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Share receipt" })).toBeNull();
});

it("leads to the void form", async () => {
  const records = buildPricedRecords();
  const { getOpenedRoute } = await renderScreen(PaymentDetailSheet, { params, records });

  await pressButton("Void");

  expect(getOpenedRoute()).toMatchObject({ name: "VoidPayment", params });
});

it("shows why a payment was voided", async () => {
  const payment = { id: PAYMENT_ID, voidedAt: "2027-06-06T09:00:00Z", voidReason: "Entered twice" };
  const records = buildPricedRecords({ payments: [payment] });

  await renderScreen(PaymentDetailSheet, { params, records });

  expect(screen.getByText("Entered twice")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Void" })).toBeNull();
});

it("offers no void while the business is read-only", async () => {
  const records = { ...buildPricedRecords(), businesses: [buildBusiness({ status: "expired" })] };

  await renderScreen(PaymentDetailSheet, { params, records });

  expect(screen.getByRole("button", { name: "Share receipt" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Void" })).toBeNull();
});
