from telli.errors import DomainError, ErrorCode
from telli.imports.csv_files import read_csv_table
from telli.imports.tables import Table
from telli.imports.xlsx_files import read_xlsx_table

ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_FORMATS = {
    b"\xd0\xcf\x11\xe0": "a legacy .xls or password-protected workbook",
    b"%PDF": "a PDF document",
}


def read_table(content: bytes, sheet_name: str | None = None) -> Table:
    """Tell the format by content: phones report file names and media types unreliably."""
    for signature, format_name in UNSUPPORTED_FORMATS.items():
        if content.startswith(signature):
            message = f"the file is {format_name}; save it as unprotected xlsx or as CSV"
            raise DomainError(ErrorCode.INVALID_SPREADSHEET, message)
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_table(content, sheet_name)
    return read_csv_table(content)
