import type { account as english } from "../en/account";

export const account: typeof english = {
  signOut: {
    action: "Çıkış yap",
    title: "Bu telefondan çıkış yapılsın mı?",
    message: "Kayıtlarınız hesabınızda kalır. Bu telefondaki kopya ve hatırlatmalar silinir.",
    unsentWarning_one: "{{count, number}} değişiklik henüz gönderilmedi. Çıkarsanız silinecek.",
    unsentWarning_other: "{{count, number}} değişiklik henüz gönderilmedi. Çıkarsanız silinecek.",
    discard: "Sil ve çıkış yap",
  },
};
