import type { navigation as english } from "../en/navigation";

export const navigation: typeof english = {
  Calendar: "Takvim",
  FindDate: "Tarih bul",
  Bookings: "Rezervasyonlar",
  Waitlist: "Bekleme listesi",
  Clients: "Müşteriler",
  Packages: "Paketler",
  Offers: "Teklifler",
  Payments: "Tahsilatlar",
  Team: "Ekip",
  Settings: "Ayarlar",
  closeMenu: "Menüyü gizle",
  hallCount_one: "{{count}} salon",
  hallCount_other: "{{count}} salon",
};
