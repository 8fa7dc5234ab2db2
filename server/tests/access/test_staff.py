import pytest

from telli.members.schemas import PermissionFlags
from tests.access.route_tables import (
    FLAGS_BY_ROUTE,
    MEMBER_ROUTES,
    OWNER_LIST_ROUTES,
    OWNER_RECORD_ROUTES,
    OWNER_ROUTES,
    USER_ROUTES,
)
from tests.support.accounts import sign_in_as_staff
from tests.support.records import get_error
from tests.support.sample_records import SampleRecords
from tests.support.sample_requests import get_collection_record, prepare_request

NO_FLAGS = dict.fromkeys(PermissionFlags.model_fields, False)
SUFFICIENT_FLAGS = [(route, flag) for route, flags in FLAGS_BY_ROUTE.items() for flag in flags]


@pytest.mark.parametrize("route", [*USER_ROUTES, *MEMBER_ROUTES])
def test_staff_without_any_flag_may_call_member_routes(owner_client, route):
    staff_client = sign_in_as_staff(owner_client, **NO_FLAGS)
    request = prepare_request(route, SampleRecords(owner_client, staff_client))

    response = staff_client.request(**request)

    assert response.is_success, response.text


@pytest.mark.parametrize(("route", "flag"), SUFFICIENT_FLAGS)
def test_staff_with_only_the_flag_is_allowed(owner_client, records, route, flag):
    staff_client = sign_in_as_staff(owner_client, **NO_FLAGS | {flag: True})

    response = staff_client.request(**prepare_request(route, records))

    assert response.is_success, response.text


@pytest.mark.parametrize("route", FLAGS_BY_ROUTE)
def test_staff_with_every_other_flag_gets_403(owner_client, records, route):
    staff_client = sign_in_as_staff(owner_client, **dict.fromkeys(FLAGS_BY_ROUTE[route], False))

    response = staff_client.request(**prepare_request(route, records))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("flags", "expected_status_code"),
    [(NO_FLAGS | {"can_cancel_booking": True}, 200), ({"can_cancel_booking": False}, 403)],
)
def test_cancelling_depends_only_on_its_own_flag(
    owner_client, booking, flags, expected_status_code
):
    staff_client = sign_in_as_staff(owner_client, **flags)
    body = {"status": "cancelled", "previousStatus": "booked"}

    response = staff_client.patch(f"/bookings/{booking['id']}", json=body)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("route", OWNER_ROUTES)
def test_staff_gets_403_from_owner_routes(staff_client, records, route):
    response = staff_client.request(**prepare_request(route, records))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("route", OWNER_RECORD_ROUTES)
def test_staff_gets_404_for_owner_records(staff_client, records, route):
    response = staff_client.request(**prepare_request(route, records))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("route", OWNER_LIST_ROUTES)
def test_staff_gets_empty_owner_lists(staff_client, records, route):
    get_collection_record(route, records)

    response = staff_client.request(**prepare_request(route, records))

    assert response.json() == {"items": [], "nextCursor": None}
