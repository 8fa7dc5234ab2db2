from typing import Annotated
from uuid import UUID, uuid4

from pydantic import MISSING, AfterValidator, Field

from telli.halls.models import HallSession
from telli.schemas import ApiModel, GuestCount, Name, SyncedRecord


def normalize_sessions(sessions: list[HallSession]) -> list[HallSession]:
    return [session for session in HallSession if session in sessions]


HallSessions = Annotated[list[HallSession], Field(min_length=1), AfterValidator(normalize_sessions)]


class HallRecord(SyncedRecord):
    name: str
    capacity: int
    sessions: list[HallSession]
    archived: bool


class HallCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    capacity: GuestCount
    sessions: HallSessions = Field(default=list(HallSession))


class HallUpdate(ApiModel):
    name: Name | MISSING = MISSING
    capacity: GuestCount | MISSING = MISSING
    sessions: HallSessions | MISSING = MISSING
    archived: bool | MISSING = MISSING
