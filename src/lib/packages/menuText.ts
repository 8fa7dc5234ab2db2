const LINE_BREAK = /[\r\n\u2028\u2029]/;
const BULLET = /^(?:[•·▪◦]\s*|[-–—*](?:\s+|$))/;
const LIST_NUMBER = /^\d+(?:\)|[.-](?!\d))\s*/;

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/** Splits typed or pasted `text` into menu items, without empty lines and list markers. */
export function parseMenuItems(text: string): string[] {
  const lines = removePrefixes(text.split(LINE_BREAK), BULLET);
  // A lone "1. sınıf bonfile" starts with an ordinal, not with a list number.
  const isNumberedList = lines.length > 1 && lines.every((line) => LIST_NUMBER.test(line));
  return isNumberedList ? removePrefixes(lines, LIST_NUMBER) : lines;
}

function removePrefixes(lines: string[], prefix: RegExp): string[] {
  return lines.map((line) => line.trim().replace(prefix, "")).filter((line) => line !== "");
}
