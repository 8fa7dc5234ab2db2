from datetime import UTC, datetime

import pytest

from tests.support.records import (
    build_booking,
    create_booking,
    create_client,
    create_hall,
    create_package,
    get_error,
    patch_record,
)


def test_create_booking_returns_201_with_the_record(owner_client, hall, client):
    body = build_booking(hall, client, packageId=create_package(owner_client)["id"], notes="Davul")

    response = owner_client.post("/bookings", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


@pytest.mark.parametrize(
    "fields",
    [{"guestCount": 1}, {"guestCount": 600}, {"date": "2027-06-08"}, {"date": "2037-06-08"}],
)
def test_create_booking_accepts_a_value_at_its_limit(owner_client, hall, client, fields):
    response = owner_client.post("/bookings", json=build_booking(hall, client, **fields))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("guestCount", 0, {"code": "too_small", "limit": 1}),
        ("guestCount", 601, {"code": "over_capacity", "limit": 600}),
        ("guestCount", None, {"code": "invalid"}),
        ("date", "2027-06-07", {"code": "date_in_past"}),
        ("date", "2037-06-09", {"code": "date_too_far", "limit": 10}),
        ("date", "2027-06-31", {"code": "invalid"}),
        ("status", "completed", {"code": "invalid"}),
        ("optionExpiresAt", "2027-06-20T21:00:00Z", {"code": "expiry_after_event"}),
        pytest.param("notes", "x" * 4_001, {"code": "too_long", "limit": 4_000}, id="long-notes"),
    ],
)
def test_create_booking_names_the_invalid_field(
    owner_client, hall, client, field_name, value, expected_error
):
    body = build_booking(hall, client, status="option") | {field_name: value}

    response = owner_client.post("/bookings", json=body)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field_name: expected_error}


def test_create_booking_refuses_a_session_that_the_hall_does_not_offer(owner_client, client):
    hall = create_hall(owner_client, sessions=["day"])

    response = owner_client.post("/bookings", json=build_booking(hall, client, session="evening"))

    assert response.json()["fieldErrors"] == {"session": {"code": "session_not_offered"}}


def test_create_booking_refuses_an_archived_hall(owner_client, hall, client):
    patch_record(owner_client, f"/halls/{hall['id']}", {"archived": True})

    response = owner_client.post("/bookings", json=build_booking(hall, client))

    assert response.json()["fieldErrors"] == {"hallId": {"code": "archived"}}


def test_create_booking_refuses_an_id_that_is_in_use(owner_client, hall, client, booking):
    body = build_booking(hall, client, id=booking["id"], session="day")

    assert get_error(owner_client.post("/bookings", json=body)) == (409, "duplicate_id")


@pytest.mark.parametrize(
    ("field_name", "create_record"),
    [("hallId", create_hall), ("clientId", create_client), ("packageId", create_package)],
)
def test_create_booking_returns_404_for_a_record_of_another_business(
    owner_client, other_owner_client, hall, client, field_name, create_record
):
    body = build_booking(hall, client) | {field_name: create_record(other_owner_client)["id"]}

    assert owner_client.post("/bookings", json=body).status_code == 404


def test_a_date_is_past_from_midnight_in_istanbul(owner_client, clock, hall, client):
    clock.now = datetime(2027, 6, 8, 21, 0, tzinfo=UTC)

    response = owner_client.post("/bookings", json=build_booking(hall, client, date="2027-06-08"))

    assert response.json()["fieldErrors"] == {"date": {"code": "date_in_past"}}


def test_booking_saved_offline_on_the_event_day_is_accepted_later(owner_client, hall, client):
    body = build_booking(hall, client, date="2027-06-05", createdAt="2027-06-05T10:00:00+03:00")

    assert owner_client.post("/bookings", json=body).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_expiry"),
    [
        ({}, "2027-06-11T20:59:00Z"),
        ({"date": "2027-06-09"}, "2027-06-09T20:59:00Z"),
        ({"optionExpiresAt": "2027-06-20T23:59:00+03:00"}, "2027-06-20T20:59:00Z"),
        ({"optionExpiresAt": "2027-06-07T20:59:00Z"}, "2027-06-07T20:59:00Z"),
    ],
    ids=["third-day", "clamped-to-event-day", "explicit", "already-past"],
)
def test_create_option_sets_the_expiry(owner_client, hall, client, fields, expected_expiry):
    option = create_booking(owner_client, hall, client, status="option", **fields)

    assert option["optionExpiresAt"] == expected_expiry


def test_confirmed_booking_is_created_without_an_expiry(owner_client, hall, client):
    booking = create_booking(owner_client, hall, client, optionExpiresAt="2027-06-11T20:59:00Z")

    assert booking["optionExpiresAt"] is None
