import pytest

from tests.support.offers import set_package_price
from tests.support.records import create_package, pull_records


@pytest.mark.parametrize("price_per_guest", [1_100_50, 0, None])
def test_set_package_price_replaces_the_price(owner_client, package, price_per_guest):
    set_package_price(owner_client, package, price_per_guest)

    price = owner_client.get(f"/packages/{package['id']}/price").json()
    assert price["pricePerGuest"] == price_per_guest


@pytest.mark.parametrize("price_per_guest", [-1, 950.5, "950"])
def test_set_package_price_refuses_an_invalid_amount(owner_client, package, price_per_guest):
    assert set_package_price(owner_client, package, price_per_guest).status_code == 422


def test_set_package_price_returns_403_for_staff(staff_client, package):
    assert set_package_price(staff_client, package, 1_00).status_code == 403


def test_set_package_price_returns_404_for_another_business(other_owner_client, package):
    assert set_package_price(other_owner_client, package, 1_00).status_code == 404


def test_get_package_price_returns_404_for_staff(staff_client, package):
    assert staff_client.get(f"/packages/{package['id']}/price").status_code == 404


def test_get_package_price_returns_404_before_a_price_is_set(owner_client):
    package = create_package(owner_client)

    assert owner_client.get(f"/packages/{package['id']}/price").status_code == 404


def test_package_price_syncs_to_the_owner(owner_client, package):
    [price] = pull_records(owner_client, "packagePrices")

    assert (price["packageId"], price["pricePerGuest"]) == (package["id"], 950_00)
