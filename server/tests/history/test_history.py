from datetime import timedelta

import pytest

from tests.support.calendar import (
    change_status,
    list_history,
    move_booking,
    patch_booking,
    run_booking_jobs,
)
from tests.support.payments import void_payment
from tests.support.records import (
    cancel_booking,
    create_booking,
    create_package,
    create_payment,
    set_total_amount,
)


def list_actions(api_client, booking):
    return [entry["action"] for entry in list_history(api_client, booking)]


def test_creation_records_the_initial_values(owner_client, hall, client, booking):
    [entry] = list_history(owner_client, booking)

    assert entry["oldValues"] == {}
    assert entry["newValues"] == {
        "hallId": hall["id"],
        "clientId": client["id"],
        "date": "2027-06-20",
        "session": "evening",
        "eventType": "wedding",
        "guestCount": 400,
        "status": "booked",
    }


def test_entry_records_the_member_and_the_time(staff_client, clock, booking):
    clock.advance_time(timedelta(hours=1))
    patch_booking(staff_client, booking, guestCount=450)

    entry = list_history(staff_client, booking)[0]

    assert entry["memberId"] == str(staff_client.member.id)
    assert entry["createdAt"] == "2027-06-08T10:00:00Z"


def test_entry_holds_only_the_changed_values(owner_client, booking):
    move_booking(owner_client, booking, date="2027-07-03", guestCount=booking["guestCount"])

    entry = list_history(owner_client, booking)[0]

    assert entry["oldValues"] == {"date": "2027-06-20"}
    assert entry["newValues"] == {"date": "2027-07-03"}


def test_entry_distinguishes_a_null_value_from_an_unchanged_one(owner_client, booking):
    patch_booking(owner_client, booking, packageId=create_package(owner_client)["id"])

    assert list_history(owner_client, booking)[0]["oldValues"] == {"packageId": None}


@pytest.mark.parametrize(
    ("fields", "expected_action"),
    [
        ({"notes": "Davul"}, "updated"),
        ({"session": "day"}, "moved"),
        ({"date": "2027-06-09", "optionExpiresAt": "2027-06-08T20:59:00Z"}, "moved"),
        ({"optionExpiresAt": "2027-06-15T20:59:00Z"}, "extended"),
        ({"status": "booked"}, "confirmed"),
        ({"status": "cancelled"}, "cancelled"),
    ],
)
def test_update_is_named_after_its_most_significant_change(
    owner_client, hall, client, fields, expected_action
):
    option = create_booking(owner_client, hall, client, status="option")

    move_booking(owner_client, option, previousStatus="option", **fields)

    assert list_actions(owner_client, option) == [expected_action, "created"]


def test_history_is_ordered_newest_first(owner_client, clock, booking):
    change_status(owner_client, cancel_booking(owner_client, booking), "booked")
    clock.advance_time(timedelta(days=13))
    run_booking_jobs(owner_client)

    assert list_actions(owner_client, booking) == [
        "completed",
        "reinstated",
        "cancelled",
        "created",
    ]


def test_update_that_changes_nothing_adds_no_entry(owner_client, booking):
    patch_booking(owner_client, booking, guestCount=booking["guestCount"]).raise_for_status()

    assert list_actions(owner_client, booking) == ["created"]


def test_history_continues_from_next_cursor(owner_client, booking):
    cancel_booking(owner_client, booking)
    path = f"/bookings/{booking['id']}/history"
    cursor = owner_client.get(path, params={"limit": 1}).json()["nextCursor"]

    page = owner_client.get(path, params={"limit": 1, "cursor": cursor}).json()

    assert [entry["action"] for entry in page["items"]] == ["created"]
    assert page["nextCursor"] is None


def test_owner_receives_money_entries(owner_client, booking):
    set_total_amount(owner_client, booking, 100_000_00)
    create_payment(owner_client, booking)

    payment_entry, price_entry, _ = list_history(owner_client, booking)

    assert price_entry["newValues"] == {"totalAmount": 100_000_00}
    assert payment_entry["newValues"] == {
        "amount": 30_000_00,
        "kind": "deposit",
        "method": "cash",
        "paidAt": "2027-06-08",
    }


def test_staff_receive_no_money_entries(owner_client, staff_client, booking):
    set_total_amount(owner_client, booking, 100_000_00)
    void_payment(owner_client, create_payment(owner_client, booking))

    assert list_actions(staff_client, booking) == ["created"]


def test_history_returns_404_for_another_business(other_owner_client, booking):
    assert other_owner_client.get(f"/bookings/{booking['id']}/history").status_code == 404
