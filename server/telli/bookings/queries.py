from sqlalchemy import Select, or_

from telli.bookings.models import OCCUPIES_SLOT, Booking, BookingStatus
from telli.tenancy.records import select_records
from telli.tenancy.scopes import BusinessScope


def select_occupying_bookings(scope: BusinessScope) -> Select[Booking]:
    """Select the bookings that block their slot: an option past its expiry does not."""
    return select_records(scope, Booking).where(
        OCCUPIES_SLOT,
        or_(Booking.status != BookingStatus.OPTION, Booking.option_expires_at > scope.now),
    )
