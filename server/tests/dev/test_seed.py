from datetime import datetime, timedelta
from math import ceil

import pytest
from sqlalchemy import func, select

from dev.seed.businesses import Dataset, seed_demo_business_once, seed_isolated_business
from telli.bookings.models import BookingStatus
from telli.businesses.models import Business
from telli.businesses.schemas import BusinessUpdate
from telli.clients.schemas import ClientCreate
from telli.closures.schemas import HallClosureCreate
from telli.halls.schemas import HallCreate
from telli.jobs.runner import run_all_jobs
from telli.notifications.models import NotificationKind
from telli.packages.schemas import PackageCreate
from telli.payments.models import PaymentKind, PaymentMethod
from telli.payments.schemas import PaymentCreate
from tests.support.accounts import MemberApiClient
from tests.support.records import pull_records

SCHEMAS_BY_ENTITY_NAME = {
    "businesses": BusinessUpdate,
    "clients": ClientCreate,
    "hallClosures": HallClosureCreate,
    "halls": HallCreate,
    "packages": PackageCreate,
    "payments": PaymentCreate,
}


def sign_in_to_dataset(app, dataset):
    return MemberApiClient(app, seed_isolated_business(app.state.context, dataset).owner)


@pytest.fixture
def demo_client(app):
    return sign_in_to_dataset(app, Dataset.DEMO)


def test_demo_business_is_seeded_only_once(context):
    seed_demo_business_once(context)

    seed_demo_business_once(context)

    with context.database.read_sessionmaker.begin() as db_session:
        assert db_session.scalar(select(func.count(Business.id))) == 1


def test_demo_dataset_is_deterministic(app, demo_client):
    def list_contacts(api_client):
        return sorted((row["name"], row["phone"]) for row in pull_records(api_client, "clients"))

    second_client = sign_in_to_dataset(app, Dataset.DEMO)

    assert list_contacts(second_client) == list_contacts(demo_client)


@pytest.mark.parametrize("dataset", [Dataset.DEMO, Dataset.LONG_NAMES])
def test_seeded_records_pass_request_validation(app, dataset):
    changes = sign_in_to_dataset(app, dataset).get("/sync").json()["changes"]

    for entity_name, schema in SCHEMAS_BY_ENTITY_NAME.items():
        assert [schema.model_validate(record) for record in changes[entity_name]] != []


@pytest.mark.parametrize(
    ("dataset", "now"),
    [
        (Dataset.DEMO, "2027-03-01T00:05+03:00"),
        (Dataset.DEMO, "2028-12-31T23:55+03:00"),
        (Dataset.LONG_NAMES, "2027-06-08T12:00+03:00"),
    ],
)
def test_jobs_change_nothing_after_seeding(app, context, clock, dataset, now):
    clock.now = datetime.fromisoformat(now)
    api_client = sign_in_to_dataset(app, dataset)
    page = api_client.get("/sync").json()

    run_all_jobs(context)

    assert api_client.get("/sync").json()["cursor"] == page["cursor"]
    assert page["hasMore"] is False


@pytest.mark.parametrize(
    ("entity_name", "field_name", "enum_class"),
    [
        ("bookings", "status", BookingStatus),
        ("payments", "kind", PaymentKind),
        ("notifications", "kind", NotificationKind),
    ],
)
def test_demo_dataset_has_every_value(demo_client, entity_name, field_name, enum_class):
    records = pull_records(demo_client, entity_name)

    assert {record[field_name] for record in records} == set(enum_class)


def test_demo_dataset_has_a_payment_by_each_method_today(demo_client):
    payments = pull_records(demo_client, "payments")

    assert {row["method"] for row in payments if row["paidAt"] == "2027-06-08"} == set(
        PaymentMethod
    )


def test_demo_dataset_has_two_overdue_balances(demo_client):
    due_dates = [money["nextDueDate"] for money in pull_records(demo_client, "bookingMoney")]

    overdue_dates = [due_date for due_date in due_dates if due_date and due_date < "2027-06-08"]

    assert sorted(overdue_dates) == ["2027-06-01", "2027-06-05"]


def test_demo_business_has_12_trial_days_left(demo_client, clock):
    trial_ends_at = datetime.fromisoformat(demo_client.get("/business").json()["trialEndsAt"])

    assert ceil((trial_ends_at - clock.now) / timedelta(days=1)) == 12


def test_refunded_booking_has_its_whole_history(demo_client):
    [refund] = [row for row in pull_records(demo_client, "payments") if row["kind"] == "refund"]

    entries = demo_client.get(f"/bookings/{refund['bookingId']}/history").json()["items"]

    expected_actions = ["payment_added", "cancelled", "payment_added", "price_changed", "created"]
    assert [entry["action"] for entry in entries] == expected_actions
