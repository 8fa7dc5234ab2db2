import type { Language } from "./api/types";

/** `textTransform` and `toUpperCase` turn the Turkish i into I instead of İ. */
export function convertToUpperCase(text: string, language: Language): string {
  return (language === "tr" ? text.replaceAll("i", "İ") : text).toUpperCase();
}

/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([firstLetter = ""]) => firstLetter);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return convertToUpperCase(initials.join(""), "tr");
}

/** Joins the parts of a detail line, such as "Wedding · Evening", leaving out absent ones. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Puts a no-break space before each "·", so that no wrapped line of `text` starts with one. */
export function preventLeadingSeparators(text: string): string {
  return text.replaceAll(" · ", "\u00A0· ");
}
