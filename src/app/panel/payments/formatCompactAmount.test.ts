import { formatCompactAmount } from "./formatCompactAmount";

it.each([
  [950_00, "en", "950"],
  [850_400_00, "en", "850K"],
  [999_600_00, "en", "1.0M"],
  [1_640_000_00, "en", "1.6M"],
  [1_640_000_00, "tr", "1,6Mn"],
  [98_765_432_00, "en", "99M"],
] as const)("abbreviates %i kuruş in %s as %s", (amount, language, expectedText) => {
  expect(formatCompactAmount(amount, language)).toBe(expectedText);
});
