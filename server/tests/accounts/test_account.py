from dataclasses import replace
from datetime import timedelta

from tests.support.accounts import MemberApiClient
from tests.support.records import patch_record
from tests.support.sign_in import get_account, sign_in_with_code, sign_up


def test_account_of_a_new_user_has_no_membership(app):
    account = get_account(sign_up(app))

    assert (account["member"], account["business"]) == (None, None)


def test_account_includes_the_member_and_business(staff_client):
    account = get_account(staff_client)

    assert account["member"]["id"] == str(staff_client.member.id)
    assert account["business"]["name"] == "Lale Davet"


def test_account_includes_the_server_settings(owner_client):
    expected = {
        "isPushEnabled": True,
        "publicBaseUrl": "https://telli.example",
        "supportEmail": "support@telli.example",
    }

    assert get_account(owner_client).items() >= expected.items()


def test_push_is_disabled_without_a_gateway(app, context, owner_client):
    app.state.context = replace(context, push_gateway=None)

    assert get_account(owner_client)["isPushEnabled"] is False


def test_update_account_keeps_fields_that_the_request_omits(owner_client):
    user = get_account(owner_client)["user"]

    account = patch_record(owner_client, "/me", {"language": "en"})

    assert account["user"] == user | {"language": "en"}


def test_name_change_syncs_to_other_members(owner_client, staff_client):
    cursor = owner_client.get("/sync").json()["cursor"]

    patch_record(staff_client, "/me", {"name": "Emre Şen"})

    changes = owner_client.get("/sync", params={"cursor": cursor}).json()["changes"]
    assert [member["name"] for member in changes["members"]] == ["Emre Şen"]


def test_update_account_refuses_a_blank_name(owner_client):
    response = owner_client.patch("/me", json={"name": " "})

    assert response.json()["fieldErrors"] == {"name": {"code": "too_short", "limit": 1}}


def test_list_auth_sessions_returns_own_devices_by_last_use(app, clock):
    api_client = sign_in_with_code(app, device_name="iPhone")
    clock.advance_time(timedelta(minutes=1))
    sign_in_with_code(app, device_name="Pixel")
    sign_in_with_code(app, email="emre@example.com", device_name="Galaxy")

    items = api_client.get("/me/auth-sessions").json()["items"]

    devices = [(item["deviceName"], item["isCurrent"]) for item in items]
    assert devices == [("Pixel", False), ("iPhone", True)]


def test_list_auth_sessions_omits_idle_ones(app, clock):
    sign_in_with_code(app, device_name="iPhone")
    clock.advance_time(timedelta(days=90))
    api_client = sign_in_with_code(app, device_name="Pixel")

    items = api_client.get("/me/auth-sessions").json()["items"]

    assert [item["deviceName"] for item in items] == ["Pixel"]


def test_revoke_auth_session_signs_out_only_that_device(app, owner_client):
    second_client = MemberApiClient(app, owner_client.member)

    owner_client.delete(f"/me/auth-sessions/{second_client.auth_session_id}").raise_for_status()

    assert second_client.get("/me").status_code == 401
    assert owner_client.get("/me").status_code == 200


def test_revoke_auth_session_of_another_user_returns_404(owner_client, staff_client):
    response = owner_client.delete(f"/me/auth-sessions/{staff_client.auth_session_id}")

    assert response.status_code == 404
