from uuid import UUID

import pytest

from telli.payments.models import Payment
from telli.tenancy.records import get_record
from telli.tenancy.transactions import begin_business_write
from tests.support.documents import fetch_receipt_text
from tests.support.payments import void_payment
from tests.support.records import cancel_booking, create_payment, set_total_amount


@pytest.mark.parametrize(
    "expected_text",
    [
        "Payment Receipt Receipt no. 000001",
        "Received by Lale Davet Paid by İlknur Işık",
        "Deposit Date 8 June 2027 Method Cash",
        "Balance after this payment ₺70,000",
    ],
)
def test_receipt_describes_the_payment(owner_client, deposit, expected_text):
    assert expected_text in fetch_receipt_text(owner_client, deposit)


def test_receipt_has_the_amount_in_digits_and_words(owner_client, booking):
    set_total_amount(owner_client, booking, 200_000_00)
    payment = create_payment(owner_client, booking, amount=101_500_00)

    text = fetch_receipt_text(owner_client, payment, "tr")

    assert "₺101.500 Yalnız yüz bir bin beş yüz Türk lirası" in text


def test_receipt_is_unchanged_by_a_later_payment(owner_client, booking, deposit):
    original_text = fetch_receipt_text(owner_client, deposit)

    create_payment(owner_client, booking, paidAt="2027-06-01")

    assert fetch_receipt_text(owner_client, deposit) == original_text


def test_receipt_is_unchanged_by_a_later_price_change(owner_client, booking, deposit):
    original_text = fetch_receipt_text(owner_client, deposit)

    set_total_amount(owner_client, booking, 150_000_00)

    assert fetch_receipt_text(owner_client, deposit) == original_text


@pytest.mark.parametrize(
    "expected_text",
    [
        "Refund Receipt Receipt no. 000002",
        "Amount refunded ₺10,000",
        "Paid by Lale Davet Received by İlknur Işık",
        "Balance after this refund ₺80,000",
    ],
)
def test_receipt_describes_a_refund(owner_client, booking, deposit, expected_text):
    refund = create_payment(owner_client, booking, amount=10_000_00, kind="refund")

    assert expected_text in fetch_receipt_text(owner_client, refund)


def test_receipt_of_a_voided_payment_says_so(owner_client, deposit):
    void_payment(owner_client, deposit, "Çift kayıt")

    text = fetch_receipt_text(owner_client, deposit)

    assert "This receipt is void Voided on 8 June 2027, 12:00. Reason: Çift kayıt" in text


@pytest.mark.parametrize("label", ["Balance", "Signature"])
def test_receipt_of_a_voided_payment_has_no_balance_or_signature(owner_client, deposit, label):
    void_payment(owner_client, deposit)

    assert label not in fetch_receipt_text(owner_client, deposit)


def test_receipt_of_a_cancelled_booking_has_nothing_due(owner_client, booking, deposit):
    cancel_booking(owner_client, booking)
    refund = create_payment(owner_client, booking, kind="refund")

    text = fetch_receipt_text(owner_client, refund)

    assert "Nothing is due" in text
    assert "Balance" not in text


def test_receipt_of_an_opening_payment_has_no_method(owner_client, deposit, context):
    with begin_business_write(context, owner_client.member.business_id) as scope:
        payment = get_record(scope, Payment, UUID(deposit["id"]))
        payment.is_opening = True
        payment.method = None

    text = fetch_receipt_text(owner_client, deposit)

    assert "Opening payment" in text
    assert "Method" not in text
