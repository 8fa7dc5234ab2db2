"""Reads dates, day first. General date parsers guess the order and fill in missing parts."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta

from babel.dates import get_day_names, get_month_names
from openpyxl.utils.datetime import WINDOWS_EPOCH

from telli.clock import BUSINESS_TIME_ZONE, get_end_of_day
from telli.imports.cells import Cell, CellError, fold_text, format_cell, split_words
from telli.imports.schemas import ImportErrorCode
from telli.language import Language

MONTH_COUNT = 12
VALID_YEARS = range(1970, 2200)
# Excel's day numbers of 2000 to 2099, which a date cell shows after losing its format.
SERIAL_NUMBERS = range(36_526, 73_051)

MONTHS_BY_NAME = {
    fold_text(name): month
    for language in Language
    for names in (
        get_month_names("wide", locale=language.value),
        get_month_names("abbreviated", locale=language.value),
    )
    for month, name in names.items()
} | {"sept": 9}
WEEKDAY_NAMES = {
    fold_text(name)
    for language in Language
    for names in (
        get_day_names("wide", locale=language.value),
        get_day_names("abbreviated", locale=language.value),
    )
    for name in names.values()
}
IGNORED_WORDS = WEEKDAY_NAMES | {"st", "nd", "rd", "th", "of", "saat", "at"}

ISO_PATTERN = re.compile(r"20\d{6}|\d{4}-\d\d-\d\d([T ]\d\d:[\d:.]+(Z|[+-][\d:]+)?)?")
TIME_PATTERN = re.compile(r"\s(\d{1,2}):(\d\d)(?::(\d\d))?\s*([ap]m)?$", re.IGNORECASE)
DAY_AND_MONTH_PATTERN = re.compile(r"\D*(\d{1,2})[ ./-]+(\d{1,2})[ ./-]+\d{2}")


def parse_date(cell: Cell) -> date:
    return parse_local_datetime(cell).date()


def parse_expiry(cell: Cell) -> datetime:
    """Return a UTC instant. A date without a time lasts until the end of that day."""
    local_datetime = parse_local_datetime(cell)
    if local_datetime.time() == time.min:
        return get_end_of_day(local_datetime.date())
    return local_datetime.replace(tzinfo=BUSINESS_TIME_ZONE).astimezone(UTC)


def parse_local_datetime(cell: Cell) -> datetime:
    try:
        value = cell if isinstance(cell, datetime) else parse_datetime_text(format_cell(cell))
    except (ValueError, OverflowError) as error:
        raise CellError(ImportErrorCode.INVALID_DATE) from error
    if value.year not in VALID_YEARS:
        raise CellError(ImportErrorCode.INVALID_DATE)
    return value.astimezone(BUSINESS_TIME_ZONE) if value.tzinfo else value


def parse_datetime_text(text: str) -> datetime:
    if ISO_PATTERN.fullmatch(text):
        return datetime.fromisoformat(text)
    if text.isdecimal() and int(text) in SERIAL_NUMBERS:
        return WINDOWS_EPOCH + timedelta(days=int(text))
    time_match = TIME_PATTERN.search(text)
    if time_match is None:
        return datetime.combine(parse_date_text(text), time.min)
    return datetime.combine(parse_date_text(text[: time_match.start()]), build_time(time_match))


def parse_date_text(text: str) -> date:
    first, second, third = (word for word in split_words(text) if word not in IGNORED_WORDS)
    if first in MONTHS_BY_NAME:
        month, day, year = first, second, third
    elif len(first) == len("yyyy"):
        year, month, day = first, second, third
    else:
        day, month, year = first, second, third
    full_year = f"20{year}" if len(year) == len("yy") else year
    return date(int(full_year), MONTHS_BY_NAME.get(month) or int(month), int(day))


def build_time(time_match: re.Match[str]) -> time:
    hour_text, minute_text, second_text, meridiem = time_match.groups()
    hour = int(hour_text)
    if meridiem:
        hour = hour % 12 + (12 if meridiem.lower() == "pm" else 0)
    return time(hour, int(minute_text), int(second_text or 0))


def find_day_and_month(cell: Cell) -> tuple[int, int] | None:
    """Return the two numbers that a month-first writer would have meant the other way round.

    Date cells count too: Turkish Excel turns 07/03/2027 into 7 March and leaves 07/25/2027 as text.
    """
    if isinstance(cell, datetime):
        return cell.day, cell.month
    match = DAY_AND_MONTH_PATTERN.match(format_cell(cell))
    return (int(match[1]), int(match[2])) if match else None


def is_month_first(cells: Iterable[Cell]) -> bool:
    """Weigh the dates that fit only one order, so that one typing error does not decide."""
    pairs = list(filter(None, map(find_day_and_month, cells)))
    day_first_count = sum(month <= MONTH_COUNT < day for day, month in pairs)
    month_first_count = sum(day <= MONTH_COUNT < month for day, month in pairs)
    return month_first_count > 0 and month_first_count >= day_first_count


def is_order_dependent(cell: Cell) -> bool:
    """Whether `cell` is another date when its month is read first."""
    pair = find_day_and_month(cell)
    if pair is None:
        return False
    day, month = pair
    return day <= MONTH_COUNT and day != month
