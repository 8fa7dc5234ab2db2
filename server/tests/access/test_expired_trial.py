import pytest

from telli.tenancy.transactions import begin_business_write
from tests.access.route_tables import BUSINESS_ROUTES, USER_ROUTES, WRITES_ALLOWED_AFTER_TRIAL
from tests.support.records import get_error
from tests.support.sample_requests import prepare_request

READ_ROUTES = [route for route in BUSINESS_ROUTES if route.startswith("GET ")]
ALLOWED_ROUTES = [*USER_ROUTES, *READ_ROUTES, *WRITES_ALLOWED_AFTER_TRIAL]
REFUSED_ROUTES = [route for route in BUSINESS_ROUTES if route not in ALLOWED_ROUTES]


def end_trial(context, owner_client):
    with begin_business_write(context, owner_client.member.business_id) as scope:
        scope.business.trial_ends_at = scope.now


@pytest.mark.parametrize("route", REFUSED_ROUTES)
def test_write_after_the_trial_gets_403(context, owner_client, records, route):
    request = prepare_request(route, records)
    end_trial(context, owner_client)

    response = owner_client.request(**request)

    assert get_error(response) == (403, "trial_expired")


@pytest.mark.parametrize("route", ALLOWED_ROUTES)
def test_route_still_works_after_the_trial(context, owner_client, records, route):
    request = prepare_request(route, records)
    end_trial(context, owner_client)

    response = owner_client.request(**request)

    assert response.is_success, response.text
