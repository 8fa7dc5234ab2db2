import pytest

from tests.support.payments import get_money
from tests.support.records import create_payment, generate_id, set_total_amount


@pytest.fixture
def money_path(booking):
    return f"/bookings/{booking['id']}/money"


def test_get_money_returns_404_for_a_booking_without_a_price(owner_client, money_path):
    response = owner_client.get(money_path)

    assert response.status_code == 404


def test_update_money_creates_the_record_on_first_use(owner_client, booking, money_path):
    response = owner_client.patch(money_path, json={"totalAmount": 100_000_00})

    expected_fields = {
        "id": booking["id"],
        "totalAmount": 100_000_00,
        "depositAmount": 0,
        "paidAmount": 0,
        "balance": 100_000_00,
    }
    assert response.json().items() >= expected_fields.items()


def test_update_money_returns_404_for_an_unknown_booking(owner_client):
    response = owner_client.patch(f"/bookings/{generate_id()}/money", json={"totalAmount": 1})

    assert response.status_code == 404


def test_update_money_keeps_fields_that_the_request_omits(owner_client, priced_booking, money_path):
    response = owner_client.patch(money_path, json={"nextDueDate": "2027-06-15"})

    assert response.json()["totalAmount"] == 100_000_00


def test_balance_is_null_without_a_total(owner_client, money_path):
    response = owner_client.patch(money_path, json={"nextDueDate": "2027-06-15"})

    assert response.json()["balance"] is None


def test_amounts_are_derived_from_payments(owner_client, booking, deposit):
    create_payment(owner_client, booking, amount=20_000_50, kind="instalment")
    create_payment(owner_client, booking, amount=5_000_00, kind="refund")

    money = get_money(owner_client, booking)

    expected_amounts = {"depositAmount": 30_000_00, "paidAmount": 45_000_50, "balance": 54_999_50}
    assert money.items() >= expected_amounts.items()


def test_total_may_equal_the_paid_amount(owner_client, booking, deposit):
    money = set_total_amount(owner_client, booking, 30_000_00)

    assert money["balance"] == 0


@pytest.mark.parametrize(
    ("total_amount", "expected_code", "expected_field_code"),
    [(29_999_99, "total_below_paid", "below_paid"), (None, "total_required", "required")],
)
def test_update_money_refuses_a_total_that_does_not_cover_the_paid_amount(
    owner_client, money_path, deposit, total_amount, expected_code, expected_field_code
):
    response = owner_client.patch(money_path, json={"totalAmount": total_amount})

    assert response.status_code == 422
    assert response.json()["code"] == expected_code
    assert response.json()["fieldErrors"] == {
        "totalAmount": {"code": expected_field_code, "limit": 30_000_00}
    }
