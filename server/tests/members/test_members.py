from datetime import timedelta

import pytest

from tests.support.records import build_package, patch_record, pull_records
from tests.support.sign_in import (
    create_invite,
    get_account,
    post_invite_code,
    sign_in_with_code,
    sign_up,
)


@pytest.fixture
def staff_path(staff_client):
    return f"/members/{staff_client.member.id}"


def test_list_members_returns_the_members_of_the_business(owner_client, staff_client):
    items = owner_client.get("/members").json()["items"]

    expected_emails = {owner_client.member.email, staff_client.member.email}
    assert {item["email"] for item in items} == expected_emails


def test_update_member_changes_only_the_given_permission(owner_client, staff_path):
    member = owner_client.get(staff_path).json()

    response = owner_client.patch(staff_path, json={"canEditBooking": False, "role": "owner"})

    assert response.json() == member | {"canEditBooking": False}


def test_permission_change_applies_to_the_next_request(owner_client, staff_client, staff_path):
    patch_record(owner_client, staff_path, {"canManagePackages": False})

    assert staff_client.post("/packages", json=build_package()).status_code == 403


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_owner_cannot_be_changed_or_removed(owner_client, method):
    path = f"/members/{owner_client.member.id}"

    assert owner_client.request(method, path, json={"canEditBooking": False}).status_code == 403


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_staff_cannot_change_or_remove_members(staff_client, staff_path, method):
    assert staff_client.request(method, staff_path, json={}).status_code == 403


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_member_of_another_business_returns_404(other_owner_client, staff_path, method):
    assert other_owner_client.request(method, staff_path, json={}).status_code == 404


def test_removed_member_syncs_without_personal_fields(owner_client, staff_path):
    owner_client.delete(staff_path).raise_for_status()

    [member] = [item for item in pull_records(owner_client, "members") if item["deletedAt"]]
    assert (member["userId"], member["name"], member["email"]) == (None, "", "")


def test_remove_member_invalidates_a_token_issued_before_joining(app, owner_client):
    api_client = sign_up(app)
    post_invite_code(api_client, create_invite(owner_client)["code"])

    owner_client.delete(f"/members/{get_account(api_client)['member']['id']}")

    assert api_client.get("/me").status_code == 401


def test_remove_member_works_after_the_trial(owner_client, staff_path, clock):
    clock.advance_time(timedelta(days=15))

    assert owner_client.delete(staff_path).status_code == 204


def test_removed_member_can_join_another_business(
    app, owner_client, other_owner_client, staff_client, staff_path
):
    owner_client.delete(staff_path)
    api_client = sign_in_with_code(app, email=staff_client.member.email)

    post_invite_code(api_client, create_invite(other_owner_client)["code"])

    assert get_account(api_client)["business"]["name"] == "Gül Sarayı"
