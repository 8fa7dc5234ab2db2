import pytest

from tests.support.calendar import create_waitlist_entry
from tests.support.records import create_client


@pytest.fixture
def waiting_client(owner_client):
    return create_client(owner_client, name="Çağrı Şen")


@pytest.fixture
def entry(owner_client, hall, waiting_client):
    """Waits for the slot of the default booking."""
    return create_waitlist_entry(owner_client, hall, waiting_client)
