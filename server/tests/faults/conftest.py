import pytest

from telli.clock import get_system_time


@pytest.fixture
def clock():
    """Records that a test creates must agree with the clock of the server's process."""
    return get_system_time


@pytest.fixture
def api_client(server, owner_client):
    with server.create_api_client(owner_client.token) as api_client:
        yield api_client
