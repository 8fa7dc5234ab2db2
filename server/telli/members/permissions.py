from enum import StrEnum

from telli.errors import DomainError, ErrorCode
from telli.members.models import Member


class Permission(StrEnum):
    MANAGE_BUSINESS = "role=owner"
    CREATE_BOOKING = "canCreateBooking"
    EDIT_BOOKING = "canEditBooking"
    CANCEL_BOOKING = "canCancelBooking"
    MANAGE_PACKAGES = "canManagePackages"


def require_any_permission(member: Member, *permissions: Permission) -> None:
    is_granted = {
        Permission.MANAGE_BUSINESS: member.is_owner,
        Permission.CREATE_BOOKING: member.can_create_booking,
        Permission.EDIT_BOOKING: member.can_edit_booking,
        Permission.CANCEL_BOOKING: member.can_cancel_booking,
        Permission.MANAGE_PACKAGES: member.can_manage_packages,
    }
    if not any(is_granted[permission] for permission in permissions):
        raise DomainError(ErrorCode.FORBIDDEN, f"the request needs {' or '.join(permissions)}")
