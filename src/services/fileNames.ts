// File systems allow 255 bytes, and a code point takes at most 4 in UTF-8.
const MAX_STEM_CODE_POINTS = 60;
const DEFAULT_STEM = "Telli";
// Control characters, and those reserved in paths, in URIs and on the recipient's Windows computer.
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|%#[\]{}^`\s]+/g;

/** Returns a portable name that ends in `extension`. `fileName` may contain users' text. */
export function sanitizeFileName(fileName: string, extension: string): string {
  const stem = fileName.endsWith(extension) ? fileName.slice(0, -extension.length) : fileName;
  const safeStem = stem.replace(UNSAFE_CHARACTERS, " ").replace(/^[. ]+/, "");
  const truncatedStem = Array.from(safeStem).slice(0, MAX_STEM_CODE_POINTS).join("").trimEnd();
  return (truncatedStem || DEFAULT_STEM) + extension;
}
