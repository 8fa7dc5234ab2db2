import pytest

from telli.imports import tables, xlsx_files
from telli.limits import MAX_UPLOAD_BYTES
from tests.support.records import get_error
from tests.support.spreadsheets import (
    build_csv,
    build_row,
    build_xlsx,
    post_file,
    replace_sheet_xml,
)

XLSX_CONTENT = build_xlsx(build_row())


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"Merhaba", id="plain text"),
        pytest.param(b"%PDF-1.7\n1,2", id="pdf"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR,", id="png"),
        pytest.param(XLSX_CONTENT[:2000], id="truncated xlsx"),
        pytest.param(replace_sheet_xml(XLSX_CONTENT, "</sheetData>", ""), id="damaged sheet"),
    ],
)
def test_file_that_is_no_spreadsheet_is_refused(owner_client, content):
    response = post_file(owner_client, content)

    assert get_error(response) == (422, "invalid_spreadsheet")


def test_legacy_workbook_is_refused_by_name(owner_client):
    error = post_file(owner_client, b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504)).json()

    assert error["code"] == "invalid_spreadsheet"
    assert "legacy .xls" in error["message"]


def test_missing_required_column_is_named(owner_client):
    error = post_file(owner_client, b"Tarih;Salon\n20.06.2027;Kristal").json()

    assert error["code"] == "missing_columns"
    assert error["fieldErrors"] == {"client": {"code": "required"}}


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
@pytest.mark.parametrize(("row_count", "expected_code"), [(3, None), (4, "too_many_rows")])
def test_row_limit_is_inclusive(owner_client, monkeypatch, build_file, row_count, expected_code):
    monkeypatch.setattr(tables, "MAX_IMPORT_ROW_COUNT", 3)

    response = post_file(owner_client, build_file(*[build_row()] * row_count))

    assert response.json().get("code") == expected_code


def test_workbook_over_the_uncompressed_limit_is_refused(owner_client, monkeypatch):
    monkeypatch.setattr(xlsx_files, "MAX_IMPORT_UNCOMPRESSED_BYTES", len(XLSX_CONTENT))

    assert post_file(owner_client, XLSX_CONTENT).json()["code"] == "spreadsheet_too_large"


def test_file_over_the_upload_limit_returns_413(owner_client):
    assert post_file(owner_client, bytes(MAX_UPLOAD_BYTES + 1)).status_code == 413
