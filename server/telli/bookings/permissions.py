from telli.bookings.models import BookingStatus
from telli.bookings.schemas import BookingUpdate
from telli.members.models import Member
from telli.members.permissions import Permission, require_any_permission

CANCELLATION_FIELDS = frozenset({"status", "previous_status", "cancellation_reason"})


def require_update_permissions(member: Member, body: BookingUpdate) -> None:
    """A `body` that cancels and also edits needs both permissions."""
    is_cancellation = body.status is BookingStatus.CANCELLED
    if is_cancellation:
        require_any_permission(member, Permission.CANCEL_BOOKING)
    if not is_cancellation or body.model_fields_set - CANCELLATION_FIELDS:
        require_any_permission(member, Permission.EDIT_BOOKING)
