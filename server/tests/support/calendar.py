"""Requests and jobs that the tests of bookings, closures, the waitlist and history share."""

from datetime import datetime

from telli.bookings.expiry import complete_past_bookings, expire_options
from telli.tenancy.transactions import begin_business_write
from tests.support.records import generate_id, post_record


def get_booking(api_client, booking):
    return api_client.get(f"/bookings/{booking['id']}").raise_for_status().json()


def patch_booking(api_client, booking, **fields):
    return api_client.patch(f"/bookings/{booking['id']}", json=fields)


def change_status(api_client, booking, status, **fields):
    """Request `status` as a device would whose last known state is `booking`."""
    return patch_booking(
        api_client, booking, status=status, previousStatus=booking["status"], **fields
    )


def extend_option(api_client, option, expires_at):
    return patch_booking(
        api_client, option, optionExpiresAt=expires_at, previousStatus=option["status"]
    )


def move_booking(api_client, booking, **fields):
    slot = {name: booking[name] for name in ("hallId", "date", "session")}
    return patch_booking(api_client, booking, **(slot | fields))


def list_history(api_client, booking):
    return api_client.get(f"/bookings/{booking['id']}/history").raise_for_status().json()["items"]


def build_closure(hall, **overrides):
    return {
        "id": generate_id(),
        "hallId": hall["id"],
        "dateFrom": "2027-06-19",
        "dateTo": "2027-06-21",
        "sessions": ["day", "evening"],
        "reason": "Tadilat",
    } | overrides


def create_closure(api_client, hall, **overrides):
    return post_record(api_client, "/hall-closures", build_closure(hall, **overrides))


def build_waitlist_entry(hall, client, **overrides):
    slot = {"hallId": hall["id"], "date": "2027-06-20", "session": "evening"}
    return {"id": generate_id(), "clientId": client["id"]} | slot | overrides


def create_waitlist_entry(api_client, hall, client, **overrides):
    body = build_waitlist_entry(hall, client, **overrides)
    return post_record(api_client, "/waitlist-entries", body)


def advance_to_expiry(clock, option):
    clock.now = datetime.fromisoformat(option["optionExpiresAt"])


def run_booking_jobs(api_client):
    context = api_client.app.state.context
    with begin_business_write(context, api_client.member.business_id) as scope:
        expire_options(scope)
        complete_past_bookings(scope)
