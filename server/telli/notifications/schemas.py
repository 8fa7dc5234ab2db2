from datetime import datetime
from uuid import UUID

from telli.notifications.models import NotificationKind
from telli.schemas import ApiModel, SyncedRecord


class NotificationRecord(SyncedRecord):
    member_id: UUID
    kind: NotificationKind
    booking_id: UUID | None
    offer_id: UUID | None
    waitlist_entry_id: UUID | None
    option_expires_at: datetime | None
    is_read: bool


class NotificationUpdate(ApiModel):
    is_read: bool
