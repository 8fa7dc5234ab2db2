from uuid import UUID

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
