import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from telli.push.gateway import PushDeliveryError
from telli.push.gorush_gateway import GorushPushGateway
from telli.push.service import list_push_tokens
from telli.settings import Settings
from tests.support.accounts import MemberApiClient

DATA = {"notificationId": "notification-1"}
COMMON_PAYLOAD = {
    "tokens": ["token-1"],
    "title": "Başlık",
    "message": "İleti",
    "priority": "high",
    "sound": "default",
    "data": {"body": DATA},
}


class FakeRelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        [payload] = request_body["notifications"]
        self.server.payloads.append(payload)
        error = self.server.errors_by_token.get(payload["tokens"][0])
        logs = [{"type": "failed-push", "token": "*****", "error": error}] if error else []
        is_valid = (self.path, self.headers["Authorization"]) == ("/api/push", "Bearer relay-key")
        self.send_response(self.server.status_code if is_valid else 401)
        self.end_headers()
        self.wfile.write(json.dumps({"counts": 1, "logs": logs, "success": "ok"}).encode())


class FakeRelay(HTTPServer):
    """Answers as gorush's API documentation describes for `core.sync: true`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), FakeRelayHandler)
        self.payloads = []
        self.errors_by_token = {}
        self.status_code = 200


@pytest.fixture
def relay():
    with FakeRelay() as relay:
        Thread(target=relay.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield relay
        relay.shutdown()


@pytest.fixture
def push_gateway(settings, database, relay):
    overrides = {
        "push_relay_url": f"http://127.0.0.1:{relay.server_port}",
        "push_relay_token": "relay-key",
        "ios_bundle_id": "example.telli",
    }
    return GorushPushGateway(Settings(**settings.model_dump() | overrides), database)


def register_device(owner_client, token="token-1", platform="ios"):
    device_client = MemberApiClient(owner_client.app, owner_client.member)
    body = {"token": token, "platform": platform}
    device_client.put("/me/push-token", json=body).raise_for_status()


def send_message(push_gateway, owner_client):
    push_gateway.send(member_id=owner_client.member.id, title="Başlık", body="İleti", data=DATA)


def test_token_moves_to_the_last_auth_session(database, owner_client, staff_client):
    register_device(owner_client)

    register_device(staff_client)

    assert list_push_tokens(database, owner_client.member.id) == []
    assert list_push_tokens(database, staff_client.member.id) == [("token-1", "ios")]


def test_ios_payload_names_the_apns_topic(push_gateway, owner_client, relay):
    register_device(owner_client, platform="ios")

    send_message(push_gateway, owner_client)

    ios_fields = {"platform": 1, "topic": "example.telli", "collapse_id": "notification-1"}
    assert relay.payloads == [COMMON_PAYLOAD | ios_fields]


def test_android_payload_names_the_channel(push_gateway, owner_client, relay):
    register_device(owner_client, platform="android")

    send_message(push_gateway, owner_client)

    android_config = {"notification": {"channel_id": "reminders", "tag": "notification-1"}}
    assert relay.payloads == [COMMON_PAYLOAD | {"platform": 2, "android": android_config}]


def test_each_device_of_the_member_gets_one_request(
    push_gateway, owner_client, staff_client, relay
):
    register_device(owner_client, "token-1")
    register_device(owner_client, "token-2")
    register_device(staff_client, "token-3")

    send_message(push_gateway, owner_client)

    assert sorted(payload["tokens"] for payload in relay.payloads) == [["token-1"], ["token-2"]]


@pytest.mark.parametrize(
    "error", ["Unregistered", "BadDeviceToken", "NotRegistered", "Requested entity was not found."]
)
def test_unregistered_token_is_removed(push_gateway, database, owner_client, relay, error):
    register_device(owner_client)
    relay.errors_by_token["token-1"] = error

    send_message(push_gateway, owner_client)

    assert list_push_tokens(database, owner_client.member.id) == []


def test_temporary_failure_raises_and_keeps_the_token(push_gateway, database, owner_client, relay):
    register_device(owner_client)
    relay.errors_by_token["token-1"] = "ServiceUnavailable"

    with pytest.raises(PushDeliveryError):
        send_message(push_gateway, owner_client)

    assert list_push_tokens(database, owner_client.member.id) == [("token-1", "ios")]


def test_failure_is_logged_without_the_token(push_gateway, owner_client, relay, caplog):
    register_device(owner_client)
    relay.errors_by_token["token-1"] = "Post /3/device/token-1: revoked certificate"

    with pytest.raises(PushDeliveryError):
        send_message(push_gateway, owner_client)

    assert "Post /3/device/<token>: revoked certificate" in caplog.text


def test_error_status_raises(push_gateway, owner_client, relay):
    register_device(owner_client)
    relay.status_code = 503

    with pytest.raises(PushDeliveryError):
        send_message(push_gateway, owner_client)


def test_stopped_relay_raises(push_gateway, owner_client, relay):
    register_device(owner_client)
    relay.shutdown()
    relay.server_close()

    with pytest.raises(PushDeliveryError):
        send_message(push_gateway, owner_client)


def test_send_succeeds_when_one_of_two_devices_is_reached(push_gateway, owner_client, relay):
    register_device(owner_client, "token-1")
    register_device(owner_client, "token-2")
    relay.errors_by_token["token-1"] = "ServiceUnavailable"

    send_message(push_gateway, owner_client)

    assert len(relay.payloads) == 2
