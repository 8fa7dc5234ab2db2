import re

import pytest

from tests.access.route_tables import AUTHENTICATED_ROUTES, OWNER_LIST_ROUTES, OWNER_RECORD_ROUTES
from tests.support.sample_records import SampleRecords
from tests.support.sample_requests import prepare_request

READ_ROUTES = [route for route in AUTHENTICATED_ROUTES if route.startswith("GET ")]
CONFIDENTIAL_ROUTES = [
    "GET /sync",
    "GET /bookings/{id}/history",
    "GET /bookings/{id}/contract",
    "GET /payments/{id}/receipt",
    *OWNER_LIST_ROUTES,
    *OWNER_RECORD_ROUTES,
]
# The sample total, payment, balance and price, in kuruş or in formatted lira.
AMOUNT_PATTERN = r"\b(?:100[.,]?000|30[.,]?000|70[.,]?000|950)(?:00)?\b"


@pytest.fixture
def records(owner_client, staff_client, anonymous_client):
    """Records with a payment and a chosen offer, all made after the staff member joined."""
    records = SampleRecords(owner_client)
    assert records.payment["amount"] == 30_000_00
    choice = {"packageId": records.package["id"]}
    anonymous_client.post(f"/o/{records.offer['token']}/choice", data=choice).raise_for_status()
    return records


def find_confidential_values(response, records):
    return re.findall(f"{AMOUNT_PATTERN}|{records.offer['token']}", response.text)


@pytest.mark.parametrize("route", READ_ROUTES)
def test_response_to_staff_holds_no_amount_or_offer_token(staff_client, records, route):
    response = staff_client.request(**prepare_request(route, records))

    assert find_confidential_values(response, records) == []


@pytest.mark.parametrize("route", CONFIDENTIAL_ROUTES)
def test_response_to_the_owner_holds_an_amount_or_offer_token(owner_client, records, route):
    response = owner_client.request(**prepare_request(route, records))

    assert find_confidential_values(response, records) != []
