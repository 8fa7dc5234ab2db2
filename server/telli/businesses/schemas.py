from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from telli.businesses.models import BusinessStatus
from telli.limits import MAX_ADDRESS_LENGTH
from telli.schemas import ApiModel, Name, Phone, TrimmedText

Address = Annotated[TrimmedText, Field(max_length=MAX_ADDRESS_LENGTH)]


class BusinessRecord(ApiModel):
    id: UUID
    name: str
    phone: str | None
    address: str
    logo_id: UUID | None = Field(description="The image is at `/logos/{logoId}`.")
    created_at: datetime
    trial_ends_at: datetime
    status: BusinessStatus


class BusinessCreate(ApiModel):
    name: Name


class BusinessUpdate(ApiModel):
    name: Name | MISSING = MISSING
    phone: Phone | MISSING | None = MISSING
    address: Address | MISSING = MISSING
