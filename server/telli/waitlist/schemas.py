import datetime as dt
from uuid import UUID, uuid4

from pydantic import Field

from telli.bookings.models import EventType
from telli.halls.models import HallSession
from telli.schemas import ApiModel, CalendarDate, GuestCount, Notes, SyncedRecord


class WaitlistEntryRecord(SyncedRecord):
    hall_id: UUID
    client_id: UUID
    date: dt.date
    session: HallSession
    event_type: EventType
    guest_count: int | None
    notes: str


class WaitlistEntryCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    hall_id: UUID
    client_id: UUID
    date: CalendarDate
    session: HallSession
    event_type: EventType = EventType.WEDDING
    guest_count: GuestCount | None = None
    notes: Notes = ""
