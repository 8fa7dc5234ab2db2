import subprocess

import pytest

from telli.push.gorush_gateway import GorushPushGateway
from telli.settings import DatabaseSettings
from telli.startup import build_app_context
from tests.support.server_process import (
    WAIT_TIMEOUT_SECONDS,
    build_server_command,
    build_server_environment,
)


@pytest.fixture(autouse=True)
def set_server_environment(set_only_database_url, monkeypatch, database_url, tmp_path):
    for name, value in build_server_environment(database_url, tmp_path).items():
        monkeypatch.setenv(name, value)


def read_startup_error(capsys):
    with pytest.raises(SystemExit):
        build_app_context()
    return capsys.readouterr().err


def test_startup_names_every_missing_variable(monkeypatch, capsys):
    monkeypatch.delenv("JWT_SECRET")
    monkeypatch.setenv("SMTP_HOST", "")

    assert read_startup_error(capsys).splitlines() == [
        "Missing or invalid environment variables:",
        "  JWT_SECRET: Field required",
        "  SMTP_HOST: Field required",
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "0123456789abcdef"),
        ("JWT_SECRET", "CHANGE_ME-to-a-long-random-string-please"),
        ("JWT_SECRET", "x" * 64),
        ("DATABASE_URL", "host=localhost password=hunter2"),
        ("DATABASE_URL", "sqlite:///telli.db"),
        ("PUBLIC_BASE_URL", "telli.example"),
    ],
)
def test_startup_names_an_invalid_variable_without_its_value(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    message = read_startup_error(capsys)

    assert name in message
    assert value not in message


def test_postgres_scheme_is_accepted():
    assert DatabaseSettings(database_url="postgres:///telli").database_url == "postgresql:///telli"


def test_push_is_disabled_without_a_relay_url():
    assert build_app_context().push_gateway is None


def test_relay_url_enables_the_gorush_gateway(monkeypatch):
    monkeypatch.setenv("PUSH_RELAY_URL", "https://relay.telli.example")

    assert isinstance(build_app_context().push_gateway, GorushPushGateway)


@pytest.mark.parametrize("worker_count", [1, 2])
def test_uvicorn_exits_when_the_database_is_unreachable(monkeypatch, tmp_path, worker_count):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///telli?host={tmp_path}")
    command = build_server_command(port=0, worker_count=worker_count)

    result = subprocess.run(command, capture_output=True, text=True, timeout=WAIT_TIMEOUT_SECONDS)

    assert "Cannot connect to PostgreSQL at DATABASE_URL" in result.stderr
    assert "Traceback" not in result.stderr
