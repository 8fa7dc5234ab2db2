import pytest

from tests.support.records import create_booking, create_hall


@pytest.mark.parametrize(
    ("params", "expected_dates"),
    [
        ({"dateFrom": "2027-06-20"}, ["2027-06-20", "2027-06-21"]),
        ({"dateTo": "2027-06-20"}, ["2027-06-19", "2027-06-20"]),
        ({"dateFrom": "2027-06-20", "dateTo": "2027-06-20"}, ["2027-06-20"]),
    ],
)
def test_list_bookings_includes_both_ends_of_the_date_range(
    owner_client, hall, client, params, expected_dates
):
    for event_date in ("2027-06-19", "2027-06-20", "2027-06-21"):
        create_booking(owner_client, hall, client, date=event_date)

    items = owner_client.get("/bookings", params=params).json()["items"]

    assert sorted(item["date"] for item in items) == expected_dates


def test_list_bookings_filters_by_hall(owner_client, hall, client, booking):
    create_booking(owner_client, create_hall(owner_client), client)

    page = owner_client.get("/bookings", params={"hallId": hall["id"]}).json()

    assert page == {"items": [booking], "nextCursor": None}


def test_list_bookings_omits_those_of_another_business(other_owner_client, booking):
    assert other_owner_client.get("/bookings").json()["items"] == []


def test_get_booking_returns_404_for_another_business(other_owner_client, booking):
    assert other_owner_client.get(f"/bookings/{booking['id']}").status_code == 404
