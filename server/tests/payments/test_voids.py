from datetime import timedelta

from tests.support.payments import get_money, request_void, void_payment
from tests.support.records import create_payment


def test_void_payment_stores_the_time_and_reason(owner_client, deposit):
    payment = void_payment(owner_client, deposit, "Çift kayıt")

    assert payment == deposit | {"voidedAt": "2027-06-08T09:00:00Z", "voidReason": "Çift kayıt"}


def test_voided_payment_is_excluded_from_derived_amounts(owner_client, booking, deposit):
    void_payment(owner_client, deposit)

    expected_amounts = {"depositAmount": 0, "paidAmount": 0, "balance": 100_000_00}
    assert get_money(owner_client, booking).items() >= expected_amounts.items()


def test_second_void_changes_nothing(owner_client, deposit, clock):
    voided_payment = void_payment(owner_client, deposit, "First")
    clock.advance_time(timedelta(hours=1))

    response = request_void(owner_client, deposit, "Second")

    assert response.json() == voided_payment


def test_void_payment_requires_a_reason(owner_client, deposit):
    response = request_void(owner_client, deposit, "  ")

    assert response.json()["fieldErrors"] == {"reason": {"code": "too_short", "limit": 1}}


def test_voiding_a_refunded_payment_returns_422(owner_client, booking, deposit):
    create_payment(owner_client, booking, amount=10_000_00, kind="refund")

    response = request_void(owner_client, deposit)

    assert response.status_code == 422
    assert response.json()["code"] == "refund_exceeds_paid"


def test_voiding_a_refund_of_a_fully_paid_booking_returns_422(owner_client, booking, deposit):
    refund = create_payment(owner_client, booking, amount=10_000_00, kind="refund")
    create_payment(owner_client, booking, amount=80_000_00, kind="final")

    response = request_void(owner_client, refund)

    assert response.status_code == 422
    assert response.json()["code"] == "overpayment"
