from sqlalchemy import select

from telli.bookings.models import Booking
from telli.history.models import MONEY_ACTIONS, HistoryEntry
from telli.history.schemas import HistoryEntryRecord, HistoryPage, HistoryQuery
from telli.members.models import Member
from telli.tenancy.scopes import BusinessScope


def fetch_history_page(
    scope: BusinessScope, *, member: Member, booking: Booking, query: HistoryQuery
) -> HistoryPage:
    statement = (
        select(HistoryEntry)
        .filter_by(business_id=scope.business_id, booking_id=booking.id)
        .order_by(HistoryEntry.id.desc())
        .limit(query.limit + 1)
    )
    if not member.is_owner:
        statement = statement.where(HistoryEntry.action.not_in(MONEY_ACTIONS))
    if query.cursor is not None:
        statement = statement.where(HistoryEntry.id < query.cursor)
    entries = scope.db_session.scalars(statement).all()
    items = [HistoryEntryRecord.model_validate(entry) for entry in entries[: query.limit]]
    has_more = len(entries) > query.limit
    return HistoryPage(items=items, next_cursor=items[-1].id if has_more else None)
