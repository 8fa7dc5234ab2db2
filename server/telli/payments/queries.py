from uuid import UUID

from sqlalchemy import BigInteger, Select, case, func

from telli.payments.models import Payment, PaymentKind
from telli.tenancy.records import select_records
from telli.tenancy.scopes import BusinessScope, WriteScope

SIGNED_AMOUNT = case((Payment.kind == PaymentKind.REFUND, -Payment.amount), else_=Payment.amount)
# PostgreSQL sums bigint values as numeric, which would be read as Decimal.
NET_AMOUNT = func.coalesce(func.sum(SIGNED_AMOUNT), 0).cast(BigInteger)


def select_unvoided_payments(scope: BusinessScope) -> Select[Payment]:
    return select_records(scope, Payment).where(Payment.voided_at.is_(None))


def get_paid_amount(scope: BusinessScope, booking_id: UUID) -> int:
    """Return a booking's payments less its refunds."""
    statement = select_unvoided_payments(scope).where(Payment.booking_id == booking_id)
    return scope.db_session.execute(statement.with_only_columns(NET_AMOUNT)).scalar_one()


def get_paid_amounts(scope: BusinessScope) -> dict[UUID, int]:
    """Return the paid amount of every booking that has a payment, by booking id."""
    statement = (
        select_unvoided_payments(scope)
        .with_only_columns(Payment.booking_id, NET_AMOUNT)
        .group_by(Payment.booking_id)
    )
    return dict(scope.db_session.execute(statement).all())


def get_deposit_amount(scope: BusinessScope, booking_id: UUID) -> int:
    statement = select_unvoided_payments(scope).where(
        Payment.booking_id == booking_id, Payment.kind == PaymentKind.DEPOSIT
    )
    return scope.db_session.execute(statement.with_only_columns(NET_AMOUNT)).scalar_one()


def get_next_receipt_number(scope: WriteScope) -> int:
    """Return the first unused receipt number. The scope's lock keeps all later ones free too."""
    statement = select_records(scope, Payment).with_only_columns(func.max(Payment.receipt_number))
    return (scope.db_session.scalar(statement) or 0) + 1
