import type { business as english } from "../en/business";

export const business: typeof english = {
  title: "İşletme bilgileri",
  previewHint: "Kart, teklif ve sözleşmelerde görünür.",
  name: "İşletme adı",
  phone: "Telefon",
  address: "Adres",
  save: "Bilgileri kaydet",
  saved: "Bilgiler kaydedildi",
  offline: "Bilgileri değiştirmek için internet bağlantısı gerekir.",
  logo: {
    add: "Logo ekle",
    replace: "Logoyu değiştir",
    hint: "PNG ya da JPEG, en fazla 10 MB. Saydam zeminli, açık renkli logo önerilir.",
    saved: "Logo kaydedildi",
    remove: "Logoyu kaldır",
    removeTitle: "Logo kaldırılsın mı?",
    removeMessage: "Kartlarda ve açık tekliflerde yalnızca işletme adı görünecek.",
    removed: "Logo kaldırıldı",
  },
};
