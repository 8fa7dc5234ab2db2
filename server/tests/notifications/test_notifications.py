from datetime import timedelta

import pytest

from telli.jobs.runner import run_business_jobs
from tests.support.jobs import create_expiring_option, list_notifications
from tests.support.records import pull_records


@pytest.fixture
def notification(context, owner_client, staff_client, hall, client):
    """The owner's notification. The staff member has one too."""
    create_expiring_option(owner_client, hall, client)
    run_business_jobs(context)
    return pull_records(owner_client, "notifications")[0]


def mark_as_read(api_client, notification):
    return api_client.patch(f"/notifications/{notification['id']}", json={"isRead": True})


def test_list_notifications_returns_only_the_callers_own(owner_client, notification):
    assert list_notifications(owner_client) == [notification]


def test_update_notification_syncs_is_read(owner_client, notification):
    mark_as_read(owner_client, notification)

    assert pull_records(owner_client, "notifications") == [notification | {"isRead": True}]


def test_update_notification_returns_404_for_another_member(staff_client, notification):
    assert mark_as_read(staff_client, notification).status_code == 404


def test_update_notification_returns_404_for_another_business(other_owner_client, notification):
    assert mark_as_read(other_owner_client, notification).status_code == 404


def test_update_notification_works_after_the_trial(owner_client, notification, clock):
    clock.advance_time(timedelta(days=16))

    assert mark_as_read(owner_client, notification).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (90, 0)])
def test_job_deletes_a_notification_after_90_days(
    context, owner_client, notification, clock, age_days, expected_count
):
    clock.advance_time(timedelta(days=1))
    # An auth session ends after 90 days without a request.
    owner_client.get("/me")
    clock.advance_time(timedelta(days=age_days - 1))

    run_business_jobs(context)

    assert list_notifications(owner_client).count(notification) == expected_count
