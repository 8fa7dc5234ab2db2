import type { bookingForm as english } from "../en/bookingForm";

export const bookingForm: typeof english = {
  title: {
    create: "Yeni rezervasyon",
    edit: "Rezervasyonu düzenle",
    reinstate: "Yeniden aç",
    correct: "Rezervasyonu düzelt",
  },
  hall: "Salon",
  date: "Tarih",
  session: "Seans",
  eventType: "Organizasyon",
  guestCount: "Davetli sayısı",
  capacity: "/ {{capacity}}",
  package: "Paket",
  noPackage: "Henüz seçilmedi",
  status: "Durum",
  optionExpiry: "Opsiyon bitiş tarihi",
  optionExpiryHint: "Kesinleşmezse o günün sonunda seans boşa çıkar.",
  notesPlaceholder: "Nikâh saati, masa düzeni, özel istekler…",
  saveBooking: "Kaydet",
  saveOption: "Opsiyonu kaydet",
  bookingSaved: "Rezervasyon kaydedildi",
  optionSaved: "Opsiyon kaydedildi",
  conflict: {
    option: "Bu seans opsiyonlu",
    booked: "Bu seans dolu",
    closed: "Salon bu seansta kapalı",
    alternatives: "Aynı gün boş olanlar",
  },
};
