from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from telli.orm import Model
from telli.tenancy.models import SyncedModel, build_synced_indexes, build_tenant_foreign_key


class NotificationKind(StrEnum):
    OPTION_EXPIRING = auto()
    OPTION_EXPIRED = auto()
    OFFER_CHOSEN = auto()
    WAITLIST_SLOT_FREED = auto()


class Notification(SyncedModel):
    """Holds references and no text, so erasing a client leaves no copy of their name here."""

    __tablename__ = "notifications"
    __table_args__ = (
        *build_synced_indexes(),
        build_tenant_foreign_key("member_id", "members"),
        build_tenant_foreign_key("booking_id", "bookings"),
        build_tenant_foreign_key("offer_id", "offers"),
        build_tenant_foreign_key("waitlist_entry_id", "waitlist_entries"),
        Index(None, "business_id", "booking_id"),
        Index(None, "business_id", "offer_id"),
        Index(None, "business_id", "waitlist_entry_id"),
        Index(None, "deleted_at", "created_at"),
    )

    member_id: Mapped[UUID]
    kind: Mapped[NotificationKind]
    booking_id: Mapped[UUID | None]
    offer_id: Mapped[UUID | None]
    waitlist_entry_id: Mapped[UUID | None]
    option_expires_at: Mapped[datetime | None]
    """The expiry that the notification is about. An extended option has a new one."""
    is_read: Mapped[bool] = mapped_column(default=False)


class PendingPush(Model):
    """A notification that has not been delivered through the PushGateway yet."""

    __tablename__ = "pending_pushes"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)

    notification: Mapped[Notification] = relationship(lazy="raise")
