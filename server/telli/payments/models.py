from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from telli.tenancy.models import SyncedModel, build_synced_indexes, build_tenant_foreign_key


class PaymentKind(StrEnum):
    DEPOSIT = auto()
    INSTALMENT = auto()
    FINAL = auto()
    REFUND = auto()


class PaymentMethod(StrEnum):
    CASH = auto()
    CARD = auto()
    TRANSFER = auto()


class BookingMoney(SyncedModel):
    """The price of a booking. Its `id` equals `booking_id`."""

    __tablename__ = "booking_money"
    __table_args__ = (*build_synced_indexes(), build_tenant_foreign_key("booking_id", "bookings"))

    booking_id: Mapped[UUID] = mapped_column(unique=True)
    total_amount: Mapped[int | None] = mapped_column(BigInteger)
    next_due_date: Mapped[date | None]
    is_refund_decided: Mapped[bool] = mapped_column(default=False)
    """Whether the owner has decided what is refunded of a cancelled booking's payments."""


class Payment(SyncedModel):
    __tablename__ = "payments"
    __table_args__ = (
        *build_synced_indexes(),
        build_tenant_foreign_key("booking_id", "bookings"),
        Index(None, "business_id", "booking_id"),
        UniqueConstraint("business_id", "receipt_number"),
        CheckConstraint("amount > 0", name="positive_amount"),
    )

    booking_id: Mapped[UUID]
    amount: Mapped[int] = mapped_column(BigInteger)
    paid_at: Mapped[date]
    kind: Mapped[PaymentKind]
    method: Mapped[PaymentMethod | None]
    """None only for an opening payment."""
    is_opening: Mapped[bool] = mapped_column(default=False)
    """Whether an import created the row for money that was received earlier."""
    receipt_number: Mapped[int]
    balance_after: Mapped[int] = mapped_column(BigInteger)
    """The booking's balance once this row was added, so that a reprinted receipt is unchanged."""
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str] = mapped_column(default="")
