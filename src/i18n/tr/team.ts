import type { team as english } from "../en/team";

export const team: typeof english = {
  emptyTitle: "Henüz personel yok",
  emptyMessage: "Telefona bakan kişileri davet edin. Takvimi görürler, tutarları göremezler.",
  openInvites: "Bekleyen davetler",
  noInvites: "Bekleyen katılım kodu yok.",
  needsConnection: "Davetler ve ekip değişiklikleri için internet bağlantısı gerekir.",
  memberTitle: "Ekip üyesi",
  permissions: "Yetkiler",
  permissionsSaved: "Yetkiler kaydedildi",
  viewOnly: "Yalnızca görür",
  moneyNote: "Personel fiyatları ve tahsilatları göremez.",
  permission: {
    canCreateBooking: {
      title: "Rezervasyon ekleme",
      hint: "Opsiyon koyar, müşteri kaydeder",
      badge: "Ekleme",
    },
    canEditBooking: {
      title: "Rezervasyon düzenleme",
      hint: "Taşır, kesinleştirir, opsiyonu uzatır",
      badge: "Düzenleme",
    },
    canCancelBooking: {
      title: "Rezervasyon iptali",
      hint: "Dolu veya opsiyonlu seansı boşaltır",
      badge: "İptal",
    },
    canManagePackages: {
      title: "Paket yönetimi",
      hint: "Paket kartlarını yazar ve düzenler",
      badge: "Paketler",
    },
  },
  invite: {
    action: "Personel davet et",
    subtitle: "Yetkilerini seçin. Sonradan değiştirebilirsiniz.",
    create: "Katılım kodu oluştur",
    readyTitle: "Katılım kodu hazır",
    instructions:
      "Kod tek kişiliktir. Personeliniz Telli’yi açar, “Katılım kodum var” seçeneğine dokunur ve kendi hesabını oluşturur.",
    expiry: "Bitiş: {{expiry}}",
    copy: "Kopyala",
    copied: "Kod kopyalandı",
    share: "Paylaş",
    message:
      "Telli’de {{business}} ekibine katılın. Uygulamayı açın, “Katılım kodum var” seçeneğine dokunun ve hesabınızı oluşturun. Son tarih: {{expiry}}.\n\nKatılım kodu: {{code}}",
  },
  revoke: {
    action: "İptal et",
    title: "Davet iptal edilsin mi?",
    message: "{{code}} koduyla artık kimse katılamaz.",
    confirm: "Daveti iptal et",
    done: "Kod artık geçersiz",
  },
  remove: {
    action: "Ekipten çıkar",
    title: "Ekipten çıkarılsın mı?",
    message:
      "{{name}} erişimini hemen kaybeder; telefonundan gönderilmemiş değişiklikler size ulaşmaz. Girdiği rezervasyonlar kalır.",
    confirm: "Çıkar",
    done: "Ekipten çıkarıldı",
  },
};
