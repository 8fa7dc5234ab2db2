"""The in-memory database has one connection, so a nested database session would time out."""

from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.seed.businesses import DEMO_PASSWORD, OWNER_EMAIL, seed_demo_business_once
from dev.storage import open_memory_storage
from telli.jobs.runner import run_all_jobs
from tests.support.jobs import create_expiring_option
from tests.support.records import create_hall, pull_records
from tests.support.sign_in import (
    build_api_client,
    get_account,
    post_password,
    sign_in_with_code,
    sign_up,
)


@pytest.fixture
def context(context):
    with open_memory_storage() as storage:
        yield replace(context, database=storage.database, change_notifier=storage.change_notifier)


@pytest.mark.parametrize(
    ("hours", "expected_kinds"), [(23, []), (24, ["option_expiring"]), (720, ["option_expired"])]
)
def test_jobs_push_what_is_due(context, clock, owner_client, hall, client, hours, expected_kinds):
    create_expiring_option(owner_client, hall, client, hours=72)
    clock.advance_time(timedelta(hours=hours))

    failure_count = run_all_jobs(context)

    assert failure_count == 0
    assert [push.data["kind"] for push in context.push_gateway.sent_pushes] == expected_kinds


def test_write_reaches_an_open_socket(app, owner_client):
    with TestClient(app) as api_client, api_client.websocket_connect("/ws/revisions") as websocket:
        websocket.send_json({"token": owner_client.token})
        revision = websocket.receive_json()["revision"]

        create_hall(owner_client)

        assert websocket.receive_json() == {"revision": revision + 1}


def test_code_sign_in_finds_the_existing_account(app):
    """Sign-in uses PostgreSQL's ON CONFLICT construct, whose SQL SQLite shares."""
    expected_user = get_account(sign_up(app))["user"]

    assert get_account(sign_in_with_code(app))["user"] == expected_user


def test_demo_owner_signs_in_with_the_password(app, context, anonymous_client):
    seed_demo_business_once(context)

    response = post_password(anonymous_client, email=OWNER_EMAIL, password=DEMO_PASSWORD)

    assert get_account(build_api_client(app, response))["business"]["name"] == "Lale Davet"


def test_booking_syncs(owner_client, booking):
    assert pull_records(owner_client, "bookings") == [booking]


def test_client_can_be_erased(owner_client, client, booking):
    assert owner_client.delete(f"/clients/{client['id']}").status_code == 204
