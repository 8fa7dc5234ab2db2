from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember
from telli.bookings.models import Booking
from telli.history.queries import fetch_history_page
from telli.history.schemas import HistoryPage, HistoryQuery
from telli.tenancy.records import get_record

router = APIRouter(tags=["history"])


@router.get("/bookings/{id}/history")
def list_booking_history(
    caller: AnyMember, id: UUID, query: Annotated[HistoryQuery, Query()]
) -> HistoryPage:
    """Return the booking's changes, newest first. Only the owner receives those about money."""
    with caller.begin_read() as scope:
        booking = get_record(scope, Booking, id)
        return fetch_history_page(scope, member=caller.member, booking=booking, query=query)
