import pytest
from fastapi.testclient import TestClient

from telli.auth.auth_sessions import start_auth_session
from tests.access.route_tables import (
    AUTHENTICATED_ROUTES,
    BUSINESS_ROUTES,
    ONBOARDING_ROUTES,
    USER_ROUTES,
)
from tests.support.accounts import create_user
from tests.support.records import get_error
from tests.support.sample_requests import prepare_request


@pytest.fixture
def non_member_client(app, context):
    user = create_user(context, email="new@example.com", name="Deniz Kurt")
    with context.database.write_sessionmaker.begin() as db_session:
        token = start_auth_session(
            context, db_session, user=user, device_name=None, is_code_verified=False
        )
    return TestClient(app, headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize("route", [*USER_ROUTES, *BUSINESS_ROUTES])
def test_owner_is_allowed(owner_client, records, route):
    response = owner_client.request(**prepare_request(route, records))

    assert response.is_success, response.text


@pytest.mark.parametrize("route", AUTHENTICATED_ROUTES)
def test_anonymous_caller_gets_401(anonymous_client, records, route):
    response = anonymous_client.request(**prepare_request(route, records))

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("route", AUTHENTICATED_ROUTES)
def test_removed_member_gets_401(owner_client, staff_client, records, route):
    owner_client.delete(f"/members/{staff_client.member.id}").raise_for_status()

    response = staff_client.request(**prepare_request(route, records))

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("route", BUSINESS_ROUTES)
def test_user_without_a_business_gets_403(non_member_client, records, route):
    response = non_member_client.request(**prepare_request(route, records))

    assert get_error(response) == (403, "business_required")


@pytest.mark.parametrize("route", ONBOARDING_ROUTES)
def test_user_without_a_business_may_create_or_join_one(non_member_client, records, route):
    response = non_member_client.request(**prepare_request(route, records))

    assert response.is_success, response.text
