import type { account as english } from "../en/account";

export const account: typeof english = {
  title: "Hesap",
  nameHint: "Ekipte ve rezervasyon geçmişinde bu ad görünür.",
  nameSaved: "Adınız kaydedildi",
  security: "Güvenlik ve gizlilik",
  password: {
    change: "Şifreyi değiştir",
    set: "Şifre belirle",
    unsetHint: "E-posta koduyla giriş yapıyorsunuz",
    save: "Şifreyi kaydet",
  },
  reauthentication: {
    title: "Kimliğinizi doğrulayın",
    currentPassword: "Mevcut şifre",
    needsCode: "{{email}} adresine bir kod göndereceğiz.",
    useCode: "E-posta koduyla doğrula",
    usePassword: "Şifremi kullan",
    refused: {
      password: "Mevcut şifre hatalı.",
      code: "Kod hatalı veya süresi dolmuş.",
    },
  },
  devices: {
    title: "Açık oturumlar",
    advice:
      "Telefonunuz mu kayboldu? Oturumunu buradan kapatın. 90 gün kullanılmayan oturum kendiliğinden kapanır.",
    unknown: "Bilinmeyen cihaz",
    current: "Bu telefon",
    activeNow: "Şu an kullanımda",
    lastUsed: "Son kullanım: {{time}}",
    signOut: "Kapat",
    confirmTitle: "{{name}} oturumu kapatılsın mı?",
    confirmMessage:
      "Erişimi hemen kesilir. Cihazdaki kayıtlar, Telli o cihazda internete ilk bağlandığında silinir.",
    confirm: "Oturumu kapat",
    done: "Oturum kapatıldı",
  },
  deletion: {
    title: "Hesabı sil",
    owner: {
      heading: "İşletmeniz de silinir",
      message:
        "{{business}} bütün salonları, rezervasyonları, müşterileri, tahsilatları ve paketleriyle birlikte silinir. Personelin oturumu kapanır, teklif linkleri çalışmaz. Bu işlem geri alınamaz.",
      submit: "Hesabı ve işletmeyi sil",
      confirmMessage: "Hesabınız ve {{business}} işletmesinin kayıtları geri getirilemez.",
    },
    staff: {
      heading: "Bu işlem geri alınamaz",
      message:
        "{{business}} ekibinden ayrılırsınız; adınız, e-posta adresiniz ve şifreniz silinir. Girdiğiniz rezervasyonlar işletmede kalır, bu telefondan gönderilmemiş değişiklikler kaybolur.",
      submit: "Hesabımı sil",
      confirmMessage: "{{business}} ekibine dönmek için yeni bir hesap ve katılım kodu gerekir.",
    },
    nonMember: {
      message: "Adınız, e-posta adresiniz ve şifreniz silinir.",
      confirmMessage: "Telli’yi yeniden kullanmak için yeni bir hesap gerekir.",
    },
    export: "Önce kayıtlarımı dışa aktar",
    confirmTitle: "Kalıcı olarak silinsin mi?",
    confirm: "Kalıcı olarak sil",
    done: "Hesabınız silindi",
  },
  privacy: {
    title: "Verileriniz",
    summary: "Ne saklanır, kim görür?",
    user: {
      title: "Sizinle ilgili",
      text: "Adınız, e-posta adresiniz, diliniz ve hatırlatma ayarlarınız; giriş yaptığınız her telefonun modeli, son kullanım zamanı ve bildirim adresi. Şifreniz yalnızca geri okunamayan bir biçimde saklanır.",
    },
    business: {
      title: "İşletmenizle ilgili",
      text: "Sizin ve ekibinizin girdiği ya da içe aktardığı bilgiler: işletme bilgileri ve logosu, salonlar, rezervasyonlar, bekleme listeleri, müşterilerin adı ve telefonu, notlar, paketler, teklifler, fiyatlar ve tahsilatlar. Her rezervasyonda kimin neyi değiştirdiği de tutulur.",
    },
    access: {
      title: "Kim görür?",
      text: "İşletme sahibi işletmenin bütün kayıtlarını görür. Personel takvimi, rezervasyonları, müşterileri, paketleri ve notları görür; fiyatları, tahsilatları ve teklifleri göremez. Başka işletmeler hiçbir şey göremez.\n\nTeklif linkini açan herkes o teklifteki paketleri, işletmenizin adını, logosunu ve iletişim bilgilerini görür. Fiyatlar yalnızca siz isterseniz görünür.\n\nTelli’nin sunucusunu işletenler, sunucuda saklanan verilere erişebilir.",
    },
    device: {
      title: "Bu telefonda",
      text: "Telli internetsiz de çalışsın diye, görebildiğiniz kayıtların bir kopyası tutulur. Çıkış yapınca silinir. Telli rehberinizi ve konumunuzu okumaz; yalnızca seçtiğiniz dosya ve görselleri açar.",
    },
    thirdParties: {
      title: "Telli’nin dışına ne çıkar?",
      text: "Giriş kodları e-postayla gönderilir. Sunucudan gelen bildirimler Apple veya Google üzerinden geçer; içinde müşteri adı, salon ve tarih olabilir, tutar asla olmaz. Reklam ve takip yoktur.",
    },
    deletion: {
      title: "Dışa aktarma ve silme",
      text: "İşletme sahibi, deneme süresi bitse de kayıtları Excel dosyası olarak alabilir. Bir müşterinin adını, telefonunu ve notlarını silebilir; tutarlar kalır.\n\nHesabınızı dilediğiniz zaman silebilirsiniz. İşletme sahibinin hesabıyla birlikte işletme de silinir.",
    },
  },
  signOut: {
    action: "Çıkış yap",
    title: "Bu telefondan çıkış yapılsın mı?",
    message: "Kayıtlarınız hesabınızda kalır. Bu telefondaki kopya ve hatırlatmalar silinir.",
    unsentWarning_one: "{{count, number}} değişiklik henüz gönderilmedi. Çıkarsanız silinecek.",
    unsentWarning_other: "{{count, number}} değişiklik henüz gönderilmedi. Çıkarsanız silinecek.",
    discard: "Sil ve çıkış yap",
  },
};
