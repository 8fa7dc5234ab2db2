from uuid import uuid4

from telli.auth.models import User
from telli.members.models import Member, Role
from telli.members.schemas import PermissionFlags
from telli.reminders.models import ReminderSetting
from telli.tenancy.records import insert_record
from telli.tenancy.scopes import WriteScope

ALL_PERMISSIONS = PermissionFlags(
    can_create_booking=True,
    can_edit_booking=True,
    can_cancel_booking=True,
    can_manage_packages=True,
)


def add_member(
    scope: WriteScope, *, user: User, role: Role, permissions: PermissionFlags
) -> Member:
    member = Member(
        id=uuid4(),
        user_id=user.id,
        name=user.name,
        email=user.email,
        role=role,
        **permissions.model_dump(),
    )
    insert_record(scope, member)
    insert_record(scope, ReminderSetting(id=member.id, member_id=member.id))
    return member
