import { buildPricedRecords } from "@test/moneyRecords";
import { buildBooking, buildPayment, buildTables, NOW, TODAY } from "@test/records";

import { listDues } from "./dues";
import {
  listUndecidedRefunds,
  listUnpricedBookings,
  sumByEventMonth,
  sumDuesByPeriod,
  sumReceivedByMethod,
} from "./overview";

describe("sumReceivedByMethod", () => {
  it("subtracts a refund from its own method", () => {
    const { payments } = buildTables({
      payments: [
        buildPayment({ method: "cash", amount: 500 }),
        buildPayment({ method: "card", amount: 300 }),
        buildPayment({ method: "card", amount: 100, kind: "refund" }),
      ],
    });

    expect(sumReceivedByMethod(payments, "2027-06")).toEqual({ cash: 500, card: 200, transfer: 0 });
  });

  it.each([
    ["a voided payment", { voidedAt: "2027-06-06T09:00:00Z" }],
    ["an opening payment", { isOpening: true, method: null }],
    ["last month's payment", { paidAt: "2027-05-31" }],
    ["last June's payment", { paidAt: "2026-06-05" }],
  ])("leaves out %s", (_, fields) => {
    const { payments } = buildTables({ payments: [buildPayment(fields)] });

    expect(sumReceivedByMethod(payments, "2027-06")).toEqual({ cash: 0, card: 0, transfer: 0 });
  });
});

it.each([
  ["2027-06-07", "overdue"],
  [TODAY, "thisMonth"],
  ["2027-06-30", "thisMonth"],
  ["2027-07-01", "later"],
])("sums a balance due on %s as %s", (nextDueDate, expectedPeriod) => {
  const dues = listDues(buildTables(buildPricedRecords({ money: { nextDueDate } })), NOW);

  expect(sumDuesByPeriod(dues, TODAY)).toMatchObject({ [expectedPeriod]: 70_000_00 });
});

describe("sumByEventMonth", () => {
  it("counts a payment in the month of its event", () => {
    const tables = buildTables(buildPricedRecords({ booking: { date: "2027-09-04" } }));

    expect([...sumByEventMonth(tables, NOW)]).toEqual([
      ["2027-09", { paidAmount: 30_000_00, balance: 70_000_00 }],
    ]);
  });

  it("leaves out a cancelled booking", () => {
    const tables = buildTables(buildPricedRecords({ booking: { status: "cancelled" } }));

    expect(sumByEventMonth(tables, NOW).size).toBe(0);
  });
});

describe("listUnpricedBookings", () => {
  it("lists upcoming bookings before past ones", () => {
    const dates = ["2027-05-01", "2027-07-01", "2027-06-01", TODAY];
    const tables = buildTables({ bookings: dates.map((date) => buildBooking({ id: date, date })) });

    const listedDates = listUnpricedBookings(tables, NOW, TODAY).map(({ date }) => date);

    expect(listedDates).toEqual([TODAY, "2027-07-01", "2027-06-01", "2027-05-01"]);
  });

  it("leaves out a cancelled booking", () => {
    const tables = buildTables({ bookings: [buildBooking({ status: "cancelled" })] });

    expect(listUnpricedBookings(tables, NOW, TODAY)).toEqual([]);
  });

  it("treats a total of zero as a price", () => {
    const tables = buildTables(buildPricedRecords({ money: { totalAmount: 0 }, payments: [] }));

    expect(listUnpricedBookings(tables, NOW, TODAY)).toEqual([]);
  });
});

it.each([
  [1, "a cancelled booking", { booking: { status: "cancelled" } }],
  [1, "an expired option", { booking: { status: "option", optionExpiresAt: "2027-06-07T20:59Z" } }],
  [0, "a kept deposit", { booking: { status: "cancelled" }, money: { isRefundDecided: true } }],
  [0, "an unpaid cancellation", { booking: { status: "cancelled" }, payments: [] }],
  [0, "an active booking", {}],
] as const)("lists %i undecided refunds for %s", (expectedCount, _, overrides) => {
  const tables = buildTables(buildPricedRecords(overrides));

  expect(listUndecidedRefunds(tables, NOW)).toHaveLength(expectedCount);
});
