from tests.support.calendar import change_status, create_closure, get_booking
from tests.support.records import create_booking, get_error, patch_record


def test_reinstating_clears_the_cancellation(owner_client, booking):
    cancellation = change_status(owner_client, booking, "cancelled", cancellationReason="Ertelendi")

    assert change_status(owner_client, cancellation.json(), "booked").json() == booking


def test_reinstated_option_gets_a_new_default_expiry(owner_client, stale_option):
    expired_option = get_booking(owner_client, stale_option)

    response = change_status(owner_client, expired_option, "option")

    assert response.json()["optionExpiresAt"] == "2027-06-14T20:59:00Z"


def test_reinstating_in_an_occupied_slot_conflicts(owner_client, hall, client, cancelled_booking):
    create_booking(owner_client, hall, client)

    response = change_status(owner_client, cancelled_booking, "booked")

    assert get_error(response) == (409, "slot_conflict")


def test_reinstating_can_move_to_a_free_slot(owner_client, hall, client, cancelled_booking):
    create_booking(owner_client, hall, client)
    slot = {"hallId": hall["id"], "date": "2027-07-03", "session": "day"}

    response = change_status(owner_client, cancelled_booking, "booked", **slot)

    assert response.json().items() >= (slot | {"status": "booked"}).items()


def test_reinstating_in_a_closed_slot_is_refused(owner_client, hall, cancelled_booking):
    create_closure(owner_client, hall)

    response = change_status(owner_client, cancelled_booking, "booked")

    assert get_error(response) == (409, "slot_closed")


def test_reinstating_in_an_archived_hall_is_refused(owner_client, hall, cancelled_booking):
    patch_record(owner_client, f"/halls/{hall['id']}", {"archived": True})

    response = change_status(owner_client, cancelled_booking, "booked")

    assert response.json()["fieldErrors"] == {"hallId": {"code": "archived"}}


def test_reinstating_resets_the_refund_decision(owner_client, cancelled_booking):
    money_path = f"/bookings/{cancelled_booking['id']}/money"
    patch_record(owner_client, money_path, {"isRefundDecided": True})

    change_status(owner_client, cancelled_booking, "booked")

    assert owner_client.get(money_path).json()["isRefundDecided"] is False
