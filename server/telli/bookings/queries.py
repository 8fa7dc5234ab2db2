from sqlalchemy import Select, or_

from telli.bookings.models import OCCUPIES_SLOT, Booking, BookingStatus
from telli.bookings.schemas import BookingQuery
from telli.tenancy.records import select_records
from telli.tenancy.scopes import BusinessScope


def select_occupying_bookings(scope: BusinessScope) -> Select[Booking]:
    """Select the bookings that block their slot: an option past its expiry does not."""
    return select_records(scope, Booking).where(
        OCCUPIES_SLOT,
        or_(Booking.status != BookingStatus.OPTION, Booking.option_expires_at > scope.now),
    )


def select_matching_bookings(scope: BusinessScope, query: BookingQuery) -> Select[Booking]:
    statement = select_records(scope, Booking)
    if query.hall_id is not None:
        statement = statement.where(Booking.hall_id == query.hall_id)
    if query.date_from is not None:
        statement = statement.where(Booking.date >= query.date_from)
    if query.date_to is not None:
        statement = statement.where(Booking.date <= query.date_to)
    return statement
