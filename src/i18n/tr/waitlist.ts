import type { waitlist as english } from "../en/waitlist";

export const waitlist: typeof english = {
  title: "Bekleme listesi",
  add: "Bekleme listesine ekle",
  addShort: "Ekle",
  emptyTitle: "Bekleyen kimse yok",
  emptyMessage: "Dolu bir seansı isteyen olursa o günü açıp bekleme listesine ekleyin.",
  openCalendar: "Takvimi aç",
  freed: "Boşalan seanslar",
  waiting: "Bekleyenler",
  book: "Rezerve et",
  bookClient: "Rezerve et: {{name}}",
  hold: "Opsiyonla",
  openClient: "Müşteri bilgileri",
  entryActions: "İşlemler: {{name}}",
  form: {
    guestCount: "Davetli sayısı",
    optional: "İsteğe bağlı",
    notesPlaceholder: "Uygun olabilecek diğer tarihler…",
    hint: "Bu seans boşalırsa ekibe haber verilir. Kendiliğinden rezervasyon yapılmaz.",
    notOffered: "Salonda artık bu seans yok.",
    alreadyWaiting: "Bu müşteri zaten bu seansı bekliyor.",
    alreadyHolding: "Bu seans zaten bu müşteriye ayrılmış.",
    saved: "Bekleme listesine eklendi",
  },
  removal: {
    action: "Listeden çıkar",
    title: "Listeden çıkarılsın mı?",
    message: "{{name}} bu seanstaki sırasını kaybedecek.",
    confirm: "Çıkar",
    done: "Bekleme listesinden çıkarıldı",
  },
};
