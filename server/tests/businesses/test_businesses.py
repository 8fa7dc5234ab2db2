from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import func, select

from telli.auth.tokens import decode_token
from telli.businesses.models import Business
from tests.support.concurrency import run_concurrently
from tests.support.records import get_error, patch_record
from tests.support.sign_in import build_api_client, get_account, sign_up


def post_business(api_client):
    return api_client.post("/businesses", json={"name": "Yıldız Davet"})


def test_create_business_returns_an_owner_token(app, settings):
    response = post_business(sign_up(app))

    assert response.status_code == 201
    assert decode_token(settings, response.json()["token"]).role == "owner"


def test_create_business_starts_a_15_day_trial(app):
    api_client = build_api_client(app, post_business(sign_up(app)))

    business = api_client.get("/business").json()
    assert (business["status"], business["trialEndsAt"]) == ("trial", "2027-06-23T09:00:00Z")


def test_previous_token_stays_valid_after_creating_a_business(app):
    api_client = sign_up(app)

    post_business(api_client)

    assert get_account(api_client)["business"]["name"] == "Yıldız Davet"


def test_create_business_returns_409_for_a_member(staff_client):
    response = post_business(staff_client)

    assert get_error(response) == (409, "already_member")


def test_simultaneous_requests_of_one_user_create_one_business(app, database):
    responses = run_concurrently([partial(post_business, sign_up(app))] * 8)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 7}
    with database.read_sessionmaker() as db_session:
        assert db_session.scalar(select(func.count(Business.id))) == 1


def test_update_business_changes_only_the_given_fields(owner_client):
    business = owner_client.get("/business").json()

    patch_record(owner_client, "/business", {"phone": "0212 555 11 22"})

    assert owner_client.get("/business").json() == business | {"phone": "+902125551122"}


def test_update_business_clears_the_phone_with_null(owner_client):
    patch_record(owner_client, "/business", {"phone": "0212 555 11 22"})

    assert patch_record(owner_client, "/business", {"phone": None})["phone"] is None


def test_business_update_syncs_to_staff(owner_client, staff_client):
    cursor = staff_client.get("/sync").json()["cursor"]

    business = patch_record(owner_client, "/business", {"name": "Lale Kır Bahçesi"})

    changes = staff_client.get("/sync", params={"cursor": cursor}).json()["changes"]
    assert changes["businesses"] == [business]


def test_update_business_ignores_the_trial_fields(owner_client):
    business = owner_client.get("/business").json()
    body = {"status": "active", "trialEndsAt": "2099-01-01T00:00:00Z"}

    assert patch_record(owner_client, "/business", body) == business


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        ({"name": None}, {"name": {"code": "invalid"}}),
        ({"phone": "123"}, {"phone": {"code": "invalid_phone"}}),
        ({"address": "x" * 401}, {"address": {"code": "too_long", "limit": 400}}),
    ],
)
def test_update_business_names_the_invalid_field(owner_client, body, expected_errors):
    assert owner_client.patch("/business", json=body).json()["fieldErrors"] == expected_errors


def test_update_business_returns_403_for_staff(staff_client):
    assert staff_client.patch("/business", json={"name": "Emre Davet"}).status_code == 403


def test_update_business_is_refused_after_the_trial(owner_client, clock):
    clock.advance_time(timedelta(days=15))

    assert owner_client.patch("/business", json={"name": "Lale"}).json()["code"] == "trial_expired"
