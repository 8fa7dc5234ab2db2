"""Erases a client's personal data, including the free text that may name them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from telli.bookings.models import Booking
from telli.clients.models import Client
from telli.history.models import HistoryEntry
from telli.offers.models import Offer
from telli.payments.models import Payment
from telli.tenancy.deletion import soft_delete_record
from telli.tenancy.records import select_records
from telli.tenancy.scopes import WriteScope
from telli.waitlist.models import WaitlistEntry
from telli.waitlist.service import delete_waitlist_entry

FREE_TEXT_COLUMNS = frozenset({"notes", "cancellation_reason", "void_reason"})


def erase_client(scope: WriteScope, client_id: UUID) -> None:
    client = soft_delete_record(scope, Client, client_id)
    client.name = ""
    client.phone = None
    client.notes = ""
    clear_booking_text(scope, client_id)
    for reassignment in list_reassignments(scope, client_id):
        clear_text_before_reassignment(scope, reassignment)

    entries = select_records(scope, WaitlistEntry).filter_by(client_id=client_id)
    for entry in scope.db_session.scalars(entries).all():
        delete_waitlist_entry(scope, entry.id)

    offers = select_records(scope, Offer).filter_by(client_id=client_id, revoked_at=None)
    for offer in scope.db_session.scalars(offers):
        offer.revoked_at = scope.now


def clear_booking_text(scope: WriteScope, client_id: UUID) -> None:
    bookings = select_records(scope, Booking).filter_by(client_id=client_id)
    for booking in scope.db_session.scalars(bookings):
        booking.notes = ""
        booking.cancellation_reason = ""

    booking_ids = bookings.with_only_columns(Booking.id)
    payments = select_records(scope, Payment).where(Payment.booking_id.in_(booking_ids))
    for payment in scope.db_session.scalars(payments):
        payment.void_reason = ""

    history = select_history(scope).where(HistoryEntry.booking_id.in_(booking_ids))
    for entry in scope.db_session.scalars(history):
        entry.old_values = omit_free_text(entry.old_values)
        entry.new_values = omit_free_text(entry.new_values)


def list_reassignments(scope: WriteScope, client_id: UUID) -> Sequence[HistoryEntry]:
    """List the changes that gave one of the client's bookings to another client."""
    statement = select_history(scope).filter_by(previous_client_id=client_id)
    return scope.db_session.scalars(statement).all()


def clear_text_before_reassignment(scope: WriteScope, reassignment: HistoryEntry) -> None:
    """The booking keeps its current notes: they now belong to its new client."""
    payments = select_records(scope, Payment).where(
        Payment.booking_id == reassignment.booking_id, Payment.voided_at <= reassignment.created_at
    )
    for payment in scope.db_session.scalars(payments):
        payment.void_reason = ""

    history = select_history(scope).filter_by(booking_id=reassignment.booking_id)
    for entry in scope.db_session.scalars(history):
        # The old values of a later entry may hold earlier text.
        entry.old_values = omit_free_text(entry.old_values)
        if entry.id < reassignment.id:
            entry.new_values = omit_free_text(entry.new_values)


def select_history(scope: WriteScope) -> Select[HistoryEntry]:
    return select(HistoryEntry).filter_by(business_id=scope.business_id)


def omit_free_text(values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if name not in FREE_TEXT_COLUMNS}
