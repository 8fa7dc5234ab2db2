import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.context import create_dev_context
from dev.storage import Storage


@pytest.fixture
def dev_app(context, database_url, tmp_path):
    storage = Storage(database_url, context.database, context.change_notifier, tmp_path)
    return create_dev_app(create_dev_context(storage, public_base_url="http://telli.test:8000"))


@pytest.fixture
def loopback_client(dev_app):
    return TestClient(dev_app, client=("127.0.0.1", 50_000))
