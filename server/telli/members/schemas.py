from uuid import UUID

from pydantic import MISSING

from telli.members.models import Role
from telli.schemas import ApiModel, SyncedRecord


class PermissionFlags(ApiModel):
    can_create_booking: bool
    can_edit_booking: bool
    can_cancel_booking: bool
    can_manage_packages: bool


class MemberRecord(SyncedRecord, PermissionFlags):
    user_id: UUID | None
    name: str
    email: str
    role: Role


class MemberUpdate(ApiModel):
    can_create_booking: bool | MISSING = MISSING
    can_edit_booking: bool | MISSING = MISSING
    can_cancel_booking: bool | MISSING = MISSING
    can_manage_packages: bool | MISSING = MISSING
