from datetime import datetime
from uuid import UUID

from pydantic import Field

from telli.businesses.models import BusinessStatus
from telli.schemas import ApiModel


class BusinessRecord(ApiModel):
    id: UUID
    name: str
    phone: str | None
    address: str
    logo_id: UUID | None = Field(description="The image is at `/logos/{logoId}`.")
    created_at: datetime
    trial_ends_at: datetime
    status: BusinessStatus
