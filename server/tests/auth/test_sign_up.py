from functools import partial

import pytest
from sqlalchemy import select

from telli.auth.models import User
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import (
    EMAIL,
    NAME,
    PASSWORD,
    build_api_client,
    get_account,
    post_code,
    post_password,
    sign_in_with_code,
    sign_up,
    start_sign_up,
)


def test_verified_sign_up_creates_the_account(app):
    api_client = sign_up(app, password=PASSWORD, language="en")

    expected = {"email": EMAIL, "name": NAME, "language": "en", "hasPassword": True}
    assert get_account(api_client)["user"].items() >= expected.items()


def test_sign_up_needs_no_password(app):
    api_client = sign_up(app)

    assert get_account(api_client)["user"]["hasPassword"] is False


def test_unverified_sign_up_creates_no_user(anonymous_client, database):
    start_sign_up(anonymous_client)

    with database.read_sessionmaker() as db_session:
        assert db_session.scalar(select(User)) is None


def test_first_code_sign_in_creates_an_account_without_a_name(app):
    api_client = sign_in_with_code(app)

    assert get_account(api_client)["user"]["name"] == ""


@pytest.mark.parametrize(
    "email", [" ilknur@example.com ", "ILKNUR@Example.COM", "İlknur@example.com"]
)
def test_sign_up_normalizes_the_address(app, email):
    api_client = sign_up(app, email=email)

    assert get_account(api_client)["user"]["email"] == "ilknur@example.com"


def test_second_sign_up_signs_in_to_the_unchanged_account(app):
    expected_user = get_account(sign_up(app))["user"]

    api_client = sign_up(app, name="Another Name", language="en")

    assert get_account(api_client)["user"] == expected_user


def test_second_sign_up_keeps_the_existing_password(app, anonymous_client):
    sign_up(app, password=PASSWORD)

    sign_up(app, password="another password")

    assert post_password(anonymous_client).status_code == 200


def test_password_of_an_unverified_sign_up_never_reaches_the_account(app, anonymous_client):
    start_sign_up(anonymous_client, password=PASSWORD)

    sign_in_with_code(app)

    assert post_password(anonymous_client).status_code == 401


def test_simultaneous_sign_ups_of_one_address_share_one_account(app, anonymous_client):
    verifications = [start_sign_up(anonymous_client) for _ in range(4)]

    responses = run_concurrently(
        [partial(post_code, anonymous_client, verification) for verification in verifications]
    )

    accounts = [get_account(build_api_client(app, response)) for response in responses]
    assert len({account["user"]["id"] for account in accounts}) == 1


@pytest.mark.parametrize("path", ["/auth/sign-up", "/auth/request-code"])
@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_response_does_not_reveal_whether_the_account_exists(app, anonymous_client, path, email):
    sign_up(app)

    response = anonymous_client.post(path, json={"email": email, "name": NAME})

    assert response.status_code == 200
    assert response.json().keys() == {"challengeId"}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("email", "ilknur", {"code": "invalid"}),
        ("email", "ayşe@example.com", {"code": "invalid"}),
        ("email", "=?utf-8?q?emre?=@example.com", {"code": "invalid"}),
        ("email", "a@example.com\r\nBcc: b@example.com", {"code": "invalid"}),
        ("email", "a\x00@example.com", {"code": "invalid"}),
        ("name", " ", {"code": "too_short", "limit": 1}),
        ("password", "x" * 7, {"code": "too_short", "limit": 8}),
        ("password", "x" * 129, {"code": "too_long", "limit": 128}),
    ],
)
def test_sign_up_names_the_invalid_field(anonymous_client, field_name, value, expected_error):
    body = {"email": EMAIL, "name": NAME, field_name: value}

    response = anonymous_client.post("/auth/sign-up", json=body)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field_name: expected_error}
