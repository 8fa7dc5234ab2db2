from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import MISSING, Field

from telli.payments.models import PaymentKind, PaymentMethod
from telli.schemas import Amount, ApiModel, CalendarDate, Notes, SyncedRecord
from telli.tenancy.pagination import PageQuery


class BookingMoneyRecord(SyncedRecord):
    booking_id: UUID
    total_amount: Amount | None
    next_due_date: date | None
    is_refund_decided: bool


class BookingMoneySummary(BookingMoneyRecord):
    deposit_amount: int = Field(description="Kuruş received as deposits, without voided ones")
    paid_amount: Amount = Field(description="Kuruş received less refunds, without voided ones")
    balance: Amount | None = Field(description="`totalAmount` less `paidAmount`, in kuruş")


class BookingMoneyUpdate(ApiModel):
    total_amount: Amount | MISSING | None = MISSING
    next_due_date: CalendarDate | MISSING | None = MISSING
    is_refund_decided: bool | MISSING = MISSING


class PaymentRecord(SyncedRecord):
    booking_id: UUID
    amount: Amount
    paid_at: date
    kind: PaymentKind
    method: PaymentMethod | None
    is_opening: bool
    receipt_number: int
    voided_at: datetime | None
    void_reason: str


class PaymentQuery(PageQuery):
    booking_id: UUID | None = None


class PaymentCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    booking_id: UUID
    amount: Annotated[Amount, Field(ge=1)]
    paid_at: CalendarDate
    kind: PaymentKind
    method: PaymentMethod


class PaymentVoid(ApiModel):
    reason: Annotated[Notes, Field(min_length=1)]
