from uuid import UUID

from telli.bookings.changes import BookingValues, apply_changes, filter_changed_values
from telli.bookings.dates import check_event_date, get_earliest_event_date, resolve_option_expiry
from telli.bookings.models import Booking, BookingStatus
from telli.bookings.schemas import BookingCreate, BookingUpdate
from telli.bookings.slots import claim_slot
from telli.bookings.transitions import build_status_values, resolve_transition
from telli.bookings.validation import (
    SLOT_FIELDS,
    check_capacity,
    check_dependent_fields,
    check_hall_session,
)
from telli.clients.models import Client
from telli.errors import DomainError, ErrorCode
from telli.halls.models import Hall
from telli.history.models import HistoryAction
from telli.history.service import record_history
from telli.packages.models import Package
from telli.payments.service import reset_refund_decision
from telli.tenancy.records import get_record, insert_record, require_unused_id
from telli.tenancy.scopes import WriteScope
from telli.waitlist.notifications import notify_freed_slots

EDITABLE_FIELDS = {*SLOT_FIELDS, "client_id", "event_type", "package_id", "guest_count", "notes"}


def create_booking(scope: WriteScope, body: BookingCreate) -> Booking:
    require_unused_id(scope, Booking, body.id)
    values = body.model_dump(
        exclude={"id", "created_at", "option_expires_at"}, exclude_defaults=True
    )
    hall = get_record(scope, Hall, body.hall_id)
    check_references(scope, values)
    check_hall_session(hall, body.session)
    check_capacity(hall, body.guest_count)
    earliest_date = get_earliest_event_date(scope.today, body.created_at)
    check_event_date(body.date, earliest_date=earliest_date, today=scope.today)
    if body.status is BookingStatus.OPTION:
        values["option_expires_at"] = resolve_option_expiry(
            body.option_expires_at, today=scope.today, event_date=body.date
        )

    booking = Booking(id=body.id, **values)
    claim_slot(scope, booking)
    insert_record(scope, booking)
    record_history(
        scope, booking_id=booking.id, action=HistoryAction.CREATED, old_values={}, new_values=values
    )
    return booking


def update_booking(scope: WriteScope, booking_id: UUID, body: BookingUpdate) -> Booking:
    booking = get_record(scope, Booking, booking_id)
    check_dependent_fields(body)
    transition = resolve_transition(booking, body)
    values = body.model_dump(include=EDITABLE_FIELDS)
    values |= build_status_values(booking, body, today=scope.today)
    changes = filter_changed_values(booking, values)
    if not changes:
        return booking

    draft = build_draft(booking, changes)
    check_references(scope, changes)
    check_hall_and_date(scope, booking, draft)
    update_occupancy(scope, booking, draft)
    if booking.is_cancelled and not draft.is_cancelled:
        reset_refund_decision(scope, booking.id)
    apply_changes(scope, booking, get_history_action(transition, changes), changes)
    return booking


def build_draft(booking: Booking, changes: BookingValues) -> Booking:
    """Return an unsaved copy of `booking` with `changes` applied."""
    values = {column.name: getattr(booking, column.name) for column in Booking.__table__.columns}
    return Booking(**values | changes)


def check_references(scope: WriteScope, values: BookingValues) -> None:
    if "client_id" in values:
        get_record(scope, Client, values["client_id"])
    if values.get("package_id") is not None:
        get_record(scope, Package, values["package_id"])


def check_hall_and_date(scope: WriteScope, booking: Booking, draft: Booking) -> None:
    """Check only what differs in `draft`: the hall may have changed since `booking` was saved."""
    hall = get_record(scope, Hall, draft.hall_id)
    is_moved = draft.slot != booking.slot
    is_renewed = draft.is_blocking_slot(scope.now) and not booking.is_blocking_slot(scope.now)

    if is_moved and booking.status is BookingStatus.COMPLETED:
        message = f"Booking id={booking.id} cannot be moved with status={booking.status}"
        raise DomainError(ErrorCode.INVALID_TRANSITION, message)
    if is_moved or is_renewed:
        check_hall_session(hall, draft.session)
    if is_moved:
        check_event_date(draft.date, earliest_date=scope.today, today=scope.today)
    if draft.hall_id != booking.hall_id or draft.guest_count != booking.guest_count:
        check_capacity(hall, draft.guest_count)


def update_occupancy(scope: WriteScope, booking: Booking, draft: Booking) -> None:
    if not draft.is_cancelled:
        claim_slot(scope, draft)
    is_leaving_slot = draft.is_cancelled or draft.slot != booking.slot
    if is_leaving_slot and not booking.is_cancelled:
        notify_freed_slots(scope, [booking.slot])


def get_history_action(transition: HistoryAction | None, changes: BookingValues) -> HistoryAction:
    """Name an update after its most significant change."""
    if transition is not None and changes.keys() & {"status", "cancellation_cause"}:
        return transition
    if changes.keys() & SLOT_FIELDS:
        return HistoryAction.MOVED
    return HistoryAction.EXTENDED if "option_expires_at" in changes else HistoryAction.UPDATED
