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
};
