"""One server process outlives every restart of its database."""

import pytest

from telli.database import create_postgres_engine
from telli.migrations import migrate_database
from tests.faults.postgres_cluster import run_postgres_cluster
from tests.faults.writers import Writers, load_created_ids
from tests.support.jobs import load_business
from tests.support.records import create_hall
from tests.support.revision_sockets import open_socket, receive_message
from tests.support.server_process import run_server, wait_until


@pytest.fixture(scope="module")
def cluster():
    with run_postgres_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="module")
def database_url(cluster):
    return cluster.database_url


@pytest.fixture(scope="module")
def engine(database_url):
    engine = create_postgres_engine(database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture(scope="module")
def server(engine, database_url, tmp_path_factory):
    with run_server(database_url, tmp_path_factory.mktemp("server")) as server:
        yield server


# "fast" is a clean shutdown. After "immediate", PostgreSQL starts with crash recovery.
@pytest.fixture(params=["fast", "immediate"])
def restart_database(request, cluster, engine, api_client):
    def stop_and_start_cluster():
        cluster.stop(shutdown_mode=request.param)
        wait_until(lambda: api_client.get("/health").status_code == 503)
        cluster.start()
        wait_until(lambda: api_client.get("/health").status_code == 200)
        # This is the test's own pool. The server has to replace its connections itself.
        engine.dispose()

    return stop_and_start_cluster


def test_each_acknowledged_write_is_stored_once_across_a_restart(
    restart_database, database, api_client, owner_client, client
):
    initial_revision = load_business(owner_client).revision
    writers = Writers(api_client, client)

    with writers.run_in_background():
        writers.wait_for_progress()
        restart_database()
        writers.wait_for_progress()

    assert load_created_ids(database) == writers.created_ids
    assert load_business(owner_client).revision == initial_revision + len(writers.acknowledgements)


def test_live_updates_resume_after_a_restart(restart_database, server, api_client, owner_client):
    restart_database()

    with open_socket(server, owner_client.token) as websocket:
        create_hall(api_client)

        expected_message = {"revision": load_business(owner_client).revision}
        assert wait_until(lambda: receive_message(websocket) == expected_message)
