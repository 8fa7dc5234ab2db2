"""The exported columns of the large tables. ORM objects would take several times the memory."""

import datetime as dt
from typing import NamedTuple, TypeVar
from uuid import UUID

from telli.bookings.models import BookingStatus, CancellationCause, EventType
from telli.halls.models import HallSession
from telli.payments.models import PaymentKind, PaymentMethod
from telli.tenancy.models import SyncedModel
from telli.tenancy.records import select_records
from telli.tenancy.scopes import BusinessScope


class BookingRow(NamedTuple):
    id: UUID
    created_at: dt.datetime
    hall_id: UUID
    client_id: UUID
    date: dt.date
    session: HallSession
    event_type: EventType
    package_id: UUID | None
    guest_count: int | None
    status: BookingStatus
    option_expires_at: dt.datetime | None
    notes: str
    cancellation_cause: CancellationCause | None
    cancellation_reason: str


class BookingMoneyRow(NamedTuple):
    id: UUID
    total_amount: int | None
    next_due_date: dt.date | None


class ClientRow(NamedTuple):
    id: UUID
    name: str
    phone: str | None
    notes: str


class PaymentRow(NamedTuple):
    receipt_number: int
    booking_id: UUID
    amount: int
    paid_at: dt.date
    kind: PaymentKind
    method: PaymentMethod | None
    is_opening: bool
    voided_at: dt.datetime | None
    void_reason: str


RowT = TypeVar("RowT", BookingRow, BookingMoneyRow, ClientRow, PaymentRow)


def load_rows(scope: BusinessScope, model: type[SyncedModel], row_type: type[RowT]) -> list[RowT]:
    columns = [model.__table__.columns[name] for name in row_type._fields]
    statement = select_records(scope, model).with_only_columns(*columns)
    return [row_type._make(row) for row in scope.db_session.connection().execute(statement)]
