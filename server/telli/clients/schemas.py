from uuid import UUID, uuid4

from pydantic import MISSING, Field

from telli.schemas import ApiModel, Name, Notes, Phone, SyncedRecord


class ClientRecord(SyncedRecord):
    name: str
    phone: str | None = Field(description="E.164")
    notes: str


class ClientCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    phone: Phone
    notes: Notes = ""


class ClientUpdate(ApiModel):
    name: Name | MISSING = MISSING
    phone: Phone | MISSING = MISSING
    notes: Notes | MISSING = MISSING
