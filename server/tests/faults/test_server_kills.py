import os
from contextlib import ExitStack

import pytest

from tests.faults.writers import Writers, load_created_ids
from tests.support.jobs import load_business
from tests.support.server_process import run_server

KILL_COUNT = int(os.environ.get("FAULT_KILL_COUNT", "3"))


@pytest.fixture
def server(engine, database_url, tmp_path):
    with run_server(database_url, tmp_path) as server:
        yield server


@pytest.fixture
def kill_and_restart(database_url, tmp_path):
    """Return a function that sends SIGKILL to a server and returns its successor on that port."""
    with ExitStack() as exit_stack:

        def replace_server(server):
            server.process.kill()
            server.process.wait()
            return exit_stack.enter_context(run_server(database_url, tmp_path, port=server.port))

        yield replace_server


def test_each_acknowledged_write_is_stored_once_across_server_kills(
    server, kill_and_restart, database, api_client, owner_client, client
):
    initial_revision = load_business(owner_client).revision
    writers = Writers(api_client, client)

    with writers.run_in_background():
        for _ in range(KILL_COUNT):
            writers.wait_for_progress()
            server = kill_and_restart(server)

    assert load_created_ids(database) == writers.created_ids
    # Each commit increments the revision, so this also detects a lost or repeated update.
    assert load_business(owner_client).revision == initial_revision + len(writers.acknowledgements)
