import datetime as dt
from uuid import UUID

from pydantic import MISSING, Field

from telli.bookings.models import BookingStatus, CancellationCause, EventType
from telli.halls.models import HallSession
from telli.history.models import HistoryAction
from telli.payments.models import PaymentKind, PaymentMethod
from telli.schemas import Amount, ApiModel
from telli.tenancy.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE

MAX_ENTRY_ID = 2**31 - 1


class HistoryValues(ApiModel):
    """Holds only the fields that the entry changed."""

    hall_id: UUID | MISSING = MISSING
    date: dt.date | MISSING = MISSING
    session: HallSession | MISSING = MISSING
    client_id: UUID | MISSING = MISSING
    event_type: EventType | MISSING = MISSING
    package_id: UUID | MISSING | None = MISSING
    guest_count: int | MISSING | None = MISSING
    notes: str | MISSING = MISSING
    status: BookingStatus | MISSING = MISSING
    option_expires_at: dt.datetime | MISSING | None = MISSING
    cancellation_cause: CancellationCause | MISSING | None = MISSING
    cancellation_reason: str | MISSING = MISSING

    total_amount: Amount | MISSING | None = MISSING
    next_due_date: dt.date | MISSING | None = MISSING
    amount: Amount | MISSING = MISSING
    kind: PaymentKind | MISSING = MISSING
    method: PaymentMethod | MISSING | None = MISSING
    paid_at: dt.date | MISSING = MISSING
    void_reason: str | MISSING = MISSING


class HistoryEntryRecord(ApiModel):
    id: int
    action: HistoryAction
    created_at: dt.datetime
    member_id: UUID | None = Field(description="null when the server acted on its own")
    old_values: HistoryValues
    new_values: HistoryValues


class HistoryQuery(ApiModel):
    cursor: int | None = Field(
        default=None, ge=1, le=MAX_ENTRY_ID, description="`nextCursor` of the previous page"
    )
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class HistoryPage(ApiModel):
    items: list[HistoryEntryRecord]
    next_cursor: int | None
