import re

import pytest

from tests.support.offers import (
    build_offer,
    create_offer,
    get_offer,
    set_package_price,
)
from tests.support.records import (
    create_client,
    create_package,
    generate_id,
    patch_record,
)


def test_offer_token_has_32_hexadecimal_characters(owner_client, client, package):
    offer = create_offer(owner_client, client, [package])

    assert re.fullmatch(r"[0-9a-f]{32}", offer["token"])


def test_offer_expires_30_days_after_its_creation(owner_client, client, package):
    offer = create_offer(owner_client, client, [package])

    assert offer["expiresAt"] == "2027-07-08T09:00:00Z"


def test_offer_keeps_the_order_of_package_ids(owner_client, client):
    packages = [create_package(owner_client, name=name) for name in ("A", "B", "C")]

    offer = create_offer(owner_client, client, reversed(packages))

    assert [package["name"] for package in offer["packages"]] == ["C", "B", "A"]


def test_offer_references_its_booking(owner_client, client, package, booking):
    offer = create_offer(owner_client, client, [package], bookingId=booking["id"])

    assert offer["bookingId"] == booking["id"]


@pytest.mark.parametrize(("show_prices", "expected_price"), [(True, 950_00), (False, None)])
def test_snapshot_has_a_price_only_with_show_prices(
    owner_client, client, package, show_prices, expected_price
):
    offer = create_offer(owner_client, client, [package], showPrices=show_prices)

    assert offer["packages"][0]["pricePerGuest"] == expected_price


def test_price_change_leaves_a_sent_offer_unchanged(owner_client, client, package):
    offer = create_offer(owner_client, client, [package])

    set_package_price(owner_client, package, 1_200_00).raise_for_status()

    assert get_offer(owner_client, offer) == offer


@pytest.mark.parametrize(
    ("package_ids", "expected_error"),
    [
        ([], {"code": "too_few", "limit": 1}),
        ([generate_id() for _ in range(6)], {"code": "too_many", "limit": 5}),
        ([generate_id()] * 2, {"code": "invalid"}),
    ],
)
def test_create_offer_needs_1_to_5_distinct_packages(
    owner_client, client, package_ids, expected_error
):
    response = owner_client.post("/offers", json=build_offer(client, [], packageIds=package_ids))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"packageIds": expected_error}


def test_create_offer_refuses_an_archived_package(owner_client, client, package):
    patch_record(owner_client, f"/packages/{package['id']}", {"archived": True})

    response = owner_client.post("/offers", json=build_offer(client, [package]))

    assert response.json()["fieldErrors"] == {"packageIds": {"code": "archived"}}


def test_create_offer_returns_404_for_a_package_of_another_business(
    owner_client, other_owner_client, client
):
    body = build_offer(client, [create_package(other_owner_client)])

    assert owner_client.post("/offers", json=body).status_code == 404


def test_create_offer_returns_404_for_a_client_of_another_business(
    owner_client, other_owner_client, package
):
    body = build_offer(create_client(other_owner_client), [package])

    assert owner_client.post("/offers", json=body).status_code == 404


def test_create_offer_returns_404_for_a_booking_of_another_business(other_owner_client, booking):
    other_client = create_client(other_owner_client)
    body = build_offer(other_client, [create_package(other_owner_client)], bookingId=booking["id"])

    assert other_owner_client.post("/offers", json=body).status_code == 404


def test_create_offer_returns_403_for_staff(staff_client, client, package):
    assert staff_client.post("/offers", json=build_offer(client, [package])).status_code == 403
