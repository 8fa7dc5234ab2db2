"""Checks that keep `0 <= paid_amount <= total_amount` on every booking."""

from telli.errors import DomainError, ErrorCode, FieldError, FieldErrorCode


def build_total_required_error(minimum_total: int) -> DomainError:
    return DomainError(
        ErrorCode.TOTAL_REQUIRED,
        f"total_amount=None must be at least {minimum_total}",
        field_errors={"totalAmount": FieldError(FieldErrorCode.REQUIRED, minimum_total)},
    )


def check_total_amount(total_amount: int | None, *, paid_amount: int) -> None:
    if paid_amount == 0:
        return
    if total_amount is None:
        raise build_total_required_error(paid_amount)
    if total_amount < paid_amount:
        raise DomainError(
            ErrorCode.TOTAL_BELOW_PAID,
            f"total_amount={total_amount} is below paid_amount={paid_amount}",
            field_errors={"totalAmount": FieldError(FieldErrorCode.BELOW_PAID, paid_amount)},
        )


def calculate_balance_after(paid_delta: int, *, paid_amount: int, total_amount: int | None) -> int:
    """Return the balance after adding `paid_delta` to `paid_amount`, or refuse the change."""
    if -paid_delta > paid_amount:
        raise DomainError(
            ErrorCode.REFUND_EXCEEDS_PAID,
            f"amount={-paid_delta} exceeds paid_amount={paid_amount}",
            field_errors={"amount": FieldError(FieldErrorCode.EXCEEDS_PAID, paid_amount)},
        )
    if total_amount is None:
        raise build_total_required_error(paid_amount + paid_delta)
    balance = total_amount - paid_amount
    if paid_delta > balance:
        raise DomainError(
            ErrorCode.OVERPAYMENT,
            f"amount={paid_delta} exceeds balance={balance}",
            field_errors={"amount": FieldError(FieldErrorCode.EXCEEDS_BALANCE, balance)},
        )
    return balance - paid_delta
