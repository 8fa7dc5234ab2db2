import { BOOKING_ID, buildBookingMoney, buildPayment, buildTables } from "@test/records";

import { getMoneySummary } from "./summary";

const bookingMoney = [buildBookingMoney({ totalAmount: 100_000_00 })];
const deposit = buildPayment({ kind: "deposit", amount: 30_000_00 });

it("has no balance without a price", () => {
  expect(getMoneySummary(buildTables(), BOOKING_ID)).toMatchObject({
    totalAmount: null,
    balance: null,
    paidAmount: 0,
  });
});

it.each([
  ["adds an instalment", { kind: "instalment" }, 40_000_00],
  ["subtracts a refund", { kind: "refund" }, 20_000_00],
  ["ignores a voided payment", { voidedAt: "2027-06-06T09:00:00Z" }, 30_000_00],
  ["ignores a voided refund", { kind: "refund", voidedAt: "2027-06-06T09:00:00Z" }, 30_000_00],
  ["ignores another booking's payment", { bookingId: "other" }, 30_000_00],
] as const)("%s", (_, fields, expectedPaidAmount) => {
  const payments = [deposit, buildPayment({ amount: 10_000_00, ...fields })];

  const summary = getMoneySummary(buildTables({ bookingMoney, payments }), BOOKING_ID);

  expect(summary).toMatchObject({
    paidAmount: expectedPaidAmount,
    balance: 100_000_00 - expectedPaidAmount,
  });
});
