"""Each parser takes a non-empty cell and returns its value or raises `CellError`."""

import re
from collections.abc import Callable, Mapping
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache

from telli import limits
from telli.imports.cells import Cell, CellError, build_lookup_key, fold_text, format_cell
from telli.imports.schemas import ImportErrorCode
from telli.imports.vocabulary import (
    EVENT_TYPE_TERMS,
    SESSION_TERMS,
    STATUS_TERMS,
    Term,
    ValueT,
    index_terms,
)
from telli.phones import normalize_phone

# A fraction has at most two digits, so three digits after a separator are always a group.
NUMBER_PATTERN = re.compile(
    r"""
    (?P<whole> \d+ | [1-9]\d{0,2} (?P<separator>[.,'’\ ]) \d{3} ((?P=separator)\d{3})* )
    ( (?!(?P=separator)) [.,] (?P<fraction>\d{1,2}) )?
    """,
    re.VERBOSE,
)
CURRENCY_PATTERN = re.compile(r"^(₺|tl|try)|([.,]-)? ?(₺|tl\.?|try|lira)$")
GUEST_UNIT_PATTERN = re.compile(r"(kisi|kisilik|davetli|guests|people|pax)$")
MAX_NATIONAL_PHONE_LENGTH = 11


def parse_number(cell: Cell, unit_pattern: re.Pattern[str]) -> Decimal | None:
    """Return None unless `cell` is a non-negative number, with or without its unit."""
    if isinstance(cell, int | float):
        return Decimal(format_cell(cell)) if cell >= 0 else None
    match = NUMBER_PATTERN.fullmatch(unit_pattern.sub("", fold_text(format_cell(cell))).strip())
    if match is None:
        return None
    whole_digits = re.sub(r"\D", "", match["whole"])
    return Decimal(f"{whole_digits}.{match['fraction'] or 0}")


def parse_amount(cell: Cell) -> int:
    """Read lira and return kuruş."""
    lira = parse_number(cell, CURRENCY_PATTERN)
    if lira is None:
        raise CellError(ImportErrorCode.INVALID_AMOUNT)
    if lira > limits.MAX_AMOUNT // limits.KURUS_PER_LIRA:
        raise CellError(ImportErrorCode.TOO_LARGE, limit=limits.MAX_AMOUNT)
    return int((lira * limits.KURUS_PER_LIRA).to_integral_value(ROUND_HALF_UP))


def parse_guest_count(cell: Cell) -> int:
    guest_count = parse_number(cell, GUEST_UNIT_PATTERN)
    if guest_count is None or guest_count != guest_count.to_integral_value():
        raise CellError(ImportErrorCode.INVALID_NUMBER)
    if guest_count < 1:
        raise CellError(ImportErrorCode.TOO_SMALL, limit=1)
    if guest_count > limits.MAX_CAPACITY:
        raise CellError(ImportErrorCode.TOO_LARGE, limit=limits.MAX_CAPACITY)
    return int(guest_count)


def parse_phone(cell: Cell) -> str:
    """A phone that was stored as a number has lost its "+" and may have gained ".0"."""
    text = re.sub(r"^(\d{10,})[.,]0+$", r"\1", format_cell(cell))
    phone = normalize_phone(text)
    if phone is None and text.isdecimal() and len(text) > MAX_NATIONAL_PHONE_LENGTH:
        phone = normalize_phone(f"+{text}")
    if phone is None:
        raise CellError(ImportErrorCode.INVALID_PHONE)
    return phone


def parse_name(cell: Cell) -> str:
    return " ".join(format_cell(cell).split())


def build_choice_parser(terms: Mapping[ValueT, Term]) -> Callable[[Cell], ValueT]:
    values_by_key = index_terms(terms)

    @lru_cache
    def parse_choice(cell: Cell) -> ValueT:
        key = build_lookup_key(cell)
        if key not in values_by_key:
            raise CellError(ImportErrorCode.UNKNOWN_VALUE)
        return values_by_key[key]

    return parse_choice


parse_session = build_choice_parser(SESSION_TERMS)
parse_event_type = build_choice_parser(EVENT_TYPE_TERMS)
parse_status = build_choice_parser(STATUS_TERMS)
