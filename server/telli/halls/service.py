from uuid import UUID

from sqlalchemy import func

from telli.bookings.models import Booking
from telli.bookings.queries import select_occupying_bookings
from telli.errors import DomainError, ErrorCode
from telli.halls.models import Hall
from telli.halls.schemas import HallCreate, HallUpdate
from telli.limits import MAX_HALL_COUNT
from telli.tenancy.records import (
    apply_patch,
    get_record,
    insert_record,
    require_unused_id,
    select_records,
)
from telli.tenancy.scopes import WriteScope


def create_hall(scope: WriteScope, body: HallCreate) -> Hall:
    require_unused_id(scope, Hall, body.id)
    hall = insert_record(scope, Hall(**body.model_dump()))
    check_hall_count(scope)
    return hall


def update_hall(scope: WriteScope, hall_id: UUID, body: HallUpdate) -> Hall:
    hall = get_record(scope, Hall, hall_id)
    previous_sessions = hall.bookable_sessions
    apply_patch(hall, body)
    check_hall_count(scope)
    check_removed_sessions(scope, hall, previous_sessions - hall.bookable_sessions)
    return hall


def check_hall_count(scope: WriteScope) -> None:
    statement = select_records(scope, Hall).where(~Hall.archived).with_only_columns(func.count())
    hall_count = scope.db_session.execute(statement).scalar_one()
    if hall_count > MAX_HALL_COUNT:
        message = f"hall_count={hall_count} exceeds the limit of {MAX_HALL_COUNT}"
        raise DomainError(ErrorCode.HALL_LIMIT_REACHED, message)


def check_removed_sessions(scope: WriteScope, hall: Hall, removed_sessions: set[str]) -> None:
    statement = select_occupying_bookings(scope).where(
        Booking.hall_id == hall.id,
        Booking.date >= scope.today,
        Booking.session.in_(removed_sessions),
    )
    booking_ids = scope.db_session.scalars(statement.with_only_columns(Booking.id)).all()
    if booking_ids:
        message = f"Hall id={hall.id} has {len(booking_ids)} future bookings in removed sessions"
        raise DomainError(ErrorCode.HALL_IN_USE, message, booking_ids=booking_ids)
