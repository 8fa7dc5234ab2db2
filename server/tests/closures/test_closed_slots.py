from collections import Counter
from functools import partial

import pytest

from tests.support.calendar import build_closure, create_closure
from tests.support.concurrency import run_concurrently
from tests.support.records import (
    build_booking,
    cancel_booking,
    create_hall,
    get_error,
    pull_records,
)

# Relative to the default booking, on the evening of 20 June.
OVERLAPPING_FIELDS = [
    {"dateFrom": "2027-06-20"},
    {"dateTo": "2027-06-20"},
    {"sessions": ["evening"]},
    {"hallId": None},
]
DISJOINT_FIELDS = [{"dateFrom": "2027-06-21"}, {"dateTo": "2027-06-19"}, {"sessions": ["day"]}]


@pytest.mark.parametrize("fields", OVERLAPPING_FIELDS)
def test_closed_slot_cannot_be_booked(owner_client, hall, client, fields):
    create_closure(owner_client, hall, **fields)

    response = owner_client.post("/bookings", json=build_booking(hall, client))

    assert get_error(response) == (409, "slot_closed")


@pytest.mark.parametrize("fields", DISJOINT_FIELDS)
def test_slot_outside_a_closure_can_be_booked(owner_client, hall, client, fields):
    create_closure(owner_client, hall, **fields)

    assert owner_client.post("/bookings", json=build_booking(hall, client)).status_code == 201


def test_closure_of_one_hall_leaves_the_others_open(owner_client, hall, client):
    create_closure(owner_client, create_hall(owner_client))

    assert owner_client.post("/bookings", json=build_booking(hall, client)).status_code == 201


def test_closure_of_all_halls_leaves_another_business_open(
    owner_client, other_owner_client, hall, client
):
    create_closure(other_owner_client, hall, hallId=None)

    assert owner_client.post("/bookings", json=build_booking(hall, client)).status_code == 201


def test_deleting_a_closure_reopens_its_slots(owner_client, hall, client):
    owner_client.delete(f"/hall-closures/{create_closure(owner_client, hall)['id']}")

    assert owner_client.post("/bookings", json=build_booking(hall, client)).status_code == 201


@pytest.mark.parametrize("fields", OVERLAPPING_FIELDS)
def test_closure_over_a_booking_is_refused_and_lists_it(owner_client, hall, booking, fields):
    response = owner_client.post("/hall-closures", json=build_closure(hall, **fields))

    assert get_error(response) == (409, "slot_conflict")
    assert response.json()["bookingIds"] == [booking["id"]]


@pytest.mark.parametrize("fields", DISJOINT_FIELDS)
def test_closure_that_overlaps_no_booking_is_accepted(owner_client, hall, booking, fields):
    body = build_closure(hall, **fields)

    assert owner_client.post("/hall-closures", json=body).status_code == 201


def test_booking_in_another_hall_does_not_prevent_a_closure(owner_client, booking):
    body = build_closure(create_hall(owner_client))

    assert owner_client.post("/hall-closures", json=body).status_code == 201


def test_cancelled_booking_does_not_prevent_a_closure(owner_client, hall, booking):
    cancel_booking(owner_client, booking)

    assert owner_client.post("/hall-closures", json=build_closure(hall)).status_code == 201


def test_closure_racing_a_booking_never_leaves_both(owner_client, client):
    halls = [create_hall(owner_client) for _ in range(10)]

    for hall in halls:
        run_concurrently(
            [
                partial(owner_client.post, "/hall-closures", json=build_closure(hall)),
                partial(owner_client.post, "/bookings", json=build_booking(hall, client)),
            ]
        )

    records = pull_records(owner_client, "hallClosures") + pull_records(owner_client, "bookings")
    assert Counter(record["hallId"] for record in records) == {hall["id"]: 1 for hall in halls}
