import { act, screen } from "@testing-library/react-native";

import { buildPaymentChange } from "@/lib/money/changes";
import { createFakeServices } from "@test/createFakeServices";
import { fillField, pickDate, pressButton, pressControl } from "@test/interactions";
import { buildPricedRecords, type PricedRecordOverrides } from "@test/moneyRecords";
import { BOOKING_ID, buildPayment, buildPendingChange, TODAY } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { PaymentFormSheet } from "./PaymentFormSheet";

function renderSheet({ isRefund, ...overrides }: PricedRecordOverrides & { isRefund?: true } = {}) {
  return renderScreen(PaymentFormSheet, {
    params: { bookingId: BOOKING_ID, isRefund },
    records: buildPricedRecords(overrides),
  });
}

describe("a payment", () => {
  it("is queued as today's cash instalment by default", async () => {
    const { getQueue } = await renderSheet();
    await fillField("Amount", "20000");

    await pressButton("Save payment");

    expect(getQueue().map((change) => change.payload)).toEqual([
      {
        bookingId: BOOKING_ID,
        amount: 20_000_00,
        paidAt: TODAY,
        kind: "instalment",
        method: "cash",
      },
    ]);
  });

  it("closes the sheet once it is saved", async () => {
    const { isClosed } = await renderSheet();

    await fillField("Amount", "20000");
    await pressButton("Save payment");

    expect(isClosed()).toBe(true);
  });

  it("counts once in the balance when it is stored before the sheet has closed", async () => {
    const payment = buildPayment({ amount: 25_000_00 });
    const services = createFakeServices();
    services.device.generateId = jest.fn().mockReturnValue(payment.id);
    const { syncEngine } = await renderScreen(PaymentFormSheet, {
      params: { bookingId: BOOKING_ID },
      records: buildPricedRecords(),
      services,
    });
    await fillField("Amount", "25000");

    await act(() =>
      syncEngine.enqueueChanges([buildPaymentChange(payment.id, { ...payment, method: "cash" })]),
    );

    expect(screen.getByText("₺55,000")).toBeOnTheScreen();
    expect(screen.getByText("₺45,000")).toBeOnTheScreen();
  });

  it("becomes the final payment with the full balance", async () => {
    const { getQueue } = await renderSheet();
    await pressButton("Full balance");

    await pressButton("Save payment");

    expect(getQueue()).toMatchObject([{ payload: { amount: 70_000_00, kind: "final" } }]);
  });

  it("keeps a chosen kind when the amount changes", async () => {
    await renderSheet();
    await pressControl("radio", "Deposit");

    await pressButton("Full balance");

    expect(screen.getByRole("radio", { name: "Deposit" })).toBeChecked();
  });

  it("is queued with the chosen method and dates", async () => {
    const { getQueue } = await renderSheet();
    await fillField("Amount", "20000");
    await pressControl("radio", "Transfer");
    await pickDate("Paid on", "2027-06-07");
    await pickDate("Next payment due", "2027-06-15");

    await pressButton("Save payment");

    expect(getQueue()).toMatchObject([
      { entity: "payments", payload: { method: "transfer", paidAt: "2027-06-07" } },
      { entity: "bookingMoney", payload: { nextDueDate: "2027-06-15" } },
    ]);
  });

  it("shows the balance that it leaves", async () => {
    await renderSheet();

    await fillField("Amount", "20000");

    expect(screen.getByLabelText("Balance after this payment: ₺50,000")).toBeOnTheScreen();
  });

  it.each([
    ["80000", "That is ₺10,000 more than the balance."],
    ["70000.01", "That is ₺0.01 more than the balance."],
    ["0", "Enter an amount above zero."],
    ["", "Enter an amount above zero."],
    ["500 €", "Enter an amount in lira, such as 12,500 or 12,500.75."],
  ])("of %j is refused", async (text, expectedMessage) => {
    const { getQueue } = await renderSheet();
    await fillField("Amount", text);

    await pressButton("Save payment");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getQueue()).toEqual([]);
  });

  it("cannot be dated after today", async () => {
    await renderSheet();
    await fillField("Amount", "20000");

    await pickDate("Paid on", "2027-06-09");

    expect(screen.getByRole("alert")).toHaveTextContent("That date is in the future.");
  });

  it("needs a price first", async () => {
    const { getOpenedRoute } = await renderSheet({ money: { totalAmount: null }, payments: [] });

    await pressButton("Set price");

    expect(getOpenedRoute()).toMatchObject({ name: "BookingPrice" });
  });
});

describe("a refund", () => {
  it("cannot exceed the paid amount", async () => {
    await renderSheet({ isRefund: true });

    await fillField("Amount", "30001");

    expect(screen.getByRole("alert")).toHaveTextContent("That is ₺1 more than has been paid.");
  });

  it("can return everything that was paid", async () => {
    const { getQueue } = await renderSheet({ isRefund: true });
    await pressButton("Full refund");

    await pressButton("Save refund");

    expect(getQueue()).toMatchObject([{ payload: { amount: 30_000_00, kind: "refund" } }]);
  });

  it("settles the refund decision of a cancelled booking", async () => {
    const { getQueue } = await renderSheet({ isRefund: true, booking: { status: "cancelled" } });
    await fillField("Amount", "10000");

    await pressButton("Save refund");

    expect(getQueue().at(-1)?.payload).toEqual({ isRefundDecided: true });
  });
});

describe("a correction", () => {
  function renderCorrection() {
    const rejectedChange = buildPendingChange(
      buildPaymentChange("rejected-payment", {
        bookingId: BOOKING_ID,
        amount: 80_000_00,
        paidAt: "2027-06-07",
        kind: "final",
        method: "card",
      }),
      {
        status: "rejected",
        lastError: {
          status: 422,
          code: "overpayment",
          fieldErrors: { amount: { code: "exceeds_balance", limit: 70_000_00 } },
        },
      },
    );
    return renderScreen(PaymentFormSheet, {
      params: { bookingId: BOOKING_ID, rejectedChangeId: rejectedChange.id },
      records: buildPricedRecords(),
      queue: [rejectedChange],
    });
  }

  it("explains the rejection", async () => {
    await renderCorrection();

    expect(screen.getByText("The payment is more than the balance.")).toBeOnTheScreen();
    expect(screen.getByText("The balance is only ₺70,000.")).toBeOnTheScreen();
  });

  it("replaces the rejected payment and keeps its other values", async () => {
    const { getQueue } = await renderCorrection();
    await fillField("Amount", "70000");

    await pressButton("Save payment");

    expect(getQueue()).toMatchObject([
      { status: "pending", payload: { amount: 70_000_00, method: "card", paidAt: "2027-06-07" } },
    ]);
  });
});
