from dataclasses import replace
from datetime import timedelta

import pytest

from dev.fakes import FakePushGateway
from telli.push.service import list_push_tokens


@pytest.fixture
def push_gateway():
    """No relay is configured."""


def register_token(api_client, token="device-token", platform="ios"):
    return api_client.put("/me/push-token", json={"token": token, "platform": platform})


def test_token_is_stored_without_a_relay(database, owner_client):
    response = register_token(owner_client)

    assert response.status_code == 204
    assert list_push_tokens(database, owner_client.member.id) == [("device-token", "ios")]


def test_token_is_registered_with_the_gateway(app, context, owner_client):
    gateway = FakePushGateway()
    app.state.context = replace(context, push_gateway=gateway)

    register_token(owner_client)

    assert gateway.tokens_by_auth_session == {owner_client.auth_session_id: "device-token"}


def test_token_moves_to_the_last_auth_session(database, owner_client, staff_client):
    register_token(owner_client)

    register_token(staff_client)

    assert list_push_tokens(database, owner_client.member.id) == []
    assert list_push_tokens(database, staff_client.member.id) == [("device-token", "ios")]


def test_token_is_accepted_after_the_trial(owner_client, clock):
    clock.advance_time(timedelta(days=16))

    assert register_token(owner_client).status_code == 204


@pytest.mark.parametrize("token", ["", "two words", "a\x00b", pytest.param("x" * 1_025, id="long")])
def test_malformed_token_returns_422(owner_client, token):
    assert register_token(owner_client, token).status_code == 422
