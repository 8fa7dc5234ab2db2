import {
  buildSortKey,
  compareKeys,
  hasAllTerms,
  normalizeSearchText,
  parseSearchTerms,
} from "./search";

it.each([
  ["İlknur Işık", "ilknur isik"],
  ["İlknur Işık", "ILKNUR IŞIK"],
  ["İlknur Işık", "  ışık   ilk "],
  ["İlknur Işık".normalize("NFD"), "ilknur isik"],
  ["Cagri Ozturk", "Çağrı Öztürk"],
  ["Kâzım Şen", "kazim"],
  ["M. Ali Çelik", "m.ali"],
  ["Мария Иванова", "мария"],
])("%s matches the query %s", (text, query) => {
  expect(hasAllTerms(normalizeSearchText(text), parseSearchTerms(query))).toBe(true);
});

it("requires every term to match", () => {
  expect(hasAllTerms(normalizeSearchText("İlknur Işık"), parseSearchTerms("ilknur kaya"))).toBe(
    false,
  );
});

it.each([
  ["Cüneyt", "Çağla"],
  ["Çiğdem", "Defne"],
  ["Dogu", "Doğa"],
  ["Hüseyin", "Irmak"],
  ["Işıl", "İbrahim"],
  ["Ozan", "Ömer"],
  ["Suzan", "Şebnem"],
  ["Uzay", "Ülkü"],
  ["ali", "BURAK"],
  ["Ali Zengin", "Alican Ak"],
  ["Kâmil", "Kaya"],
])("sorts %s before %s", (first, second) => {
  expect(compareKeys(buildSortKey(first), buildSortKey(second))).toBe(-1);
});
