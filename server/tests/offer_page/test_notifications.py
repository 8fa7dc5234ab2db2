from datetime import timedelta
from functools import partial

import pytest

from telli.offer_page.service import NOTIFICATION_INTERVAL
from telli.push.delivery import deliver_pending_pushes
from tests.support.concurrency import run_concurrently
from tests.support.offers import choose_package, create_offer
from tests.support.records import patch_record, pull_records


@pytest.fixture
def choose_and_deliver(anonymous_client, context, offer):
    def run_choice(package):
        choose_package(anonymous_client, offer, package)
        deliver_pending_pushes(context)

    return run_choice


def test_choice_creates_a_notification_for_the_owner(
    choose_and_deliver, owner_client, offer, packages
):
    choose_and_deliver(packages[1])

    [notification] = pull_records(owner_client, "notifications")
    assert (notification["kind"], notification["offerId"]) == ("offer_chosen", offer["id"])


def test_choice_is_pushed_only_to_the_owner(
    choose_and_deliver, owner_client, staff_client, packages, push_gateway
):
    choose_and_deliver(packages[1])

    assert [push.member_id for push in push_gateway.sent_pushes] == [owner_client.member.id]


def test_rapid_changes_send_one_immediate_push(choose_and_deliver, packages, push_gateway, clock):
    for package in packages * 3:
        choose_and_deliver(package)
        clock.advance_time(timedelta(minutes=1))

    assert len(push_gateway.sent_pushes) == 1


def test_last_rapid_change_is_pushed_when_the_interval_ends(
    choose_and_deliver, context, packages, push_gateway, clock
):
    for package in packages:
        choose_and_deliver(package)
    clock.advance_time(NOTIFICATION_INTERVAL)

    deliver_pending_pushes(context)

    first_push, last_push = push_gateway.sent_pushes
    assert "Altın Menü" in first_push.body
    assert "Kokteyl" in last_push.body


def test_rapid_change_marks_the_notification_unread(choose_and_deliver, owner_client, packages):
    choose_and_deliver(packages[0])
    [notification] = pull_records(owner_client, "notifications")
    patch_record(owner_client, f"/notifications/{notification['id']}", {"isRead": True})

    choose_and_deliver(packages[1])

    assert [item["isRead"] for item in pull_records(owner_client, "notifications")] == [False]


@pytest.mark.parametrize(("package_index", "expected_count"), [(0, 1), (1, 2)])
def test_later_choice_notifies_only_if_it_differs(
    choose_and_deliver, owner_client, packages, clock, package_index, expected_count
):
    choose_and_deliver(packages[0])
    clock.advance_time(NOTIFICATION_INTERVAL)

    choose_and_deliver(packages[package_index])

    assert len(pull_records(owner_client, "notifications")) == expected_count


def test_each_offer_has_its_own_interval(anonymous_client, owner_client, client, offer, packages):
    choose_package(anonymous_client, offer, packages[0])

    choose_package(anonymous_client, create_offer(owner_client, client, packages), packages[0])

    assert len(pull_records(owner_client, "notifications")) == 2


def test_concurrent_choices_create_one_notification(
    anonymous_client, owner_client, offer, packages
):
    choices = [partial(choose_package, anonymous_client, offer, package) for package in packages]

    responses = run_concurrently(choices * 2)

    assert {response.status_code for response in responses} == {303}
    assert len(pull_records(owner_client, "notifications")) == 1


def test_change_during_a_delivery_is_pushed_when_the_interval_ends(
    anonymous_client, context, offer, packages, push_gateway, clock, monkeypatch
):
    def change_choice(**message):
        choose_package(anonymous_client, offer, packages[2])

    choose_package(anonymous_client, offer, packages[0])
    with monkeypatch.context() as patch:
        patch.setattr(push_gateway, "send", change_choice)
        deliver_pending_pushes(context)
    clock.advance_time(NOTIFICATION_INTERVAL)

    deliver_pending_pushes(context)

    [push] = push_gateway.sent_pushes
    assert "Kokteyl" in push.body
