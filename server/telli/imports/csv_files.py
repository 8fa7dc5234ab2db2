import csv
import re
from collections.abc import Iterator
from io import StringIO
from math import inf

import charset_normalizer
from openpyxl.cell.cell import ERROR_CODES

from telli.errors import DomainError, ErrorCode
from telli.imports.cells import Cell, FailedFormula, SheetRow, clean_text
from telli.imports.headers import find_header
from telli.imports.tables import MAX_COLUMN_COUNT, Table, TableRow, build_table

# Among all encodings, Windows-1254 is mistaken for its Western European relatives.
ENCODINGS = ["utf_8", "utf_16", "cp1254"]
DELIMITERS = ";,\t|"
DELIMITER_SAMPLE_LENGTH = 64_000
# Excel hides this line, so it has no row number.
DELIMITER_HINT_PATTERN = re.compile(r'\A"?sep=."?[;,\t]*(\r\n|\r|\n)', re.IGNORECASE)
FORMULA_ERRORS = {*ERROR_CODES, "#BOŞ!", "#SAYI/0!", "#DEĞER!", "#BAŞV!", "#AD?", "#SAYI!", "#YOK"}


def read_csv_table(content: bytes) -> Table:
    text = DELIMITER_HINT_PATTERN.sub("", decode_text(content))
    table = build_table(iterate_rows(text, choose_delimiter(text), is_strict=True))
    table.misaligned_row_numbers = find_misaligned_rows(table.rows)
    return table


def decode_text(content: bytes) -> str:
    # With a threshold, text that is dense in punctuation, as CSV is, matches no encoding.
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=inf).best()
    if match is None or "\x00" in str(match):
        raise DomainError(ErrorCode.INVALID_SPREADSHEET, "the file is neither xlsx nor CSV")
    return str(match)


def choose_delimiter(text: str) -> str:
    """Choose by the header: title rows and decimal commas mislead `csv.Sniffer`."""
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    ranks = {
        delimiter: find_header(iterate_rows(sample, delimiter, is_strict=False)).rank
        for delimiter in DELIMITERS
        if delimiter in sample
    }
    if not ranks:
        raise DomainError(ErrorCode.INVALID_SPREADSHEET, "the file has no delimited columns")
    return max(ranks, key=lambda delimiter: ranks[delimiter])


def iterate_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[SheetRow]:
    """With `is_strict`, refuse an unclosed quote, which would swallow the rows after it."""
    lines = StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 0
    try:
        for row_number, fields in enumerate(reader, start=1):
            if any(map(str.strip, fields)):
                yield SheetRow(row_number, list(map(convert_field, fields[:MAX_COLUMN_COUNT])))
    except csv.Error as error:
        message = f"row {row_number + 1} is not valid CSV: {error}"
        raise DomainError(ErrorCode.INVALID_SPREADSHEET, message) from error


def convert_field(text: str) -> Cell:
    return FailedFormula(text) if text in FORMULA_ERRORS else clean_text(text)


def find_misaligned_rows(rows: list[TableRow]) -> set[int]:
    """Find the rows that are wider than their header, beyond a delimiter that ends every row."""
    min_width = min((len(row.source.cells) for row in rows), default=0)
    row_numbers = set()
    for row in rows:
        extra_cells = row.source.cells[len(row.header.row.cells) :]
        if any(extra_cells) or (extra_cells and len(row.source.cells) > min_width):
            row_numbers.add(row.source.number)
    return row_numbers
