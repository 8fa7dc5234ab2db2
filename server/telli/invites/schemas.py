from datetime import datetime
from uuid import UUID

from pydantic import Field

from telli.auth.schemas import Code
from telli.members.schemas import PermissionFlags
from telli.schemas import ApiModel


class InviteRecord(PermissionFlags):
    id: UUID
    code: str
    expires_at: datetime


class InviteAcceptance(ApiModel):
    code: Code = Field(description="Letter case, spaces and dashes are ignored")
