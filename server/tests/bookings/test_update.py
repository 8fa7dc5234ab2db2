from datetime import timedelta

import pytest

from tests.support.calendar import move_booking, patch_booking
from tests.support.records import (
    create_booking,
    create_client,
    create_hall,
    create_package,
    patch_record,
)


def test_edits_to_different_fields_both_survive(owner_client, staff_client, booking):
    patch_booking(staff_client, booking, guestCount=450)

    response = patch_booking(owner_client, booking, notes="Davul zurna")

    assert response.json() == booking | {"guestCount": 450, "notes": "Davul zurna"}


def test_editing_an_option_keeps_its_expiry(owner_client, clock, option):
    clock.advance_time(timedelta(days=1))

    response = patch_booking(owner_client, option, notes="Davul zurna")

    assert response.json()["optionExpiresAt"] == option["optionExpiresAt"]


def test_editing_an_expired_option_keeps_its_cancellation_cause(owner_client, stale_option):
    response = patch_booking(owner_client, stale_option, notes="Davul zurna")

    assert response.json()["cancellationCause"] == "expired"


def test_null_removes_the_package(owner_client, hall, client):
    package = create_package(owner_client)
    booking = create_booking(owner_client, hall, client, packageId=package["id"])

    assert patch_booking(owner_client, booking, packageId=None).json()["packageId"] is None


@pytest.mark.parametrize(
    ("fields", "missing_field_name"),
    [
        ({"date": "2027-07-03", "session": "day"}, "hallId"),
        ({"session": "day"}, "date"),
        ({"status": "booked"}, "previousStatus"),
        ({"optionExpiresAt": "2027-06-15T20:59:00Z"}, "previousStatus"),
    ],
)
def test_update_booking_names_a_missing_dependent_field(
    owner_client, option, fields, missing_field_name
):
    response = patch_booking(owner_client, option, **fields)

    assert response.json()["fieldErrors"] == {missing_field_name: {"code": "required"}}


def test_update_booking_refuses_a_guest_count_over_capacity(owner_client, booking):
    response = patch_booking(owner_client, booking, guestCount=601)

    assert response.json()["fieldErrors"] == {"guestCount": {"code": "over_capacity", "limit": 600}}


def test_capacity_is_not_checked_when_hall_and_guest_count_stay(owner_client, hall, booking):
    patch_record(owner_client, f"/halls/{hall['id']}", {"capacity": 100})

    response = move_booking(owner_client, booking, date="2027-07-03", guestCount=400)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field_name", "create_record"),
    [("hallId", create_hall), ("clientId", create_client), ("packageId", create_package)],
)
def test_update_booking_returns_404_for_a_record_of_another_business(
    owner_client, other_owner_client, booking, field_name, create_record
):
    fields = {field_name: create_record(other_owner_client)["id"]}

    assert move_booking(owner_client, booking, **fields).status_code == 404


def test_completed_booking_stays_editable(owner_client, completed_booking):
    response = patch_booking(owner_client, completed_booking, guestCount=420)

    assert response.json() == completed_booking | {"guestCount": 420}
