from datetime import timedelta

import pytest
from sqlalchemy import update

from telli.auth.models import User
from telli.jobs.runner import run_all_jobs, run_business_jobs
from telli.language import Language
from telli.notifications.models import NotificationKind
from telli.push.delivery import deliver_pending_pushes
from telli.push.texts import PUSH_TEXTS
from tests.support.calendar import create_waitlist_entry
from tests.support.jobs import list_notifications
from tests.support.offers import choose_package, create_offer
from tests.support.records import (
    cancel_booking,
    create_booking,
    patch_record,
)


@pytest.fixture
def freed_waitlist_entry(owner_client, hall, client, booking):
    entry = create_waitlist_entry(owner_client, hall, client)
    cancel_booking(owner_client, booking)
    return entry


def deliver_pushes(context):
    deliver_pending_pushes(context)
    return context.push_gateway.sent_pushes


@pytest.mark.parametrize("language", Language)
def test_every_kind_has_a_title(language):
    assert set(PUSH_TEXTS[language].titles) == set(NotificationKind)


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("tr", "İlknur Işık · 20 Haziran 2027, akşam · Kristal · Opsiyon bitişi: 9 Haziran 12:00"),
        ("en", "İlknur Işık · 20 June 2027, evening · Kristal · Held until 9 June 12:00"),
    ],
)
def test_warning_uses_the_language_at_send_time(context, option, language, expected_body):
    with context.database.write_sessionmaker.begin() as db_session:
        db_session.execute(update(User).values(language=language))

    [push] = deliver_pushes(context)

    assert push.body == expected_body


def test_warning_data_refers_to_the_notification_and_booking(context, owner_client, option):
    [push] = deliver_pushes(context)

    assert push.data == {
        "notificationId": list_notifications(owner_client)[0]["id"],
        "kind": "option_expiring",
        "bookingId": option["id"],
    }


def test_expired_option_push_replaces_the_unsent_warning(context, clock, push_gateway, option):
    clock.advance_time(timedelta(hours=24))

    run_all_jobs(context)

    [push] = push_gateway.sent_pushes
    assert push.title == "Opsiyonun süresi doldu"
    assert push.body == "İlknur Işık · 20 Haziran 2027, akşam · Kristal"


def test_offer_choice_push_names_the_package_without_its_price(
    context, owner_client, anonymous_client, client, package
):
    offer = create_offer(owner_client, client, [package])
    choose_package(anonymous_client, offer, package)

    [push] = deliver_pushes(context)

    assert push.body == "İlknur Işık · Altın Menü"
    assert push.data["offerId"] == offer["id"]


def test_waitlist_push_names_the_client_and_slot(context, freed_waitlist_entry):
    [push] = deliver_pushes(context)

    assert push.body == "İlknur Işık · 20 Haziran 2027, akşam · Kristal"
    assert push.data["waitlistEntryId"] == freed_waitlist_entry["id"]


def test_waitlist_push_is_skipped_when_the_slot_is_taken_again(
    context, owner_client, hall, client, freed_waitlist_entry
):
    create_booking(owner_client, hall, client)

    assert deliver_pushes(context) == []


@pytest.mark.parametrize(
    "change",
    [{"status": "booked"}, {"status": "cancelled"}, {"optionExpiresAt": "2027-06-15T09:00:00Z"}],
)
def test_warning_is_skipped_after_the_option_changes(context, owner_client, option, change):
    patch_record(owner_client, f"/bookings/{option['id']}", change | {"previousStatus": "option"})

    assert deliver_pushes(context) == []


def test_expired_option_push_is_skipped_after_a_late_confirmation(
    context, clock, owner_client, option
):
    clock.advance_time(timedelta(hours=24))
    run_business_jobs(context)
    body = {"status": "booked", "previousStatus": "option"}
    patch_record(owner_client, f"/bookings/{option['id']}", body)

    assert deliver_pushes(context) == []


def test_notification_read_in_the_app_is_not_pushed(context, owner_client, option):
    [notification] = list_notifications(owner_client)
    patch_record(owner_client, f"/notifications/{notification['id']}", {"isRead": True})

    assert deliver_pushes(context) == []
