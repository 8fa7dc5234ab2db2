import os
import subprocess
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from dev.fakes import FakeClock
from telli import cli
from telli.clock import get_system_time
from telli.jobs.runner import run_all_jobs
from tests.support.jobs import load_business
from tests.support.records import build_hall
from tests.support.server_process import build_server_environment, wait_until


@pytest.fixture
def clock():
    return FakeClock(get_system_time() - timedelta(days=16))


@pytest.fixture
def business_id(owner_client, clock):
    """A business whose trial ended yesterday by the system time, which the CLI uses."""
    clock.advance_time(timedelta(days=16))
    return str(owner_client.member.business_id)


def run_command(*arguments):
    return CliRunner().invoke(cli.app, arguments, catch_exceptions=False)


def test_migrate_prepares_an_empty_database(monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        run_command("migrate")

        assert run_command("list-businesses").exit_code == 0


def test_command_on_an_empty_database_asks_for_migrate(monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        assert "telli migrate" in run_command("list-businesses").stderr


@pytest.mark.parametrize("command", ["migrate", "list-businesses", "reset-sync"])
def test_unreachable_database_gives_one_line_without_the_password(monkeypatch, tmp_path, command):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://telli:hunter2@/telli?host={tmp_path}")

    result = run_command(command)

    [line] = result.stderr.splitlines()
    assert result.exit_code != 0
    assert "DATABASE_URL" in line
    assert "hunter2" not in line


def test_run_jobs_expires_an_ended_trial(database_url, tmp_path, owner_client, business_id):
    environment = os.environ | build_server_environment(database_url, tmp_path)

    subprocess.run(
        [Path(sys.executable).with_name("telli"), "run-jobs"], env=environment, check=True
    )

    assert load_business(owner_client).status == "expired"


def test_list_businesses_prints_the_name_and_owner(business_id):
    lines = run_command("list-businesses").stdout.splitlines()

    [line] = [line for line in lines if line.startswith(business_id)]
    assert line.endswith("'Lale Davet'  owner@example.com")


def test_activate_allows_writes_again(owner_client, business_id):
    run_command("activate", business_id)

    assert owner_client.post("/halls", json=build_hall()).status_code == 201


def test_active_business_is_not_expired_by_the_jobs(context, owner_client, business_id):
    run_command("activate", business_id)

    run_all_jobs(context)

    assert load_business(owner_client).status == "active"


def test_activate_notifies_an_open_socket(app, owner_client, business_id):
    with TestClient(app) as api_client, api_client.websocket_connect("/ws/revisions") as websocket:
        websocket.send_json({"token": owner_client.token})
        websocket.receive_json()

        run_command("activate", business_id)

        revision = load_business(owner_client).record_revision
        assert wait_until(lambda: websocket.receive_json() == {"revision": revision})


def test_activate_rejects_an_unknown_business():
    result = run_command("activate", str(uuid4()))

    assert result.exit_code == 2
    assert "does not exist" in result.stderr


@pytest.mark.parametrize("text", ["2127-07-31T23:59", "2127-07-31 23:59", "2127-07-31T20:59:00Z"])
def test_set_trial_end_defaults_to_istanbul_time(owner_client, business_id, text):
    run_command("set-trial-end", business_id, text)

    assert load_business(owner_client).trial_ends_at == datetime(2127, 7, 31, 20, 59, tzinfo=UTC)


@pytest.mark.parametrize(
    ("text", "expected_status"), [("2127-01-01T00:00", "trial"), ("2020-01-01T00:00", "expired")]
)
def test_set_trial_end_updates_the_status(owner_client, business_id, text, expected_status):
    run_command("activate", business_id)

    run_command("set-trial-end", business_id, text)

    assert load_business(owner_client).status == expected_status


@pytest.mark.parametrize("text", ["tomorrow", "01.02.2028", "9999-12-31T23:59"])
def test_set_trial_end_rejects_an_invalid_time(business_id, text):
    result = run_command("set-trial-end", business_id, text)

    assert result.exit_code == 2
    assert "ISO 8601" in result.stderr


def test_reset_sync_invalidates_cursors(owner_client):
    cursor = owner_client.get("/sync").json()["cursor"]

    run_command("reset-sync")

    assert owner_client.get("/sync", params={"cursor": cursor}).json()["isReset"] is True
