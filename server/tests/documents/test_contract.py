from datetime import timedelta
from uuid import UUID

import pytest

from telli.bookings.models import Booking
from telli.tenancy.records import get_record
from telli.tenancy.transactions import begin_business_write
from tests.support.documents import fetch_contract_text, set_contract_terms
from tests.support.payments import void_payment
from tests.support.records import (
    cancel_booking,
    create_booking,
    create_package,
    create_payment,
    patch_record,
)


@pytest.fixture
def next_due_date(owner_client, booking):
    patch_record(owner_client, f"/bookings/{booking['id']}/money", {"nextDueDate": "2027-06-15"})


def test_contract_names_both_parties(owner_client, booking):
    text = fetch_contract_text(owner_client, booking)

    assert "Venue Lale Davet Client İlknur Işık 0542 000 11 22" in text


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", "Wedding Date 20 June 2027 Sunday Session Evening Hall Kristal Guests 400"),
        ("tr", "Düğün Tarih 20 Haziran 2027 Pazar Seans Akşam Salon Kristal Davetli sayısı 400"),
    ],
)
def test_contract_describes_the_event(owner_client, booking, language, expected_text):
    assert expected_text in fetch_contract_text(owner_client, booking, language)


def test_contract_lists_the_package_items_in_order(owner_client, hall, client):
    package = create_package(owner_client, name="Altın Menü", items=["Meze", "Tandır", "Pasta"])
    booking = create_booking(owner_client, hall, client, packageId=package["id"])

    assert "Altın Menü Meze Tandır Pasta" in fetch_contract_text(owner_client, booking)


@pytest.mark.parametrize("heading", ["Package", "Payments", "Terms"])
def test_contract_omits_an_empty_section(owner_client, booking, heading):
    assert heading not in fetch_contract_text(owner_client, booking)


def test_contract_omits_the_internal_notes(owner_client, hall, client):
    booking = create_booking(owner_client, hall, client, notes="Pazarlık yapabilir")

    assert "Pazarlık" not in fetch_contract_text(owner_client, booking)


def test_contract_states_a_missing_guest_count(owner_client, booking, context):
    with begin_business_write(context, owner_client.member.business_id) as scope:
        get_record(scope, Booking, UUID(booking["id"])).guest_count = None

    assert "Guests Not specified" in fetch_contract_text(owner_client, booking)


def test_contract_states_a_missing_price(owner_client, booking):
    assert "Total Not set yet" in fetch_contract_text(owner_client, booking)


def test_contract_summarizes_the_money(owner_client, booking, deposit, next_due_date):
    text = fetch_contract_text(owner_client, booking)

    assert "Total ₺100,000 Paid ₺30,000 Balance ₺70,000 Next payment due 15 June 2027" in text


def test_fully_paid_contract_has_no_due_date(owner_client, priced_booking, next_due_date):
    create_payment(owner_client, priced_booking, amount=100_000_00)

    assert "Next payment due" not in fetch_contract_text(owner_client, priced_booking)


def test_contract_lists_a_refund_as_a_negative_amount(owner_client, booking, deposit):
    create_payment(owner_client, booking, amount=5_000_00, kind="refund", method="card")

    assert "8 June 2027 Refund Card 000002 −₺5,000" in fetch_contract_text(owner_client, booking)


def test_contract_omits_a_voided_payment(owner_client, booking, deposit):
    void_payment(owner_client, deposit)

    assert "₺30,000" not in fetch_contract_text(owner_client, booking)


def test_contract_prints_the_terms(owner_client, booking):
    set_contract_terms(owner_client, "1. First\r\n\r\n2. Second")

    assert "Terms 1. First 2. Second" in fetch_contract_text(owner_client, booking)


@pytest.mark.parametrize("terms", ["", "1. First", "1. First\n2. Second\n3. Third"])
def test_contract_ends_with_one_pair_of_signature_lines(owner_client, booking, terms):
    set_contract_terms(owner_client, terms)

    text = fetch_contract_text(owner_client, booking)

    assert text.endswith("Lale Davet Stamp and signature İlknur Işık Signature")
    assert text.count("Stamp and signature") == 1


def test_contract_of_an_option_states_its_expiry(owner_client, hall, client):
    option = create_booking(owner_client, hall, client, status="option")

    assert "expires on 11 June 2027, 23:59" in fetch_contract_text(owner_client, option)


def test_contract_of_an_expired_option_says_cancelled(owner_client, hall, client, clock):
    option = create_booking(owner_client, hall, client, status="option")
    clock.advance_time(timedelta(days=4))

    assert "Booking cancelled" in fetch_contract_text(owner_client, option)


def test_contract_of_a_cancelled_booking_has_nothing_due(owner_client, booking, deposit):
    cancel_booking(owner_client, booking)

    text = fetch_contract_text(owner_client, booking)

    assert "Nothing is due" in text
    assert "Balance" not in text
