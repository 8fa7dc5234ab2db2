from collections import Counter
from datetime import timedelta

from tests.support.concurrency import run_concurrently
from tests.support.records import build_booking, build_client, build_hall, patch_record

HEADERS = {"Idempotency-Key": "change-1"}


def test_repeated_write_does_not_overwrite_a_later_change(owner_client, hall):
    path = f"/halls/{hall['id']}"
    owner_client.patch(path, json={"name": "First"}, headers=HEADERS)
    owner_client.patch(path, json={"name": "Second"})

    response = owner_client.patch(path, json={"name": "First"}, headers=HEADERS)

    assert response.status_code == 204
    assert owner_client.get(path).json()["name"] == "Second"


def test_simultaneous_repeats_create_one_record(owner_client):
    body = build_hall()

    responses = run_concurrently(
        [lambda: owner_client.post("/halls", json=body, headers=HEADERS)] * 16
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 204: 15}


def test_refused_write_leaves_its_key_unused(owner_client, hall):
    owner_client.post("/halls", json=build_hall(id=hall["id"]), headers=HEADERS)

    response = owner_client.post("/halls", json=build_hall(), headers=HEADERS)

    assert response.status_code == 201


def test_repeated_write_returns_204_after_its_permission_is_withdrawn(
    owner_client, staff_client, hall, client
):
    body = build_booking(hall, client)
    staff_client.post("/bookings", json=body, headers=HEADERS).raise_for_status()
    patch_record(owner_client, f"/members/{staff_client.member.id}", {"canCreateBooking": False})

    assert staff_client.post("/bookings", json=body, headers=HEADERS).status_code == 204


def test_repeated_write_returns_204_after_the_trial(owner_client, clock):
    body = build_hall()
    owner_client.post("/halls", json=body, headers=HEADERS).raise_for_status()
    clock.advance_time(timedelta(days=15))

    assert owner_client.post("/halls", json=body, headers=HEADERS).status_code == 204


def test_key_of_another_member_is_not_a_repeat(owner_client, staff_client):
    owner_client.post("/clients", json=build_client(), headers=HEADERS).raise_for_status()

    assert staff_client.post("/clients", json=build_client(), headers=HEADERS).status_code == 201
