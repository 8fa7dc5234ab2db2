import { sanitizeFileName } from "./fileNames";

it.each([
  ["keeps Turkish letters", "Sözleşme İlknur Işık.pdf", "Sözleşme İlknur Işık.pdf"],
  ["adds a missing extension", "Makbuz 03.07.2027", "Makbuz 03.07.2027.pdf"],
  ["replaces path separators", "Ayşe / Murat\\Kaya.pdf", "Ayşe Murat Kaya.pdf"],
  ["replaces reserved characters", 'Menü: "Altın" #1 %10?.pdf', "Menü Altın 1 10.pdf"],
  ["replaces characters that java.net.URI rejects", "Menü [2027] {A}^.pdf", "Menü 2027 A.pdf"],
  ["replaces control characters", "Altın\nMenü\u0000.pdf", "Altın Menü.pdf"],
  ["removes leading dots", "../../teklif.pdf", "teklif.pdf"],
  ["uses the app's name when nothing remains", "???.pdf", "Telli.pdf"],
])("%s", (_description, fileName, expected) => {
  expect(sanitizeFileName(fileName, ".pdf")).toBe(expected);
});

it("truncates a long name to 60 code points without splitting a surrogate pair", () => {
  expect(sanitizeFileName(`a${"💍".repeat(120)}`, ".pdf")).toBe(`a${"💍".repeat(59)}.pdf`);
});
