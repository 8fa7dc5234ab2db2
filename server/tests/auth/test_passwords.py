import json
import unicodedata
from unittest.mock import Mock

import pytest

from telli.auth.hashing import hash_password, verify_password
from tests.support.sign_in import (
    EMAIL,
    PASSWORD,
    build_api_client,
    get_account,
    post_password,
    sign_up,
)


def test_sign_in_returns_a_token_for_the_account(app, anonymous_client):
    sign_up(app, password=PASSWORD)

    response = post_password(anonymous_client, email=EMAIL.upper())

    assert get_account(build_api_client(app, response))["user"]["email"] == EMAIL


@pytest.mark.parametrize("account_password", ["another password", None])
def test_wrong_password_gets_the_response_of_an_unknown_address(
    app, anonymous_client, account_password
):
    expected_body = post_password(anonymous_client).json()
    sign_up(app, password=account_password)

    response = post_password(anonymous_client)

    assert (response.status_code, response.json()) == (401, expected_body)


def test_sign_in_hashes_the_password_for_an_unknown_address(anonymous_client, monkeypatch):
    hash_spy = Mock(wraps=hash_password)
    monkeypatch.setattr("telli.auth.hashing.hash_password", hash_spy)

    post_password(anonymous_client)

    hash_spy.assert_called_once_with(PASSWORD)


def test_sign_in_fails_if_the_password_changes_during_verification(
    app, anonymous_client, monkeypatch
):
    api_client = sign_up(app, password=PASSWORD)

    def change_and_verify_password(password, password_hash):
        api_client.put("/me/password", json={"password": "another password"}).raise_for_status()
        return verify_password(password, password_hash)

    monkeypatch.setattr("telli.auth.service.verify_password", change_and_verify_password)

    assert post_password(anonymous_client).status_code == 401


@pytest.mark.parametrize(("password", "expected_status"), [("a\x00b", 401), ("a\ud800b", 422)])
def test_sign_in_refuses_a_password_with_special_code_points(
    app, anonymous_client, password, expected_status
):
    sign_up(app, password=PASSWORD)

    response = anonymous_client.post(
        "/auth/sign-in",
        content=json.dumps({"email": EMAIL, "password": password}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(("last_character", "is_match"), [("a", True), ("b", False)])
def test_password_of_128_characters_is_not_truncated(last_character, is_match):
    password_hash = hash_password("ş" * 127 + "a")

    assert verify_password("ş" * 127 + last_character, password_hash) is is_match


def test_password_matches_in_another_unicode_normal_form():
    password_hash = hash_password("düğün şekeri")

    assert verify_password(unicodedata.normalize("NFD", "düğün şekeri"), password_hash)
