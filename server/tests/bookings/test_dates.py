from datetime import UTC, date, datetime

import pytest

from telli.bookings.dates import get_earliest_event_date, get_latest_event_date


@pytest.mark.parametrize(
    ("created_at", "expected_date"),
    [
        (None, date(2027, 6, 8)),
        (datetime(2027, 6, 4, 21, 30, tzinfo=UTC), date(2027, 6, 5)),
        (datetime(2027, 5, 1, tzinfo=UTC), date(2027, 6, 1)),
        (datetime(2027, 7, 1, tzinfo=UTC), date(2027, 6, 8)),
    ],
    ids=["absent", "after-midnight-in-istanbul", "older-than-7-days", "device-clock-ahead"],
)
def test_earliest_event_date_follows_created_at_up_to_7_days_back(created_at, expected_date):
    assert get_earliest_event_date(date(2027, 6, 8), created_at) == expected_date


def test_latest_event_date_from_a_leap_day_is_1_march():
    assert get_latest_event_date(date(2028, 2, 29)) == date(2038, 3, 1)
