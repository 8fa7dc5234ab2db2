"""A seeded booking and what has happened to it, each step with its history entry."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime

from pydantic_core import to_jsonable_python

from dev.seed.builder import DatasetBuilder
from telli.bookings.models import Booking, BookingStatus, CancellationCause, EventType
from telli.clients.models import Client
from telli.halls.models import Hall, HallSession
from telli.history.models import MONEY_ACTIONS, HistoryAction, HistoryEntry
from telli.limits import KURUS_PER_LIRA
from telli.members.models import Member
from telli.packages.models import Package
from telli.payments.models import BookingMoney, Payment, PaymentKind, PaymentMethod
from telli.payments.service import get_payment_values, get_signed_amount

JOB_ACTIONS = (HistoryAction.EXPIRED, HistoryAction.COMPLETED)


@dataclass(frozen=True)
class Slot:
    hall: Hall
    date: date
    session: HallSession


@dataclass
class BookingTimeline:
    builder: DatasetBuilder
    booking: Booking
    author: Member
    balance: int = 0

    def set_total(self, lira: int, *, next_due_date: date | None = None) -> BookingMoney:
        self.balance = lira * KURUS_PER_LIRA
        self.add_history(
            HistoryAction.PRICE_CHANGED,
            self.booking.created_at,
            old_values={"total_amount": None},
            new_values={"total_amount": self.balance},
        )
        money = BookingMoney(
            id=self.booking.id,
            booking_id=self.booking.id,
            total_amount=self.balance,
            next_due_date=next_due_date,
        )
        return self.builder.add_row(money)

    def add_payment(
        self, lira: int, kind: PaymentKind, method: PaymentMethod, *, days_ago: int
    ) -> Payment:
        payment = Payment(
            booking_id=self.booking.id,
            amount=lira * KURUS_PER_LIRA,
            paid_at=self.builder.get_date(-days_ago),
            kind=kind,
            method=method,
            created_at=self.builder.get_past_instant(days_ago),
        )
        self.balance -= get_signed_amount(payment)
        payment.balance_after = self.balance
        values = get_payment_values(payment)
        self.add_history(HistoryAction.PAYMENT_ADDED, payment.created_at, new_values=values)
        return self.builder.add_row(payment)

    def void_payment(self, payment: Payment, *, reason: str) -> None:
        payment.voided_at = payment.created_at
        payment.void_reason = reason
        self.balance += get_signed_amount(payment)
        values = get_payment_values(payment) | {"void_reason": reason}
        self.add_history(HistoryAction.PAYMENT_VOIDED, payment.created_at, new_values=values)

    def cancel_booking(self, *, reason: str, days_ago: int) -> None:
        self.update_booking(
            HistoryAction.CANCELLED,
            self.builder.get_past_instant(days_ago),
            status=BookingStatus.CANCELLED,
            cancellation_cause=CancellationCause.MANUAL,
            cancellation_reason=reason,
        )

    def update_booking(self, action: HistoryAction, changed_at: datetime, **values: object) -> None:
        old_values = {name: getattr(self.booking, name) for name in values}
        for name, value in values.items():
            setattr(self.booking, name, value)
        self.add_history(action, changed_at, old_values=old_values, new_values=values)

    def add_history(
        self,
        action: HistoryAction,
        created_at: datetime,
        *,
        old_values: Mapping[str, object] | None = None,
        new_values: Mapping[str, object],
    ) -> None:
        actor = self.builder.owner if action in MONEY_ACTIONS else self.author
        entry = HistoryEntry(
            business_id=self.builder.scope.business_id,
            booking_id=self.booking.id,
            member_id=None if action in JOB_ACTIONS else actor.id,
            action=action,
            old_values=to_jsonable_python(old_values or {}),
            new_values=to_jsonable_python(new_values),
            created_at=created_at,
        )
        self.builder.rows.append(entry)


def add_booking(
    builder: DatasetBuilder,
    client: Client,
    slot: Slot,
    event_type: EventType,
    *,
    guest_count: int,
    days_ago: int,
    package: Package | None = None,
    option_expires_at: datetime | None = None,
    author: Member | None = None,
    notes: str = "",
) -> BookingTimeline:
    """Add a booking that was made `days_ago`. It is an option if it has `option_expires_at`."""
    values = {
        "hall_id": slot.hall.id,
        "date": slot.date,
        "session": slot.session,
        "status": BookingStatus.OPTION if option_expires_at else BookingStatus.BOOKED,
        "option_expires_at": option_expires_at,
        "client_id": client.id,
        "event_type": event_type,
        "package_id": package.id if package else None,
        "guest_count": guest_count,
        "notes": notes,
    }
    booking = Booking(
        **values, cancellation_reason="", created_at=builder.get_past_instant(days_ago)
    )
    client.created_at = client.created_at or booking.created_at
    timeline = BookingTimeline(builder, builder.add_row(booking), author or builder.owner)
    timeline.add_history(HistoryAction.CREATED, booking.created_at, new_values=values)
    return timeline
