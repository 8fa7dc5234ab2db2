"""The import template: an empty bookings sheet whose drop-down lists read a second sheet."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import zip_longest

from openpyxl.utils import get_column_letter, quote_sheetname

from telli.exports.booking_sheet import BOOKINGS_TITLE, IMPORT_COLUMNS
from telli.exports.workbooks import CellValue, Sheet
from telli.imports.schemas import ImportColumn
from telli.imports.vocabulary import EVENT_TYPE_TERMS, SESSION_TERMS, STATUS_TERMS, Term
from telli.language import Language

CHOICES_TITLE = Term("Seçenekler", "Choices")


def build_template_sheets(hall_names: Sequence[str], language: Language) -> list[Sheet]:
    """There is no example row: left in by mistake, it would be imported as a booking."""
    choices: dict[ImportColumn, Sequence[CellValue]] = {
        ImportColumn.HALL: hall_names,
        ImportColumn.SESSION: list(SESSION_TERMS.values()),
        ImportColumn.EVENT_TYPE: list(EVENT_TYPE_TERMS.values()),
        ImportColumn.STATUS: list(STATUS_TERMS.values()),
    }
    sheet_reference = quote_sheetname(CHOICES_TITLE.get_label(language))
    booking_columns = dict(IMPORT_COLUMNS)
    for column_number, (column, values) in enumerate(choices.items(), start=1):
        letter = get_column_letter(column_number)
        if values:
            choice_range = f"{sheet_reference}!${letter}$2:${letter}${len(values) + 1}"
            booking_columns[column] = replace(IMPORT_COLUMNS[column], choice_range=choice_range)

    choice_columns = [IMPORT_COLUMNS[column] for column in choices]
    return [
        Sheet(BOOKINGS_TITLE, list(booking_columns.values()), rows=[]),
        Sheet(CHOICES_TITLE, choice_columns, zip_longest(*choices.values())),
    ]
