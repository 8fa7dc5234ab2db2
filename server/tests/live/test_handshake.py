import pytest

from telli.members.models import Member
from tests.support.accounts import MemberApiClient, create_user
from tests.support.jobs import load_business

PATH = "/ws/revisions"


def test_valid_token_receives_the_current_revision(owner_client, hall):
    with owner_client.websocket_connect(PATH) as websocket:
        websocket.send_json({"token": owner_client.token})

        assert websocket.receive_json() == {"revision": load_business(owner_client).revision}


@pytest.mark.parametrize(
    "text", ['{"token": "invalid"}', '{"token": "şifre"}', '{"token": 1}', "[]", "not json", ""]
)
def test_invalid_first_message_closes_with_4401(anonymous_client, text):
    with anonymous_client.websocket_connect(PATH) as websocket:
        websocket.send_text(text)

        assert websocket.receive()["code"] == 4401


def test_binary_first_message_closes_with_4401(anonymous_client):
    with anonymous_client.websocket_connect(PATH) as websocket:
        websocket.send_bytes(b"\xff")

        assert websocket.receive()["code"] == 4401


def test_user_without_a_business_closes_with_4403(app, context):
    user = create_user(context, email="new@example.com", name="Zeynep Kaya")
    api_client = MemberApiClient(app, Member(user_id=user.id))

    with api_client.websocket_connect(PATH) as websocket:
        websocket.send_json({"token": api_client.token})

        assert websocket.receive()["code"] == 4403


def test_missing_first_message_closes_with_4408(anonymous_client, monkeypatch):
    monkeypatch.setattr("telli.live.router.TOKEN_TIMEOUT_SECONDS", 0)

    with anonymous_client.websocket_connect(PATH) as websocket:
        assert websocket.receive()["code"] == 4408
