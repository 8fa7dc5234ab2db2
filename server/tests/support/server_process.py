"""Runs the production entry point, `uvicorn telli.main:app`, in a child process."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen
    port: int
    log_path: Path

    @property
    def base_url(self):
        return f"http://127.0.0.1:{self.port}"

    @property
    def websocket_url(self):
        return f"ws://127.0.0.1:{self.port}/ws/revisions"

    def create_api_client(self, token):
        headers = {"Authorization": f"Bearer {token}"}
        return httpx2.Client(base_url=self.base_url, headers=headers, timeout=WAIT_TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text()

    def wait_for_log(self, text, *, count=1):
        wait_until(lambda: self.read_log().count(text) >= count or self.process.poll() is not None)
        assert self.process.poll() is None, self.read_log()


def wait_until(predicate):
    """Poll for a state of another process or thread, and return the first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"predicate is false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_server_environment(database_url, output_directory):
    """Return every required setting. Nothing listens on SMTP_PORT, and there is no push relay."""
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": "a-signing-key-that-only-the-tests-use",
        "PUBLIC_BASE_URL": "https://telli.example",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": "0",
        "MAIL_FROM": "no-reply@telli.example",
        "SUPPORT_EMAIL": "support@telli.example",
        "UPLOAD_DIRECTORY": str(output_directory / "uploads"),
        "PUSH_RELAY_URL": "",
    }


def build_server_command(*, port, worker_count):
    options = ["--host", "127.0.0.1", "--port", str(port), "--workers", str(worker_count)]
    return [sys.executable, "-m", "uvicorn", "telli.main:app", *options]


@contextmanager
def run_server(database_url, output_directory, *, worker_count=1, port=None, environment=None):
    """Yield a server whose workers have all started. `environment` overrides its settings."""
    port = port or find_free_port()
    log_path = output_directory / f"server-{port}.log"
    variables = build_server_environment(database_url, output_directory) | (environment or {})
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            build_server_command(port=port, worker_count=worker_count),
            env=os.environ | variables,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        server = ServerProcess(process, port, log_path)
        server.wait_for_log("Application startup complete", count=worker_count)
        server.wait_for_log("Uvicorn running on")
        yield server
    finally:
        process.terminate()
        process.wait(WAIT_TIMEOUT_SECONDS)
