from uuid import UUID, uuid4

from telli.auth.auth_sessions import revoke_auth_sessions
from telli.auth.models import AuthSession, User
from telli.context import AppContext
from telli.errors import DomainError, ErrorCode
from telli.members.models import Member, Role
from telli.members.queries import find_membership
from telli.members.schemas import MemberUpdate, PermissionFlags
from telli.reminders.models import ReminderSetting
from telli.tenancy.records import apply_patch, get_record, insert_record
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
    if find_membership(scope.db_session, user.id) is not None:
        raise DomainError(ErrorCode.ALREADY_MEMBER, f"User id={user.id} already has a membership")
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


def get_staff_member(scope: WriteScope, member_id: UUID) -> Member:
    member = get_record(scope, Member, member_id)
    if member.is_owner:
        message = f"Member id={member_id} has role=owner and cannot be changed or removed"
        raise DomainError(ErrorCode.FORBIDDEN, message)
    return member


def update_member(scope: WriteScope, member_id: UUID, body: MemberUpdate) -> Member:
    member = get_staff_member(scope, member_id)
    apply_patch(member, body)
    return member


def remove_member(context: AppContext, scope: WriteScope, member_id: UUID) -> None:
    member = get_staff_member(scope, member_id)
    revoke_auth_sessions(context, scope.db_session, AuthSession.user_id == member.user_id)
    member.deleted_at = scope.now
    member.user_id = None
    member.name = ""
    member.email = ""
