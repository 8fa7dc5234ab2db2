from uuid import UUID

from telli.bookings.changes import BookingValues, apply_changes, filter_changed_values
from telli.bookings.dates import check_event_date, get_earliest_event_date, resolve_option_expiry
from telli.bookings.models import Booking, BookingStatus, Slot
from telli.bookings.schemas import BookingCreate, BookingUpdate
from telli.bookings.slots import claim_slot
from telli.bookings.transitions import build_status_values, resolve_transition
from telli.bookings.validation import (
    SLOT_FIELDS,
    TRANSITION_FIELDS,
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
    claim_slot(scope, booking.slot, booking_id=booking.id, client_id=booking.client_id)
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

    slot = booking.slot._replace(**{name: changes[name] for name in changes.keys() & SLOT_FIELDS})
    hall = get_record(scope, Hall, slot.hall_id)
    check_references(scope, changes)
    if slot != booking.slot:
        check_move(scope, booking, hall, slot)
    if "hall_id" in changes or "guest_count" in changes:
        check_capacity(hall, changes.get("guest_count", booking.guest_count))
    update_occupancy(scope, booking, hall, slot, changes)
    if booking.status is BookingStatus.CANCELLED and "status" in changes:
        reset_refund_decision(scope, booking.id)
    apply_changes(scope, booking, get_history_action(transition, changes), changes)
    return booking


def check_references(scope: WriteScope, values: BookingValues) -> None:
    if "client_id" in values:
        get_record(scope, Client, values["client_id"])
    if values.get("package_id") is not None:
        get_record(scope, Package, values["package_id"])


def check_move(scope: WriteScope, booking: Booking, hall: Hall, slot: Slot) -> None:
    if booking.status is BookingStatus.COMPLETED:
        message = f"Booking id={booking.id} cannot be moved with status={booking.status}"
        raise DomainError(ErrorCode.INVALID_TRANSITION, message)
    check_hall_session(hall, slot.session)
    check_event_date(slot.date, earliest_date=scope.today, today=scope.today)


def update_occupancy(
    scope: WriteScope, booking: Booking, hall: Hall, slot: Slot, changes: BookingValues
) -> None:
    """Claim `slot` and release `booking.slot`, as far as the unapplied `changes` require."""
    was_active = booking.status is not BookingStatus.CANCELLED
    is_active = changes.get("status", booking.status) is not BookingStatus.CANCELLED
    is_moved = slot != booking.slot
    is_renewed = not booking.is_blocking_slot(scope.now) and bool(
        changes.keys() & TRANSITION_FIELDS
    )

    if is_active and is_renewed:
        check_hall_session(hall, slot.session)
    if is_active and (is_moved or is_renewed or "client_id" in changes):
        client_id = changes.get("client_id", booking.client_id)
        claim_slot(scope, slot, booking_id=booking.id, client_id=client_id)
    if was_active and (is_moved or not is_active):
        notify_freed_slots(scope, [booking.slot])


def get_history_action(transition: HistoryAction | None, changes: BookingValues) -> HistoryAction:
    """Name an update after its most significant change."""
    if transition is not None and changes.keys() & {"status", "cancellation_cause"}:
        return transition
    if changes.keys() & SLOT_FIELDS:
        return HistoryAction.MOVED
    return HistoryAction.EXTENDED if "option_expires_at" in changes else HistoryAction.UPDATED
