import fc from "fast-check";

import { KURUS_PER_LIRA, MAX_AMOUNT } from "@/constants/limits";
import type { Language } from "@/lib/api/types";

import { formatEditedText, getCaretIndex, isFieldText } from "./amountEditing";
import { formatAmountText } from "./amountText";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const languages = fc.constantFrom<Language>("en", "tr");
const wholeAmounts = fc.nat(MAX_AMOUNT / KURUS_PER_LIRA).map((lira) => lira * KURUS_PER_LIRA);
const amounts = fc.oneof(wholeAmounts, fc.integer({ min: 0, max: MAX_AMOUNT }));

function typeKeys(keys: string, language: Language) {
  let text = "";
  let typedText = "";
  for (const key of keys) {
    typedText += key;
    text = formatEditedText({ oldText: text, newText: text + key, typedText }, language);
  }
  return text;
}

function getDigits(text: string) {
  return text.replace(/\D/g, "");
}

describe("typing", () => {
  it.each([
    ["150000", "en", "150,000"],
    ["150000", "tr", "150.000"],
    ["12500.75", "tr", "12.500,75"],
    ["12500,75", "en", "12,500.75"],
    ["1.250.000", "tr", "1.250.000"],
    ["12500,", "tr", "12.500,"],
    [",5", "tr", "0,5"],
    ["007", "en", "7"],
  ] as const)("shows the keys %j in %s as %j", (keys, language, expectedText) => {
    expect(typeKeys(keys, language)).toBe(expectedText);
  });

  it.each(["1.2.3", "-500", "500€"])("leaves the invalid %j as typed", (keys) => {
    expect(typeKeys(keys, "en")).toBe(keys);
  });

  it("reads an amount typed with the separators of either language", () => {
    fc.assert(
      fc.property(amounts, languages, languages, (amount, keyLanguage, language) => {
        const text = typeKeys(formatAmountText(amount, keyLanguage), language);
        expect(text).toBe(formatAmountText(amount, language));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([".", ","])("reads an amount typed on a keypad that has only %j", (separator) => {
    fc.assert(
      fc.property(amounts, languages, (amount, language) => {
        const expectedText = formatAmountText(amount, language);
        expect(typeKeys(expectedText.replace(/\D/g, separator), language)).toBe(expectedText);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("editing", () => {
  // "|" marks the caret.
  it.each([
    ["backspace at the end", "150,000|", "150,00", "15,000|"],
    ["backspace in the fraction", "1,500.75|", "1,500.7", "1,500.7|"],
    ["backspace over the decimal separator", "1,500.|", "1,500", "1,500|"],
    ["backspace over a group separator", "150,|000", "150000", "150|,000"],
    ["backspace in a run of zeros", "10|0,000", "10,000", "1|0,000"],
    ["backspace over the first digit", "1|00,000", "00,000", "|00,000"],
    ["a new first digit", "|00,000", "200,000", "2|00,000"],
    ["a digit in the middle", "15|0,000", "1570,000", "1,57|0,000"],
    ["a zero before other zeros", "1|00,000", "1000,000", "1,0|00,000"],
    ["a separator before the last two digits", "150,0|00", "150,0,00", "1,500.|00"],
    ["a third digit inside the fraction", "1,500.|75", "1,500.175", "1,500.1|75"],
    ["a digit over a selection", "150,000|", "7", "7|"],
  ])("handles %s", (_, oldState, newText, expectedState) => {
    const oldText = oldState.replace("|", "");
    const oldCaretIndex = oldState.indexOf("|");

    const text = formatEditedText({ oldText, newText }, "en");
    const index = getCaretIndex({ oldText, oldCaretIndex, newText, formattedText: text }, "en");

    expect(`${text.slice(0, index)}|${text.slice(index)}`).toBe(expectedState);
  });

  it("regroups the remaining digits after any deletion", () => {
    fc.assert(
      fc.property(wholeAmounts, languages, fc.nat(12), (amount, language, index) => {
        const oldText = formatAmountText(amount, language);
        const newText = oldText.slice(0, index) + oldText.slice(index + 1);

        const text = formatEditedText({ oldText, newText }, language);

        expect(getDigits(text)).toBe(getDigits(newText));
        expect(isFieldText(text, language)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("pasting", () => {
  it.each(["150000", "150.000", "150,000", "150.000 TL", "₺150.000"])("reads %j", (pastedText) => {
    expect(formatEditedText({ oldText: "", newText: pastedText }, "tr")).toBe("150.000");
  });

  it.each(["1.2.3", "-500", "500 €"])("leaves the invalid %j as pasted", (pastedText) => {
    expect(formatEditedText({ oldText: "500", newText: pastedText }, "tr")).toBe(pastedText);
  });

  it("replaces any amount with one pasted in either spelling", () => {
    fc.assert(
      fc.property(amounts, amounts, languages, (oldAmount, amount, pastedLanguage) => {
        const oldText = formatAmountText(oldAmount, "tr");
        const newText = formatAmountText(amount, pastedLanguage);
        const text = formatEditedText({ oldText, newText }, "tr");
        expect(text).toBe(formatAmountText(amount, "tr"));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
