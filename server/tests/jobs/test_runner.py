from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.fakes import InProcessChangeNotifier
from telli.jobs.business_jobs import BUSINESS_JOBS
from telli.jobs.runner import run_all_jobs, run_business_job
from tests.support.calendar import get_booking
from tests.support.concurrency import run_concurrently
from tests.support.jobs import create_expiring_option, list_notification_kinds, load_business
from tests.support.server_process import wait_until


class FailingChangeNotifier(InProcessChangeNotifier):
    """Makes every write to one business fail."""

    def __init__(self, business_id):
        super().__init__()
        self.business_id = business_id

    def publish_event(self, db_session, event):
        if event.business_id == self.business_id:
            raise RuntimeError("simulated failure")


@pytest.fixture
def option(owner_client, hall, client):
    return create_expiring_option(owner_client, hall, client, hours=24, session="day")


@pytest.mark.parametrize(("hours", "expected_status"), [(23.99, "option"), (24, "cancelled")])
def test_option_is_cancelled_at_its_expiry(
    context, clock, owner_client, option, hours, expected_status
):
    clock.advance_time(timedelta(hours=hours))

    run_all_jobs(context)

    assert get_booking(owner_client, option)["status"] == expected_status


@pytest.mark.parametrize(("hours", "expected_status"), [(11.99, "booked"), (12, "completed")])
def test_booking_is_completed_at_midnight_in_istanbul(
    context, clock, owner_client, booking, hours, expected_status
):
    clock.advance_time(timedelta(days=12, hours=hours))

    run_all_jobs(context)

    assert get_booking(owner_client, booking)["status"] == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(14.99, "trial"), (15, "expired")])
def test_trial_expires_at_its_end(context, clock, owner_client, days, expected_status):
    clock.advance_time(timedelta(days=days))

    run_all_jobs(context)

    assert load_business(owner_client).status == expected_status


def test_run_after_downtime_reports_the_expiry_without_a_warning(
    context, clock, owner_client, option
):
    clock.advance_time(timedelta(days=30))

    run_all_jobs(context)

    assert list_notification_kinds(owner_client) == ["option_expired"]


@pytest.mark.parametrize("days", [0, 30])
def test_idle_run_increments_no_revision(context, clock, owner_client, option, booking, days):
    clock.advance_time(timedelta(days=days))
    run_all_jobs(context)
    revision = load_business(owner_client).revision

    run_all_jobs(context)

    assert load_business(owner_client).revision == revision


@pytest.mark.parametrize("job", BUSINESS_JOBS, ids=lambda job: job.update_business.__name__)
def test_job_without_work_after_the_lock_increments_no_revision(context, owner_client, job):
    business = load_business(owner_client)

    run_business_job(context, job, business.id)

    assert load_business(owner_client).revision == business.revision


@pytest.mark.parametrize("hours", [0, 25], ids=["warning", "expiry"])
def test_concurrent_runs_push_once_for_each_option(
    context, clock, push_gateway, owner_client, hall, client, hours
):
    dates = [f"2027-07-{day}" for day in range(10, 30)]
    options = [create_expiring_option(owner_client, hall, client, date=date) for date in dates]
    clock.advance_time(timedelta(hours=hours))

    run_concurrently([lambda: run_all_jobs(context)] * 4)

    pushed_ids = [push.data["bookingId"] for push in push_gateway.sent_pushes]
    assert sorted(pushed_ids) == sorted(option["id"] for option in options)


@pytest.mark.parametrize("failing_index", [0, 1])
def test_failing_business_does_not_stop_the_other(
    context, clock, owner_client, other_owner_client, failing_index
):
    api_clients = [owner_client, other_owner_client]
    notifier = FailingChangeNotifier(api_clients.pop(failing_index).member.business_id)
    clock.advance_time(timedelta(days=16))

    failure_count = run_all_jobs(replace(context, change_notifier=notifier))

    assert failure_count == 1
    assert load_business(api_clients[0]).status == "expired"


def test_started_app_runs_the_jobs_by_itself(app, push_gateway, option):
    with TestClient(app):
        sent_pushes = wait_until(lambda: push_gateway.sent_pushes)

    assert [push.data["kind"] for push in sent_pushes] == ["option_expiring"]
