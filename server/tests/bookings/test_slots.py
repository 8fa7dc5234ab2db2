from collections import Counter
from functools import partial

import pytest

from tests.support.calendar import move_booking
from tests.support.concurrency import run_concurrently
from tests.support.records import build_booking, create_booking, get_error, pull_records


@pytest.mark.parametrize("status", ["option", "booked"])
def test_create_booking_names_the_booking_that_occupies_the_slot(
    owner_client, hall, client, status
):
    occupant = create_booking(owner_client, hall, client, status=status)

    response = owner_client.post("/bookings", json=build_booking(hall, client))

    assert get_error(response) == (409, "slot_conflict")
    assert response.json()["bookingIds"] == [occupant["id"]]


def test_completed_booking_occupies_its_slot(owner_client, hall, client, completed_booking):
    body = build_booking(hall, client, createdAt="2027-06-20T09:00:00Z")

    assert get_error(owner_client.post("/bookings", json=body)) == (409, "slot_conflict")


def test_cancelled_booking_frees_its_slot(owner_client, hall, client, cancelled_booking):
    assert owner_client.post("/bookings", json=build_booking(hall, client)).status_code == 201


def test_booking_leaves_the_other_session_free(owner_client, hall, client, booking):
    body = build_booking(hall, client, session="day")

    assert owner_client.post("/bookings", json=body).status_code == 201


def test_64_simultaneous_requests_for_one_slot_create_one_booking(owner_client, hall, client):
    requests = [
        partial(owner_client.post, "/bookings", json=build_booking(hall, client)) for _ in range(64)
    ]

    responses = run_concurrently(requests)

    assert Counter(map(get_error, responses)) == {(201, None): 1, (409, "slot_conflict"): 63}
    assert len(pull_records(owner_client, "bookings")) == 1


def test_simultaneous_moves_to_one_slot_move_one_booking(owner_client, hall, client):
    bookings = [
        create_booking(owner_client, hall, client, date=f"2027-07-{day}") for day in range(10, 18)
    ]

    responses = run_concurrently(
        [partial(move_booking, owner_client, booking, date="2027-08-01") for booking in bookings]
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 7}
