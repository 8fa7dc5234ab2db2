"""The words of a bookings sheet. Exports write the labels; imports also accept the synonyms."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVar

from telli.bookings.models import BookingStatus, EventType
from telli.halls.models import HallSession
from telli.imports.cells import build_lookup_key
from telli.imports.schemas import ImportColumn
from telli.language import Language

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Term:
    turkish_label: str
    english_label: str
    synonyms: str = ""
    """Separated by commas."""

    def get_label(self, language: Language) -> str:
        return self.turkish_label if language is Language.TURKISH else self.english_label


COLUMN_TERMS = {
    ImportColumn.DATE: Term(
        "Tarih",
        "Date",
        "organizasyon tarihi, etkinlik tarihi, düğün tarihi, event date, wedding date",
    ),
    ImportColumn.HALL: Term("Salon", "Hall", "salon adı, mekan, hall name, venue"),
    ImportColumn.SESSION: Term("Seans", "Session", "gündüz/akşam, vakit"),
    ImportColumn.CLIENT: Term(
        "Müşteri",
        "Client",
        "ad soyad, adı soyadı, ad ve soyad, ad, adı, isim, isim soyisim, müşteri adı, "
        "müşteri ismi, müşteri ad soyad, müşteri adı soyadı, "
        "client name, customer, customer name, name, full name, first name",
    ),
    ImportColumn.PHONE: Term(
        "Telefon",
        "Phone",
        "tel, tel no, telefon no, telefon numarası, cep, cep tel, cep telefonu, gsm, "
        "müşteri telefonu, phone number, telephone, mobile, client phone",
    ),
    ImportColumn.EVENT_TYPE: Term(
        "Organizasyon",
        "Event type",
        "organizasyon türü, organizasyon tipi, etkinlik, etkinlik türü, tür, event, type",
    ),
    ImportColumn.GUEST_COUNT: Term(
        "Kişi Sayısı",
        "Guests",
        "kişi, davetli, davetli sayısı, misafir sayısı, guest count, number of guests, pax",
    ),
    ImportColumn.STATUS: Term("Durum", "Status", "durumu, rezervasyon durumu, booking status"),
    ImportColumn.OPTION_EXPIRES_AT: Term(
        "Opsiyon Bitişi",
        "Option expiry",
        "opsiyon bitiş, opsiyon bitiş tarihi, opsiyon tarihi, opsiyon süresi, opsiyon sonu, "
        "opsiyon son tarihi, option expiry date, option expires, option expires at, expiry",
    ),
    ImportColumn.TOTAL_AMOUNT: Term(
        "Tutar",
        "Total",
        "toplam, toplam tutar, toplam ücret, toplam fiyat, ücret, fiyat, "
        "total amount, total price, amount, price",
    ),
    ImportColumn.PAID_AMOUNT: Term(
        "Ödenen",
        "Paid",
        "kapora, kaparo, kapora tutarı, ödenen tutar, alınan, tahsilat, peşinat, "
        "paid amount, amount paid, deposit",
    ),
    ImportColumn.NEXT_DUE_DATE: Term(
        "Vade",
        "Next due date",
        "vade tarihi, sonraki vade, sonraki ödeme tarihi, son ödeme tarihi, due date, next due",
    ),
    ImportColumn.NOTES: Term("Not", "Notes", "notlar, açıklama, note, comment, comments"),
}
# Beside another date column, this is the day on which the booking was made.
FALLBACK_DATE_TERM = Term("Rezervasyon Tarihi", "Booking date", "reservation date")
SURNAME_TERM = Term("Soyad", "Surname", "soyadı, soyisim, müşteri soyadı, last name")

SESSION_TERMS = {
    HallSession.DAY: Term("Gündüz", "Daytime", "gündüz seansı, öğle, öğlen, day, afternoon"),
    HallSession.EVENING: Term("Akşam", "Evening", "akşam seansı, gece, night"),
}

EVENT_TYPE_TERMS = {
    EventType.WEDDING: Term("Düğün", "Wedding", "düğün töreni, yemekli düğün"),
    EventType.ENGAGEMENT: Term("Nişan", "Engagement", "nişan töreni"),
    EventType.HENNA: Term("Kına gecesi", "Henna night", "kına, henna"),
    EventType.CIRCUMCISION: Term("Sünnet", "Circumcision", "sünnet düğünü, sünnet töreni"),
    EventType.OTHER: Term(
        "Diğer",
        "Other",
        "nikah, söz, doğum günü, mezuniyet, toplantı, iftar, mevlit, birthday, graduation, meeting",
    ),
}

STATUS_TERMS = {
    BookingStatus.OPTION: Term("Opsiyon", "Option", "opsiyonlu, opsiyonda, ön rezervasyon"),
    BookingStatus.BOOKED: Term(
        "Kesin",
        "Booked",
        "dolu, kesinleşti, kesinleşmiş, kesin rezervasyon, rezerve, onaylı, onaylandı, confirmed",
    ),
    BookingStatus.CANCELLED: Term("İptal", "Cancelled", "iptal edildi, iptal oldu, canceled"),
    BookingStatus.COMPLETED: Term("Tamamlandı", "Completed", "yapıldı, bitti, gerçekleşti, done"),
}

ERASED_CLIENT_TERM = Term("Silinmiş müşteri", "Erased client")


def list_lookup_keys(term: Term) -> list[str]:
    spellings = [term.turkish_label, term.english_label, *term.synonyms.split(",")]
    return [build_lookup_key(spelling) for spelling in spellings if spelling]


def index_terms(terms: Mapping[ValueT, Term]) -> dict[str, ValueT]:
    return {key: value for value, term in terms.items() for key in list_lookup_keys(term)}
