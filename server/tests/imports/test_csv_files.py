import pytest

from tests.support.records import create_hall
from tests.support.spreadsheets import list_errors, post_file, preview_file

SAMPLE = "Müşteri;Tarih;Tutar\r\nÇağrı Şen;03.07.2027;85.000,00\r\n"
SAMPLE_VALUES = {"clientName": "Çağrı Şen", "date": "2027-07-03", "totalAmount": 85_000_00}


@pytest.fixture(autouse=True)
def evening_hall(owner_client):
    return create_hall(owner_client, sessions=["evening"])


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(SAMPLE.encode("cp1254"), id="windows-1254"),
        pytest.param(SAMPLE.encode("utf-8-sig"), id="bom"),
        pytest.param(SAMPLE.replace(";", "\t").encode("utf-16"), id="unicode text"),
        pytest.param(SAMPLE.replace("\r", ";" * 30 + "\r").encode("cp1254"), id="empty columns"),
        pytest.param(SAMPLE.replace("\n", "").encode(), id="carriage returns"),
        pytest.param(f"Lale, Davet, 2027\n\n{SAMPLE};;\n".encode(), id="title and empty rows"),
        pytest.param('Client,Date,Total\nÇağrı Şen,3/7/27,"85,000.00"'.encode(), id="english"),
        pytest.param("TUTAR (TL);TARIH:;AD SOYAD\n85000;3.7.27;Çağrı Şen".encode(), id="synonyms"),
        pytest.param("Adı;Soyadı;Tarih;Tutar\nÇağrı;Şen;3.7.27;85000".encode(), id="surname"),
    ],
)
def test_ordinary_file_reads_like_a_clean_one(owner_client, content):
    [row] = preview_file(owner_client, content)["rows"]

    assert row["outcome"] == "ready"
    assert row["values"].items() >= SAMPLE_VALUES.items()


@pytest.mark.parametrize(
    ("prefix", "expected_row_number"),
    [("", 2), ("sep=;\r\n", 2), ("Liste\n\n", 4), ('"İki\nsatır"\n', 3)],
)
def test_row_number_is_the_one_that_excel_shows(owner_client, prefix, expected_row_number):
    [row] = preview_file(owner_client, (prefix + SAMPLE).encode())["rows"]

    assert row["rowNumber"] == expected_row_number


def test_row_shifted_by_an_unquoted_delimiter_is_an_error(owner_client):
    content = b"Client,Date,Total,Notes\nAli,3.7.27,85,000,\nCan,4.7.27,9000,"

    rows = preview_file(owner_client, content)["rows"]

    assert [list_errors(row) for row in rows] == [[(None, "extra_cells")], []]


def test_unclosed_quote_refuses_the_file_and_names_its_row(owner_client):
    response = post_file(owner_client, b'Client;Date;Notes\nAli;3.7.27;"Pasta\nCan;4.7.27;')

    assert response.json()["code"] == "invalid_spreadsheet"
    assert "row 2" in response.json()["message"]
