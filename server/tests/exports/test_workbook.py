from datetime import date, timedelta

import pytest

from tests.support.offers import create_priced_package
from tests.support.payments import void_payment
from tests.support.records import (
    cancel_booking,
    create_client,
    create_payment,
    set_total_amount,
)
from tests.support.spreadsheets import download_workbook


def download_column(api_client, sheet_name, header):
    sheet = download_workbook(api_client, language="en")[sheet_name]
    return next(cells[1:] for cells in sheet.columns if cells[0].value == header)


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({}, ["Rezervasyonlar", "Müşteriler", "Ödemeler", "Paketler"]),
        ({"language": "en"}, ["Bookings", "Clients", "Payments", "Packages"]),
    ],
)
def test_workbook_has_four_sheets_in_its_language(owner_client, parameters, expected_names):
    assert download_workbook(owner_client, **parameters).sheetnames == expected_names


def test_event_date_is_a_date_cell(owner_client, booking):
    [cell] = download_column(owner_client, "Bookings", "Date")

    assert cell.value.date() == date(2027, 6, 20)


def test_balance_is_a_number_cell_in_lira(owner_client, booking):
    set_total_amount(owner_client, booking, 85_000_50)
    create_payment(owner_client, booking, amount=5_000_00)

    [cell] = download_column(owner_client, "Bookings", "Balance")

    assert cell.value == 80_000.5


def test_cancelled_booking_has_nothing_due(owner_client, booking):
    set_total_amount(owner_client, booking, 85_000_00)
    cancel_booking(owner_client, booking)

    [cell] = download_column(owner_client, "Bookings", "Balance")

    assert cell.value == 0


def test_payment_amounts_add_up_to_the_paid_amount(owner_client, booking):
    set_total_amount(owner_client, booking, 85_000_00)
    create_payment(owner_client, booking, amount=30_000_00)
    create_payment(owner_client, booking, amount=4_000_00, kind="refund")
    payment = create_payment(owner_client, booking, amount=999_00)
    void_payment(owner_client, payment)

    cells = download_column(owner_client, "Payments", "Amount")

    assert [cell.value for cell in cells] == [30_000, -4_000, None]


def test_package_has_its_price_per_guest(owner_client):
    create_priced_package(owner_client, 850_00)

    [cell] = download_column(owner_client, "Packages", "Price per guest")

    assert cell.value == 850


@pytest.mark.parametrize("notes", ["=1+1", "#N/A", "0542"])
def test_text_stays_text(owner_client, notes):
    create_client(owner_client, notes=notes)

    [cell] = download_column(owner_client, "Clients", "Notes")

    assert (cell.value, cell.data_type) == (notes, "s")


@pytest.mark.parametrize("character", ["\x0b", "\uffff"])
def test_character_that_xml_forbids_becomes_a_space(owner_client, character):
    create_client(owner_client, notes=f"Pasta{character}Davul")

    [cell] = download_column(owner_client, "Clients", "Notes")

    assert cell.value == "Pasta Davul"


def test_clients_are_in_turkish_alphabetical_order(owner_client):
    expected_names = ["Cem", "Çağrı", "Işıl", "İlknur", "Zeki"]
    for name in reversed(expected_names):
        create_client(owner_client, name=name)

    cells = download_column(owner_client, "Clients", "Client")

    assert [cell.value for cell in cells] == expected_names


def test_export_holds_no_record_of_another_business(other_owner_client, booking):
    assert [sheet.max_row for sheet in download_workbook(other_owner_client)] == [1, 1, 1, 1]


def test_export_works_after_the_trial(owner_client, booking, clock):
    clock.advance_time(timedelta(days=16))

    assert len(download_column(owner_client, "Bookings", "Date")) == 1


@pytest.mark.parametrize("path", ["/exports/workbook", "/imports/template"])
def test_download_returns_403_for_staff(staff_client, path):
    assert staff_client.get(path).status_code == 403
