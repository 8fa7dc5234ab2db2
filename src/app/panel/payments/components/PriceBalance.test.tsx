import { screen } from "@testing-library/react-native";

import { BOOKING_ID, buildBookingMoney, buildPayment } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import type { PriceInput } from "../priceForm";

import { PriceBalance } from "./PriceBalance";

const deposit = buildPayment({ amount: 30_000_00 });
const value: PriceInput = {
  totalAmount: "100,000",
  isTotalAutomatic: false,
  depositAmount: "30,000",
  depositId: deposit.id,
  depositMethod: "cash",
  nextDueDate: null,
};

it.each([
  ["before it is saved", {}],
  ["after it is saved", { bookingMoney: [buildBookingMoney()], payments: [deposit] }],
])("subtracts the typed deposit once %s", async (_description, records) => {
  await renderScreen(() => <PriceBalance bookingId={BOOKING_ID} value={value} />, { records });

  expect(screen.getByLabelText("Balance: ₺70,000")).toBeOnTheScreen();
});
