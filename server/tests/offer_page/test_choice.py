from datetime import timedelta

import pytest

from telli.offer_page import router
from telli.tenancy.transactions import begin_business_write
from tests.support.offers import choose_package, get_offer, get_offer_page
from tests.support.records import create_package


def test_choice_redirects_to_the_confirmation(anonymous_client, offer, packages):
    response = choose_package(anonymous_client, offer, packages[1])

    assert response.status_code == 303
    assert response.headers["Location"] == f"/o/{offer['token']}#confirmation"


def test_confirmation_replaces_the_button_of_the_chosen_package(anonymous_client, offer, packages):
    choose_package(anonymous_client, offer, packages[1])

    html = get_offer_page(anonymous_client, offer).text

    assert html.count("Your choice. We have told the hall.") == 1
    assert f'value="{packages[1]["id"]}"' not in html


def test_choice_marks_the_offer_as_chosen(anonymous_client, owner_client, offer, packages):
    choose_package(anonymous_client, offer, packages[1])

    expected_changes = {"chosenPackageId": packages[1]["id"], "chosenAt": "2027-06-08T09:00:00Z"}
    assert get_offer(owner_client, offer) == offer | expected_changes


def test_choice_can_change_until_the_expiry(anonymous_client, owner_client, offer, packages, clock):
    choose_package(anonymous_client, offer, packages[1])
    clock.advance_time(timedelta(days=30, seconds=-1))

    choose_package(anonymous_client, offer, packages[2])

    assert get_offer(owner_client, offer)["chosenPackageId"] == packages[2]["id"]


def test_choice_is_stored_after_the_trial_has_ended(
    anonymous_client, owner_client, offer, packages, clock
):
    clock.advance_time(timedelta(days=16))

    choose_package(anonymous_client, offer, packages[0])

    assert get_offer(owner_client, offer)["chosenPackageId"] == packages[0]["id"]


def test_repeated_choice_leaves_the_sync_cursor_unchanged(
    anonymous_client, owner_client, offer, packages
):
    choose_package(anonymous_client, offer, packages[0])
    expected_cursor = owner_client.get("/sync").json()["cursor"]

    response = choose_package(anonymous_client, offer, packages[0])

    assert response.status_code == 303
    assert owner_client.get("/sync").json()["cursor"] == expected_cursor


def test_package_outside_the_offer_is_refused(anonymous_client, owner_client, offer):
    response = choose_package(anonymous_client, offer, create_package(owner_client))

    assert response.status_code == 422
    assert get_offer(owner_client, offer) == offer


@pytest.mark.parametrize("form", [{}, {"packageId": "gold"}])
def test_malformed_choice_returns_the_page_with_an_error(anonymous_client, offer, form):
    response = anonymous_client.post(f"/o/{offer['token']}/choice", data=form)

    assert response.status_code == 422
    assert "That menu is not part of this offer" in response.text


def test_choice_on_an_expired_offer_is_refused(
    anonymous_client, owner_client, offer, packages, clock
):
    clock.advance_time(timedelta(days=30))

    response = choose_package(anonymous_client, offer, packages[0])

    assert response.status_code == 410
    assert get_offer(owner_client, offer) == offer


def test_choice_on_a_revoked_offer_returns_410(anonymous_client, owner_client, offer, packages):
    owner_client.delete(f"/offers/{offer['id']}")

    assert choose_package(anonymous_client, offer, packages[0]).status_code == 410


def test_choice_is_ignored_if_the_offer_expires_before_the_lock(
    anonymous_client, owner_client, offer, packages, clock, monkeypatch
):
    def expire_offer_and_lock(context, business_id):
        clock.advance_time(timedelta(days=30))
        return begin_business_write(context, business_id)

    monkeypatch.setattr(router, "begin_business_write", expire_offer_and_lock)

    choose_package(anonymous_client, offer, packages[0])

    assert get_offer(owner_client, offer) == offer


def test_choice_with_an_unknown_token_returns_404(anonymous_client, packages):
    assert choose_package(anonymous_client, {"token": "0" * 32}, packages[0]).status_code == 404
