from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.router import router
from telli.clock import get_business_date, get_system_time
from telli.limits import MAX_JSON_BODY_BYTES
from tests.support.records import (
    build_hall,
    create_booking,
    create_client,
    generate_id,
    post_record,
    pull_records,
)


def create_api_client(dev_app, token):
    return TestClient(dev_app, headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def logins(loopback_client):
    return post_record(loopback_client, "/dev/businesses", {"dataset": "empty"})


@pytest.fixture
def owner_client(dev_app, logins):
    return create_api_client(dev_app, logins["owner"]["token"])


@pytest.mark.parametrize("route", router.routes, ids=lambda route: route.path)
def test_route_returns_404_to_another_host(dev_app, logins, route):
    remote_client = TestClient(dev_app, client=("192.0.2.7", 50_000))
    [method] = route.methods
    ids = {"business_id": logins["businessId"], "member_id": logins["owner"]["memberId"]}

    response = remote_client.request(method, route.path.format_map(ids))

    assert response.status_code == 404


def test_openapi_description_omits_the_routes(loopback_client):
    assert "/dev/" not in loopback_client.get("/openapi.json").raise_for_status().text


def test_each_empty_business_has_its_own_hall(loopback_client, owner_client):
    post_record(loopback_client, "/dev/businesses", {"dataset": "empty"})

    assert [hall["name"] for hall in pull_records(owner_client, "halls")] == ["Kristal"]


def test_returned_login_signs_in(loopback_client, logins):
    body = {"email": logins["staff"]["email"], "password": logins["staff"]["password"]}

    assert loopback_client.post("/auth/sign-in", json=body).status_code == 200


def test_device_token_outlives_the_first_devices_sign_out(
    dev_app, loopback_client, owner_client, logins
):
    response = loopback_client.post(f"/dev/members/{logins['owner']['memberId']}/tokens")

    owner_client.post("/auth/sign-out").raise_for_status()

    assert create_api_client(dev_app, response.json()["token"]).get("/me").status_code == 200


def test_device_token_of_an_unknown_member_returns_404(loopback_client):
    assert loopback_client.post(f"/dev/members/{generate_id()}/tokens").status_code == 404


def test_recorded_mail_holds_the_recipients_code(loopback_client):
    challenge = loopback_client.post("/auth/request-code", json={"email": "a@example.com"}).json()
    loopback_client.post("/auth/request-code", json={"email": "b@example.com"})
    [mail] = loopback_client.get("/dev/mails", params={"recipient": "a@example.com"}).json()

    response = loopback_client.post("/auth/verify-code", json=challenge | {"code": mail["code"]})

    assert response.status_code == 200


def test_running_the_jobs_records_a_push_for_an_expiring_option(
    loopback_client, owner_client, hall, logins
):
    tomorrow = get_business_date(get_system_time()) + timedelta(days=1)
    client = create_client(owner_client)
    create_booking(owner_client, hall, client, date=tomorrow.isoformat(), status="option")
    member_id = logins["owner"]["memberId"]

    loopback_client.post("/dev/run-jobs")

    pushes = loopback_client.get("/dev/pushes", params={"memberId": member_id}).json()
    assert [push["memberId"] for push in pushes] == [member_id]


def test_clock_offset_ends_the_trial(loopback_client, owner_client):
    loopback_client.put("/dev/clock", json={"offsetSeconds": timedelta(days=16).total_seconds()})

    assert owner_client.post("/halls", json=build_hall()).json()["code"] == "trial_expired"


@pytest.mark.parametrize("body", [{"trialEndsAt": "2027-01-01T00:00:00Z"}, {"status": "active"}])
def test_trial_update_changes_only_the_given_field(loopback_client, owner_client, body):
    business = owner_client.get("/business").json()

    loopback_client.put(f"/dev/businesses/{business['id']}/trial", json=body)

    assert owner_client.get("/business").json() == business | body


def test_reset_sync_invalidates_the_cursor(loopback_client, owner_client, logins):
    cursor = owner_client.get("/sync").json()["cursor"]

    loopback_client.post(f"/dev/businesses/{logins['businessId']}/reset-sync")

    assert owner_client.get("/sync", params={"cursor": cursor}).json()["isReset"] is True


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://telli.test:8081", True),
        ("https://localhost.example.com", False),
    ],
)
def test_cors_allows_only_origins_on_this_machine(loopback_client, origin, is_allowed):
    response = loopback_client.get("/dev/mails", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_cors_header_is_on_a_413_response(loopback_client):
    origin = "http://localhost:8081"
    content = b" " * (MAX_JSON_BODY_BYTES + 1)

    response = loopback_client.post("/halls", content=content, headers={"Origin": origin})

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (413, origin)
