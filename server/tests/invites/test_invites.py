import re
from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.records import get_error
from tests.support.sign_in import (
    PERMISSION_FLAGS,
    build_api_client,
    create_invite,
    get_account,
    post_invite_code,
    sign_up,
)


@pytest.fixture
def invite(owner_client):
    return create_invite(owner_client)


@pytest.fixture
def user_client(app):
    """A user without a business."""
    return sign_up(app)


def list_invites(owner_client):
    return owner_client.get("/invites").json()["items"]


def test_invite_code_has_8_characters_without_look_alikes(invite):
    assert re.fullmatch(r"[A-Z0-9]{8}", invite["code"])
    assert set(invite["code"]).isdisjoint("0O1ILZSGBV")


def test_list_invites_returns_only_open_invites_of_the_business(
    owner_client, other_owner_client, user_client, clock
):
    create_invite(owner_client)
    clock.advance_time(timedelta(days=7))
    post_invite_code(user_client, create_invite(owner_client)["code"])
    create_invite(other_owner_client)
    open_invite = create_invite(owner_client)

    assert list_invites(owner_client) == [open_invite]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/invites"), ("POST", "/invites"), ("DELETE", "/invites/{id}")]
)
def test_staff_cannot_manage_invites(staff_client, invite, method, path):
    response = staff_client.request(method, path.format(id=invite["id"]), json=PERMISSION_FLAGS)

    assert response.status_code == 403


def test_revoke_invite_of_another_business_returns_404(other_owner_client, invite):
    assert other_owner_client.delete(f"/invites/{invite['id']}").status_code == 404


def test_accept_invite_adds_staff_with_its_permissions(app, user_client, invite):
    response = post_invite_code(user_client, invite["code"])

    account = get_account(build_api_client(app, response))
    assert account["business"]["name"] == "Lale Davet"
    assert account["member"].items() >= (PERMISSION_FLAGS | {"role": "staff"}).items()


@pytest.mark.parametrize("separator", ["", " ", "-", " \N{EN DASH} "])
def test_accept_invite_ignores_letter_case_and_separators(user_client, invite, separator):
    code = invite["code"][:4].lower() + separator + invite["code"][4:]

    assert post_invite_code(user_client, code).status_code == 200


def test_accept_invite_returns_422_for_a_revoked_code(owner_client, user_client, invite):
    owner_client.delete(f"/invites/{invite['id']}").raise_for_status()

    response = post_invite_code(user_client, invite["code"])

    assert get_error(response) == (422, "invalid_invite")


@pytest.mark.parametrize(("remaining_seconds", "expected_status"), [(1, 200), (0, 422)])
def test_invite_expires_after_7_days(
    user_client, invite, clock, remaining_seconds, expected_status
):
    clock.advance_time(timedelta(days=7, seconds=-remaining_seconds))

    assert post_invite_code(user_client, invite["code"]).status_code == expected_status


def test_accept_invite_returns_429_after_10_wrong_codes(user_client, invite):
    for _ in range(10):
        post_invite_code(user_client, "00000000")

    assert post_invite_code(user_client, invite["code"]).status_code == 429


def test_accept_invite_by_a_member_leaves_it_open(owner_client, other_owner_client, invite):
    response = post_invite_code(other_owner_client, invite["code"])

    assert get_error(response) == (409, "already_member")
    assert list_invites(owner_client) == [invite]


def test_accept_invite_is_refused_after_the_trial(owner_client, user_client, clock):
    clock.advance_time(timedelta(days=14))
    code = create_invite(owner_client)["code"]
    clock.advance_time(timedelta(days=1))

    assert post_invite_code(user_client, code).json()["code"] == "trial_expired"


def test_one_of_several_simultaneous_users_joins_with_a_code(app, invite):
    api_clients = [sign_up(app, email=f"user{index}@example.com") for index in range(6)]

    responses = run_concurrently(
        [partial(post_invite_code, api_client, invite["code"]) for api_client in api_clients]
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 5}


def test_simultaneous_create_and_join_requests_give_one_membership(
    other_owner_client, user_client, invite
):
    other_invite = create_invite(other_owner_client)

    responses = run_concurrently(
        [
            partial(post_invite_code, user_client, invite["code"]),
            partial(post_invite_code, user_client, other_invite["code"]),
            partial(user_client.post, "/businesses", json={"name": "Yıldız Davet"}),
        ]
    )

    assert [response.status_code for response in responses if response.is_error] == [409, 409]
