from uuid import UUID

from dev.seed.businesses import Dataset
from telli.businesses.models import BusinessStatus
from telli.schemas import ApiModel, Instant


class MailRecord(ApiModel):
    recipient: str
    subject: str
    body: str
    code: str | None


class PushRecord(ApiModel):
    member_id: UUID
    title: str
    body: str
    data: dict[str, str]


class ClockUpdate(ApiModel):
    offset_seconds: float


class TrialUpdate(ApiModel):
    trial_ends_at: Instant | None = None
    status: BusinessStatus | None = None


class SeedRequest(ApiModel):
    dataset: Dataset


class DeviceToken(ApiModel):
    token: str


class Login(ApiModel):
    email: str
    password: str
    token: str
    member_id: UUID


class BusinessLogins(ApiModel):
    business_id: UUID
    owner: Login
    staff: Login
