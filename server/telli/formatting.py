"""Localized amounts and dates for pages, documents and notifications."""

from datetime import date, datetime
from decimal import Decimal
from functools import cache

from babel.dates import format_date, format_datetime
from babel.numbers import format_decimal
from unicode_rbnf import RbnfEngine

from telli.clock import BUSINESS_TIME_ZONE
from telli.language import Language
from telli.limits import KURUS_PER_LIRA

LIRA_NAMES = {Language.TURKISH: "Türk lirası", Language.ENGLISH: "Turkish lira"}
KURUS_SEPARATORS = {Language.TURKISH: " ", Language.ENGLISH: " and "}


def format_amount(amount: int, language: Language) -> str:
    """Format `amount`, given in kuruş, as lira. Whole amounts have no fraction digits."""
    pattern = "₺#,##0.00" if amount % KURUS_PER_LIRA else "₺#,##0"
    return format_decimal(Decimal(amount) / KURUS_PER_LIRA, pattern, locale=language.value)


def spell_amount(amount: int, language: Language) -> str:
    """Write `amount`, given in kuruş, in words."""
    engine = load_spelling_engine(language)
    lira, kurus = divmod(amount, KURUS_PER_LIRA)
    lira_text = f"{engine.format_number(lira).text} {LIRA_NAMES[language]}"
    kurus_text = f"{engine.format_number(kurus).text} kuruş"
    if kurus == 0:
        return lira_text
    if lira == 0:
        return kurus_text
    return lira_text + KURUS_SEPARATORS[language] + kurus_text


@cache
def load_spelling_engine(language: Language) -> RbnfEngine:
    return RbnfEngine.for_language(language.value)


def format_count(count: int, language: Language) -> str:
    return format_decimal(count, locale=language.value)


def format_long_date(calendar_date: date, language: Language) -> str:
    return format_date(calendar_date, "d MMMM y", locale=language.value)


def format_weekday(calendar_date: date, language: Language) -> str:
    return format_date(calendar_date, "EEEE", locale=language.value)


def format_instant(instant: datetime, language: Language) -> str:
    """Format `instant` as a date and time in the business time zone."""
    return format_datetime(instant, "d MMMM y, HH:mm", BUSINESS_TIME_ZONE, language.value)
