import type { halls as english } from "../en/halls";

export const halls: typeof english = {
  title: "Salonlar",
  add: "Salon ekle",
  emptyTitle: "Henüz salon yok",
  emptyMessage: "Takvimini tutmak için bir salon ekleyin.",
  archived: "Arşivde",
  newTitle: "Yeni salon",
  editTitle: "Salonu düzenle",
  name: "Salon adı",
  capacity: "Kapasite",
  guestCapacity: "{{capacity, number}} kişilik",
  sessions: "Seanslar",
  save: "Salonu kaydet",
  saved: "Salon kaydedildi",
  capacityHint: "Salon en fazla kaç davetli alır?",
  archivedHint: "Arşivdeki salona rezervasyon alınmaz. Geçmişi saklanır.",
  limitAdvice: "Önce kullanmadığınız bir salonu arşivleyin.",
  blocking: {
    title_one: "Bu işlem {{count, number}} rezervasyonla çakışıyor",
    title_other: "Bu işlem {{count, number}} rezervasyonla çakışıyor",
    more_one: "ve {{count, number}} rezervasyon daha",
    more_other: "ve {{count, number}} rezervasyon daha",
    archiveAdvice: "Salonu arşivlemek için önce yaklaşan rezervasyonları taşıyın ya da iptal edin.",
    sessionAdvice: "Seansı kaldırmak için önce yaklaşan rezervasyonları taşıyın ya da iptal edin.",
  },
};
