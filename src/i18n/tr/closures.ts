import type { closures as english } from "../en/closures";

export const closures: typeof english = {
  title: "Kapalı günler",
  add: "Gün kapat",
  emptyTitle: "Kapalı gün yok",
  emptyMessage: "Tadilat, Ramazan ya da bayram için kapatılan günler burada listelenir.",
  past: "Geçmiş",
  dayCount_one: "{{count, number}} gün",
  dayCount_other: "{{count, number}} gün",
  onlySession: { day: "Yalnızca gündüz", evening: "Yalnızca akşam" },
  reasons: { repairs: "Tadilat", ramadan: "Ramazan", holiday: "Bayram" },
  form: {
    hall: "Salon",
    dateFrom: "İlk gün",
    dateTo: "Son gün",
    sessions: "Kapalı seanslar",
    hint: "Bu seanslara rezervasyon alınmaz, boş olarak paylaşılmaz.",
    reason: "Neden",
    blockedAdvice: "Başka günler seçin ya da önce rezervasyonları taşıyın veya iptal edin.",
    save: "Bu günleri kapat",
    saved: "Rezervasyona kapatıldı",
  },
  reopening: {
    action: "Yeniden aç",
    title: "Bu günler yeniden açılsın mı?",
    confirm: "Rezervasyona aç",
    done: "Yeniden rezervasyona açıldı",
  },
};
