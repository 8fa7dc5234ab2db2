import pytest

from tests.support.accounts import sign_in_as_staff
from tests.support.calendar import (
    build_waitlist_entry,
    create_waitlist_entry,
    move_booking,
    patch_booking,
)
from tests.support.records import cancel_booking, create_booking, create_client, pull_records


def list_entries(api_client):
    return api_client.get("/waitlist-entries").json()["items"]


def test_create_entry_returns_201_with_the_record(staff_client, hall, booking, waiting_client):
    body = build_waitlist_entry(hall, waiting_client, eventType="henna", guestCount=150)

    response = staff_client.post("/waitlist-entries", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


@pytest.mark.parametrize("event_date", ["2027-06-20", "2027-06-01"], ids=["free", "recently-past"])
def test_late_entry_is_accepted_although_its_slot_has_changed(
    owner_client, hall, client, event_date
):
    body = build_waitlist_entry(hall, client, date=event_date)

    assert owner_client.post("/waitlist-entries", json=body).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("date", "2027-05-31", {"code": "date_in_past"}),
        ("date", "2037-06-09", {"code": "date_too_far", "limit": 10}),
        ("guestCount", 601, {"code": "over_capacity", "limit": 600}),
    ],
)
def test_create_entry_names_the_invalid_field(
    owner_client, hall, client, field_name, value, expected_error
):
    body = build_waitlist_entry(hall, client, **{field_name: value})

    response = owner_client.post("/waitlist-entries", json=body)

    assert response.json()["fieldErrors"] == {field_name: expected_error}


def test_create_entry_returns_404_for_a_client_of_another_business(
    owner_client, other_owner_client, hall
):
    body = build_waitlist_entry(hall, create_client(other_owner_client))

    assert owner_client.post("/waitlist-entries", json=body).status_code == 404


def test_create_entry_needs_the_create_or_the_edit_permission(owner_client, hall, client):
    staff_client = sign_in_as_staff(owner_client, can_create_booking=False, can_edit_booking=False)

    response = staff_client.post("/waitlist-entries", json=build_waitlist_entry(hall, client))

    assert response.status_code == 403


def test_get_entry_returns_the_record(staff_client, entry):
    assert staff_client.get(f"/waitlist-entries/{entry['id']}").json() == entry


def test_deleted_entry_is_not_listed(owner_client, entry):
    owner_client.delete(f"/waitlist-entries/{entry['id']}")

    assert list_entries(owner_client) == []


def test_deleting_an_entry_again_returns_204(owner_client, staff_client, entry):
    owner_client.delete(f"/waitlist-entries/{entry['id']}")

    assert staff_client.delete(f"/waitlist-entries/{entry['id']}").status_code == 204


def test_booking_removes_only_its_own_clients_entry(owner_client, hall, client, entry):
    create_waitlist_entry(owner_client, hall, client)

    create_booking(owner_client, hall, client)

    assert list_entries(owner_client) == [entry]


def test_booking_keeps_the_clients_entry_for_another_slot(
    owner_client, hall, waiting_client, entry
):
    create_booking(owner_client, hall, waiting_client, session="day")

    assert list_entries(owner_client) == [entry]


def test_move_to_the_awaited_slot_removes_the_entry(owner_client, hall, waiting_client, entry):
    booking = create_booking(owner_client, hall, waiting_client, session="day")

    move_booking(owner_client, booking, session="evening")

    assert list_entries(owner_client) == []


def test_assigning_a_booking_to_the_waiting_client_removes_the_entry(owner_client, booking, entry):
    patch_booking(owner_client, booking, clientId=entry["clientId"])

    assert list_entries(owner_client) == []


def test_freed_slot_promotes_no_entry(owner_client, booking, entry):
    cancelled_booking = cancel_booking(owner_client, booking)

    assert list_entries(owner_client) == [entry]
    assert pull_records(owner_client, "bookings") == [cancelled_booking]
