import pytest

from tests.support.accounts import sign_in_as_staff
from tests.support.records import build_client, create_client


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("542 000 11 22", "+905420001122"),
        ("0(542)000-11-22", "+905420001122"),
        ("+90 542 000 11 22", "+905420001122"),
        ("0212 555 01 23", "+902125550123"),
        ("0049 151 23456789", "+4915123456789"),
    ],
)
def test_create_client_stores_the_phone_as_e164(owner_client, phone, expected_phone):
    assert create_client(owner_client, phone=phone)["phone"] == expected_phone


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("name", " ", {"code": "too_short", "limit": 1}),
        ("phone", "0542 000 11", {"code": "invalid_phone"}),
        ("phone", None, {"code": "invalid"}),
    ],
)
def test_create_client_names_the_invalid_field(owner_client, field_name, value, expected_error):
    response = owner_client.post("/clients", json=build_client(**{field_name: value}))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field_name: expected_error}


def test_two_clients_may_share_a_phone(owner_client, client):
    create_client(owner_client, name="Mehmet Işık", phone=client["phone"])

    items = owner_client.get("/clients").json()["items"]

    assert [item["phone"] for item in items] == [client["phone"]] * 2


def test_update_client_keeps_fields_that_the_request_omits(owner_client, client):
    response = owner_client.patch(f"/clients/{client['id']}", json={"notes": "Akşam aranacak"})

    assert response.json() == client | {"notes": "Akşam aranacak"}


@pytest.mark.parametrize(
    ("can_create_booking", "can_edit_booking", "expected_status_code"),
    [(True, False, 201), (False, True, 201), (False, False, 403)],
)
def test_create_client_needs_the_create_or_the_edit_permission(
    owner_client, can_create_booking, can_edit_booking, expected_status_code
):
    staff_client = sign_in_as_staff(
        owner_client, can_create_booking=can_create_booking, can_edit_booking=can_edit_booking
    )

    assert staff_client.post("/clients", json=build_client()).status_code == expected_status_code
