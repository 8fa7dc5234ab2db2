import { BOOKING_ID, buildPayment, buildTables } from "@test/records";

import { listBookingPayments, sumDeposits } from "./payments";

it("lists a booking's payments from the earliest", () => {
  const later = buildPayment({ paidAt: "2027-06-05" });
  const earlier = buildPayment({ paidAt: "2027-06-01" });
  const { payments } = buildTables({ payments: [later, earlier] });

  expect(listBookingPayments(payments, BOOKING_ID)).toEqual([earlier, later]);
});

it.each([
  ["an instalment", { kind: "instalment" }],
  ["a refund", { kind: "refund" }],
  ["a voided deposit", { voidedAt: "2027-06-06T09:00:00Z" }],
  ["another booking's deposit", { bookingId: "other" }],
] as const)("leaves %s out of the deposits", (_, fields) => {
  const deposit = buildPayment({ kind: "deposit", amount: 30_000_00 });
  const { payments } = buildTables({ payments: [deposit, buildPayment(fields)] });

  expect(sumDeposits(payments, BOOKING_ID)).toBe(30_000_00);
});
