import signal
import subprocess
import sys
from pathlib import Path

import pytest
from sqlalchemy import make_url, text

from dev.databases import connect_to_server, get_database_url
from dev.storage import open_persistent_storage

SERVER_DIRECTORY = Path(__file__).parents[2]


def read_line_containing(process, expected_text):
    return next(line for line in process.stdout if expected_text in line)


def list_database_names():
    with connect_to_server(get_database_url()) as connection:
        return connection.scalars(text("SELECT datname FROM pg_database")).all()


@pytest.fixture
def server_process():
    command = [sys.executable, "-m", "dev", "--temporary-database", "--port", "0"]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True
    ) as process:
        yield process
        process.terminate()


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_signal_drops_the_temporary_database(server_process, stop_signal):
    database_url = read_line_containing(server_process, "Database:").split()[-1]
    database_name = make_url(database_url).database
    read_line_containing(server_process, "Uvicorn running")
    assert database_name in list_database_names()

    server_process.send_signal(stop_signal)

    assert server_process.wait() == 0
    assert database_name not in list_database_names()


@pytest.mark.parametrize(
    "malformed_url",
    ["telli_dev", "sqlite:///telli.db", "postgresql://", "postgresql://localhost:port/telli"],
)
def test_malformed_database_url_exits_with_the_expected_form(monkeypatch, malformed_url):
    monkeypatch.setenv("DATABASE_URL", malformed_url)

    with pytest.raises(SystemExit, match="DATABASE_URL must have the form postgresql://"):
        get_database_url()


def test_unreachable_database_exits_with_one_line_and_no_password(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://telli:s3cret@/telli?host={tmp_path}")

    with pytest.raises(SystemExit) as exit_info, open_persistent_storage():
        pass

    [line] = str(exit_info.value).splitlines()
    assert line.startswith("Cannot connect to PostgreSQL at DATABASE_URL=")
    assert "s3cret" not in line
