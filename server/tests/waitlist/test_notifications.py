from datetime import timedelta

import pytest

from tests.support.calendar import (
    advance_to_expiry,
    change_status,
    create_closure,
    create_waitlist_entry,
    move_booking,
    run_booking_jobs,
)
from tests.support.jobs import list_notification_kinds
from tests.support.records import (
    cancel_booking,
    create_booking,
    create_client,
    patch_record,
    pull_records,
)


def test_cancellation_notifies_every_member(owner_client, staff_client, booking, entry):
    cancel_booking(owner_client, booking)

    assert list_notification_kinds(owner_client) == ["waitlist_slot_freed"]
    assert list_notification_kinds(staff_client) == ["waitlist_slot_freed"]


def test_move_notifies_of_the_previous_slot(staff_client, booking, entry):
    move_booking(staff_client, booking, date="2027-07-03")

    assert list_notification_kinds(staff_client) == ["waitlist_slot_freed"]


def test_expiry_notifies_of_each_freed_slot(staff_client, clock, hall, client, waiting_client):
    for session in ("day", "evening"):
        create_booking(staff_client, hall, client, status="option", session=session)
        create_waitlist_entry(staff_client, hall, waiting_client, session=session)
    clock.advance_time(timedelta(days=4))

    run_booking_jobs(staff_client)

    assert list_notification_kinds(staff_client) == ["waitlist_slot_freed"] * 2


def test_slot_with_several_entries_notifies_once_about_the_oldest(
    owner_client, hall, booking, entry
):
    create_waitlist_entry(owner_client, hall, create_client(owner_client))

    cancel_booking(owner_client, booking)

    [notification] = pull_records(owner_client, "notifications")
    assert notification["waitlistEntryId"] == entry["id"]


def test_repeated_cancellation_notifies_once(owner_client, booking, entry):
    cancel_booking(owner_client, booking)

    change_status(owner_client, booking, "cancelled", cancellationReason="Ertelendi")

    assert list_notification_kinds(owner_client) == ["waitlist_slot_freed"]


def test_slot_taken_again_by_the_same_write_does_not_notify(
    staff_client, clock, hall, client, entry
):
    advance_to_expiry(clock, create_booking(staff_client, hall, client, status="option"))

    create_booking(staff_client, hall, client)

    assert list_notification_kinds(staff_client) == []


def test_slot_closed_after_its_option_expired_does_not_notify(
    owner_client, clock, hall, client, entry
):
    advance_to_expiry(clock, create_booking(owner_client, hall, client, status="option"))
    create_closure(owner_client, hall)

    run_booking_jobs(owner_client)

    assert list_notification_kinds(owner_client) == ["option_expired"]


@pytest.mark.parametrize("hall_changes", [{"archived": True}, {"sessions": ["day"]}])
def test_slot_that_its_hall_no_longer_offers_does_not_notify(
    owner_client, clock, hall, client, entry, hall_changes
):
    advance_to_expiry(clock, create_booking(owner_client, hall, client, status="option"))
    patch_record(owner_client, f"/halls/{hall['id']}", hall_changes)

    run_booking_jobs(owner_client)

    assert list_notification_kinds(owner_client) == ["option_expired"]


def test_past_slot_does_not_notify(owner_client, clock, booking, entry):
    clock.advance_time(timedelta(days=13))

    cancel_booking(owner_client, booking)

    assert list_notification_kinds(owner_client) == []


def test_deleted_entry_does_not_notify(owner_client, booking, entry):
    owner_client.delete(f"/waitlist-entries/{entry['id']}")

    cancel_booking(owner_client, booking)

    assert list_notification_kinds(owner_client) == []


def test_slot_without_an_entry_does_not_notify(owner_client, hall, client, entry):
    cancel_booking(owner_client, create_booking(owner_client, hall, client, session="day"))

    assert list_notification_kinds(owner_client) == []
