import operator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, BookingCreator
from telli.bookings import service
from telli.bookings.models import Booking
from telli.bookings.permissions import require_update_permissions
from telli.bookings.schemas import BookingCreate, BookingQuery, BookingRecord, BookingUpdate
from telli.tenancy.pagination import Filter, Page, fetch_page
from telli.tenancy.records import get_record

router = APIRouter(prefix="/bookings", tags=["bookings"])


@router.get("")
def list_bookings(
    caller: AnyMember, query: Annotated[BookingQuery, Query()]
) -> Page[BookingRecord]:
    filters = [
        Filter(Booking.hall_id, operator.eq, query.hall_id),
        Filter(Booking.date, operator.ge, query.date_from),
        Filter(Booking.date, operator.le, query.date_to),
    ]
    with caller.begin_single_read() as scope:
        return fetch_page(scope, Booking, query, BookingRecord, filters)


@router.post("", status_code=201)
def create_booking(caller: BookingCreator, body: BookingCreate) -> BookingRecord:
    with caller.begin_write() as scope:
        booking = service.create_booking(scope, body)
    return BookingRecord.model_validate(booking)


@router.get("/{id}")
def get_booking(caller: AnyMember, id: UUID) -> BookingRecord:
    with caller.begin_read() as scope:
        return BookingRecord.model_validate(get_record(scope, Booking, id))


@router.patch("/{id}")
def update_booking(caller: AnyMember, id: UUID, body: BookingUpdate) -> BookingRecord:
    """Cancelling needs `canCancelBooking`. Every other change needs `canEditBooking`."""
    with caller.begin_write() as scope:
        require_update_permissions(caller.member, body)
        booking = service.update_booking(scope, id, body)
    return BookingRecord.model_validate(booking)
