import pytest

from tests.support.records import create_hall
from tests.support.spreadsheets import list_errors, list_outcomes, preview_file


@pytest.fixture
def preview_lines(owner_client):
    create_hall(owner_client, sessions=["evening"])
    return lambda *lines: preview_file(owner_client, "\n".join(lines).encode())


@pytest.mark.parametrize("totals_line", ["TOPLAM;;900", ";Genel Toplam:;900", "2027 Toplamı;1;900"])
def test_totals_row_is_ignored(preview_lines, totals_line):
    report = preview_lines("Tarih;Müşteri;Tutar", "3.7.27;Ali;900", totals_line)

    assert (list_outcomes(report), report["ignoredRowNumbers"]) == (["ready"], [3])


def test_booking_without_a_date_is_not_taken_for_a_totals_row(preview_lines):
    [row] = preview_lines("Tarih;Müşteri;Not", ";Ali;Toplam 3 masa")["rows"]

    assert list_errors(row) == [("date", "required")]


def test_repeated_header_is_ignored(preview_lines):
    report = preview_lines("Tarih;Müşteri", "3.7.27;Ali", "Tarih;Müşteri", "4.7.27;Can")

    assert (list_outcomes(report), report["ignoredRowNumbers"]) == (["ready", "ready"], [3])


def test_later_header_sets_the_column_order_of_its_rows(preview_lines):
    report = preview_lines(
        "Tarih;Müşteri;Tutar;Kişi",
        "3.7.27;Ali;900;50",
        "Tarih;Müşteri;Kişi;Tutar",
        "4.7.27;Can;50;900",
    )

    assert [row["values"]["totalAmount"] for row in report["rows"]] == [900_00, 900_00]


def test_unread_columns_are_named(preview_lines):
    report = preview_lines("Tarih;Müşteri;Orkestra;Tutar (EUR);Kapora €;;", "3.7.27;Ali;;9;5;x;")

    assert report["unrecognizedColumns"] == ["Orkestra", "Tutar (EUR)", "Kapora €", "F"]


def test_columns_with_the_same_meaning_are_named(preview_lines):
    report = preview_lines("Tarih;Müşteri;Kapora;Ödenen")

    assert report["duplicateColumns"] == ["Kapora", "Ödenen"]


@pytest.mark.parametrize("paid_cells", ["200;", ";200", "200;0", "200;200,00"])
def test_deposit_and_paid_columns_that_agree_give_one_amount(preview_lines, paid_cells):
    report = preview_lines("Tarih;Müşteri;Tutar;Kapora;Ödenen", f"3.7.27;Ali;900;{paid_cells}")

    assert report["rows"][0]["values"]["paidAmount"] == 200_00


def test_deposit_and_paid_columns_that_differ_are_an_error(preview_lines):
    [row] = preview_lines("Tarih;Müşteri;Tutar;Kapora;Ödenen", "3.7.27;Ali;900;200;500")["rows"]

    assert list_errors(row) == [("paidAmount", "conflicting_columns")]
    assert row["errors"][0]["text"] == "200 / 500"


def test_booking_date_is_not_the_event_date_where_both_exist(preview_lines):
    report = preview_lines("Rezervasyon Tarihi;Düğün Tarihi;Müşteri", "1.2.27;3.7.27;Ali")

    assert report["rows"][0]["values"]["date"] == "2027-07-03"
    assert report["unrecognizedColumns"] == ["Rezervasyon Tarihi"]


def test_several_notes_columns_are_joined(preview_lines):
    [row] = preview_lines("Tarih;Müşteri;Not;Açıklama", "3.7.27;Ali;Pasta;Davul")["rows"]

    assert row["values"]["notes"] == "Pasta\nDavul"
