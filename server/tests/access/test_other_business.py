import pytest

from tests.access.route_tables import AUTHENTICATED_ROUTES, ID_FIELDS_BY_ROUTE
from tests.support.records import get_error
from tests.support.sample_records import SampleRecords
from tests.support.sample_requests import (
    RECORD_NAMES_BY_COLLECTION,
    get_collection_record,
    prepare_request,
)

PATH_ID_ROUTES = [route for route in AUTHENTICATED_ROUTES if "{id}" in route]
CREATE_ROUTES = [route for route, names in ID_FIELDS_BY_ROUTE.items() if "id" in names]
REFERENCE_FIELDS = [
    (route, name) for route, names in ID_FIELDS_BY_ROUTE.items() for name in names if name != "id"
]
LIST_ROUTES = [
    route
    for route in AUTHENTICATED_ROUTES
    if route.removeprefix("GET ") in RECORD_NAMES_BY_COLLECTION
]


@pytest.fixture
def other_records(other_owner_client):
    return SampleRecords(other_owner_client)


@pytest.mark.parametrize("route", PATH_ID_ROUTES)
def test_id_of_another_business_in_the_path_gets_404(owner_client, records, other_records, route):
    request = prepare_request(route, records)
    request["url"] = prepare_request(route, other_records)["url"]

    response = owner_client.request(**request)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("route", "field_name"), REFERENCE_FIELDS)
def test_reference_to_another_business_gets_404(
    owner_client, records, other_records, route, field_name
):
    request = prepare_request(route, records)
    request["json"][field_name] = prepare_request(route, other_records)["json"][field_name]

    response = owner_client.request(**request)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("route", CREATE_ROUTES)
def test_create_with_an_id_of_another_business_gets_404(
    owner_client, records, other_records, route
):
    request = prepare_request(route, records)
    request["json"]["id"] = get_collection_record(route, other_records)["id"]

    response = owner_client.request(**request)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_list_holds_only_records_of_the_callers_business(
    owner_client, records, other_records, route
):
    own_record = get_collection_record(route, records)
    other_record = get_collection_record(route, other_records)

    response = owner_client.request(**prepare_request(route, records))

    assert own_record["id"] in response.text
    assert other_record["id"] not in response.text


@pytest.mark.parametrize(
    ("route", "filter_name"), [("GET /bookings", "hallId"), ("GET /payments", "bookingId")]
)
def test_list_filtered_by_an_id_of_another_business_omits_its_records(
    owner_client, records, other_records, route, filter_name
):
    other_record = get_collection_record(route, other_records)

    response = owner_client.request(
        **prepare_request(route, records), params={filter_name: other_record[filter_name]}
    )

    assert other_record["id"] not in response.text


def test_sync_holds_no_record_of_another_business(owner_client, other_records):
    other_ids = [getattr(other_records, name)["id"] for name in RECORD_NAMES_BY_COLLECTION.values()]

    response = owner_client.get("/sync").raise_for_status()

    assert [record_id for record_id in other_ids if record_id in response.text] == []
