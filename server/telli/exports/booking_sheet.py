"""The sheet that an import reads back."""

from datetime import datetime, time, timedelta

from telli.bookings.models import BookingStatus, CancellationCause
from telli.clock import BUSINESS_TIME_ZONE
from telli.exports.records import ExportRecords
from telli.exports.rows import BookingRow
from telli.exports.workbooks import CellFormat, CellValue, Column, Sheet, convert_to_lira
from telli.imports.schemas import ImportColumn
from telli.imports.vocabulary import (
    COLUMN_TERMS,
    EVENT_TYPE_TERMS,
    SESSION_TERMS,
    STATUS_TERMS,
    Term,
)
from telli.phones import format_phone

BOOKINGS_TITLE = Term("Rezervasyonlar", "Bookings")

COLUMN_LAYOUTS = {
    ImportColumn.DATE: (CellFormat.DATE, 12),
    ImportColumn.HALL: (CellFormat.TEXT, 20),
    ImportColumn.SESSION: (CellFormat.TEXT, 10),
    ImportColumn.CLIENT: (CellFormat.TEXT, 28),
    ImportColumn.PHONE: (CellFormat.TEXT, 18),
    ImportColumn.EVENT_TYPE: (CellFormat.TEXT, 14),
    ImportColumn.GUEST_COUNT: (CellFormat.INTEGER, 11),
    ImportColumn.STATUS: (CellFormat.TEXT, 13),
    ImportColumn.OPTION_EXPIRES_AT: (CellFormat.DATE_TIME, 18),
    ImportColumn.TOTAL_AMOUNT: (CellFormat.AMOUNT, 18),
    ImportColumn.PAID_AMOUNT: (CellFormat.AMOUNT, 18),
    ImportColumn.NEXT_DUE_DATE: (CellFormat.DATE, 14),
    ImportColumn.NOTES: (CellFormat.TEXT, 40),
}
IMPORT_COLUMNS = {
    column: Column(COLUMN_TERMS[column], cell_format, width)
    for column, (cell_format, width) in COLUMN_LAYOUTS.items()
}
COLUMNS = [
    *IMPORT_COLUMNS.values(),
    Column(Term("Kalan Tutar", "Balance"), CellFormat.AMOUNT),
    Column(Term("Paket", "Package")),
    Column(Term("İptal Nedeni", "Cancellation reason"), width=40),
]


def build_booking_sheet(records: ExportRecords) -> Sheet:
    bookings = sorted(
        records.bookings.values(),
        key=lambda booking: (booking.date, booking.session, booking.created_at),
    )
    return Sheet(BOOKINGS_TITLE, COLUMNS, (build_row(records, booking) for booking in bookings))


def build_row(records: ExportRecords, booking: BookingRow) -> list[CellValue]:
    client = records.clients.get(booking.client_id)
    money = records.booking_money.get(booking.id)
    package = records.packages.get(booking.package_id) if booking.package_id else None
    total_amount = money.total_amount if money else None
    paid_amount = records.paid_amounts.get(booking.id, 0)
    return [
        booking.date,
        records.halls[booking.hall_id].name,
        SESSION_TERMS[booking.session],
        records.get_client_name(booking),
        format_phone(client.phone) if client and client.phone else None,
        EVENT_TYPE_TERMS[booking.event_type],
        booking.guest_count,
        STATUS_TERMS[booking.status],
        get_local_expiry(booking),
        convert_to_lira(total_amount),
        None if total_amount is None else convert_to_lira(paid_amount),
        money.next_due_date if money else None,
        booking.notes,
        convert_to_lira(calculate_amount_due(booking, total_amount, paid_amount)),
        package.name if package else None,
        booking.cancellation_reason,
    ]


def get_local_expiry(booking: BookingRow) -> datetime | None:
    # An import reads a cancelled row with a past expiry as an expired option.
    if booking.option_expires_at is None or booking.cancellation_cause is CancellationCause.MANUAL:
        return None
    expiry = booking.option_expires_at.astimezone(BUSINESS_TIME_ZONE).replace(tzinfo=None)
    # A cell at midnight equals a date without a time, which an import extends to 23:59.
    return expiry - timedelta(seconds=1) if expiry.time() == time.min else expiry


def calculate_amount_due(
    booking: BookingRow, total_amount: int | None, paid_amount: int
) -> int | None:
    if total_amount is None:
        return None
    return 0 if booking.status is BookingStatus.CANCELLED else total_amount - paid_amount
