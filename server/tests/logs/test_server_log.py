import httpx2
import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from tests.support.server_process import WAIT_TIMEOUT_SECONDS, run_server

OFFER_TOKEN = "T" * 32


@pytest.fixture(scope="module")
def server(engine, database_url, tmp_path_factory):
    with run_server(database_url, tmp_path_factory.mktemp("server")) as server:
        yield server


def test_offer_page_request_is_logged_without_its_token(server):
    httpx2.get(f"{server.base_url}/o/{OFFER_TOKEN}", timeout=WAIT_TIMEOUT_SECONDS)

    server.wait_for_log("method=GET route=/o/{token} status=404")
    assert OFFER_TOKEN not in server.read_log()


def test_websocket_path_is_not_logged(server):
    url = f"ws://127.0.0.1:{server.port}/o/{OFFER_TOKEN}"

    with pytest.raises(InvalidStatus), connect(url, proxy=None):
        pass

    assert OFFER_TOKEN not in server.read_log()
