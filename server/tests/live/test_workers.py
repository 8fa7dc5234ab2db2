"""Two uvicorn processes on one database. Each has its own port, so a test can choose one."""

import pytest
from sqlalchemy import delete, text
from websockets.exceptions import ConnectionClosed

from telli.auth.models import AuthSession
from telli.clock import get_system_time
from tests.support.jobs import load_business
from tests.support.records import create_hall
from tests.support.revision_sockets import open_socket, receive_message
from tests.support.server_process import run_server, wait_until

WORKER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() AND application_name = 'test_worker'"
)
LISTENER_CONNECTIONS = f"{WORKER_CONNECTIONS} AND query LIKE 'LISTEN%' AND state = 'idle'"


@pytest.fixture
def clock():
    return get_system_time


@pytest.fixture(scope="module")
def workers(engine, database_url, tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("workers")
    environment = {"PGAPPNAME": "test_worker"}
    with (
        run_server(database_url, output_directory, environment=environment) as first_worker,
        run_server(database_url, output_directory, environment=environment) as second_worker,
    ):
        yield first_worker, second_worker


@pytest.fixture(autouse=True)
def wait_for_listeners(engine, workers):
    wait_until(lambda: count_listeners(engine) == len(workers))


@pytest.fixture
def api_client(workers, owner_client):
    """Sends the owner's requests to the first worker."""
    with workers[0].create_api_client(owner_client.token) as api_client:
        yield api_client


@pytest.fixture
def websocket(workers, owner_client):
    """The owner's socket on the second worker, after its first revision."""
    with open_socket(workers[1], owner_client.token) as websocket:
        yield websocket


def receive_close_code(websocket):
    try:
        while True:
            receive_message(websocket)
    except ConnectionClosed as error:
        return error.rcvd.code


def count_listeners(engine):
    with engine.begin() as connection:
        return connection.scalar(text(f"SELECT count(*) FROM {LISTENER_CONNECTIONS}"))


def terminate_connections(engine, connections):
    with engine.begin() as connection:
        connection.execute(text(f"SELECT pg_terminate_backend(pid, 5000) FROM {connections}"))


def test_write_reaches_a_socket_on_another_worker(api_client, owner_client, websocket):
    create_hall(api_client)

    assert receive_message(websocket) == {"revision": load_business(owner_client).revision}


def test_sockets_share_one_listener_per_worker(engine, workers, owner_client, websocket):
    with open_socket(workers[1], owner_client.token):
        assert count_listeners(engine) == len(workers)


def test_later_messages_from_the_device_are_ignored(api_client, websocket):
    websocket.send("unexpected")

    create_hall(api_client)

    assert list(receive_message(websocket)) == ["revision"]


def test_sign_out_closes_the_socket_on_another_worker(api_client, websocket):
    api_client.post("/auth/sign-out").raise_for_status()

    assert receive_close_code(websocket) == 4401


def test_removing_a_member_closes_their_socket(workers, api_client, staff_client):
    with open_socket(workers[1], staff_client.token) as websocket:
        api_client.delete(f"/members/{staff_client.member.id}").raise_for_status()

        assert receive_close_code(websocket) == 4401


def test_write_while_the_listener_is_disconnected_is_announced(engine, owner_client, websocket):
    terminate_connections(engine, LISTENER_CONNECTIONS)

    create_hall(owner_client)

    expected_message = {"revision": load_business(owner_client).revision}
    assert wait_until(lambda: receive_message(websocket) == expected_message)


def test_missed_revocation_closes_the_socket_after_the_listener_reconnects(engine, websocket):
    with engine.begin() as connection:
        connection.execute(delete(AuthSession))

    terminate_connections(engine, LISTENER_CONNECTIONS)

    assert receive_close_code(websocket) == 4401


def test_worker_fails_at_most_one_request_after_losing_every_connection(engine, api_client):
    terminate_connections(engine, WORKER_CONNECTIONS)

    status_codes = [api_client.get("/halls").status_code for _ in range(3)]

    assert status_codes in ([503, 200, 200], [200, 200, 200])
