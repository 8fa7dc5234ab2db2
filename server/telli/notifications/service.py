from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select

from telli.errors import NotFoundError
from telli.notifications.models import Notification, PendingPush
from telli.notifications.schemas import NotificationUpdate
from telli.tenancy.records import apply_patch, get_record
from telli.tenancy.scopes import WriteScope

RETENTION_PERIOD = timedelta(days=90)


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


def select_old_notifications(now: datetime) -> Select[Notification]:
    return select(Notification).where(
        Notification.deleted_at.is_(None), Notification.created_at <= now - RETENTION_PERIOD
    )


def delete_old_notifications(scope: WriteScope) -> None:
    statement = select_old_notifications(scope.now).filter_by(business_id=scope.business_id)
    for notification in scope.db_session.scalars(statement):
        notification.deleted_at = scope.now
