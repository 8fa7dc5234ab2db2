import operator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember
from telli.notifications import service
from telli.notifications.models import Notification
from telli.notifications.schemas import NotificationRecord, NotificationUpdate
from telli.tenancy.pagination import Filter, Page, PageQuery, fetch_page

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def list_notifications(
    caller: AnyMember, query: Annotated[PageQuery, Query()]
) -> Page[NotificationRecord]:
    filters = [Filter(Notification.member_id, operator.eq, caller.member.id)]
    with caller.begin_read() as scope:
        return fetch_page(scope, Notification, query, NotificationRecord, filters)


@router.patch("/{id}")
def update_notification(
    caller: AnyMember, id: UUID, body: NotificationUpdate
) -> NotificationRecord:
    with caller.begin_write(is_allowed_after_trial=True) as scope:
        notification = service.update_notification(scope, id, body, member_id=caller.member.id)
    return NotificationRecord.model_validate(notification)
