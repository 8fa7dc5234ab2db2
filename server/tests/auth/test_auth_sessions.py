from datetime import timedelta
from unittest.mock import ANY, Mock

import jwt
import pytest
from pydantic import SecretStr

from telli.auth.tokens import encode_token
from telli.live.notifier import AuthSessionRevoked
from tests.support.accounts import MemberApiClient
from tests.support.sign_in import PASSWORD, post_code, request_code, sign_in_with_code


def test_token_carries_the_business_id_and_role(anonymous_client, owner_client):
    verification = request_code(anonymous_client, email=owner_client.member.email)

    token = post_code(anonymous_client, verification).json()["token"]

    claims = jwt.decode(token, options={"verify_signature": False})
    business_id = str(owner_client.member.business_id)
    assert claims == {"sub": ANY, "businessId": business_id, "role": "owner"}


def test_token_signed_with_another_key_returns_401(owner_client, settings):
    other_settings = settings.model_copy(update={"jwt_secret": SecretStr("x" * 32)})
    token = encode_token(
        other_settings, auth_session_id=owner_client.auth_session_id, member=owner_client.member
    )

    assert owner_client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_sign_out_ends_only_the_current_auth_session(app, owner_client):
    second_client = MemberApiClient(app, owner_client.member)

    owner_client.post("/auth/sign-out").raise_for_status()

    assert owner_client.get("/me").status_code == 401
    assert second_client.get("/me").status_code == 200


def test_auth_session_ends_after_90_days_without_use(owner_client, clock):
    clock.advance_time(timedelta(days=90))

    assert owner_client.get("/me").status_code == 401


def test_request_restarts_the_idle_timeout(owner_client, clock):
    clock.advance_time(timedelta(days=89))
    owner_client.get("/me")
    clock.advance_time(timedelta(days=89))

    assert owner_client.get("/me").status_code == 200


@pytest.fixture
def publish_event(context):
    context.change_notifier.publish_event = Mock()
    return context.change_notifier.publish_event


def test_sign_out_publishes_the_revocation(owner_client, publish_event):
    owner_client.post("/auth/sign-out")

    publish_event.assert_any_call(ANY, AuthSessionRevoked(owner_client.auth_session_id))


def test_password_change_publishes_the_revocation(app, owner_client, publish_event):
    second_client = sign_in_with_code(app, email=owner_client.member.email)

    second_client.put("/me/password", json={"password": PASSWORD})

    publish_event.assert_any_call(ANY, AuthSessionRevoked(owner_client.auth_session_id))


def test_member_removal_publishes_the_revocation(owner_client, staff_client, publish_event):
    owner_client.delete(f"/members/{staff_client.member.id}")

    publish_event.assert_any_call(ANY, AuthSessionRevoked(staff_client.auth_session_id))


def test_owner_deletion_publishes_the_revocation_for_every_member(
    app, owner_client, staff_client, publish_event
):
    sign_in_with_code(app, email=owner_client.member.email).delete("/me")

    publish_event.assert_any_call(ANY, AuthSessionRevoked(owner_client.auth_session_id))
    publish_event.assert_any_call(ANY, AuthSessionRevoked(staff_client.auth_session_id))
