from collections.abc import Callable
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Istanbul")

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_business_date(instant: datetime) -> date:
    return instant.astimezone(BUSINESS_TIME_ZONE).date()


def get_end_of_day(calendar_date: date) -> datetime:
    """Return 23:59 on `calendar_date` in the business time zone, as a UTC instant."""
    return datetime.combine(calendar_date, time(23, 59), BUSINESS_TIME_ZONE).astimezone(UTC)
