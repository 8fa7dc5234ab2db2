from datetime import timedelta

import pytest

from tests.support.records import get_error
from tests.support.sign_in import (
    PASSWORD,
    build_api_client,
    build_wrong_verification,
    post_password,
    request_code,
    sign_in_with_code,
    sign_up,
)

NEW_PASSWORD = "nişan töreni 2028"


@pytest.fixture
def api_client(app, anonymous_client):
    """Signed in by password, so its auth session has no verified code."""
    sign_up(app, password=PASSWORD)
    return build_api_client(app, post_password(anonymous_client))


def put_password(api_client, **fields):
    return api_client.put("/me/password", json={"password": NEW_PASSWORD} | fields)


def test_set_password_replaces_the_current_password(api_client):
    put_password(api_client, currentPassword=PASSWORD).raise_for_status()

    assert post_password(api_client, password=NEW_PASSWORD).status_code == 200
    assert post_password(api_client, password=PASSWORD).status_code == 401


def test_set_password_ends_only_the_other_auth_sessions_of_the_user(app, api_client, owner_client):
    second_client = sign_in_with_code(app)

    put_password(api_client, currentPassword=PASSWORD)

    assert second_client.get("/me").status_code == 401
    assert api_client.get("/me").status_code == 200
    assert owner_client.get("/me").status_code == 200


def test_set_password_returns_403_without_a_password_or_code(api_client):
    response = put_password(api_client)

    assert get_error(response) == (403, "reauthentication_required")


def test_set_password_returns_422_for_a_wrong_current_password(api_client):
    response = put_password(api_client, currentPassword="wrong password")

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"currentPassword": {"code": "invalid"}}


def test_set_password_returns_429_after_10_wrong_passwords(api_client):
    for _ in range(10):
        put_password(api_client, currentPassword="wrong password")

    assert put_password(api_client, currentPassword=PASSWORD).status_code == 429


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(600, 204), (601, 403)])
def test_sign_in_code_replaces_the_password_for_10_minutes(
    app, clock, age_seconds, expected_status
):
    code_client = sign_in_with_code(app)
    clock.advance_time(timedelta(seconds=age_seconds))

    assert put_password(code_client).status_code == expected_status


def test_set_password_works_after_the_trial(app, clock, owner_client):
    clock.advance_time(timedelta(days=15))
    code_client = sign_in_with_code(app, email=owner_client.member.email)

    assert put_password(code_client).status_code == 204


def test_reauthentication_applies_only_to_the_current_auth_session(app, api_client):
    second_client = build_api_client(app, post_password(api_client))

    api_client.post("/me/reauthenticate", json=request_code(api_client)).raise_for_status()

    assert put_password(second_client).status_code == 403
    assert put_password(api_client).status_code == 204


def test_reauthentication_returns_422_for_a_wrong_code(api_client):
    verification = build_wrong_verification(request_code(api_client))

    response = api_client.post("/me/reauthenticate", json=verification)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"code": {"code": "invalid"}}


def test_reauthentication_returns_422_for_the_code_of_another_address(api_client):
    verification = request_code(api_client, email="emre@example.com")

    assert api_client.post("/me/reauthenticate", json=verification).status_code == 422
