from telli.notifications.models import Notification, PendingPush
from telli.tenancy.records import insert_record
from telli.tenancy.scopes import WriteScope


def enqueue_notification(scope: WriteScope, notification: Notification) -> None:
    """Store `notification` in the transaction of its cause. A job pushes it after the commit."""
    insert_record(scope, notification)
    scope.db_session.add(PendingPush(notification_id=notification.id, next_attempt_at=scope.now))
