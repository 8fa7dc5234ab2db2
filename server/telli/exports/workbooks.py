"""Writes sheets of plain values as an xlsx file with typed, formatted cells."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.worksheet import Worksheet

from telli.imports.vocabulary import Term
from telli.language import Language
from telli.limits import KURUS_PER_LIRA, MAX_IMPORT_ROW_COUNT

HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="FF4E3975")
XML_FORBIDDEN_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

CellValue = Term | str | int | Decimal | date | None


class CellFormat(StrEnum):
    TEXT = "@"
    INTEGER = "0"
    AMOUNT = '#,##0.00 "₺"'
    DATE = r"dd\.mm\.yyyy"
    DATE_TIME = r"dd\.mm\.yyyy hh:mm"


@dataclass(frozen=True)
class Column:
    header: Term
    cell_format: CellFormat = CellFormat.TEXT
    width: int = 18
    choice_range: str | None = None
    """The cells that the column's drop-down list offers, as a formula reference."""


@dataclass(frozen=True)
class Sheet:
    title: Term
    columns: Sequence[Column]
    rows: Iterable[Sequence[CellValue]]


def convert_to_lira(amount: int | None) -> Decimal | None:
    return None if amount is None else Decimal(amount) / KURUS_PER_LIRA


def write_workbook(sheets: Iterable[Sheet], language: Language) -> bytes:
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = workbook.create_sheet(sheet.title.get_label(language))
        write_header(worksheet, sheet.columns, language)
        for row in sheet.rows:
            worksheet.append(
                [
                    build_cell(worksheet, value, column.cell_format, language)
                    for column, value in zip(sheet.columns, row, strict=True)
                ]
            )
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


def write_header(worksheet: Worksheet, columns: Sequence[Column], language: Language) -> None:
    cells = []
    for column_number, column in enumerate(columns, start=1):
        letter = get_column_letter(column_number)
        worksheet.column_dimensions[letter].width = column.width
        worksheet.column_dimensions[letter].number_format = column.cell_format.value
        if column.choice_range is not None:
            cell_range = f"{letter}2:{letter}{MAX_IMPORT_ROW_COUNT + 1}"
            worksheet.data_validations.append(
                DataValidation("list", column.choice_range, sqref=cell_range, allow_blank=True)
            )
        cell = WriteOnlyCell(worksheet, column.header.get_label(language))
        cell.font = HEADER_FONT
        cell.fill = HEADER_FILL
        cells.append(cell)
    worksheet.freeze_panes = "A2"
    worksheet.append(cells)


def build_cell(
    worksheet: Worksheet, value: CellValue, cell_format: CellFormat, language: Language
) -> Cell | str | None:
    if value is None or value == "":
        return None
    if isinstance(value, Term):
        return value.get_label(language)
    if isinstance(value, str):
        return build_text_cell(worksheet, XML_FORBIDDEN_PATTERN.sub(" ", value))
    cell = WriteOnlyCell(worksheet)
    cell.number_format = cell_format.value
    cell.value = value
    return cell


def build_text_cell(worksheet: Worksheet, text: str) -> Cell | str:
    """openpyxl takes text that starts with "=" for a formula, and "#N/A" for an error."""
    if not text.startswith(("=", "#")):
        return text
    cell = WriteOnlyCell(worksheet, text)
    cell.data_type = "s"
    cell.number_format = CellFormat.TEXT.value
    return cell
