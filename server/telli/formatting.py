"""Localized amounts and dates for pages, documents and notifications."""

from datetime import date
from decimal import Decimal

from babel.dates import format_date
from babel.numbers import format_decimal

from telli.language import Language
from telli.limits import KURUS_PER_LIRA


def format_amount(amount: int, language: Language) -> str:
    """Format `amount`, given in kuruş, as lira. Whole amounts have no fraction digits."""
    pattern = "₺#,##0.00" if amount % KURUS_PER_LIRA else "₺#,##0"
    return format_decimal(Decimal(amount) / KURUS_PER_LIRA, pattern, locale=language.value)


def format_long_date(calendar_date: date, language: Language) -> str:
    return format_date(calendar_date, "d MMMM y", locale=language.value)
