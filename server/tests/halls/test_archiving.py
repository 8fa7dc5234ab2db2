from datetime import timedelta

import pytest

from telli.limits import MAX_HALL_COUNT
from tests.support.records import build_hall, cancel_booking, create_hall, get_error, patch_record
from tests.support.spreadsheets import build_csv, build_row, import_file


@pytest.mark.parametrize("body", [{"archived": True}, {"sessions": ["day"]}])
def test_hall_cannot_lose_a_session_with_a_future_booking(owner_client, hall, booking, body):
    response = owner_client.patch(f"/halls/{hall['id']}", json=body)

    assert get_error(response) == (409, "hall_in_use")
    assert response.json()["bookingIds"] == [booking["id"]]


def test_hall_can_lose_an_unused_session(owner_client, hall, booking):
    response = owner_client.patch(f"/halls/{hall['id']}", json={"sessions": ["evening"]})

    assert response.json()["sessions"] == ["evening"]


def test_cancelled_booking_does_not_prevent_archiving(owner_client, hall, booking):
    cancel_booking(owner_client, booking)

    assert owner_client.patch(f"/halls/{hall['id']}", json={"archived": True}).status_code == 200


def test_past_booking_does_not_prevent_archiving(owner_client, clock, hall, booking):
    clock.advance_time(timedelta(days=13))

    assert owner_client.patch(f"/halls/{hall['id']}", json={"archived": True}).status_code == 200


def test_booking_on_the_current_day_prevents_archiving(owner_client, clock, hall, booking):
    clock.advance_time(timedelta(days=12))

    response = owner_client.patch(f"/halls/{hall['id']}", json={"archived": True})

    assert get_error(response) == (409, "hall_in_use")


def test_archived_hall_with_an_imported_future_booking_can_be_renamed(owner_client, hall):
    patch_record(owner_client, f"/halls/{hall['id']}", {"archived": True})
    assert import_file(owner_client, build_csv(build_row()))["readyCount"] == 1

    assert owner_client.patch(f"/halls/{hall['id']}", json={"name": "Safir"}).status_code == 200


def test_create_hall_is_refused_at_the_hall_limit(owner_client):
    for _ in range(MAX_HALL_COUNT):
        create_hall(owner_client)

    assert get_error(owner_client.post("/halls", json=build_hall())) == (422, "hall_limit_reached")


def test_restoring_an_archived_hall_is_refused_at_the_hall_limit(owner_client, hall):
    patch_record(owner_client, f"/halls/{hall['id']}", {"archived": True})
    for _ in range(MAX_HALL_COUNT):
        create_hall(owner_client)

    response = owner_client.patch(f"/halls/{hall['id']}", json={"archived": False})

    assert get_error(response) == (422, "hall_limit_reached")
