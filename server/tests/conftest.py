from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from dev.fakes import FakeClock, FakeMailer, FakePushGateway
from telli.app import create_app
from telli.auth import hashing
from telli.context import AppContext
from telli.database import create_database, create_postgres_engine
from telli.live.hub import RevisionHub
from telli.live.postgres_notifier import PostgresChangeNotifier
from telli.migrations import migrate_database
from telli.orm import Model
from telli.settings import Settings
from tests.support.accounts import sign_in_as_owner, sign_in_as_staff
from tests.support.offers import create_priced_package
from tests.support.records import (
    create_booking,
    create_client,
    create_hall,
    create_payment,
    set_total_amount,
)
from tests.support.sample_records import SampleRecords

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=30,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    """A hash takes 0.3 s at the production cost."""
    fast_context = hashing.password_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(hashing, "password_context", fast_context)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_postgres_engine(database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    yield create_database(engine)
    with engine.begin() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        jwt_secret="a-signing-key-that-only-the-tests-use",
        public_base_url="https://telli.example",
        smtp_host="127.0.0.1",
        smtp_port=0,
        mail_from="Telli <no-reply@telli.example>",
        support_email="support@telli.example",
        upload_directory=tmp_path / "uploads",
    )


@pytest.fixture
def clock():
    """Tuesday 8 June 2027, 12:00 in Istanbul."""
    return FakeClock(datetime(2027, 6, 8, 9, 0, tzinfo=UTC))


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def push_gateway():
    return FakePushGateway()


@pytest.fixture
def context(settings, database, clock, mailer, push_gateway):
    change_notifier = PostgresChangeNotifier(settings.database_url)
    return AppContext(settings, database, clock, mailer, push_gateway, change_notifier)


@pytest.fixture(scope="session")
def shared_app():
    """Building the routes takes longer than a test. `app` supplies each test's state."""
    return create_app(context=None)


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    shared_app.state.revision_hub = RevisionHub()
    return shared_app


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def other_owner_client(app):
    """The owner of a second business."""
    return sign_in_as_owner(app, email="other@example.com", business_name="Gül Sarayı")


@pytest.fixture
def owner_client(app, other_owner_client):
    return sign_in_as_owner(app, email="owner@example.com", business_name="Lale Davet")


@pytest.fixture
def staff_client(owner_client):
    """A staff member with all four permissions."""
    return sign_in_as_staff(owner_client)


@pytest.fixture
def hall(owner_client):
    return create_hall(owner_client)


@pytest.fixture
def client(owner_client):
    return create_client(owner_client)


@pytest.fixture
def booking(owner_client, hall, client):
    return create_booking(owner_client, hall, client)


@pytest.fixture
def priced_booking(owner_client, booking):
    """A booking with a total of 100,000 lira."""
    set_total_amount(owner_client, booking, 100_000_00)
    return booking


@pytest.fixture
def deposit(owner_client, priced_booking):
    """30,000 lira paid on `priced_booking`."""
    return create_payment(owner_client, priced_booking, amount=30_000_00, kind="deposit")


@pytest.fixture
def package(owner_client):
    return create_priced_package(owner_client, 950_00)


@pytest.fixture
def records(owner_client):
    return SampleRecords(owner_client)
