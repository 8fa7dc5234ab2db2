import type { trial as english } from "../en/trial";

export const trial: typeof english = {
  title: "Deneme süresi",
  daysLeft_one: "{{count}} gün kaldı",
  daysLeft_other: "{{count}} gün kaldı",
  ended: "Sona erdi",
  active: "Aktif",
  endsAt: "Bitiş: {{date}}",
  warningTitle_one: "Deneme sürenizin son günü",
  warningTitle_other: "Deneme {{count}} gün sonra bitiyor",
  warningMessage: "Devam etmek için bize yazın.",
  readOnlyTitle: "Deneme bitti: düzenleme kapalı",
  readOnlyMessage: "Kayıtlarınız güvende. Devam etmek için bize yazın.",
  contactSupport: "Bize yazın",
  mailSubject: "Telli: {{name}}",
  mailBody: "İşletme: {{name}}\r\nİşletme kimliği: {{id}}\r\n\r\n",
  addressCopied: "E-posta uygulaması bulunamadı. Adres kopyalandı: {{email}}",
};
