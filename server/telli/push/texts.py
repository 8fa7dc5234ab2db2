"""What a push says, in each language. A lock screen shows it, so it never holds an amount."""

from dataclasses import dataclass

from telli.halls.models import HallSession
from telli.language import Language
from telli.notifications.models import NotificationKind


@dataclass(frozen=True)
class PushTexts:
    titles: dict[NotificationKind, str]
    sessions: dict[HallSession, str]
    option_expiry: str


PUSH_TEXTS = {
    Language.TURKISH: PushTexts(
        titles={
            NotificationKind.OPTION_EXPIRING: "Opsiyonun süresi doluyor",
            NotificationKind.OPTION_EXPIRED: "Opsiyonun süresi doldu",
            NotificationKind.OFFER_CHOSEN: "Müşteriniz menüsünü seçti",
            NotificationKind.WAITLIST_SLOT_FREED: "Beklenen seans boşaldı",
        },
        sessions={HallSession.DAY: "gündüz", HallSession.EVENING: "akşam"},
        option_expiry="Opsiyon bitişi: {expiry}",
    ),
    Language.ENGLISH: PushTexts(
        titles={
            NotificationKind.OPTION_EXPIRING: "An option is about to expire",
            NotificationKind.OPTION_EXPIRED: "An option has expired",
            NotificationKind.OFFER_CHOSEN: "Your client chose a package",
            NotificationKind.WAITLIST_SLOT_FREED: "A session on the waitlist is free",
        },
        sessions={HallSession.DAY: "daytime", HallSession.EVENING: "evening"},
        option_expiry="Held until {expiry}",
    ),
}
