from collections import Counter
from datetime import UTC, datetime
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.payments import get_money
from tests.support.records import (
    build_payment,
    cancel_booking,
    create_booking,
    create_payment,
    set_total_amount,
)


def test_create_payment_returns_201_with_the_record(owner_client, priced_booking):
    body = build_payment(priced_booking)

    response = owner_client.post("/payments", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


def test_payment_of_the_full_balance_leaves_zero(owner_client, booking, deposit):
    create_payment(owner_client, booking, amount=70_000_00, kind="final")

    assert get_money(owner_client, booking)["balance"] == 0


@pytest.mark.parametrize("amount", [70_000_01, 80_000_00])
def test_create_payment_returns_422_when_amount_exceeds_balance(
    owner_client, booking, deposit, amount
):
    response = owner_client.post("/payments", json=build_payment(booking, amount=amount))

    assert response.status_code == 422
    assert response.json()["code"] == "overpayment"
    assert response.json()["fieldErrors"] == {
        "amount": {"code": "exceeds_balance", "limit": 70_000_00}
    }


def test_create_payment_returns_422_without_a_total(owner_client, booking):
    response = owner_client.post("/payments", json=build_payment(booking, amount=30_000_00))

    assert response.status_code == 422
    assert response.json()["code"] == "total_required"
    assert response.json()["fieldErrors"] == {
        "totalAmount": {"code": "required", "limit": 30_000_00}
    }


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("amount", 0, {"code": "too_small", "limit": 1}),
        ("amount", 100.5, {"code": "invalid"}),
        ("amount", 1_000_000_000_01, {"code": "too_large", "limit": 1_000_000_000_00}),
        ("method", None, {"code": "invalid"}),
        ("paidAt", "2027-06-09", {"code": "date_in_future"}),
    ],
)
def test_create_payment_names_the_invalid_field(
    owner_client, priced_booking, field_name, value, expected_error
):
    body = build_payment(priced_booking) | {field_name: value}

    response = owner_client.post("/payments", json=body)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field_name: expected_error}


def test_payment_date_is_compared_with_the_date_in_istanbul(owner_client, priced_booking, clock):
    clock.now = datetime(2027, 6, 8, 21, 30, tzinfo=UTC)
    body = build_payment(priced_booking, paidAt="2027-06-09")

    response = owner_client.post("/payments", json=body)

    assert response.status_code == 201


def test_payment_that_syncs_after_a_cancellation_is_kept(owner_client, priced_booking):
    cancel_booking(owner_client, priced_booking)

    create_payment(owner_client, priced_booking, amount=30_000_00)

    assert get_money(owner_client, priced_booking)["paidAmount"] == 30_000_00


def test_simultaneous_payments_do_not_exceed_the_total(owner_client, priced_booking):
    bodies = [build_payment(priced_booking, amount=30_000_00) for _ in range(64)]

    responses = run_concurrently(
        [partial(owner_client.post, "/payments", json=body) for body in bodies]
    )

    assert Counter(response.status_code for response in responses) == {201: 3, 422: 61}
    assert get_money(owner_client, priced_booking)["paidAmount"] == 90_000_00


@pytest.mark.parametrize(
    ("headers", "expected_status"), [({"Idempotency-Key": "change-1"}, 204), ({}, 409)]
)
def test_payment_repeated_after_a_lost_response_counts_once(
    owner_client, priced_booking, headers, expected_status
):
    body = build_payment(priced_booking, amount=30_000_00)
    owner_client.post("/payments", json=body, headers=headers)

    response = owner_client.post("/payments", json=body, headers=headers)

    assert response.status_code == expected_status
    assert get_money(owner_client, priced_booking)["paidAmount"] == 30_000_00


def test_get_payment_returns_the_record(owner_client, deposit):
    response = owner_client.get(f"/payments/{deposit['id']}")

    assert response.json() == deposit


def test_list_payments_filters_by_booking(owner_client, hall, client, deposit):
    other_booking = create_booking(owner_client, hall, client, session="day")
    set_total_amount(owner_client, other_booking, 50_000_00)
    create_payment(owner_client, other_booking)

    response = owner_client.get("/payments", params={"bookingId": deposit["bookingId"]})

    assert response.json()["items"] == [deposit]
