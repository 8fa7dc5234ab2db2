from functools import partial

from tests.support.concurrency import run_concurrently
from tests.support.payments import void_payment
from tests.support.records import (
    build_payment,
    create_booking,
    create_client,
    create_hall,
    create_payment,
    set_total_amount,
)


def test_simultaneous_payments_get_sequential_numbers(owner_client, priced_booking):
    action = partial(create_payment, owner_client, priced_booking, amount=1_000_00)

    payments = run_concurrently([action] * 8)

    assert sorted(payment["receiptNumber"] for payment in payments) == list(range(1, 9))


def test_refused_payment_leaves_no_gap(owner_client, booking, deposit):
    owner_client.post("/payments", json=build_payment(booking, amount=80_000_00))

    payment = create_payment(owner_client, booking)

    assert payment["receiptNumber"] == 2


def test_number_of_a_voided_payment_is_not_reused(owner_client, booking, deposit):
    void_payment(owner_client, deposit)

    payment = create_payment(owner_client, booking)

    assert payment["receiptNumber"] == 2


def test_each_business_starts_at_one(other_owner_client, deposit):
    hall = create_hall(other_owner_client)
    booking = create_booking(other_owner_client, hall, create_client(other_owner_client))
    set_total_amount(other_owner_client, booking, 50_000_00)

    payment = create_payment(other_owner_client, booking)

    assert payment["receiptNumber"] == 1
