"""What the client reads. The Turkish sentences put no suffix on a name or a date."""

from dataclasses import dataclass

from telli.language import Language


@dataclass(frozen=True, kw_only=True)
class PageTexts:
    heading_one: str
    heading_other: str
    summary_one: str
    summary_other: str
    open_until: str
    per_guest: str
    choose: str
    chosen: str
    change_until: str
    invalid_choice: str
    questions: str
    call: str
    expired_heading: str
    revoked_heading: str
    closed_advice: str
    not_found_heading: str
    not_found_advice: str


TEXTS = {
    Language.TURKISH: PageTexts(
        heading_one="Size özel menü",
        heading_other="Menünüzü seçin",
        summary_one="{business} imzalı 1 menü",
        summary_other="{business} imzalı {count} menü",
        open_until="son gün {date}",
        per_guest="kişi başı",
        choose="Bunu tercih ediyorum",
        chosen="Tercihinizi salona ilettik.",
        change_until="Tercihinizi {date} {time} tarihine kadar değiştirebilirsiniz.",
        invalid_choice="O menü bu teklifte yok. Lütfen aşağıdakilerden birini seçin.",
        questions="Sorularınız için buradayız",
        call="Bizi arayın",
        expired_heading="Bu teklifin süresi doldu",
        revoked_heading="Bu teklif artık geçerli değil",
        closed_advice="Güncel menülerimiz için bize ulaşın, size yeni bir teklif gönderelim.",
        not_found_heading="Bu teklifi bulamadık",
        not_found_advice=(
            "Bağlantı eksik kopyalanmış olabilir. Size gelen mesajdan yeniden açın "
            "ya da salondan yeni bir bağlantı isteyin."
        ),
    ),
    Language.ENGLISH: PageTexts(
        heading_one="Your menu",
        heading_other="Choose your menu",
        summary_one="1 menu from {business}",
        summary_other="{count} menus from {business}",
        open_until="open until {date}",
        per_guest="per guest",
        choose="I prefer this",
        chosen="Your choice. We have told the hall.",
        change_until="You can change your mind until {date}, {time} Türkiye time.",
        invalid_choice="That menu is not part of this offer. Please choose one below.",
        questions="We are here for your questions",
        call="Call us",
        expired_heading="This offer has expired",
        revoked_heading="This offer is no longer open",
        closed_advice="Get in touch for our current menus, and we will send you a new offer.",
        not_found_heading="We could not find this offer",
        not_found_advice=(
            "Part of the link may be missing. Open it again from your message, "
            "or ask the hall for a new one."
        ),
    ),
}
