import pytest

from tests.support.calendar import advance_to_expiry, change_status, extend_option, get_booking
from tests.support.records import cancel_booking, create_booking, get_error

LATER_EXPIRY = "2027-06-15T20:59:00Z"


def test_confirming_an_option_clears_its_expiry(owner_client, option):
    response = change_status(owner_client, option, "booked")

    assert response.json() == option | {"status": "booked", "optionExpiresAt": None}


def test_extending_an_option_changes_only_its_expiry(owner_client, option):
    response = extend_option(owner_client, option, LATER_EXPIRY)

    assert response.json() == option | {"optionExpiresAt": LATER_EXPIRY}


def test_option_cannot_be_extended_past_its_event_day(owner_client, option):
    response = extend_option(owner_client, option, "2027-06-21T00:00:00+03:00")

    assert response.json()["fieldErrors"] == {"optionExpiresAt": {"code": "expiry_after_event"}}


@pytest.mark.parametrize("status", ["option", "booked"])
def test_cancelling_records_the_cause_and_reason(owner_client, hall, client, status):
    booking = create_booking(owner_client, hall, client, status=status)

    response = change_status(owner_client, booking, "cancelled", cancellationReason="Ertelendi")

    assert response.json() == booking | {
        "status": "cancelled",
        "cancellationCause": "manual",
        "cancellationReason": "Ertelendi",
    }


def test_second_cancellation_without_a_reason_keeps_the_first_reason(owner_client, booking):
    change_status(owner_client, booking, "cancelled", cancellationReason="Ertelendi")

    response = change_status(owner_client, booking, "cancelled", cancellationReason="")

    assert response.json()["cancellationReason"] == "Ertelendi"


@pytest.mark.parametrize(
    ("fixture_name", "status"),
    [
        ("option", "completed"),
        ("booking", "option"),
        ("booking", "completed"),
        ("cancelled_booking", "completed"),
        ("completed_booking", "option"),
        ("completed_booking", "booked"),
        ("completed_booking", "cancelled"),
    ],
)
def test_unlisted_transition_is_refused(request, owner_client, fixture_name, status):
    booking = request.getfixturevalue(fixture_name)

    assert get_error(change_status(owner_client, booking, status)) == (422, "invalid_transition")


def test_extension_does_not_reinstate_a_cancelled_booking(owner_client, cancelled_booking):
    response = extend_option(owner_client, cancelled_booking, LATER_EXPIRY)

    assert get_error(response) == (422, "invalid_transition")


def test_confirming_an_already_confirmed_option_succeeds(owner_client, staff_client, option):
    confirmed_booking = change_status(owner_client, option, "booked").json()

    assert change_status(staff_client, option, "booked").json() == confirmed_booking


def test_confirming_a_manually_cancelled_option_conflicts(owner_client, staff_client, option):
    cancelled_option = cancel_booking(owner_client, option)

    response = change_status(staff_client, option, "booked")

    assert get_error(response) == (409, "status_conflict")
    assert get_booking(owner_client, option) == cancelled_option


def test_cancelling_an_option_that_was_confirmed_meanwhile_conflicts(owner_client, option):
    change_status(owner_client, option, "booked")

    assert get_error(change_status(owner_client, option, "cancelled")) == (409, "status_conflict")


def test_extending_an_option_that_was_confirmed_meanwhile_conflicts(owner_client, option):
    change_status(owner_client, option, "booked")

    assert get_error(extend_option(owner_client, option, LATER_EXPIRY)) == (409, "status_conflict")


def test_confirming_an_option_that_expired_meanwhile_books_its_free_slot(
    owner_client, stale_option
):
    booking = change_status(owner_client, stale_option, "booked").json()

    assert (booking["status"], booking["cancellationCause"]) == ("booked", None)


def test_extending_an_option_that_expired_meanwhile_holds_its_free_slot(owner_client, stale_option):
    option = extend_option(owner_client, stale_option, LATER_EXPIRY).json()

    assert (option["status"], option["optionExpiresAt"]) == ("option", LATER_EXPIRY)


def test_confirming_an_option_that_expired_meanwhile_conflicts_with_a_new_booking(
    owner_client, hall, client, stale_option
):
    create_booking(owner_client, hall, client)

    assert get_error(change_status(owner_client, stale_option, "booked")) == (409, "slot_conflict")


def test_option_past_its_expiry_can_be_confirmed_before_the_job_runs(owner_client, clock, option):
    advance_to_expiry(clock, option)

    assert change_status(owner_client, option, "booked").json()["status"] == "booked"


def test_cancelling_an_expired_option_makes_its_cause_manual(owner_client, stale_option):
    assert cancel_booking(owner_client, stale_option)["cancellationCause"] == "manual"
