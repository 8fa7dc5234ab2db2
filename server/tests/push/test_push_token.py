from dataclasses import replace
from datetime import timedelta

import pytest


def register_token(api_client, token="device-token", platform="ios"):
    return api_client.put("/me/push-token", json={"token": token, "platform": platform})


def test_token_is_registered_with_the_gateway(push_gateway, owner_client):
    register_token(owner_client)

    assert push_gateway.tokens_by_auth_session == {owner_client.auth_session_id: "device-token"}


def test_token_is_accepted_without_a_relay(app, context, owner_client):
    app.state.context = replace(context, push_gateway=None)

    assert register_token(owner_client).status_code == 204


def test_token_is_accepted_after_the_trial(owner_client, clock):
    clock.advance_time(timedelta(days=16))

    assert register_token(owner_client).status_code == 204


@pytest.mark.parametrize("token", ["", "two words", "a\x00b", pytest.param("x" * 1_025, id="long")])
def test_malformed_token_returns_422(owner_client, token):
    assert register_token(owner_client, token).status_code == 422
