"""The rules for a booking's event date and for an option's expiry."""

from datetime import UTC, date, datetime, timedelta

from telli.clock import get_business_date, get_end_of_day
from telli.errors import FieldErrorCode, InvalidFieldError
from telli.limits import MAX_YEARS_AHEAD

DEFAULT_OPTION_DURATION = timedelta(days=3)
MAX_SYNC_DELAY = timedelta(days=7)


def get_earliest_event_date(today: date, created_at: datetime | None) -> date:
    """Return the date on which the device saved the record, at most `MAX_SYNC_DELAY` ago."""
    if created_at is None:
        return today
    return min(today, max(get_business_date(created_at), today - MAX_SYNC_DELAY))


def get_latest_event_date(today: date) -> date:
    # Counted from the first of the month, because 29 February may not exist in the target year.
    return date(today.year + MAX_YEARS_AHEAD, today.month, 1) + timedelta(days=today.day - 1)


def check_event_date(event_date: date, *, earliest_date: date, today: date) -> None:
    if event_date < earliest_date:
        message = f"date={event_date} is before {earliest_date}"
        raise InvalidFieldError("date", FieldErrorCode.DATE_IN_PAST, message)
    check_years_ahead("date", event_date, today=today)


def check_years_ahead(field_name: str, value: date, *, today: date) -> None:
    if value > get_latest_event_date(today):
        message = f"{field_name}={value} is more than {MAX_YEARS_AHEAD} years ahead"
        raise InvalidFieldError(
            field_name, FieldErrorCode.DATE_TOO_FAR, message, limit=MAX_YEARS_AHEAD
        )


def get_default_option_expiry(*, today: date, event_date: date) -> datetime:
    return get_end_of_day(min(today + DEFAULT_OPTION_DURATION, event_date))


def clamp_option_expiry(expires_at: datetime, event_date: date) -> datetime:
    return get_end_of_day(event_date) if get_business_date(expires_at) > event_date else expires_at


def resolve_option_expiry(
    requested_expiry: datetime | None, *, today: date, event_date: date
) -> datetime:
    """An expiry that has already passed is valid: the request may have been queued offline."""
    if requested_expiry is None:
        return get_default_option_expiry(today=today, event_date=event_date)
    if get_business_date(requested_expiry) > event_date:
        message = f"optionExpiresAt={requested_expiry.isoformat()} is after date={event_date}"
        raise InvalidFieldError("optionExpiresAt", FieldErrorCode.EXPIRY_AFTER_EVENT, message)
    return requested_expiry.astimezone(UTC)
