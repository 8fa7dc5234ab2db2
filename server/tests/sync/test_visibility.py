import pytest

from telli.sync.visibility import SYNCED_MODELS
from telli.tenancy.models import SyncedModel
from tests.support.calendar import create_closure, create_waitlist_entry
from tests.support.offers import create_offer
from tests.support.records import (
    cancel_booking,
    pull_records,
)


@pytest.fixture
def all_entities(owner_client, staff_client, hall, client, booking, deposit, package):
    """Create a record of every synced entity."""
    create_offer(owner_client, client, [package])
    create_closure(owner_client, hall, sessions=["day"])
    create_waitlist_entry(owner_client, hall, client)
    cancel_booking(owner_client, booking)


def list_empty_entities(api_client):
    changes = api_client.get("/sync").json()["changes"]
    return [name for name, records in changes.items() if not records]


def test_owner_receives_every_entity(owner_client, all_entities):
    assert list_empty_entities(owner_client) == []


def test_staff_receive_everything_except_money_and_offers(staff_client, all_entities):
    expected_entities = ["bookingMoney", "payments", "packagePrices", "offers"]

    assert list_empty_entities(staff_client) == expected_entities


@pytest.mark.parametrize("entity_name", ["notifications", "reminderSettings"])
def test_owner_receives_no_personal_record_of_staff(owner_client, all_entities, entity_name):
    records = pull_records(owner_client, entity_name)

    assert [record["memberId"] for record in records] == [str(owner_client.member.id)]


def test_another_business_receives_no_record(owner_client, other_owner_client, all_entities):
    response = other_owner_client.get("/sync").raise_for_status()

    assert str(owner_client.member.business_id) not in response.text


def test_deleted_record_is_pulled_with_deleted_at(owner_client, staff_client, hall):
    closure = create_closure(owner_client, hall)
    cursor = staff_client.get("/sync").json()["cursor"]
    owner_client.delete(f"/hall-closures/{closure['id']}")

    changes = staff_client.get("/sync", params={"cursor": cursor}).json()["changes"]

    assert changes["hallClosures"] == [closure | {"deletedAt": "2027-06-08T09:00:00Z"}]


def test_every_synced_model_has_a_visibility_rule():
    assert set(SYNCED_MODELS.values()) == set(SyncedModel.__subclasses__())
