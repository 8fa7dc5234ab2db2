import pytest

from tests.support.payments import get_money, void_payment
from tests.support.records import build_payment, cancel_booking, create_payment, patch_record


@pytest.fixture
def decided_booking(owner_client, booking, deposit):
    """A cancelled booking whose owner has decided what is refunded."""
    cancel_booking(owner_client, booking)
    patch_record(owner_client, f"/bookings/{booking['id']}/money", {"isRefundDecided": True})
    return booking


def test_cancelled_booking_can_be_refunded_in_full(owner_client, booking, deposit):
    cancel_booking(owner_client, booking)

    create_payment(owner_client, booking, amount=30_000_00, kind="refund")

    assert get_money(owner_client, booking)["paidAmount"] == 0


def test_refund_above_the_paid_amount_returns_422(owner_client, booking, deposit):
    body = build_payment(booking, amount=30_000_01, kind="refund")

    response = owner_client.post("/payments", json=body)

    assert response.status_code == 422
    assert response.json()["code"] == "refund_exceeds_paid"
    assert response.json()["fieldErrors"] == {
        "amount": {"code": "exceeds_paid", "limit": 30_000_00}
    }


def test_refund_keeps_the_refund_decision(owner_client, decided_booking):
    create_payment(owner_client, decided_booking, kind="refund")

    assert get_money(owner_client, decided_booking)["isRefundDecided"] is True


def test_later_payment_resets_the_refund_decision(owner_client, decided_booking):
    create_payment(owner_client, decided_booking, kind="instalment")

    assert get_money(owner_client, decided_booking)["isRefundDecided"] is False


def test_voiding_a_refund_resets_the_refund_decision(owner_client, decided_booking):
    refund = create_payment(owner_client, decided_booking, kind="refund")

    void_payment(owner_client, refund)

    assert get_money(owner_client, decided_booking)["isRefundDecided"] is False
