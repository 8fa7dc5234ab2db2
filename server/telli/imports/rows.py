"""Turns table rows into booking values, by the rules that need no stored booking."""

from datetime import date, datetime

from telli import limits
from telli.bookings.dates import get_latest_event_date
from telli.bookings.models import BookingStatus, EventType
from telli.clock import get_business_date
from telli.halls.models import Hall, HallSession
from telli.imports import cell_parsers
from telli.imports.cells import format_cell
from telli.imports.date_parsers import is_month_first, parse_date
from telli.imports.hall_matching import HallIndex
from telli.imports.row_reader import RowReader
from telli.imports.schemas import (
    ImportColumn,
    ImportErrorCode,
    ImportOutcome,
    ImportRow,
    ImportRowError,
    ImportValues,
)
from telli.imports.statuses import read_booking_state
from telli.imports.tables import Table

DATE_COLUMNS = (ImportColumn.DATE, ImportColumn.OPTION_EXPIRES_AT, ImportColumn.NEXT_DUE_DATE)
UPCOMING_STATUSES = (BookingStatus.OPTION, BookingStatus.BOOKED)


def read_rows(table: Table, hall_index: HallIndex, now: datetime) -> list[ImportRow]:
    is_file_month_first = is_month_first(
        cell for row in table.rows for column in DATE_COLUMNS for cell in row.get_cells(column)
    )
    rows = [read_row(RowReader(row, is_file_month_first), hall_index, now) for row in table.rows]
    for row in rows:
        if row.row_number in table.misaligned_row_numbers:
            row.add_error(ImportRowError(column=None, code=ImportErrorCode.EXTRA_CELLS, text=""))
    return rows


def read_row(reader: RowReader, hall_index: HallIndex, now: datetime) -> ImportRow:
    event_date = read_event_date(reader, get_business_date(now))
    hall = read_hall(reader, hall_index)
    state = read_booking_state(reader, event_date, now)
    total_amount = reader.read_value(ImportColumn.TOTAL_AMOUNT, cell_parsers.parse_amount)
    values = ImportValues(
        date=event_date,
        hall_id=hall.id if hall else None,
        hall_name=hall.name if hall else None,
        session=read_session(reader, hall, state.status),
        client_name=read_client_name(reader),
        phone=reader.read_value(ImportColumn.PHONE, cell_parsers.parse_phone),
        event_type=read_event_type(reader),
        guest_count=reader.read_value(ImportColumn.GUEST_COUNT, cell_parsers.parse_guest_count),
        status=state.status,
        cancellation_cause=state.cancellation_cause,
        option_expires_at=state.option_expires_at,
        total_amount=total_amount,
        paid_amount=read_paid_amount(reader, total_amount),
        next_due_date=reader.read_date(ImportColumn.NEXT_DUE_DATE, parse_date),
        notes=read_notes(reader),
    )
    return ImportRow(
        row_number=reader.row.source.number,
        outcome=ImportOutcome.ERROR if reader.errors else ImportOutcome.READY,
        values=values,
        defaulted_columns=reader.defaulted_columns,
        errors=reader.errors,
    )


def read_event_date(reader: RowReader, today: date) -> date | None:
    column = ImportColumn.DATE
    event_date = reader.read_date(column, parse_date)
    if event_date is None:
        reader.add_error(column, ImportErrorCode.REQUIRED)
    elif event_date > get_latest_event_date(today):
        reader.add_error(column, ImportErrorCode.DATE_TOO_FAR, limit=limits.MAX_YEARS_AHEAD)
    return event_date


def read_hall(reader: RowReader, hall_index: HallIndex) -> Hall | None:
    hall = reader.read_value(ImportColumn.HALL, hall_index.parse_hall)
    return hall or reader.apply_default(ImportColumn.HALL, hall_index.default_hall)


def read_session(
    reader: RowReader, hall: Hall | None, status: BookingStatus | None
) -> HallSession | None:
    session = reader.read_value(ImportColumn.SESSION, cell_parsers.parse_session)
    if hall is None:
        return session
    if session is None:
        only_session = HallSession(hall.sessions[0]) if len(hall.sessions) == 1 else None
        return reader.apply_default(ImportColumn.SESSION, only_session)
    # A past or cancelled booking may use a session that the hall has since stopped offering.
    if session not in hall.sessions and status in UPCOMING_STATUSES:
        reader.add_error(ImportColumn.SESSION, ImportErrorCode.SESSION_NOT_OFFERED)
    return session


def read_client_name(reader: RowReader) -> str | None:
    name = reader.read_value(ImportColumn.CLIENT, cell_parsers.parse_name)
    if name is None:
        reader.add_error(ImportColumn.CLIENT, ImportErrorCode.REQUIRED)
        return None
    surname = cell_parsers.parse_name(reader.row.get_surname_cell())
    if surname and not name.endswith(f" {surname}"):
        name = f"{name} {surname}"
    return reader.check_length(ImportColumn.CLIENT, name, limits.MAX_NAME_LENGTH)


def read_event_type(reader: RowReader) -> EventType | None:
    event_type = reader.read_value(ImportColumn.EVENT_TYPE, cell_parsers.parse_event_type)
    return event_type or reader.apply_default(ImportColumn.EVENT_TYPE, EventType.WEDDING)


def read_paid_amount(reader: RowReader, total_amount: int | None) -> int | None:
    column = ImportColumn.PAID_AMOUNT
    paid_amount = reader.read_value(column, cell_parsers.parse_amount)
    if not paid_amount or reader.has_error(ImportColumn.TOTAL_AMOUNT):
        return paid_amount
    if total_amount is None:
        reader.add_error(column, ImportErrorCode.PAID_WITHOUT_TOTAL)
    elif paid_amount > total_amount:
        reader.add_error(column, ImportErrorCode.PAID_EXCEEDS_TOTAL, limit=total_amount)
    return paid_amount


def read_notes(reader: RowReader) -> str:
    """Join the notes of several columns, such as Not and Açıklama."""
    column = ImportColumn.NOTES
    texts = reader.parse_cells(column, reader.row.get_cells(column), format_cell)
    notes = "\n".join(dict.fromkeys(texts))
    return reader.check_length(column, notes, limits.MAX_NOTES_LENGTH) or ""
