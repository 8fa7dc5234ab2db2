"""Claiming a slot. The business's lock keeps the slot free from the check until the commit."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select

from telli.bookings.expiry import cancel_expired_options
from telli.bookings.models import OCCUPIES_SLOT, Booking, Slot
from telli.closures.models import HallClosure
from telli.errors import DomainError, ErrorCode
from telli.halls.models import Hall
from telli.tenancy.records import get_record
from telli.tenancy.scopes import WriteScope
from telli.waitlist.models import WaitlistEntry
from telli.waitlist.service import delete_waitlist_entry

# One prebuilt statement instead of three queries: every new booking runs it under the lock.
SLOT_STATE_STATEMENT = (
    select(
        Booking.id.label("occupant_id"), HallClosure.sessions, WaitlistEntry.id.label("entry_id")
    )
    .select_from(Hall)
    .outerjoin(
        Booking,
        and_(
            Booking.hall_id == Hall.id,
            Booking.date == bindparam("date"),
            Booking.session == bindparam("session"),
            OCCUPIES_SLOT,
        ),
    )
    .outerjoin(
        HallClosure,
        and_(
            HallClosure.business_id == Hall.business_id,
            or_(HallClosure.hall_id == Hall.id, HallClosure.hall_id.is_(None)),
            HallClosure.date_from <= bindparam("date"),
            HallClosure.date_to >= bindparam("date"),
            HallClosure.deleted_at.is_(None),
        ),
    )
    .outerjoin(
        WaitlistEntry,
        and_(
            WaitlistEntry.business_id == Hall.business_id,
            WaitlistEntry.hall_id == Hall.id,
            WaitlistEntry.date == bindparam("date"),
            WaitlistEntry.session == bindparam("session"),
            WaitlistEntry.client_id == bindparam("client_id"),
            WaitlistEntry.deleted_at.is_(None),
        ),
    )
    .where(Hall.business_id == bindparam("business_id"), Hall.id == bindparam("hall_id"))
)


@dataclass(frozen=True)
class SlotState:
    occupant_id: UUID | None
    """The booking that is not cancelled. It may be an option past its expiry."""
    is_closed: bool
    waitlist_entry_ids: set[UUID]
    """The entries of the client who claims the slot."""


def fetch_slot_state(scope: WriteScope, slot: Slot, client_id: UUID) -> SlotState:
    parameters = {"business_id": scope.business_id, "client_id": client_id, **slot._asdict()}
    rows = scope.db_session.execute(SLOT_STATE_STATEMENT, parameters).all()
    return SlotState(
        occupant_id=rows[0].occupant_id,
        is_closed=any(slot.session in row.sessions for row in rows if row.sessions),
        waitlist_entry_ids={row.entry_id for row in rows if row.entry_id},
    )


def claim_slot(scope: WriteScope, booking: Booking) -> None:
    """Make the slot of `booking`, whose hall exists, available to it, or raise.

    `booking` must not be in the database session: the query would flush it into the unique index.
    """
    slot = booking.slot
    state = fetch_slot_state(scope, slot, booking.client_id)
    description = f"hallId={slot.hall_id} date={slot.date} session={slot.session}"
    if state.is_closed:
        raise DomainError(ErrorCode.SLOT_CLOSED, f"{description} is closed")
    if state.occupant_id is not None and state.occupant_id != booking.id:
        occupant = get_record(scope, Booking, state.occupant_id)
        if occupant.is_blocking_slot(scope.now):
            message = f"{description} is occupied"
            raise DomainError(ErrorCode.SLOT_CONFLICT, message, booking_ids=[occupant.id])
        cancel_expired_options(scope, [occupant])
        scope.db_session.flush()
    for entry_id in state.waitlist_entry_ids:
        delete_waitlist_entry(scope, entry_id)
