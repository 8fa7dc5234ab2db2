import fc from "fast-check";

import { MAX_AMOUNT } from "@/constants/limits";

import { formatAmountText, parseAmount } from "./amountText";

it.each([
  ["150000", 150_000_00],
  ["150.000", 150_000_00],
  ["150,000", 150_000_00],
  ["150.000 TL", 150_000_00],
  ["150.000\u00a0tl.", 150_000_00],
  ["150.000,- TL", 150_000_00],
  ["₺150.000", 150_000_00],
  [" TRY 150 000 ", 150_000_00],
  ["150.000 LİRA", 150_000_00],
  ["1.250.000", 1_250_000_00],
  ["12.500,75", 12_500_75],
  ["12,500.75", 12_500_75],
  ["12500,5", 12_500_50],
  ["12,500.", 12_500_00],
  ["0,07", 7],
  ["19.99", 19_99],
])("reads %j as %i kuruş", (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

it.each([
  "",
  "TL",
  "1.2.3",
  "-500",
  "500 €",
  "$500",
  "1e5",
  "0.500",
  "1.500.00",
  "1.500,000",
  "1500.000",
  "150 bin",
])("refuses %j", (text) => {
  expect(parseAmount(text)).toBeNull();
});

it.each(["en", "tr"] as const)("reads back every amount that it formats in %s", (language) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (amount) => {
      expect(parseAmount(formatAmountText(amount, language))).toBe(amount);
    }),
    { seed: 1 },
  );
});
