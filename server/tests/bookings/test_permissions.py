import pytest

from tests.support.accounts import sign_in_as_staff
from tests.support.calendar import change_status, patch_booking
from tests.support.records import build_booking


def test_creating_needs_can_create_booking(owner_client, hall, client):
    staff_client = sign_in_as_staff(owner_client, can_create_booking=False)

    assert staff_client.post("/bookings", json=build_booking(hall, client)).status_code == 403


@pytest.mark.parametrize(
    "fields",
    [
        {"notes": "Davul"},
        {"status": "booked", "previousStatus": "option"},
        {"optionExpiresAt": "2027-06-15T20:59:00Z", "previousStatus": "option"},
        {"status": "cancelled", "previousStatus": "option", "guestCount": 10},
    ],
    ids=["edit", "confirm", "extend", "edit-with-cancellation"],
)
def test_editing_needs_can_edit_booking(owner_client, option, fields):
    staff_client = sign_in_as_staff(owner_client, can_edit_booking=False)

    assert patch_booking(staff_client, option, **fields).status_code == 403


def test_reinstating_needs_can_edit_booking(owner_client, cancelled_booking):
    staff_client = sign_in_as_staff(owner_client, can_edit_booking=False)

    assert change_status(staff_client, cancelled_booking, "booked").status_code == 403


def test_cancelling_needs_can_cancel_booking(owner_client, booking):
    staff_client = sign_in_as_staff(owner_client, can_cancel_booking=False)

    assert change_status(staff_client, booking, "cancelled").status_code == 403


def test_cancelling_does_not_need_can_edit_booking(owner_client, booking):
    staff_client = sign_in_as_staff(owner_client, can_edit_booking=False)

    response = change_status(staff_client, booking, "cancelled", cancellationReason="Ertelendi")

    assert response.status_code == 200
