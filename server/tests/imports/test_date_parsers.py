from datetime import UTC, date, datetime

import pytest

from telli.imports.cells import CellError
from telli.imports.date_parsers import is_month_first, parse_date, parse_expiry


@pytest.mark.parametrize(
    "cell",
    [
        "07/08/2027",
        "7.8.27",
        "07-08-2027 19:00",
        "7 Ağustos 2027",
        "7 AGUSTOS 2027 CUMARTESİ",
        "7.Ağu.27",
        "Saturday, August 7th, 2027",
        "2027-08-07",
        "2027/8/7",
        "2027-08-06T21:00:00Z",
        46606.0,
        datetime.fromisoformat("2027-08-07"),
    ],
)
def test_parse_date_reads_every_spelling_of_7_august(cell):
    assert parse_date(cell) == date(2027, 8, 7)


@pytest.mark.parametrize(
    "cell", ["7 Ağustos", "Ağustos 2027", "31.06.2027", "7-8 Ağustos 2027", "7.8.202", 2027.0, 7.8]
)
def test_parse_date_refuses_an_incomplete_or_impossible_date(cell):
    with pytest.raises(CellError, match="invalid_date"):
        parse_date(cell)


@pytest.mark.parametrize(
    ("cell", "expected_expiry"),
    [
        ("10.06.2027", datetime(2027, 6, 10, 20, 59, tzinfo=UTC)),
        ("10.06.2027 18:30", datetime(2027, 6, 10, 15, 30, tzinfo=UTC)),
        ("10 June 2027 6:30 PM", datetime(2027, 6, 10, 15, 30, tzinfo=UTC)),
    ],
)
def test_parse_expiry_reads_istanbul_time(cell, expected_expiry):
    assert parse_expiry(cell) == expected_expiry


@pytest.mark.parametrize(
    ("cells", "expected_result"),
    [
        (["07/03/2027", "07/25/2027"], True),
        (["07/03/2027", "08/04/2027"], False),
        (["24/07/2027", "25/07/2027", "07/25/2027"], False),
        (["2027-07-25", "July 25, 2027"], False),
    ],
)
def test_is_month_first_follows_the_unambiguous_dates(cells, expected_result):
    assert is_month_first(cells) is expected_result
