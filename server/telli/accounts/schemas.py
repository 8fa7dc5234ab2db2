from datetime import datetime
from uuid import UUID

from pydantic import MISSING, Field

from telli.auth.schemas import NewPassword, Password
from telli.businesses.schemas import BusinessRecord
from telli.language import Language
from telli.members.schemas import MemberRecord
from telli.schemas import ApiModel, Name


class UserRecord(ApiModel):
    id: UUID
    email: str
    name: str = Field(description="Empty after a first sign-in by code, until `PATCH /me` sets it")
    language: Language
    has_password: bool


class Account(ApiModel):
    user: UserRecord
    member: MemberRecord | None
    business: BusinessRecord | None
    is_push_enabled: bool
    public_base_url: str = Field(description="Has no trailing slash")
    support_email: str


class AccountUpdate(ApiModel):
    name: Name | MISSING = MISSING
    language: Language | MISSING = MISSING


class PasswordUpdate(ApiModel):
    password: NewPassword
    current_password: Password | None = None


class AccountDeletion(ApiModel):
    password: Password | None = None


class AuthSessionRecord(ApiModel):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool
