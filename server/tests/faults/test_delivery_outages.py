"""The SMTP server and the push relay refuse connections, or accept them and never answer."""

import socket
from contextlib import ExitStack

import pytest

from telli.lifespan import REQUEST_THREAD_COUNT
from tests.faults.writers import get_first_event_date
from tests.support.offers import choose_package, create_offer, create_priced_package
from tests.support.records import build_booking
from tests.support.server_process import WAIT_TIMEOUT_SECONDS, find_free_port, run_server


@pytest.fixture(scope="module")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="module")
def relay_port():
    return find_free_port()


@pytest.fixture(scope="module")
def server(engine, database_url, tmp_path_factory, smtp_port, relay_port):
    environment = {"SMTP_PORT": str(smtp_port), "PUSH_RELAY_URL": f"http://127.0.0.1:{relay_port}"}
    output_directory = tmp_path_factory.mktemp("server")
    with run_server(database_url, output_directory, environment=environment) as server:
        yield server


@pytest.fixture
def booking_body(hall, client):
    return build_booking(hall, client, date=get_first_event_date().isoformat())


class UnresponsiveServer(ExitStack):
    """Accepts connections, sends nothing, and closes them on exit."""

    def __init__(self, port):
        super().__init__()
        self._listener = self.enter_context(socket.create_server(("127.0.0.1", port)))
        self._listener.settimeout(WAIT_TIMEOUT_SECONDS)

    def accept_connection(self):
        connection, _ = self._listener.accept()
        connection.setblocking(False)
        return self.enter_context(connection)


def is_peer_waiting(connection):
    """A peer that has timed out has closed its end, and reading then reaches the end of file."""
    try:
        while connection.recv(4_096):
            pass
    except BlockingIOError:
        return True
    return False


def trigger_mail(api_client, index=0):
    body = {"email": f"user-{index}@example.com"}
    api_client.post("/auth/request-code", json=body).raise_for_status()


def trigger_push(api_client, client):
    body = {"token": "device-token", "platform": "ios"}
    api_client.put("/me/push-token", json=body).raise_for_status()
    package = create_priced_package(api_client, 950_00)
    choose_package(api_client, create_offer(api_client, client, [package]), package)


def test_booking_succeeds_while_smtp_is_down(server, api_client, booking_body):
    trigger_mail(api_client)
    server.wait_for_log("mail delivery failed: SMTPConnectError")

    response = api_client.post("/bookings", json=booking_body)

    assert response.status_code == 201


def test_booking_succeeds_while_the_relay_is_down(server, api_client, client, booking_body):
    trigger_push(api_client, client)
    server.wait_for_log("on ios failed: ConnectError")

    response = api_client.post("/bookings", json=booking_body)

    assert response.status_code == 201


def test_booking_completes_before_any_hanging_mail(smtp_port, api_client, booking_body):
    with UnresponsiveServer(smtp_port) as smtp_server:
        # Enough mails to exhaust the threads or the database connections, if each one held any.
        for index in range(REQUEST_THREAD_COUNT):
            trigger_mail(api_client, index)
        connections = [smtp_server.accept_connection() for _ in range(REQUEST_THREAD_COUNT)]

        response = api_client.post("/bookings", json=booking_body)

        assert response.status_code == 201
        assert all(map(is_peer_waiting, connections))


def test_booking_completes_before_a_hanging_push(relay_port, api_client, client, booking_body):
    with UnresponsiveServer(relay_port) as relay:
        trigger_push(api_client, client)
        connection = relay.accept_connection()

        response = api_client.post("/bookings", json=booking_body)

        assert response.status_code == 201
        assert is_peer_waiting(connection)
