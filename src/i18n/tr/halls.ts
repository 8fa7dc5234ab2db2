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
  sessions: "Seanslar",
  save: "Salonu kaydet",
  saved: "Salon kaydedildi",
  capacityHint: "Bu salonun alabileceği en fazla davetli sayısı.",
  archivedHint: "Arşivdeki salona rezervasyon alınmaz. Geçmişi saklanır.",
  limitAdvice: "Önce kullanmadığınız bir salonu arşivleyin.",
  blocking: {
    title_one: "Engel olan {{count, number}} rezervasyon var",
    title_other: "Engel olan {{count, number}} rezervasyon var",
    more_one: "ve {{count, number}} rezervasyon daha",
    more_other: "ve {{count, number}} rezervasyon daha",
    archiveAdvice: "Salonu arşivlemek için önce yaklaşan rezervasyonları taşıyın ya da iptal edin.",
    sessionAdvice: "Seansı kaldırmak için önce yaklaşan rezervasyonları taşıyın ya da iptal edin.",
  },
};
