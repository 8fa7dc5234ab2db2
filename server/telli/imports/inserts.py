"""Bulk inserts of one batch of planned bookings. They skip the ORM's per-row work."""

from collections.abc import Iterable, Iterator, Mapping, Sequence

from sqlalchemy import insert

from telli.bookings.models import Booking, BookingStatus
from telli.clients.models import Client
from telli.history.models import HistoryAction, HistoryEntry
from telli.imports.client_matching import IndexedClient
from telli.imports.planning import PlannedBooking
from telli.orm import Model
from telli.payments.models import BookingMoney, Payment, PaymentKind
from telli.tenancy.models import SyncedModel
from telli.tenancy.scopes import WriteScope


def insert_rows(
    scope: WriteScope, model: type[Model], rows: Iterable[Mapping[str, object]]
) -> None:
    """Insert `rows` with the columns that `stamp_changed_rows` would have set."""
    stamp = {"business_id": scope.business_id, "created_at": scope.now}
    if issubclass(model, SyncedModel):
        stamp |= {"updated_at": scope.now, "revision": scope.business.revision}
    if parameters := [{**row, **stamp} for row in rows]:
        scope.db_session.connection().execute(insert(model), parameters)


def insert_clients(scope: WriteScope, clients: Iterable[IndexedClient]) -> None:
    rows = (
        {
            "id": client.id,
            "name": client.name,
            "phone": client.phone,
            "deleted_at": None if client.name else scope.now,
        }
        for client in clients
    )
    insert_rows(scope, Client, rows)


def insert_bookings(scope: WriteScope, bookings: Sequence[PlannedBooking]) -> None:
    rows = (
        {
            "id": booking.id,
            **booking.slot._asdict(),
            "client_id": booking.client_id,
            "event_type": booking.values.event_type,
            "guest_count": booking.values.guest_count,
            "status": booking.values.status,
            "option_expires_at": booking.values.option_expires_at,
            "cancellation_cause": booking.values.cancellation_cause,
            "notes": booking.values.notes,
        }
        for booking in bookings
    )
    insert_rows(scope, Booking, rows)


def insert_history_entries(scope: WriteScope, bookings: Sequence[PlannedBooking]) -> None:
    """Staff see these entries, so they hold no amount."""
    rows = (
        {
            "booking_id": booking.id,
            "member_id": scope.actor.id if scope.actor else None,
            "action": HistoryAction.IMPORTED,
            "old_values": {},
            "new_values": {"status": booking.values.status},
        }
        for booking in bookings
    )
    insert_rows(scope, HistoryEntry, rows)


def insert_booking_money(scope: WriteScope, bookings: Sequence[PlannedBooking]) -> None:
    rows = (
        {
            "id": booking.id,
            "booking_id": booking.id,
            "total_amount": booking.values.total_amount,
            "next_due_date": booking.values.next_due_date,
            # The owner is not asked about refunds for events whose date has passed.
            "is_refund_decided": (
                booking.values.status is BookingStatus.CANCELLED and booking.slot.date < scope.today
            ),
        }
        for booking in bookings
        if booking.values.total_amount is not None or booking.values.next_due_date is not None
    )
    insert_rows(scope, BookingMoney, rows)


def insert_opening_payments(
    scope: WriteScope, bookings: Sequence[PlannedBooking], receipt_numbers: Iterator[int]
) -> None:
    rows = (
        {
            "booking_id": booking.id,
            "amount": booking.values.paid_amount,
            "balance_after": booking.values.total_amount - booking.values.paid_amount,
            "paid_at": min(scope.today, booking.slot.date),
            "kind": PaymentKind.DEPOSIT,
            "is_opening": True,
            "receipt_number": next(receipt_numbers),
        }
        for booking in bookings
        if booking.values.total_amount and booking.values.paid_amount
    )
    insert_rows(scope, Payment, rows)
