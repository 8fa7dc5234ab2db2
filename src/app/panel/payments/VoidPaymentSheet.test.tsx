import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/interactions";
import { buildPricedRecords, PAYMENT_ID, type PricedRecordOverrides } from "@test/moneyRecords";
import { renderScreen } from "@test/renderScreen";

import { VoidPaymentSheet } from "./VoidPaymentSheet";

function renderSheet(overrides?: PricedRecordOverrides) {
  return renderScreen(VoidPaymentSheet, {
    params: { paymentId: PAYMENT_ID },
    records: buildPricedRecords(overrides),
  });
}

it("queues the void with its reason", async () => {
  const { getQueue } = await renderSheet();
  await fillField("Reason", " Entered twice ");

  await pressButton("Void entry");

  expect(getQueue()).toMatchObject([
    { entity: "payments", recordId: PAYMENT_ID, payload: { reason: "Entered twice" } },
  ]);
});

it("requires a reason", async () => {
  await renderSheet();

  await pressButton("Void entry");

  expect(screen.getByRole("alert")).toHaveTextContent("Please fill this in.");
});

it("refuses to void a payment that was partly refunded", async () => {
  await renderSheet({ payments: [{ id: PAYMENT_ID }, { kind: "refund", amount: 10_000_00 }] });

  expect(screen.getByText(/Void the refund first/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Void entry" })).toBeNull();
});

it("explains that a discarded payment is gone", async () => {
  await renderSheet({ payments: [] });

  expect(screen.getByText("This record no longer exists.")).toBeOnTheScreen();
});
