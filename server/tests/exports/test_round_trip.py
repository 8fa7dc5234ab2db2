from collections import Counter

import pytest

from tests.support.calendar import run_booking_jobs
from tests.support.payments import void_payment
from tests.support.records import (
    cancel_booking,
    create_booking,
    create_hall,
    create_payment,
    patch_record,
    pull_records,
    set_total_amount,
)
from tests.support.spreadsheets import build_csv, build_row, import_file, list_outcomes

BOOKING_FIELDS = (
    "date",
    "session",
    "eventType",
    "guestCount",
    "status",
    "cancellationCause",
    "optionExpiresAt",
    "notes",
)
MONEY_FIELDS = ("totalAmount", "paidAmount", "balance", "nextDueDate")


def create_partly_paid_booking(api_client, hall, client):
    booking = create_booking(api_client, hall, client)
    money = {"totalAmount": 150_000_55, "nextDueDate": "2027-06-12"}
    patch_record(api_client, f"/bookings/{booking['id']}/money", money)
    create_payment(api_client, booking, amount=12_500_75)
    void_payment(api_client, create_payment(api_client, booking, amount=999_00))


def create_refunded_and_rebooked_slot(api_client, hall, client):
    booking = create_booking(api_client, hall, client)
    set_total_amount(api_client, booking, 100_000_00)
    create_payment(api_client, booking, amount=30_000_00)
    cancel_booking(api_client, booking)
    create_payment(api_client, booking, amount=10_000_00, kind="refund")
    create_booking(api_client, hall, client)


def create_option_with_expiry_time(api_client, hall, client):
    create_booking(
        api_client, hall, client, status="option", optionExpiresAt="2027-06-10T15:30:00Z"
    )


def create_expired_option(api_client, hall, client):
    create_booking(
        api_client, hall, client, status="option", optionExpiresAt="2027-06-07T20:59:00Z"
    )
    run_booking_jobs(api_client)


def create_booking_of_erased_client(api_client, hall, client):
    create_booking(api_client, hall, client)
    api_client.delete(f"/clients/{client['id']}").raise_for_status()


def create_booking_with_formula_text(api_client, hall, client):
    changes = {"name": "=1+1", "phone": "+49 1512 3456789"}
    patch_record(api_client, f"/clients/{client['id']}", changes)
    create_booking(api_client, hall, client, notes="=SUM(A1:A9)\nPasta")


def create_past_booking_without_details(api_client, hall, client):
    import_file(api_client, build_csv(build_row(date="03.07.2021", client="Ali Kaya")))


SCENARIOS = [
    create_partly_paid_booking,
    create_refunded_and_rebooked_slot,
    create_option_with_expiry_time,
    create_expired_option,
    create_booking_of_erased_client,
    create_booking_with_formula_text,
    create_past_booking_without_details,
]


def summarize_bookings(api_client):
    """Describe each booking, its client and its balance without their ids."""
    clients = {client["id"]: client for client in pull_records(api_client, "clients")}
    summaries = Counter()
    for booking in pull_records(api_client, "bookings"):
        client = clients[booking["clientId"]]
        money = api_client.get(f"/bookings/{booking['id']}/money").json()
        summary = (
            *(booking[name] for name in BOOKING_FIELDS),
            *(money.get(name) for name in MONEY_FIELDS),
            (client["name"], client["phone"], client["deletedAt"]),
        )
        summaries[summary] += 1
    return summaries


@pytest.mark.parametrize("language", ["tr", "en"])
@pytest.mark.parametrize("create_scenario", SCENARIOS)
def test_export_gives_a_new_business_the_same_calendar_and_balances(
    owner_client, other_owner_client, hall, client, create_scenario, language
):
    create_scenario(owner_client, hall, client)
    create_hall(other_owner_client)
    content = owner_client.get("/exports/workbook", params={"language": language}).content

    import_file(other_owner_client, content)

    assert summarize_bookings(other_owner_client) == summarize_bookings(owner_client)


@pytest.mark.parametrize("create_scenario", SCENARIOS)
def test_export_adds_nothing_to_its_own_business(owner_client, hall, client, create_scenario):
    create_scenario(owner_client, hall, client)

    report = import_file(owner_client, owner_client.get("/exports/workbook").content)

    assert set(list_outcomes(report)) == {"skipped"}


def test_expiry_at_midnight_is_not_extended(owner_client, other_owner_client, hall, client):
    midnight = "2027-06-11T00:00:00+03:00"
    create_booking(owner_client, hall, client, status="option", optionExpiresAt=midnight)
    create_hall(other_owner_client)

    report = import_file(other_owner_client, owner_client.get("/exports/workbook").content)

    assert report["rows"][0]["values"]["optionExpiresAt"] == "2027-06-10T20:59:59Z"


def test_only_the_bookings_sheet_is_importable(owner_client):
    report = import_file(owner_client, owner_client.get("/exports/workbook").content)

    assert (report["sheetName"], report["otherSheetNames"]) == ("Rezervasyonlar", [])
