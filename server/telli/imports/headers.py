"""Finds the header row and the meaning of its columns."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cached_property
from itertools import chain, islice

from telli.imports.cells import SheetRow, build_lookup_key
from telli.imports.schemas import ImportColumn
from telli.imports.vocabulary import (
    COLUMN_TERMS,
    FALLBACK_DATE_TERM,
    SURNAME_TERM,
    index_terms,
    list_lookup_keys,
)

MAX_TITLE_ROW_COUNT = 50
REQUIRED_COLUMNS = (ImportColumn.DATE, ImportColumn.CLIENT)
COLUMNS_BY_KEY = index_terms(COLUMN_TERMS)
FALLBACK_DATE_KEYS = list_lookup_keys(FALLBACK_DATE_TERM)
SURNAME_KEYS = list_lookup_keys(SURNAME_TERM)
# Other suffixes change the meaning, as in "Tutar (EUR)" or "Fiyat (kişi başı)".
NEUTRAL_SUFFIX_PATTERN = re.compile("(tl|try|ggaayyyy|ddmmyyyy)$")


@dataclass
class Header:
    row: SheetRow
    column_indexes: dict[ImportColumn, list[int]] = field(default_factory=dict)
    surname_index: int | None = None

    @property
    def missing_columns(self) -> list[ImportColumn]:
        return [column for column in REQUIRED_COLUMNS if column not in self.column_indexes]

    @cached_property
    def recognized_indexes(self) -> set[int | None]:
        return {self.surname_index, *chain.from_iterable(self.column_indexes.values())}

    @property
    def rank(self) -> tuple[bool, int]:
        """Higher for a header that is more likely to be that of a bookings table."""
        return not self.missing_columns, len(self.column_indexes)


def parse_header(row: SheetRow) -> Header:
    header = Header(row)
    keys = [NEUTRAL_SUFFIX_PATTERN.sub("", build_lookup_key(cell)) for cell in row.cells]
    has_date_column = ImportColumn.DATE in map(COLUMNS_BY_KEY.get, keys)
    for index, key in enumerate(keys):
        if key in COLUMNS_BY_KEY:
            header.column_indexes.setdefault(COLUMNS_BY_KEY[key], []).append(index)
        elif key in FALLBACK_DATE_KEYS and not has_date_column:
            header.column_indexes.setdefault(ImportColumn.DATE, []).append(index)
        elif key in SURNAME_KEYS:
            header.surname_index = index
    return header


def find_header(rows: Iterable[SheetRow]) -> Header:
    """Return the first row that names the required columns, or else the closest to doing so."""
    closest_header = Header(SheetRow(number=0, cells=[]))
    for row in islice(rows, MAX_TITLE_ROW_COUNT + 1):
        header = parse_header(row)
        if not header.missing_columns:
            return header
        if header.rank > closest_header.rank:
            closest_header = header
    return closest_header
