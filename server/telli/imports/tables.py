"""Separates a sheet's booking rows from its titles, headers and totals."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from openpyxl.utils import get_column_letter

from telli.errors import DomainError, ErrorCode, FieldError, FieldErrorCode
from telli.imports.cells import Cell, SheetRow, format_cell, split_words
from telli.imports.headers import Header, find_header, parse_header
from telli.imports.schemas import ImportColumn
from telli.limits import MAX_IMPORT_ROW_COUNT, MAX_NAME_LENGTH

MAX_COLUMN_COUNT = 256
TOTALS_WORDS = {"toplam", "toplami", "toplamlar", "yekun", "total", "totals", "subtotal", "sum"}
# Two numbers, or one that is too long to be a year.
DATE_LIKE_PATTERN = re.compile(r"\d\D+\d|\d{5}")


@dataclass(frozen=True, slots=True)
class TableRow:
    header: Header
    source: SheetRow

    def get_cells(self, column: ImportColumn) -> list[Cell]:
        """Return the non-empty cells under every header that means `column`."""
        cells = map(self.source.get_cell, self.header.column_indexes.get(column, ()))
        return [cell for cell in cells if cell != ""]

    def get_surname_cell(self) -> Cell:
        index = self.header.surname_index
        return "" if index is None else self.source.get_cell(index)


@dataclass
class Table:
    headers: list[Header]
    rows: list[TableRow] = field(default_factory=list)
    ignored_row_numbers: list[int] = field(default_factory=list)
    misaligned_row_numbers: set[int] = field(default_factory=set)
    sheet_name: str | None = None
    other_sheet_names: list[str] = field(default_factory=list)


def build_table(sheet_rows: Iterator[SheetRow]) -> Table:
    """Consume `sheet_rows`, which holds no empty row."""
    table = Table(headers=[require_header(sheet_rows)])
    for sheet_row in sheet_rows:
        row = TableRow(table.headers[-1], sheet_row)
        if has_date(row):
            table.rows.append(row)
        elif not (header := parse_header(sheet_row)).missing_columns:
            table.headers.append(header)
            table.ignored_row_numbers.append(sheet_row.number)
        elif is_totals_row(row):
            table.ignored_row_numbers.append(sheet_row.number)
        else:
            table.rows.append(row)
        check_row_count(max(len(table.rows), len(table.ignored_row_numbers)))
    return table


def check_row_count(row_count: int) -> None:
    if row_count > MAX_IMPORT_ROW_COUNT:
        message = f"the file has more than {MAX_IMPORT_ROW_COUNT} rows"
        field_errors = {"file": FieldError(FieldErrorCode.TOO_MANY, MAX_IMPORT_ROW_COUNT)}
        raise DomainError(ErrorCode.TOO_MANY_ROWS, message, field_errors=field_errors)


def require_header(sheet_rows: Iterator[SheetRow]) -> Header:
    header = find_header(sheet_rows)
    if header.missing_columns:
        names = [column.value for column in header.missing_columns]
        message = f"no header row names the required columns: {', '.join(names)}"
        field_errors = dict.fromkeys(names, FieldError(FieldErrorCode.REQUIRED))
        raise DomainError(ErrorCode.MISSING_COLUMNS, message, field_errors=field_errors)
    return header


def has_date(row: TableRow) -> bool:
    cells = row.get_cells(ImportColumn.DATE)
    return any(DATE_LIKE_PATTERN.search(format_cell(cell)) for cell in cells)


def is_totals_row(row: TableRow) -> bool:
    """A row that names a client is a booking without a date, whatever its notes say."""
    label_cells = row.get_cells(ImportColumn.CLIENT)
    if not any(word.isalpha() for cell in label_cells for word in split_words(cell)):
        label_cells = row.source.cells
    return any(TOTALS_WORDS.intersection(split_words(cell)) for cell in label_cells)


def get_column_name(header: Header, index: int) -> str:
    name = format_cell(header.row.get_cell(index))[:MAX_NAME_LENGTH]
    return name or get_column_letter(index + 1)


def list_unrecognized_columns(table: Table) -> list[str]:
    header_rows = [TableRow(header, header.row) for header in table.headers]
    names = (
        get_column_name(row.header, index)
        for row in header_rows + table.rows
        for index, cell in enumerate(row.source.cells)
        if cell != "" and index not in row.header.recognized_indexes
    )
    return list(dict.fromkeys(names))


def list_duplicate_columns(table: Table) -> list[str]:
    names = (
        get_column_name(header, index)
        for header in table.headers
        for indexes in header.column_indexes.values()
        if len(indexes) > 1
        for index in indexes
    )
    return list(dict.fromkeys(names))
