"""A device's side of `/ws/revisions`, for a `ServerProcess`."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from tests.support.server_process import WAIT_TIMEOUT_SECONDS


@contextmanager
def open_socket(server, token):
    """Yield an authenticated socket after its first revision."""
    with connect(server.websocket_url, proxy=None) as websocket:
        websocket.send(json.dumps({"token": token}))
        receive_message(websocket)
        yield websocket


def receive_message(websocket):
    return json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))
