from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from telli.orm import Model
from telli.tenancy.models import build_tenant_foreign_key


class HistoryAction(StrEnum):
    CREATED = auto()
    IMPORTED = auto()
    UPDATED = auto()
    MOVED = auto()
    CONFIRMED = auto()
    EXTENDED = auto()
    CANCELLED = auto()
    EXPIRED = auto()
    REINSTATED = auto()
    COMPLETED = auto()
    PRICE_CHANGED = auto()
    PAYMENT_ADDED = auto()
    PAYMENT_VOIDED = auto()


MONEY_ACTIONS = (
    HistoryAction.PRICE_CHANGED,
    HistoryAction.PAYMENT_ADDED,
    HistoryAction.PAYMENT_VOIDED,
)


class HistoryEntry(Model):
    __tablename__ = "history_entries"
    __table_args__ = (
        build_tenant_foreign_key("booking_id", "bookings"),
        build_tenant_foreign_key("member_id", "members"),
        Index(None, "business_id", "booking_id"),
        Index(None, "business_id", "previous_client_id"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    business_id: Mapped[UUID]
    booking_id: Mapped[UUID]
    member_id: Mapped[UUID | None]
    """None when the server acted on its own."""
    action: Mapped[HistoryAction]
    old_values: Mapped[dict[str, Any]] = mapped_column(JSON)
    new_values: Mapped[dict[str, Any]] = mapped_column(JSON)
    previous_client_id: Mapped[UUID | None]
    """Repeats `old_values["client_id"]`, so that erasing that client can use an index."""
    created_at: Mapped[datetime]
