"""The sign-up, sign-in and invite flows, run through the API."""

import re

from fastapi.testclient import TestClient

from tests.support.records import post_record

EMAIL = "ilknur@example.com"
NAME = "İlknur Işık"
PASSWORD = "kına gecesi 2027"
PERMISSION_FLAGS = {
    "canCreateBooking": True,
    "canEditBooking": True,
    "canCancelBooking": False,
    "canManagePackages": False,
}


def start_challenge(api_client, path, body):
    """Return the `{challengeId, code}` body that verifies the mailed code."""
    challenge = api_client.post(path, json=body).raise_for_status().json()
    mail = api_client.app.state.context.mailer.sent_mails[-1]
    return challenge | {"code": re.search(r"\d{6}", mail.body).group()}


def request_code(api_client, **overrides):
    return start_challenge(api_client, "/auth/request-code", {"email": EMAIL} | overrides)


def start_sign_up(api_client, **overrides):
    return start_challenge(api_client, "/auth/sign-up", {"email": EMAIL, "name": NAME} | overrides)


def build_wrong_verification(verification):
    return verification | {"code": "111111" if verification["code"] == "000000" else "000000"}


def post_code(api_client, verification):
    return api_client.post("/auth/verify-code", json=verification)


def post_password(api_client, **overrides):
    return api_client.post("/auth/sign-in", json={"email": EMAIL, "password": PASSWORD} | overrides)


def build_api_client(app, token_response):
    token = token_response.raise_for_status().json()["token"]
    return TestClient(app, headers={"Authorization": f"Bearer {token}"})


def sign_up(app, **overrides):
    api_client = TestClient(app)
    return build_api_client(app, post_code(api_client, start_sign_up(api_client, **overrides)))


def sign_in_with_code(app, *, email=EMAIL, device_name=None):
    api_client = TestClient(app)
    verification = request_code(api_client, email=email) | {"deviceName": device_name}
    return build_api_client(app, post_code(api_client, verification))


def get_account(api_client):
    return api_client.get("/me").raise_for_status().json()


def create_invite(owner_client):
    return post_record(owner_client, "/invites", PERMISSION_FLAGS)


def post_invite_code(api_client, code):
    return api_client.post("/invites/accept", json={"code": code})
