"""The status changes that a member may request, and the columns that follow from a status."""

from datetime import date, datetime

from pydantic import MISSING

from telli.bookings.changes import BookingValues
from telli.bookings.dates import (
    clamp_option_expiry,
    get_default_option_expiry,
    resolve_option_expiry,
)
from telli.bookings.models import Booking, BookingStatus, CancellationCause
from telli.bookings.schemas import BookingUpdate
from telli.errors import DomainError, ErrorCode
from telli.history.models import HistoryAction

ACTIONS_BY_TRANSITION = {
    (BookingStatus.OPTION, BookingStatus.OPTION): HistoryAction.EXTENDED,
    (BookingStatus.OPTION, BookingStatus.BOOKED): HistoryAction.CONFIRMED,
    (BookingStatus.OPTION, BookingStatus.CANCELLED): HistoryAction.CANCELLED,
    (BookingStatus.BOOKED, BookingStatus.CANCELLED): HistoryAction.CANCELLED,
    (BookingStatus.CANCELLED, BookingStatus.CANCELLED): HistoryAction.CANCELLED,
    (BookingStatus.CANCELLED, BookingStatus.OPTION): HistoryAction.REINSTATED,
    (BookingStatus.CANCELLED, BookingStatus.BOOKED): HistoryAction.REINSTATED,
}


def get_requested_status(body: BookingUpdate) -> BookingStatus | None:
    """An expiry without a status extends an option."""
    if body.status is not MISSING:
        return body.status
    if body.option_expires_at is MISSING:
        return None
    if body.previous_status is not BookingStatus.OPTION:
        message = f"optionExpiresAt cannot be changed with previousStatus={body.previous_status}"
        raise DomainError(ErrorCode.INVALID_TRANSITION, message)
    return BookingStatus.OPTION


def resolve_transition(booking: Booking, body: BookingUpdate) -> HistoryAction | None:
    """Return the transition that `body` makes, if any. Raise if it is stale or not allowed."""
    to_status = get_requested_status(body)
    if to_status is None:
        return None
    # An expiry is nobody's decision, so it does not conflict with a request made before it.
    has_expired_meanwhile = (
        body.previous_status is BookingStatus.OPTION
        and booking.cancellation_cause is CancellationCause.EXPIRED
    )
    from_status = BookingStatus.OPTION if has_expired_meanwhile else booking.status
    action = ACTIONS_BY_TRANSITION.get((from_status, to_status))
    if from_status is to_status:
        return action
    if from_status is not body.previous_status:
        message = f"previousStatus={body.previous_status} does not match status={booking.status}"
        raise DomainError(ErrorCode.STATUS_CONFLICT, message)
    if action is None:
        message = f"status={from_status} cannot change to status={to_status}"
        raise DomainError(ErrorCode.INVALID_TRANSITION, message)
    return action


def build_status_values(booking: Booking, body: BookingUpdate, *, today: date) -> BookingValues:
    """Return the status that `booking` has after `body`, with the columns that depend on it."""
    status = get_requested_status(body) or booking.status
    if status is BookingStatus.CANCELLED:
        return build_cancellation_values(body)
    is_option = status is BookingStatus.OPTION
    return {
        "status": status,
        "option_expires_at": get_updated_expiry(booking, body, today=today) if is_option else None,
        "cancellation_cause": None,
        "cancellation_reason": "",
    }


def build_cancellation_values(body: BookingUpdate) -> BookingValues:
    values: BookingValues = {"status": BookingStatus.CANCELLED}
    if body.status is BookingStatus.CANCELLED:
        values["cancellation_cause"] = CancellationCause.MANUAL
    # A second device's cancellation without a reason keeps the reason of the first.
    if body.cancellation_reason not in (MISSING, ""):
        values["cancellation_reason"] = body.cancellation_reason
    return values


def get_updated_expiry(booking: Booking, body: BookingUpdate, *, today: date) -> datetime:
    event_date = booking.date if body.date is MISSING else body.date
    if body.option_expires_at is not MISSING:
        return resolve_option_expiry(body.option_expires_at, today=today, event_date=event_date)
    if booking.status is BookingStatus.OPTION and booking.option_expires_at is not None:
        return clamp_option_expiry(booking.option_expires_at, event_date)
    return get_default_option_expiry(today=today, event_date=event_date)
