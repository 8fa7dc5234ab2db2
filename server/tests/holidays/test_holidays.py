from datetime import date

import pytest

from tests.support.records import build_booking


@pytest.mark.parametrize(
    ("language", "expected_holiday"),
    [
        ("tr", {"date": "2027-10-29", "name": "Cumhuriyet Bayramı"}),
        ("tr", {"date": "2027-03-09", "name": "Ramazan Bayramı"}),
        ("tr", {"date": "2027-05-16", "name": "Kurban Bayramı"}),
        ("en", {"date": "2027-10-29", "name": "Republic Day"}),
    ],
)
def test_holidays_are_named_in_the_requested_language(staff_client, language, expected_holiday):
    page = staff_client.get("/holidays", params={"language": language}).json()

    assert expected_holiday in page["items"]


@pytest.mark.parametrize("name", ["Cumhuriyet Bayramı", "Ramazan Bayramı", "Kurban Bayramı"])
def test_holidays_cover_last_year_to_ten_years_ahead(owner_client, name):
    items = owner_client.get("/holidays").json()["items"]

    years = {date.fromisoformat(item["date"]).year for item in items if name in item["name"]}

    assert years == set(range(2026, 2038))


def test_unknown_language_is_refused(owner_client):
    assert owner_client.get("/holidays", params={"language": "de"}).status_code == 422


def test_holiday_can_be_booked(owner_client, hall, client):
    body = build_booking(hall, client, date="2027-10-29")

    assert owner_client.post("/bookings", json=body).status_code == 201
