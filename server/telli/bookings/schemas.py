import datetime as dt
from typing import Literal
from uuid import UUID, uuid4

from pydantic import MISSING, Field

from telli.bookings.models import BookingStatus, CancellationCause, EventType
from telli.halls.models import HallSession
from telli.schemas import ApiModel, CalendarDate, GuestCount, Instant, Notes, SyncedRecord
from telli.tenancy.pagination import PageQuery


class BookingRecord(SyncedRecord):
    hall_id: UUID
    client_id: UUID
    date: dt.date
    session: HallSession
    event_type: EventType
    package_id: UUID | None
    guest_count: int | None
    status: BookingStatus
    option_expires_at: dt.datetime | None
    notes: str
    cancellation_cause: CancellationCause | None
    cancellation_reason: str


class BookingCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    hall_id: UUID
    client_id: UUID
    date: CalendarDate
    session: HallSession
    event_type: EventType
    package_id: UUID | None = None
    guest_count: GuestCount
    status: Literal[BookingStatus.OPTION, BookingStatus.BOOKED]
    option_expires_at: Instant | None = None
    notes: Notes = ""
    created_at: Instant | None = Field(
        default=None,
        description="When the device saved the booking. `date` is in the past only if it is "
        "before this instant's date, which counts up to 7 days back.",
    )


class BookingUpdate(ApiModel):
    """Holds only changed fields. `hallId`, `date` and `session` are sent together, and
    `status` or `optionExpiresAt` is sent with `previousStatus`."""

    hall_id: UUID | MISSING = MISSING
    date: CalendarDate | MISSING = MISSING
    session: HallSession | MISSING = MISSING
    client_id: UUID | MISSING = MISSING
    event_type: EventType | MISSING = MISSING
    package_id: UUID | MISSING | None = MISSING
    guest_count: GuestCount | MISSING = MISSING
    notes: Notes | MISSING = MISSING
    status: BookingStatus | MISSING = MISSING
    previous_status: BookingStatus | MISSING = MISSING
    option_expires_at: Instant | MISSING = MISSING
    cancellation_reason: Notes | MISSING = MISSING


class BookingQuery(PageQuery):
    hall_id: UUID | None = None
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = Field(default=None, description="Inclusive")
