import type { documents as english } from "../en/documents";

export const documents: typeof english = {
  contract: "Sözleşme",
  receipt: "Makbuz",
  sharePdf: { tr: "Türkçe PDF", en: "İngilizce PDF" },
  unsentChanges: "Bu rezervasyonda gönderilmemiş değişiklikler var. Bağlanıp tekrar deneyin.",
  terms: {
    title: "Sözleşme şartları",
    hintTitle: "Her sözleşmeye basılır",
    hint: "Organizasyon ve ödeme bilgilerinden sonra, imzaların üstünde yer alır. Telli kendiliğinden madde eklemez.",
    label: "Şartlarınız",
    placeholder: "Şartlarınızı yazın veya yapıştırın",
    save: "Şartları kaydet",
    saved: "Şartlar kaydedildi",
  },
};
