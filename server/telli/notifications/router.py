from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember
from telli.notifications import service
from telli.notifications.models import Notification
from telli.notifications.schemas import NotificationRecord, NotificationUpdate
from telli.tenancy.pagination import Page, PageQuery, fetch_page
from telli.tenancy.records import select_records

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def list_notifications(
    caller: AnyMember, query: Annotated[PageQuery, Query()]
) -> Page[NotificationRecord]:
    with caller.begin_read() as scope:
        statement = select_records(scope, Notification).filter_by(member_id=caller.member.id)
        return fetch_page(scope, statement, query, NotificationRecord)


@router.patch("/{id}")
def update_notification(
    caller: AnyMember, id: UUID, body: NotificationUpdate
) -> NotificationRecord:
    with caller.begin_write(is_allowed_after_trial=True) as scope:
        notification = service.update_notification(scope, id, body, member_id=caller.member.id)
    return NotificationRecord.model_validate(notification)
