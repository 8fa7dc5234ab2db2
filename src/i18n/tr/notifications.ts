import type { notifications as english } from "../en/notifications";

export const notifications: typeof english = {
  title: "Bildirimler",
  bell: "Bildirimler, {{unreadCount}} okunmamış",
  unread: "Yeni",
  emptyTitle: "Henüz bildirim yok",
  emptyMessage: "Süresi dolan opsiyonlar ve bekleme listesinde boşalan seanslar burada görünür.",
  openSettings: "Hatırlatmaları ayarla",
  kind: {
    option_expiring: "Opsiyonun süresi doluyor",
    option_expired: "Opsiyonun süresi doldu",
    offer_chosen: "Müşteriniz paketini seçti",
    waitlist_slot_freed: "Beklenen seans boşaldı",
  },
  optionExpiry: "Opsiyon bitişi: {{expiry}}",
  missingRecord: "Bu kayıt sonradan kaldırılmış.",
  channelName: "Hatırlatmalar",
  reminderCount_one: "{{count}} hatırlatma",
  reminderCount_other: "{{count}} hatırlatma",
  kindCount: {
    option_one: "{{count}} opsiyon",
    option_other: "{{count}} opsiyon",
    payment_one: "{{count}} ödeme",
    payment_other: "{{count}} ödeme",
    event_one: "{{count}} organizasyon",
    event_other: "{{count}} organizasyon",
  },
  deadline: {
    option: "Opsiyon {{when}} bitiyor ({{time}})",
    payment: "Ödeme vadesi {{when}}",
    event: "{{eventType}} {{when}}",
  },
  otherEvent: "Organizasyon",
  when: { today: "bugün", tomorrow: "yarın", later: "{{dayCount}} gün sonra" },
  showMore: "Daha fazla göster",
  permission: {
    question: "Bu telefona hatırlatma gelsin mi?",
    reason: {
      owner:
        "Telli; organizasyonları, ödeme günlerini ve bitecek opsiyonları uygulama kapalıyken de önceden haber verir.",
      staff:
        "Telli, organizasyonları ve bitecek opsiyonları uygulama kapalıyken de önceden haber verir.",
    },
    turnOn: "Bildirimleri aç",
    notNow: "Şimdi değil",
    offMessage: "Hatırlatmalar şimdilik yalnızca Takvim’de görünüyor.",
    deniedTitle: "Bildirim izni verilmemiş",
    deniedMessage:
      "Hatırlatmalar yalnızca Takvim’de görünüyor. İzin vermek için telefon ayarlarını açın.",
  },
};
