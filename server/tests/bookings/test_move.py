import pytest

from tests.support.calendar import advance_to_expiry, create_closure, get_booking, move_booking
from tests.support.records import build_booking, create_booking, create_hall, get_error


def test_move_changes_only_the_slot(owner_client, booking):
    slot = {"hallId": create_hall(owner_client)["id"], "date": "2027-07-03", "session": "day"}

    assert move_booking(owner_client, booking, **slot).json() == booking | slot


def test_move_frees_the_previous_slot(owner_client, hall, client, booking):
    move_booking(owner_client, booking, date="2027-07-03")

    assert owner_client.post("/bookings", json=build_booking(hall, client)).status_code == 201


def test_move_to_an_occupied_slot_leaves_the_booking_unchanged(owner_client, hall, client, booking):
    create_booking(owner_client, hall, client, session="day")

    response = move_booking(owner_client, booking, session="day", notes="Gündüze alındı")

    assert get_error(response) == (409, "slot_conflict")
    assert get_booking(owner_client, booking) == booking


def test_move_takes_the_slot_of_an_option_past_its_expiry(
    owner_client, clock, hall, client, option
):
    booking = create_booking(owner_client, hall, client, session="day")
    advance_to_expiry(clock, option)

    assert move_booking(owner_client, booking, session="evening").status_code == 200


def test_move_to_a_closed_slot_is_refused(owner_client, hall, booking):
    create_closure(owner_client, hall, sessions=["day"])

    assert get_error(move_booking(owner_client, booking, session="day")) == (409, "slot_closed")


def test_move_to_a_past_date_is_refused(owner_client, booking):
    response = move_booking(owner_client, booking, date="2027-06-07")

    assert response.json()["fieldErrors"] == {"date": {"code": "date_in_past"}}


@pytest.mark.parametrize(
    ("hall_fields", "expected_errors"),
    [
        ({"capacity": 399}, {"guestCount": {"code": "over_capacity", "limit": 399}}),
        ({"sessions": ["day"]}, {"session": {"code": "session_not_offered"}}),
    ],
)
def test_move_to_an_unsuitable_hall_is_refused(owner_client, booking, hall_fields, expected_errors):
    hall = create_hall(owner_client, **hall_fields)

    response = move_booking(owner_client, booking, hallId=hall["id"])

    assert response.json()["fieldErrors"] == expected_errors


def test_completed_booking_cannot_be_moved(owner_client, completed_booking):
    response = move_booking(owner_client, completed_booking, date="2027-07-03")

    assert get_error(response) == (422, "invalid_transition")


@pytest.mark.parametrize(
    ("event_date", "expected_expiry"),
    [("2027-06-10", "2027-06-10T20:59:00Z"), ("2027-07-03", "2027-06-11T20:59:00Z")],
)
def test_moved_option_expires_no_later_than_its_event_day(
    owner_client, option, event_date, expected_expiry
):
    response = move_booking(owner_client, option, date=event_date)

    assert response.json()["optionExpiresAt"] == expected_expiry
