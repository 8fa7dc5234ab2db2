import { convertToUpperCase, getInitials, preventLeadingSeparators } from "./text";

it.each([
  ["tr", "KİŞİ BAŞI"],
  ["en", "KIŞI BAŞI"],
] as const)("capitalizes by the rules of %s", (language, expectedText) => {
  expect(convertToUpperCase("kişi başı", language)).toBe(expectedText);
});

it.each([
  ["ilknur ışık", "İI"],
  [" Ayşe Nur  Çelik ", "AÇ"],
  ["Murat", "M"],
  ["", ""],
])("abbreviates %p as %p", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it("allows a line break only after a separator", () => {
  expect(preventLeadingSeparators("Düğün · Akşam · Kristal")).toBe(
    "Düğün\u00A0· Akşam\u00A0· Kristal",
  );
});
