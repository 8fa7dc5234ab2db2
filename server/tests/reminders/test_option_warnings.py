from datetime import timedelta

import pytest
from sqlalchemy import select

from telli.jobs.runner import run_business_jobs
from telli.notifications.models import Notification
from tests.support.calendar import extend_option
from tests.support.jobs import build_expiry, create_expiring_option, list_notification_kinds
from tests.support.records import cancel_booking, patch_record


@pytest.fixture
def option(owner_client, hall, client):
    return create_expiring_option(owner_client, hall, client, hours=24)


@pytest.mark.parametrize(("hours", "expected_count"), [(1, 1), (48, 1), (48.01, 0)])
def test_warning_is_due_within_the_lead_time(
    context, owner_client, hall, client, hours, expected_count
):
    create_expiring_option(owner_client, hall, client, hours=hours)

    run_business_jobs(context)

    assert list_notification_kinds(owner_client) == ["option_expiring"] * expected_count


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(17, 0), (18, 1)])
def test_each_member_is_warned_by_their_own_lead_time(
    context, clock, staff_client, option, elapsed_hours, expected_count
):
    patch_record(staff_client, "/me/reminder-settings", {"optionLeadHours": 6})
    run_business_jobs(context)
    clock.advance_time(timedelta(hours=elapsed_hours))

    run_business_jobs(context)

    assert list_notification_kinds(staff_client) == ["option_expiring"] * expected_count


def test_warning_is_not_repeated(context, clock, owner_client, option):
    run_business_jobs(context)
    clock.advance_time(timedelta(hours=1))

    run_business_jobs(context)

    assert list_notification_kinds(owner_client) == ["option_expiring"]


def test_extended_option_is_warned_about_again(context, owner_client, option):
    run_business_jobs(context)
    extend_option(owner_client, option, build_expiry(owner_client, hours=40)).raise_for_status()

    run_business_jobs(context)

    assert list_notification_kinds(owner_client) == ["option_expiring"] * 2


def test_cancelled_option_gets_no_warning(context, owner_client, option):
    cancel_booking(owner_client, option)

    run_business_jobs(context)

    assert list_notification_kinds(owner_client) == []


def test_only_current_members_of_the_business_are_warned(
    context, owner_client, staff_client, option
):
    owner_client.delete(f"/members/{staff_client.member.id}").raise_for_status()

    run_business_jobs(context)

    with context.database.read_sessionmaker.begin() as db_session:
        assert db_session.scalars(select(Notification.member_id)).all() == [owner_client.member.id]
