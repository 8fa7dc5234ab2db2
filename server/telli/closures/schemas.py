from datetime import date
from uuid import UUID, uuid4

from pydantic import Field

from telli.halls.models import HallSession
from telli.halls.schemas import HallSessions
from telli.schemas import ApiModel, CalendarDate, Name, SyncedRecord


class HallClosureRecord(SyncedRecord):
    hall_id: UUID | None
    date_from: date
    date_to: date
    sessions: list[HallSession]
    reason: str


class HallClosureCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    hall_id: UUID | None = Field(description="null closes every hall")
    date_from: CalendarDate
    date_to: CalendarDate
    sessions: HallSessions
    reason: Name
