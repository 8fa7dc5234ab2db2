"""Fixtures for the suites that run a test for each route."""

import pytest

from telli.app import create_app
from tests.support.sample_records import SampleRecords


@pytest.fixture(scope="session")
def shared_app():
    """Building the routes takes longer than a test. `app` supplies each test's context."""
    return create_app(context=None)


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
def records(owner_client):
    return SampleRecords(owner_client)
