from uuid import UUID

from telli.bookings.models import Booking
from telli.errors import FieldErrorCode, InvalidFieldError
from telli.history.models import HistoryAction
from telli.history.service import record_history
from telli.payments.bounds import calculate_balance_after, check_total_amount
from telli.payments.models import BookingMoney, Payment, PaymentKind
from telli.payments.queries import get_deposit_amount, get_next_receipt_number, get_paid_amount
from telli.payments.schemas import (
    BookingMoneyRecord,
    BookingMoneySummary,
    BookingMoneyUpdate,
    PaymentCreate,
)
from telli.tenancy.records import (
    apply_patch,
    find_record,
    get_record,
    insert_record,
    require_unused_id,
)
from telli.tenancy.scopes import BusinessScope, WriteScope


def summarize_money(scope: BusinessScope, money: BookingMoney) -> BookingMoneySummary:
    paid_amount = get_paid_amount(scope, money.booking_id)
    return BookingMoneySummary(
        **BookingMoneyRecord.model_validate(money).model_dump(),
        deposit_amount=get_deposit_amount(scope, money.booking_id),
        paid_amount=paid_amount,
        balance=None if money.total_amount is None else money.total_amount - paid_amount,
    )


def update_money(scope: WriteScope, booking_id: UUID, body: BookingMoneyUpdate) -> BookingMoney:
    money = get_or_create_money(scope, booking_id)
    old_values = get_price_values(money)
    apply_patch(money, body)
    check_total_amount(money.total_amount, paid_amount=get_paid_amount(scope, booking_id))
    new_values = get_price_values(money)
    changed_names = [name for name in new_values if new_values[name] != old_values[name]]
    if changed_names:
        record_history(
            scope,
            booking_id=booking_id,
            action=HistoryAction.PRICE_CHANGED,
            old_values={name: old_values[name] for name in changed_names},
            new_values={name: new_values[name] for name in changed_names},
        )
    return money


def create_payment(scope: WriteScope, body: PaymentCreate) -> Payment:
    """Add a payment or refund to a booking of any status.

    A device may have taken the money offline, before another device cancelled the booking.
    """
    require_unused_id(scope, Payment, body.id)
    money = get_or_create_money(scope, body.booking_id)
    if body.paid_at > scope.today:
        message = f"paid_at={body.paid_at} is after today={scope.today}"
        raise InvalidFieldError("paidAt", FieldErrorCode.DATE_IN_FUTURE, message)
    payment = Payment(**body.model_dump(), receipt_number=get_next_receipt_number(scope))
    payment.balance_after = accept_paid_delta(scope, money, get_signed_amount(payment))
    insert_record(scope, payment)
    record_history(
        scope,
        booking_id=payment.booking_id,
        action=HistoryAction.PAYMENT_ADDED,
        old_values={},
        new_values=get_payment_values(payment),
    )
    return payment


def void_payment(scope: WriteScope, payment_id: UUID, *, reason: str) -> Payment:
    payment = get_record(scope, Payment, payment_id)
    if payment.voided_at is not None:
        return payment
    money = get_record(scope, BookingMoney, payment.booking_id)
    accept_paid_delta(scope, money, -get_signed_amount(payment))
    payment.voided_at = scope.now
    payment.void_reason = reason
    record_history(
        scope,
        booking_id=payment.booking_id,
        action=HistoryAction.PAYMENT_VOIDED,
        old_values={},
        new_values=get_payment_values(payment) | {"void_reason": reason},
    )
    return payment


def reset_refund_decision(scope: WriteScope, booking_id: UUID) -> None:
    """Make the owner decide again what is refunded if the booking is, or gets, cancelled."""
    money = find_record(scope, BookingMoney, booking_id)
    if money is not None:
        money.is_refund_decided = False


def accept_paid_delta(scope: WriteScope, money: BookingMoney, paid_delta: int) -> int:
    """Check a change of the paid amount before it is written, and return the new balance."""
    balance = calculate_balance_after(
        paid_delta,
        paid_amount=get_paid_amount(scope, money.booking_id),
        total_amount=money.total_amount,
    )
    # An earlier refund decision did not cover the additional money.
    if paid_delta > 0:
        money.is_refund_decided = False
    return balance


def get_or_create_money(scope: WriteScope, booking_id: UUID) -> BookingMoney:
    money = find_record(scope, BookingMoney, booking_id)
    if money is not None:
        return money
    booking = get_record(scope, Booking, booking_id)
    return insert_record(scope, BookingMoney(id=booking.id, booking_id=booking.id))


def get_signed_amount(payment: Payment) -> int:
    return -payment.amount if payment.kind is PaymentKind.REFUND else payment.amount


def get_price_values(money: BookingMoney) -> dict[str, object]:
    return {"total_amount": money.total_amount, "next_due_date": money.next_due_date}


def get_payment_values(payment: Payment) -> dict[str, object]:
    return {
        "amount": payment.amount,
        "kind": payment.kind,
        "method": payment.method,
        "paid_at": payment.paid_at,
    }
