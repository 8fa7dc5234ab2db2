"""A write is authorized by the membership as it is once the business is locked."""

import pytest

from telli.auth import access
from telli.tenancy.transactions import begin_business_write
from tests.support.calendar import patch_booking
from tests.support.records import build_booking


@pytest.fixture
def run_before_next_lock(monkeypatch):
    """Commit an action after the next write is authenticated and before it gets the lock."""

    def schedule_action(action):
        def run_action_and_lock(*args, **kwargs):
            monkeypatch.undo()
            action().raise_for_status()
            return begin_business_write(*args, **kwargs)

        monkeypatch.setattr(access, "begin_business_write", run_action_and_lock)

    return schedule_action


@pytest.fixture
def member_path(staff_client):
    return f"/members/{staff_client.member.id}"


def test_write_of_a_member_removed_meanwhile_gets_401(
    owner_client, staff_client, member_path, hall, client, run_before_next_lock
):
    run_before_next_lock(lambda: owner_client.delete(member_path))

    assert staff_client.post("/bookings", json=build_booking(hall, client)).status_code == 401


def test_create_with_a_permission_withdrawn_meanwhile_gets_403(
    owner_client, staff_client, member_path, hall, client, run_before_next_lock
):
    run_before_next_lock(lambda: owner_client.patch(member_path, json={"canCreateBooking": False}))

    assert staff_client.post("/bookings", json=build_booking(hall, client)).status_code == 403


def test_update_with_a_permission_withdrawn_meanwhile_gets_403(
    owner_client, staff_client, member_path, booking, run_before_next_lock
):
    run_before_next_lock(lambda: owner_client.patch(member_path, json={"canEditBooking": False}))

    assert patch_booking(staff_client, booking, notes="Davul").status_code == 403
