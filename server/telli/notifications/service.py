from uuid import UUID

from telli.errors import NotFoundError
from telli.notifications.models import Notification, PendingPush
from telli.notifications.schemas import NotificationUpdate
from telli.tenancy.records import apply_patch, get_record
from telli.tenancy.scopes import WriteScope


def enqueue_notification(scope: WriteScope, notification: Notification) -> None:
    """Store `notification` in the transaction of its cause. A job pushes it after the commit."""
    scope.db_session.add(PendingPush(notification=notification, next_attempt_at=scope.now))


def update_notification(
    scope: WriteScope, notification_id: UUID, body: NotificationUpdate, *, member_id: UUID
) -> Notification:
    notification = get_record(scope, Notification, notification_id)
    if notification.member_id != member_id:
        raise NotFoundError(Notification.__name__, notification_id)
    apply_patch(notification, body)
    return notification
