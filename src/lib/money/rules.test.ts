import { buildPayment } from "@test/records";

import { findVoidRefusal, suggestPaymentKind } from "./rules";

it.each([
  { amount: 30, paidAmount: 0, balance: 100, expectedKind: "deposit" },
  { amount: 30, paidAmount: 30, balance: 70, expectedKind: "instalment" },
  { amount: 70, paidAmount: 30, balance: 70, expectedKind: "final" },
  { amount: 100, paidAmount: 0, balance: 100, expectedKind: "final" },
])(
  "suggests $expectedKind for $amount of a balance of $balance",
  ({ amount, expectedKind, ...summary }) => {
    expect(suggestPaymentKind(amount, summary)).toBe(expectedKind);
  },
);

it.each([
  [{ kind: "deposit", amount: 30 }, null],
  [{ kind: "deposit", amount: 31 }, "belowZero"],
  [{ kind: "refund", amount: 70 }, null],
  [{ kind: "refund", amount: 71 }, "aboveTotal"],
  [{ amount: 1, voidedAt: "2027-06-06T09:00:00Z" }, "alreadyVoided"],
] as const)("with 30 of 100 paid, the refusal to void %j is %s", (fields, expectedRefusal) => {
  const refusal = findVoidRefusal(buildPayment(fields), { paidAmount: 30, balance: 70 });

  expect(refusal).toBe(expectedRefusal);
});
