import { screen } from "@testing-library/react-native";

import { buildPricedRecords, type PricedRecordOverrides } from "@test/moneyRecords";
import { buildBooking, buildMember } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BookingAmounts } from "./BookingAmounts";

it.each<[string, PricedRecordOverrides]>([
  ["Balance ₺70,000", {}],
  ["Nothing due", { money: { totalAmount: 30_000_00 } }],
  ["No price yet", { money: { totalAmount: null }, payments: [] }],
  ["₺30,000 still held", { booking: { status: "cancelled" } }],
  ["₺30,000 kept", { booking: { status: "cancelled" }, money: { isRefundDecided: true } }],
])("shows %j for %j", async (expectedText, overrides) => {
  await renderScreen(() => <BookingAmounts booking={buildBooking(overrides.booking)} />, {
    records: buildPricedRecords(overrides),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("does not tell staff that a price is missing", async () => {
  await renderScreen(() => <BookingAmounts booking={buildBooking()} />, {
    records: { members: [buildMember({ role: "staff" })] },
  });

  expect(screen.queryByText("No price yet")).toBeNull();
});
