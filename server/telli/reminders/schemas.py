from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from telli.schemas import ApiModel, SyncedRecord

MAX_LEAD_DAYS = 30
MAX_LEAD_HOURS = MAX_LEAD_DAYS * 24

LeadDays = Annotated[int, Field(strict=True, ge=0, le=MAX_LEAD_DAYS)]
LeadHours = Annotated[int, Field(strict=True, ge=1, le=MAX_LEAD_HOURS)]


class ReminderSettingRecord(SyncedRecord):
    member_id: UUID
    event_lead_days: int
    payment_lead_days: int
    option_lead_hours: int


class ReminderSettingUpdate(ApiModel):
    event_lead_days: LeadDays | MISSING = MISSING
    payment_lead_days: LeadDays | MISSING = MISSING
    option_lead_hours: LeadHours | MISSING = MISSING
