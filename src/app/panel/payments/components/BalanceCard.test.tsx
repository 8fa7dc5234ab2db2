import { screen } from "@testing-library/react-native";

import type { RecordLists } from "@/lib/sync/tables";
import { pressButton } from "@test/interactions";
import { buildPricedRecords, PAYMENT_ID, type PricedRecordOverrides } from "@test/moneyRecords";
import { buildBooking, buildBusiness, buildMember, TODAY } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BalanceCard } from "./BalanceCard";

const CANCELLED = { booking: { status: "cancelled" } } as const;

function renderCard(overrides: PricedRecordOverrides = {}, otherRecords: RecordLists = {}) {
  const booking = buildBooking(overrides.booking);
  return renderScreen(() => <BalanceCard booking={booking} />, {
    records: { ...buildPricedRecords(overrides), ...otherRecords },
  });
}

it("shows the balance and the paid share", async () => {
  await renderCard();

  expect(screen.getByText("₺70,000")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 30 });
});

it.each([
  ["Due 15 Jun", { nextDueDate: "2027-06-15" }],
  ["Due 15 Jan 2028", { nextDueDate: "2028-01-15" }],
  ["Due today", { nextDueDate: TODAY }],
  ["1 day late", { nextDueDate: "2027-06-07" }],
  ["Due on event day", { nextDueDate: null }],
  ["Paid in full", { nextDueDate: "2027-06-07", totalAmount: 30_000_00 }],
  ["No price yet", { totalAmount: null }],
])("shows %j for %j", async (expectedText, money) => {
  await renderCard({ money });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["5 Jun 2027 · Voided", { voidedAt: "2027-06-06T09:00:00Z" }],
  ["−₺5,000", { kind: "refund", amount: 5_000_00 }],
  ["Paid earlier", { isOpening: true, method: null }],
] as const)("marks a payment with %j", async (expectedText, payment) => {
  await renderCard({ payments: [{}, payment] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("opens a payment's detail", async () => {
  const { getOpenedRoute } = await renderCard();

  await pressButton(/Deposit/);

  expect(getOpenedRoute()).toMatchObject({
    name: "PaymentDetail",
    params: { paymentId: PAYMENT_ID },
  });
});

it("shows staff no amount", async () => {
  await renderCard({}, { members: [buildMember({ role: "staff" })] });

  expect(screen.queryByText(/₺/)).toBeNull();
});

it("offers no change while the business is read-only", async () => {
  await renderCard({}, { businesses: [buildBusiness({ status: "expired" })] });

  expect(screen.queryByRole("button", { name: /Edit price|Record refund/ })).toBeNull();
});

describe("on a cancelled booking", () => {
  it("asks about the money held instead of showing a balance", async () => {
    await renderCard(CANCELLED);

    expect(screen.getByText("Refund or keep?")).toBeOnTheScreen();
    expect(screen.queryByText("₺70,000")).toBeNull();
  });

  it("records the decision to keep the money", async () => {
    const { getQueue } = await renderCard(CANCELLED);
    await pressButton("Keep it");

    await pressButton("Keep the money");

    expect(getQueue().map((change) => change.payload)).toEqual([{ isRefundDecided: true }]);
  });

  it("leads to the refund form", async () => {
    const { getOpenedRoute } = await renderCard(CANCELLED);

    await pressButton("Refund");

    expect(getOpenedRoute()).toMatchObject({ name: "PaymentForm", params: { isRefund: true } });
  });
});
