from datetime import date

import pytest

from tests.support.records import create_hall, patch_record
from tests.support.spreadsheets import build_row, build_xlsx, list_errors, preview_file, preview_row

pytestmark = pytest.mark.usefixtures("hall")


@pytest.mark.parametrize(
    ("cells", "expected_error"),
    [
        ({"date": ""}, ("date", "required")),
        ({"date": "31.06.2027"}, ("date", "invalid_date")),
        ({"date": "09.06.2037"}, ("date", "date_too_far")),
        ({"client": "-"}, ("client", "required")),
        ({"client": "a" * 121}, ("client", "too_long")),
        ({"hall": "Yakut"}, ("hall", "unknown_hall")),
        ({"session": ""}, ("session", "required")),
        ({"session": "Tüm gün"}, ("session", "unknown_value")),
        ({"phone": "542"}, ("phone", "invalid_phone")),
        ({"guest_count": "300-400"}, ("guestCount", "invalid_number")),
        ({"guest_count": "0"}, ("guestCount", "too_small")),
        ({"status": "?"}, ("status", "unknown_value")),
        ({"status": "Tamamlandı"}, ("status", "completed_in_future")),
        ({"option_expires_at": "21.06.2027"}, ("optionExpiresAt", "expiry_after_event")),
        ({"paid_amount": "500"}, ("paidAmount", "paid_without_total")),
        ({"total_amount": "400", "paid_amount": "500"}, ("paidAmount", "paid_exceeds_total")),
        ({"total_amount": "1.2.3", "paid_amount": "500"}, ("totalAmount", "invalid_amount")),
        ({"total_amount": "1.000.000.001"}, ("totalAmount", "too_large")),
        ({"notes": "#BAŞV!"}, ("notes", "formula_error")),
        ({"notes": "a" * 4001}, ("notes", "too_long")),
    ],
)
def test_invalid_cell_gives_one_error_in_its_column(owner_client, cells, expected_error):
    assert list_errors(preview_row(owner_client, **cells)) == [expected_error]


def test_error_carries_the_cell_text_and_the_limit(owner_client):
    [error] = preview_row(owner_client, guest_count="25.000")["errors"]

    assert (error["code"], error["text"], error["limit"]) == ("too_large", "25.000", 20_000)


@pytest.mark.parametrize(
    "cells", [{"date": "20.06.2019"}, {"phone": "yok"}, {"guest_count": 900}, {"paid_amount": 0}]
)
def test_row_that_the_booking_form_would_refuse_is_accepted(owner_client, cells):
    assert preview_row(owner_client, **cells)["outcome"] == "ready"


def test_every_applied_default_is_named(owner_client, hall):
    patch_record(owner_client, f"/halls/{hall['id']}", {"sessions": ["day"]})

    row = preview_row(owner_client, hall="", session="")

    expected_values = {"hallName": "Kristal", "session": "day", "eventType": "wedding"}
    assert row["values"].items() >= expected_values.items()
    assert set(row["defaultedColumns"]) == {"hall", "session", "eventType", "status"}


@pytest.mark.parametrize(
    ("cells", "expected_status"),
    [
        ({}, "booked"),
        ({"option_expires_at": "10.06.2027"}, "option"),
        ({"status": "Kesin", "date": "07.06.2027"}, "completed"),
        ({"status": "Opsiyon", "option_expires_at": "07.06.2027"}, "cancelled"),
        ({"status": "Opsiyon", "date": "07.06.2027"}, "cancelled"),
    ],
)
def test_missing_or_outdated_status_is_chosen_and_named(owner_client, cells, expected_status):
    row = preview_row(owner_client, **cells)

    assert row["values"]["status"] == expected_status
    assert "status" in row["defaultedColumns"]


def test_option_without_an_expiry_gets_the_default_one(owner_client):
    row = preview_row(owner_client, status="Opsiyon")

    assert row["values"]["optionExpiresAt"] == "2027-06-11T20:59:00Z"
    assert "optionExpiresAt" in row["defaultedColumns"]


@pytest.mark.parametrize("ambiguous_cell", ["07/03/2027", date(2027, 3, 7)])
def test_month_first_file_has_no_date_read_day_first(owner_client, ambiguous_cell):
    content = build_xlsx(build_row(date=ambiguous_cell), build_row(date="07/25/2027"))

    rows = preview_file(owner_client, content)["rows"]

    assert [list_errors(row) for row in rows] == [[("date", "month_first_date")]] * 2


@pytest.mark.parametrize(
    ("cell", "expected_name"),
    [("KRİSTAL SALONU", "Kristal"), ("Salon Kristal", "Kristal"), ("bahce", "Bahçe Salonu")],
)
def test_hall_matches_with_or_without_the_word_salon(owner_client, cell, expected_name):
    create_hall(owner_client, name="Bahçe Salonu")

    assert preview_row(owner_client, hall=cell)["values"]["hallName"] == expected_name


@pytest.mark.parametrize(
    ("cell", "expected_code"), [("", "required"), ("Kristal Salonu", "ambiguous_hall")]
)
def test_hall_is_not_guessed_among_several(owner_client, cell, expected_code):
    create_hall(owner_client, name="Salon Kristal")

    assert list_errors(preview_row(owner_client, hall=cell)) == [("hall", expected_code)]


def test_hall_of_another_business_is_unknown(other_owner_client):
    assert list_errors(preview_row(other_owner_client)) == [("hall", "unknown_hall")]


def test_archived_hall_is_accepted(owner_client, hall):
    patch_record(owner_client, f"/halls/{hall['id']}", {"archived": True})

    assert preview_row(owner_client)["outcome"] == "ready"


@pytest.mark.parametrize(
    ("event_date", "expected_errors"),
    [("20.06.2026", []), ("20.06.2027", [("session", "session_not_offered")])],
)
def test_only_a_past_row_may_use_a_removed_session(owner_client, hall, event_date, expected_errors):
    patch_record(owner_client, f"/halls/{hall['id']}", {"sessions": ["day"]})

    assert list_errors(preview_row(owner_client, date=event_date)) == expected_errors
