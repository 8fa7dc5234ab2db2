/** A text input reports only its new text, so the user's edit is inferred from the difference. */

import { MAX_AMOUNT } from "@/constants/limits";
import type { Language } from "@/lib/api/types";
import { NUMBER_SEPARATORS } from "@/lib/formatting";

import { formatAmountText, parseAmount } from "./amountText";

const MAX_FRACTION_LENGTH = 2;
const FIELD_TEXT_PATTERNS = {
  en: /^(\d{1,3}(,\d{3})*(\.\d{0,2})?)?$/,
  tr: /^(\d{1,3}(\.\d{3})*(,\d{0,2})?)?$/,
};

interface TextEdit {
  prefix: string;
  insertion: string;
  suffix: string;
}

/** Splits `newText` into its unchanged ends and the text that was inserted between them. */
function findEdit(oldText: string, newText: string, maxPrefixLength = Infinity): TextEdit {
  const sharedLength = Math.min(oldText.length, newText.length);
  let start = 0;
  while (start < Math.min(sharedLength, maxPrefixLength) && oldText[start] === newText[start]) {
    start += 1;
  }
  let end = newText.length - (sharedLength - start);
  while (!oldText.endsWith(newText.slice(end))) end += 1;
  return {
    prefix: newText.slice(0, start),
    insertion: newText.slice(start, end),
    suffix: newText.slice(end),
  };
}

function applyKeystroke(
  { prefix, insertion, suffix }: TextEdit,
  typedText: string,
  language: Language,
): string {
  const { group, decimal } = NUMBER_SEPARATORS[language];
  // The keypad's separator follows the phone's region, not the app's language.
  const text = (prefix + insertion.replace(group, decimal) + suffix).replaceAll(group, "");
  const [liraDigits = "", fractionDigits, ...extraParts] = text.split(decimal);
  if (extraParts.length > 0) return prefix + insertion + suffix;

  function groupDigits(digits: string): string {
    // The zeros of 100,000 stay while its first digit is being replaced.
    const keptDigits = insertion === "" ? digits : digits.replace(/^0+(?=\d)/, "");
    return keptDigits.replace(/\B(?=(\d{3})+$)/g, group);
  }

  if (fractionDigits === undefined) return groupDigits(liraDigits);
  if (fractionDigits.length <= MAX_FRACTION_LENGTH) {
    return groupDigits(liraDigits || "0") + decimal + fractionDigits;
  }
  // A third digit completes a group in "12.500.755", but is a typing error in "12.500,755".
  return parseAmount(typedText) === null
    ? prefix + insertion + suffix
    : groupDigits(liraDigits + fractionDigits);
}

/** Whether `text` is spelled as the field itself spells a complete or partly typed amount. */
export function isFieldText(text: string, language: Language): boolean {
  return FIELD_TEXT_PATTERNS[language].test(text);
}

interface TextChange {
  oldText: string;
  newText: string;
  /** `newText` with the separators that the user typed, instead of the field's own. */
  typedText?: string;
}

/** Returns what the field shows after an edit. Text that is no amount is returned unchanged. */
export function formatEditedText(
  { oldText, newText, typedText = newText }: TextChange,
  language: Language,
): string {
  const edit = findEdit(oldText, newText);
  const isOldTextValid = isFieldText(oldText, language);
  const isDigitOrDeletion = /^\d?$/.test(edit.insertion);
  const isAddedSeparator = /^[.,]$/.test(edit.insertion) && newText.length > oldText.length;
  if (isOldTextValid && (isDigitOrDeletion || isAddedSeparator)) {
    return applyKeystroke(edit, typedText, language);
  }

  const amount = parseAmount(newText);
  if (amount !== null) return amount > MAX_AMOUNT ? newText : formatAmountText(amount, language);
  // Fast typing can deliver several digits in one edit.
  return isOldTextValid && /^\d+$/.test(edit.insertion)
    ? applyKeystroke(edit, typedText, language)
    : newText;
}

interface CaretContext {
  oldText: string;
  oldCaretIndex: number;
  newText: string;
  formattedText: string;
}

/** Returns the index in the formatted text that has the same digits after it as the edit has. */
export function getCaretIndex(
  { oldText, oldCaretIndex, newText, formattedText }: CaretContext,
  language: Language,
): number {
  const { group } = NUMBER_SEPARATORS[language];
  // Within a run of equal digits, only the old caret tells where the edit was.
  const deletedLength = Math.max(oldText.length - newText.length, 0);
  const { suffix } = findEdit(oldText, newText, oldCaretIndex - deletedLength);
  const countCharacters = (text: string): number => text.replaceAll(group, "").length;
  let index = 0;
  while (countCharacters(formattedText.slice(index)) > countCharacters(suffix)) index += 1;
  return index;
}
