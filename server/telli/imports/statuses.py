"""Reads a row's status and brings it up to date, as the scheduled jobs would."""

from dataclasses import dataclass
from datetime import date, datetime

from telli.bookings.dates import get_default_option_expiry
from telli.bookings.models import BookingStatus, CancellationCause
from telli.clock import get_business_date
from telli.imports.cell_parsers import parse_status
from telli.imports.date_parsers import parse_expiry
from telli.imports.row_reader import RowReader
from telli.imports.schemas import ImportColumn, ImportErrorCode


@dataclass(frozen=True)
class BookingState:
    status: BookingStatus | None
    option_expires_at: datetime | None = None
    cancellation_cause: CancellationCause | None = None


def read_booking_state(reader: RowReader, event_date: date | None, now: datetime) -> BookingState:
    status = reader.read_value(ImportColumn.STATUS, parse_status)
    expires_at = reader.read_date(ImportColumn.OPTION_EXPIRES_AT, parse_expiry)
    if status is None:
        has_future_expiry = expires_at is not None and expires_at > now
        default_status = BookingStatus.OPTION if has_future_expiry else BookingStatus.BOOKED
        status = reader.apply_default(ImportColumn.STATUS, default_status)

    if status is BookingStatus.CANCELLED:
        if expires_at is not None and expires_at <= now:
            return BookingState(status, expires_at, CancellationCause.EXPIRED)
        return BookingState(status, cancellation_cause=CancellationCause.MANUAL)
    if event_date is None:
        return BookingState(status)
    if status is BookingStatus.OPTION:
        return resolve_option(reader, expires_at, event_date, now)

    today = get_business_date(now)
    if status is BookingStatus.BOOKED and event_date < today:
        return BookingState(reader.apply_default(ImportColumn.STATUS, BookingStatus.COMPLETED))
    if status is BookingStatus.COMPLETED and event_date > today:
        reader.add_error(ImportColumn.STATUS, ImportErrorCode.COMPLETED_IN_FUTURE)
    return BookingState(status)


def resolve_option(
    reader: RowReader, expires_at: datetime | None, event_date: date, now: datetime
) -> BookingState:
    column = ImportColumn.OPTION_EXPIRES_AT
    default_expiry = get_default_option_expiry(today=get_business_date(now), event_date=event_date)
    expires_at = expires_at or reader.apply_default(column, default_expiry)
    if expires_at is None:
        return BookingState(BookingStatus.OPTION)
    if get_business_date(expires_at) > event_date:
        reader.add_error(column, ImportErrorCode.EXPIRY_AFTER_EVENT)
    if expires_at <= now:
        status = reader.apply_default(ImportColumn.STATUS, BookingStatus.CANCELLED)
        return BookingState(status, expires_at, CancellationCause.EXPIRED)
    return BookingState(BookingStatus.OPTION, expires_at)
