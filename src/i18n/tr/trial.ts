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
  warningMessage: "Devam etmek için desteğe yazın.",
  readOnlyTitle: "Deneme bitti: düzenleme kapalı",
  readOnlyMessage: "Kayıtlarınız duruyor. Devam etmek için desteğe yazın.",
  contactSupport: "Desteğe yazın",
  mailSubject: "Telli: {{name}}",
  mailBody: "İşletme: {{name}}\r\nİşletme kimliği: {{id}}\r\n\r\n",
  addressCopied: "E-posta uygulaması bulunamadı. Adres kopyalandı: {{email}}",
};
