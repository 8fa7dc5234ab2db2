from collections.abc import Sequence
from datetime import timedelta
from itertools import count
from uuid import UUID

from sqlalchemy import update

from telli.bookings.expiry import cancel_expired_options
from telli.bookings.models import Booking, BookingStatus
from telli.businesses.models import Business
from telli.clients.models import Client
from telli.context import AppContext
from telli.errors import DomainError, ErrorCode
from telli.imports import inserts
from telli.imports.planning import ImportPlan, PlannedBooking
from telli.live.notifier import RevisionChanged
from telli.payments.queries import get_next_receipt_number
from telli.tenancy.records import select_records
from telli.tenancy.scopes import WriteScope
from telli.waitlist.models import WaitlistEntry
from telli.waitlist.service import delete_waitlist_entry

# `GET /sync` never splits a revision, and a booking brings up to four synced rows.
BOOKINGS_PER_REVISION = 250
# The business's other writes wait while an import holds its lock.
WRITE_TIMEOUT = timedelta(seconds=90)


def write_plan(context: AppContext, scope: WriteScope, plan: ImportPlan) -> None:
    claim_slots(scope, plan.bookings)
    add_client_phones(scope, plan.client_index.added_phones)
    scope.db_session.flush()

    unsaved_clients = dict(plan.client_index.new_clients)
    receipt_numbers = count(get_next_receipt_number(scope))
    for start_index in range(0, len(plan.bookings), BOOKINGS_PER_REVISION):
        check_timeout(context, scope)
        advance_revision(scope)
        context.database.discard_query_plans(scope.db_session)
        bookings = plan.bookings[start_index : start_index + BOOKINGS_PER_REVISION]
        client_ids = {booking.client_id for booking in bookings} & unsaved_clients.keys()
        inserts.insert_clients(scope, map(unsaved_clients.pop, client_ids))
        inserts.insert_bookings(scope, bookings)
        inserts.insert_history_entries(scope, bookings)
        inserts.insert_booking_money(scope, bookings)
        inserts.insert_opening_payments(scope, bookings, receipt_numbers)

    event = RevisionChanged(scope.business_id, scope.business.revision)
    context.change_notifier.publish_event(scope.db_session, event)


def claim_slots(scope: WriteScope, bookings: Sequence[PlannedBooking]) -> None:
    """Cancel the expired options, and delete the waitlist entries, that `bookings` replace."""
    client_ids_by_slot = {
        booking.slot: booking.client_id
        for booking in bookings
        if booking.values.status is not BookingStatus.CANCELLED
    }
    options = scope.db_session.scalars(
        select_records(scope, Booking).filter_by(status=BookingStatus.OPTION)
    )
    # Planning has refused every row whose slot holds an unexpired option.
    cancel_expired_options(
        scope, [option for option in options if option.slot in client_ids_by_slot]
    )

    for entry in scope.db_session.scalars(select_records(scope, WaitlistEntry)).all():
        if client_ids_by_slot.get(entry.slot) == entry.client_id:
            delete_waitlist_entry(scope, entry.id)


def add_client_phones(scope: WriteScope, phones_by_client_id: dict[UUID, str]) -> None:
    for client in scope.db_session.scalars(select_records(scope, Client).filter_by(phone=None)):
        client.phone = phones_by_client_id.get(client.id)


def advance_revision(scope: WriteScope) -> None:
    """Update by statement: assigning the attribute would mark the business record as changed."""
    statement = update(Business).filter_by(id=scope.business_id)
    scope.db_session.execute(statement.values(revision=scope.business.revision + 1))


def check_timeout(context: AppContext, scope: WriteScope) -> None:
    if context.clock() - scope.now > WRITE_TIMEOUT:
        message = f"the import exceeded its timeout of {WRITE_TIMEOUT} and was rolled back"
        raise DomainError(ErrorCode.SERVICE_UNAVAILABLE, message)
