from telli.bookings.dates import check_years_ahead
from telli.bookings.expiry import cancel_expired_options
from telli.bookings.models import OCCUPIES_SLOT, Booking
from telli.closures.models import HallClosure
from telli.closures.schemas import HallClosureCreate
from telli.errors import DomainError, ErrorCode, FieldErrorCode, InvalidFieldError
from telli.halls.models import Hall
from telli.tenancy.records import get_record, insert_record, require_unused_id, select_records
from telli.tenancy.scopes import WriteScope


def create_hall_closure(scope: WriteScope, body: HallClosureCreate) -> HallClosure:
    require_unused_id(scope, HallClosure, body.id)
    if body.hall_id is not None:
        get_record(scope, Hall, body.hall_id)
    if body.date_to < body.date_from:
        message = f"dateTo={body.date_to} is before dateFrom={body.date_from}"
        raise InvalidFieldError("dateTo", FieldErrorCode.END_BEFORE_START, message)
    check_years_ahead("dateTo", body.date_to, today=scope.today)
    claim_closed_slots(scope, body)
    return insert_record(scope, HallClosure(**body.model_dump()))


def claim_closed_slots(scope: WriteScope, body: HallClosureCreate) -> None:
    statement = (
        select_records(scope, Booking)
        .where(
            OCCUPIES_SLOT,
            Booking.date.between(body.date_from, body.date_to),
            Booking.session.in_(body.sessions),
        )
        .order_by(Booking.date, Booking.session)
    )
    if body.hall_id is not None:
        statement = statement.where(Booking.hall_id == body.hall_id)
    occupants = scope.db_session.scalars(statement).all()
    booking_ids = [booking.id for booking in occupants if booking.is_blocking_slot(scope.now)]
    if booking_ids:
        message = f"HallClosure id={body.id} overlaps {len(booking_ids)} bookings"
        raise DomainError(ErrorCode.SLOT_CONFLICT, message, booking_ids=booking_ids)
    # Left to the job, these options would announce closed slots to the waitlist as free.
    cancel_expired_options(scope, occupants)
