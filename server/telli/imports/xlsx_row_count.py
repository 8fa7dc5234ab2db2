"""Counts rows in a sheet's XML, several times faster than openpyxl reads their cells."""

import string
from collections.abc import Iterator
from itertools import dropwhile, islice
from xml.etree.ElementTree import Element, iterparse

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import get_column_letter
from openpyxl.xml.constants import SHEET_MAIN_NS

from telli.imports.headers import Header
from telli.imports.schemas import ImportColumn
from telli.imports.tables import DATE_LIKE_PATTERN
from telli.limits import MAX_IMPORT_ROW_COUNT

ROW_TAG = f"{{{SHEET_MAIN_NS}}}row"
VALUE_TAG = f"{{{SHEET_MAIN_NS}}}v"
# Formatting whole columns can store a million empty rows after the table.
MAX_SCANNED_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT


def count_dated_rows(reader: ExcelReader, sheet_name: str, header: Header) -> int:
    """Return a lower bound of the sheet's booking rows: those with a date in their date column."""
    column_letter = get_column_letter(header.column_indexes[ImportColumn.DATE][0] + 1)
    rows = islice(iterate_row_elements(reader, sheet_name), MAX_SCANNED_ROW_COUNT)
    date_texts = (
        get_cell_text(reader, cell)
        for row in dropwhile(lambda row: row.get("r") != str(header.row.number), rows)
        for cell in row
        if cell.get("r", "").rstrip(string.digits) == column_letter
    )
    return sum(DATE_LIKE_PATTERN.search(text) is not None for text in date_texts)


def iterate_row_elements(reader: ExcelReader, sheet_name: str) -> Iterator[Element]:
    paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    with reader.archive.open(paths[sheet_name]) as file:
        for _, element in iterparse(file):
            if element.tag == ROW_TAG:
                yield element
                element.clear()


def get_cell_text(reader: ExcelReader, cell: Element) -> str:
    if cell.get("t") == "inlineStr":
        return "".join(cell.itertext())
    value = cell.findtext(VALUE_TAG, "")
    return str(reader.shared_strings[int(value)]) if value and cell.get("t") == "s" else value
