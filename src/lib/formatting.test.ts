import { formatAmount, formatDate, formatInstant } from "./formatting";

it.each([
  [150_000_00, "en", "₺150,000"],
  [150_000_00, "tr", "₺150.000"],
  [12_500_05, "tr", "₺12.500,05"],
  [-1_000_50, "en", "−₺1,000.50"],
  [0, "en", "₺0"],
] as const)("formats %i kuruş in %s as %s", (amount, language, expectedText) => {
  expect(formatAmount(amount, language)).toBe(expectedText);
});

it.each([
  ["weekdayDate", "en", "Saturday, 12 June 2027"],
  ["weekdayDate", "tr", "12 Haziran 2027 Cumartesi"],
  ["shortWeekday", "tr", "Cmt"],
] as const)("formats a date in the style %s in %s", (style, language, expectedText) => {
  expect(formatDate("2027-06-12", style, language)).toBe(expectedText);
});

it("formats an instant in Istanbul's time", () => {
  expect(formatInstant("2027-07-02T21:30:00Z", "dayMonth", "en")).toBe("3 July, 00:30");
});
