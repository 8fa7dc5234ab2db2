from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from zipfile import ZipFile

from openpyxl import Workbook
from openpyxl.reader.excel import ExcelReader

from telli.errors import DomainError, ErrorCode, FieldError, FieldErrorCode, InvalidFieldError
from telli.imports.headers import find_header
from telli.imports.tables import Table, build_table, check_row_count
from telli.imports.xlsx_row_count import count_dated_rows
from telli.imports.xlsx_rows import StoredRow, convert_rows, iterate_stored_rows
from telli.limits import MAX_IMPORT_UNCOMPRESSED_BYTES


def read_xlsx_table(content: bytes, sheet_name: str | None) -> Table:
    try:
        check_uncompressed_size(content)
        return read_bookings_sheet(content, sheet_name)
    except DomainError:
        raise
    except Exception as error:
        # openpyxl has no error type for a damaged file: it raises whatever its parsers do.
        message = f"the file is not a readable xlsx workbook: {type(error).__name__}"
        raise DomainError(ErrorCode.INVALID_SPREADSHEET, message) from error


def check_uncompressed_size(content: bytes) -> None:
    """The declared sizes can be trusted: `zipfile` reads no further than they say."""
    with ZipFile(BytesIO(content)) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > MAX_IMPORT_UNCOMPRESSED_BYTES:
        message = f"uncompressed size={byte_count} exceeds {MAX_IMPORT_UNCOMPRESSED_BYTES} bytes"
        field_errors = {"file": FieldError(FieldErrorCode.TOO_LARGE, MAX_IMPORT_UNCOMPRESSED_BYTES)}
        raise DomainError(ErrorCode.SPREADSHEET_TOO_LARGE, message, field_errors=field_errors)


def read_bookings_sheet(content: bytes, requested_name: str | None) -> Table:
    """Read `requested_name`, or else the visible sheet with the most booking columns."""
    with open_reader(content, is_data_only=False) as reader:
        workbook = reader.wb
        headers = {
            name: find_header(convert_rows(iterate_stored_rows(workbook, name)))
            for name in list_visible_sheet_names(workbook)
        }
        sheet_name = requested_name or max(headers, key=lambda name: headers[name].rank)
        if sheet_name not in headers:
            message = "sheetName names no visible sheet of the workbook"
            raise InvalidFieldError("sheetName", FieldErrorCode.INVALID, message)
        if not headers[sheet_name].missing_columns:
            check_row_count(count_dated_rows(reader, sheet_name, headers[sheet_name]))
        stored_rows = iterate_stored_rows(workbook, sheet_name)
        table = build_table(convert_rows(stored_rows, iterate_result_rows(content, sheet_name)))
    table.sheet_name = sheet_name
    table.other_sheet_names = [
        name for name in headers if name != sheet_name and not headers[name].missing_columns
    ]
    return table


@contextmanager
def open_reader(content: bytes, *, is_data_only: bool) -> Iterator[ExcelReader]:
    """openpyxl reads either the formulas or, with `is_data_only`, their saved results."""
    reader = ExcelReader(BytesIO(content), read_only=True, data_only=is_data_only, keep_links=False)
    with reader.archive:
        reader.read()
        yield reader


def list_visible_sheet_names(workbook: Workbook) -> list[str]:
    """The sheet that was open when the file was saved comes first, so it wins a tie."""
    sheets = sorted(workbook.worksheets, key=lambda sheet: sheet is not workbook.active)
    return [sheet.title for sheet in sheets if sheet.sheet_state == "visible"]


def iterate_result_rows(content: bytes, sheet_name: str) -> Iterator[StoredRow]:
    """As a generator, this parses the file a second time only if a formula needs it."""
    with open_reader(content, is_data_only=True) as reader:
        yield from iterate_stored_rows(reader.wb, sheet_name)
