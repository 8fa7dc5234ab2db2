import pytest

from tests.support.accounts import sign_in_as_staff
from tests.support.records import build_package, create_package


def test_create_package_returns_201_with_the_record(staff_client):
    body = build_package(notes="Servis dahildir.")

    response = staff_client.post("/packages", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


@pytest.mark.parametrize(
    ("items", "expected_error"),
    [
        ([], {"code": "too_few", "limit": 1}),
        (["Pilav"] * 61, {"code": "too_many", "limit": 60}),
        (["  "], {"code": "too_short", "limit": 1}),
        (["x" * 201], {"code": "too_long", "limit": 200}),
    ],
)
def test_create_package_refuses_invalid_items(owner_client, items, expected_error):
    response = owner_client.post("/packages", json=build_package(items=items))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"items": expected_error}


def test_create_package_returns_403_without_the_permission(owner_client):
    staff_client = sign_in_as_staff(owner_client, can_manage_packages=False)

    assert staff_client.post("/packages", json=build_package()).status_code == 403


def test_update_package_returns_403_without_the_permission(owner_client):
    package = create_package(owner_client)
    staff_client = sign_in_as_staff(owner_client, can_manage_packages=False)

    response = staff_client.patch(f"/packages/{package['id']}", json={"archived": True})

    assert response.status_code == 403


def test_update_package_stores_the_new_item_order(owner_client):
    package = create_package(owner_client, items=["Çorba", "Pilav"])

    owner_client.patch(f"/packages/{package['id']}", json={"items": ["Pilav", "Çorba"]})

    stored_package = owner_client.get(f"/packages/{package['id']}").json()
    assert stored_package == package | {"items": ["Pilav", "Çorba"]}


def test_list_packages_omits_those_of_another_business(owner_client, other_owner_client):
    package = create_package(owner_client)
    create_package(other_owner_client)

    assert owner_client.get("/packages").json()["items"] == [package]
