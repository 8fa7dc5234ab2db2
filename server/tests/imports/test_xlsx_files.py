from datetime import date

import pytest

from telli.imports import xlsx_rows
from tests.support.spreadsheets import (
    build_grid,
    build_row,
    build_workbook,
    build_xlsx,
    list_errors,
    post_file,
    preview_file,
    replace_sheet_xml,
    save_workbook,
)

pytestmark = pytest.mark.usefixtures("hall")


@pytest.fixture
def monthly_workbook():
    return build_workbook(
        Kapak=[["Lale Davet"]],
        Haziran=build_grid(build_row(date="20.06.2027")),
        Temmuz=build_grid(build_row(date="20.07.2027")),
    )


def test_date_and_number_cells_keep_their_values(owner_client):
    content = build_xlsx(build_row(date=date(2027, 7, 3), phone=5420001122, total_amount=150.5))

    [row] = preview_file(owner_client, content)["rows"]

    expected_values = {"date": "2027-07-03", "phone": "+905420001122", "totalAmount": 150_50}
    assert row["values"].items() >= expected_values.items()


@pytest.mark.parametrize(
    ("cell_xml", "expected_amount", "expected_errors"),
    [
        ('<c r="E2"><f>2*3</f><v>6</v></c>', 6_00, []),
        ('<c r="E2" t="str"><f>""</f><v></v></c>', None, []),
        ('<c r="E2" t="e"><f>1/0</f><v>#DIV/0!</v></c>', None, [("totalAmount", "formula_error")]),
        ('<c r="E2"><f>2*3</f></c>', None, [("totalAmount", "formula_error")]),
    ],
)
def test_formula_reads_as_its_result(owner_client, cell_xml, expected_amount, expected_errors):
    content = build_xlsx(build_row(total_amount=1))
    content = replace_sheet_xml(content, '<c r="E2" t="n"><v>1</v></c>', cell_xml)

    [row] = preview_file(owner_client, content)["rows"]

    assert (row["values"]["totalAmount"], list_errors(row)) == (expected_amount, expected_errors)


@pytest.mark.parametrize(
    ("number_format", "expected_outcome"),
    [
        ("#,##0.00 [$₺-41F]", "ready"),
        ("#,##0.00_€", "ready"),
        ("#,##0.00 [$€-407]", "error"),
        ("[$$-409]#,##0", "error"),
        ("0%", "error"),
    ],
)
def test_amount_must_be_displayed_as_lira(owner_client, number_format, expected_outcome):
    workbook = build_workbook(Sayfa1=build_grid(build_row(total_amount=500)))
    workbook.active["E2"].number_format = number_format

    [row] = preview_file(owner_client, save_workbook(workbook))["rows"]

    assert row["outcome"] == expected_outcome


@pytest.mark.parametrize("dimensions", ["A1:XFD1048576", "A1:A1"])
def test_declared_dimensions_are_ignored(owner_client, dimensions):
    content = replace_sheet_xml(build_xlsx(build_row()), "A1:D2", dimensions)

    assert preview_file(owner_client, content)["readyCount"] == 1


def test_reading_stops_in_a_long_run_of_formatted_empty_rows(owner_client, monkeypatch):
    monkeypatch.setattr(xlsx_rows, "MAX_IMPORT_ROW_COUNT", 5)
    trailing_xml = '<row ht="20" customHeight="1"/>' * 10 + '<row r="unreadable"/></sheetData>'
    content = replace_sheet_xml(build_xlsx(build_row()), "</sheetData>", trailing_xml)

    assert preview_file(owner_client, content)["readyCount"] == 1


def test_row_after_a_long_gap_is_read(owner_client):
    workbook = build_workbook(Sayfa1=build_grid(build_row()))
    workbook.active.move_range("A2:D2", rows=50_000)

    [row] = preview_file(owner_client, save_workbook(workbook))["rows"]

    assert row["rowNumber"] == 50_002


def test_first_bookings_sheet_is_read_and_the_others_are_named(owner_client, monthly_workbook):
    report = preview_file(owner_client, save_workbook(monthly_workbook))

    assert (report["sheetName"], report["otherSheetNames"]) == ("Haziran", ["Temmuz"])


def test_active_sheet_is_preferred(owner_client, monthly_workbook):
    monthly_workbook.active = monthly_workbook["Temmuz"]

    assert preview_file(owner_client, save_workbook(monthly_workbook))["sheetName"] == "Temmuz"


def test_hidden_sheet_is_not_read(owner_client, monthly_workbook):
    monthly_workbook["Haziran"].sheet_state = "hidden"

    assert preview_file(owner_client, save_workbook(monthly_workbook))["sheetName"] == "Temmuz"


def test_sheet_name_selects_the_sheet(owner_client, monthly_workbook):
    [row] = preview_file(owner_client, save_workbook(monthly_workbook), sheetName="Temmuz")["rows"]

    assert row["values"]["date"] == "2027-07-20"


def test_unknown_sheet_name_is_refused(owner_client, monthly_workbook):
    response = post_file(owner_client, save_workbook(monthly_workbook), sheetName="Ekim")

    assert response.json()["fieldErrors"] == {"sheetName": {"code": "invalid"}}
