from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from tests.support.calendar import (
    advance_to_expiry,
    create_closure,
    get_booking,
    list_history,
    run_booking_jobs,
)
from tests.support.jobs import list_notification_kinds
from tests.support.records import create_booking, pull_records


@pytest.fixture(params=["job", "new-booking", "closure"])
def expired_option(request, owner_client, clock, hall, client, option):
    """An option after each kind of write that can find it past its expiry."""
    advance_to_expiry(clock, option)
    writes = {
        "job": partial(run_booking_jobs, owner_client),
        "new-booking": partial(create_booking, owner_client, hall, client),
        "closure": partial(create_closure, owner_client, hall),
    }
    writes[request.param]()
    return get_booking(owner_client, option)


def test_expiry_cancels_the_option(expired_option):
    assert expired_option["status"] == "cancelled"
    assert expired_option["cancellationCause"] == "expired"


def test_expiry_is_attributed_to_no_member(owner_client, expired_option):
    entry = list_history(owner_client, expired_option)[0]

    assert (entry["action"], entry["memberId"]) == ("expired", None)


def test_expiry_notifies_the_owner(owner_client, expired_option):
    [notification] = pull_records(owner_client, "notifications")

    assert notification["kind"] == "option_expired"
    assert notification["bookingId"] == expired_option["id"]


def test_expiry_does_not_notify_staff(staff_client, stale_option):
    assert list_notification_kinds(staff_client) == []


def test_second_job_run_does_not_notify_again(owner_client, stale_option):
    run_booking_jobs(owner_client)

    assert list_notification_kinds(owner_client) == ["option_expired"]


def test_option_is_kept_until_its_expiry(owner_client, clock, option):
    clock.now = datetime.fromisoformat(option["optionExpiresAt"]) - timedelta(seconds=1)

    run_booking_jobs(owner_client)

    assert get_booking(owner_client, option) == option


def test_job_leaves_the_options_of_another_business(
    owner_client, other_owner_client, clock, option
):
    advance_to_expiry(clock, option)

    run_booking_jobs(other_owner_client)

    assert get_booking(owner_client, option) == option


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-06-20T23:59:00+03:00", "booked"), ("2027-06-21T00:00:00+03:00", "completed")],
)
def test_booking_is_completed_the_day_after_its_event(
    owner_client, clock, booking, now, expected_status
):
    clock.now = datetime.fromisoformat(now).astimezone(UTC)

    run_booking_jobs(owner_client)

    assert get_booking(owner_client, booking)["status"] == expected_status


def test_cancelled_booking_is_never_completed(owner_client, clock, cancelled_booking):
    clock.advance_time(timedelta(days=30))

    run_booking_jobs(owner_client)

    assert get_booking(owner_client, cancelled_booking) == cancelled_booking
