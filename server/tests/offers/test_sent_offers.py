from datetime import timedelta

import pytest

from tests.support.offers import create_offer, get_offer
from tests.support.records import create_package


@pytest.fixture
def offer(owner_client, client):
    return create_offer(owner_client, client, [create_package(owner_client)])


def test_list_offers_returns_the_offers_to_the_owner(owner_client, offer):
    assert owner_client.get("/offers").json()["items"] == [offer]


def test_list_offers_is_empty_for_staff(staff_client, offer):
    assert staff_client.get("/offers").json() == {"items": [], "nextCursor": None}


def test_get_offer_returns_404_for_staff(staff_client, offer):
    assert staff_client.get(f"/offers/{offer['id']}").status_code == 404


def test_revoke_offer_returns_403_for_staff(staff_client, offer):
    assert staff_client.delete(f"/offers/{offer['id']}").status_code == 403


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_offer_of_another_business_returns_404(other_owner_client, offer, method):
    assert other_owner_client.request(method, f"/offers/{offer['id']}").status_code == 404


def test_revoke_offer_keeps_the_record(owner_client, offer):
    response = owner_client.delete(f"/offers/{offer['id']}")

    assert response.status_code == 204
    assert get_offer(owner_client, offer) == offer | {"revokedAt": "2027-06-08T09:00:00Z"}


def test_second_revocation_keeps_the_first_revoked_at(owner_client, offer, clock):
    owner_client.delete(f"/offers/{offer['id']}")
    clock.advance_time(timedelta(hours=1))

    owner_client.delete(f"/offers/{offer['id']}")

    assert get_offer(owner_client, offer)["revokedAt"] == "2027-06-08T09:00:00Z"
