"""Converts openpyxl's cells to plain values."""

import re
from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import islice

from openpyxl import Workbook
from openpyxl.cell import Cell as OpenpyxlCell
from openpyxl.cell import MergedCell
from openpyxl.xml.constants import MAX_ROW

from telli.imports.cells import Cell, FailedFormula, SheetRow, clean_text, format_cell
from telli.imports.tables import MAX_COLUMN_COUNT
from telli.limits import MAX_IMPORT_ROW_COUNT

StoredCell = OpenpyxlCell | MergedCell
StoredRow = tuple[int, Sequence[StoredCell]]

# In a number format, "[$" only opens a currency or a locale, as in "[$₺-41F]".
FOREIGN_UNIT_PATTERN = re.compile(r"(?<![_\[])[%€£$]|EUR|USD|GBP")


def iterate_stored_rows(workbook: Workbook, sheet_name: str) -> Iterator[StoredRow]:
    sheet = workbook[sheet_name]
    # The declared dimensions may claim a million rows, or fewer than the sheet has.
    sheet.reset_dimensions()
    for row_number, cells in enumerate(islice(sheet.iter_rows(), MAX_ROW), start=1):
        # openpyxl yields a tuple for a stored row, and fills the gaps between them with lists.
        if isinstance(cells, tuple):
            yield row_number, cells[:MAX_COLUMN_COUNT]


def convert_rows(
    stored_rows: Iterator[StoredRow], result_rows: Iterator[StoredRow] | None = None
) -> Iterator[SheetRow]:
    """Yield the non-empty rows. `result_rows` is the same sheet with its formulas' results."""
    empty_row_count = 0
    for row_number, stored_cells in stored_rows:
        results = stored_cells
        if result_rows is not None and any(cell.data_type == "f" for cell in stored_cells):
            results = next(cells for number, cells in result_rows if number == row_number)
        cells = list(map(convert_cell, stored_cells, results))
        if any(cell != "" for cell in cells):
            empty_row_count = 0
            yield SheetRow(row_number, cells)
        else:
            empty_row_count += 1
        # Formatting whole columns can store a million empty rows after the table.
        if empty_row_count > MAX_IMPORT_ROW_COUNT:
            return


def convert_cell(stored_cell: StoredCell, result: StoredCell) -> Cell:
    value = result.value
    if value is None:
        # A formula whose result is empty text has the data type "str".
        is_result_missing = stored_cell.data_type == "f" and result.data_type == "n"
        return FailedFormula(str(stored_cell.value)) if is_result_missing else ""
    if result.data_type == "e":
        return FailedFormula(str(value))
    if isinstance(value, datetime):
        return value
    if isinstance(value, int | float) and not isinstance(value, bool):
        return convert_number(float(value), result.number_format)
    # Excel stores a carriage return in this escaped form.
    return clean_text(str(value).replace("_x000D_", ""))


def convert_number(number: float, number_format: str) -> Cell:
    """Keep a displayed unit other than lira, so that 500 € or 30% is not read as lira."""
    unit = FOREIGN_UNIT_PATTERN.search(number_format)
    if unit is None:
        return number
    displayed_number = number * 100 if unit[0] == "%" else number
    return f"{format_cell(displayed_number)} {unit[0]}"
