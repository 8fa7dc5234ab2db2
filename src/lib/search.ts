/** Turkish-aware matching and sorting. `Intl.Collator` is too slow on Hermes for long lists. */

const NON_ASCII_CHARACTER = /[^ -~]/g;
const COMBINING_MARK = /[\u0300-\u036f]/g;
const DIGIT_SEPARATOR = /(\d)[\s()./-]+(?=\d)/g;
const TERM_SEPARATOR = /[\s()+.,'’/-]+/;
const TRUNK_PREFIX = /^0(?=\d{4})/;

/** The dotless i has no decomposition, and the other letters are too frequent for `normalize`. */
const BASE_LETTERS: Partial<Record<string, string>> = {
  ç: "c",
  ğ: "g",
  ı: "i",
  ö: "o",
  ş: "s",
  ü: "u",
  Ç: "c",
  Ğ: "g",
  İ: "i",
  Ö: "o",
  Ş: "s",
  Ü: "u",
};

/** "~" follows "z", so "c~" sorts after every word that continues "c" and before "d". */
const LETTER_SORT_KEYS: Partial<Record<string, string>> = {
  ç: "c~",
  ğ: "g~",
  ı: "h~",
  ö: "o~",
  ş: "s~",
  ü: "u~",
  Ç: "c~",
  Ğ: "g~",
  I: "h~",
  Ö: "o~",
  Ş: "s~",
  Ü: "u~",
};

function removeDiacritics(character: string): string {
  return BASE_LETTERS[character] ?? character.normalize("NFD").replace(COMBINING_MARK, "");
}

/** Removes case, diacritics and the separators between digits. Cache the result per record. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(NON_ASCII_CHARACTER, removeDiacritics)
    .replace(DIGIT_SEPARATOR, "$1")
    .toLowerCase();
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(TERM_SEPARATOR)
    .filter((term) => term !== "")
    .map((term) => term.replace(TRUNK_PREFIX, ""));
}

/** `searchText` must be normalized. It matches if it contains every term, in any order. */
export function hasAllTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}

/** Builds a key that orders `text` by the Turkish alphabet when compared with `<`. */
export function buildSortKey(text: string): string {
  return text
    .replace(/I|[^ -~]/g, (letter) => LETTER_SORT_KEYS[letter] ?? removeDiacritics(letter))
    .toLowerCase();
}

/** Orders sort keys, dates and instants. */
export function compareKeys(first: string, second: string): number {
  if (first < second) return -1;
  return first === second ? 0 : 1;
}
