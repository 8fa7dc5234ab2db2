import pytest
from hypothesis import given
from hypothesis import strategies as st

from telli.formatting import format_amount
from telli.imports import cell_parsers
from telli.imports.cells import CellError
from telli.language import Language
from telli.limits import MAX_AMOUNT


@pytest.mark.parametrize(
    ("cell", "expected_amount"),
    [
        ("150000", 150_000_00),
        ("150.000", 150_000_00),
        ("150,000", 150_000_00),
        ("150.000 TL", 150_000_00),
        ("150.000.-TL", 150_000_00),
        ("₺150.000", 150_000_00),
        ("150\u00a0000", 150_000_00),
        ("12.500,75", 12_500_75),
        ("12,500.75", 12_500_75),
        ("150,5", 150_50),
        (150.5, 150_50),
        (150.125, 150_13),
        (0.1 + 0.2, 30),
    ],
)
def test_parse_amount_returns_kurus(cell, expected_amount):
    assert cell_parsers.parse_amount(cell) == expected_amount


@given(st.integers(0, MAX_AMOUNT), st.sampled_from(Language))
def test_parse_amount_reads_every_formatted_amount(amount, language):
    assert cell_parsers.parse_amount(format_amount(amount, language)) == amount


@pytest.mark.parametrize(
    "cell", ["1.2.3", "-500", -500.0, "500 €", "0.500", "1.500.50", "1500.500", "1,25E+06", "TL"]
)
def test_parse_amount_refuses_other_spellings(cell):
    with pytest.raises(CellError, match="invalid_amount"):
        cell_parsers.parse_amount(cell)


@pytest.mark.parametrize("cell", ["1200", "1.200", "1200,0", "1200 Kişi", "1200 kişilik", 1200.0])
def test_parse_guest_count_reads_ordinary_spellings(cell):
    assert cell_parsers.parse_guest_count(cell) == 1200


@pytest.mark.parametrize(
    ("cell", "expected_phone"),
    [
        ("0(542)000-11-22", "+905420001122"),
        ("5420001122.0", "+905420001122"),
        (5420001122.0, "+905420001122"),
        (905420001122.0, "+905420001122"),
        (4915123456789.0, "+4915123456789"),
    ],
)
def test_parse_phone_returns_e164(cell, expected_phone):
    assert cell_parsers.parse_phone(cell) == expected_phone


@pytest.mark.parametrize("cell", ["542 000", "5,42E+09", "5,4200011E+09", "9.0542E+11"])
def test_parse_phone_refuses_a_number_that_lost_digits(cell):
    with pytest.raises(CellError, match="invalid_phone"):
        cell_parsers.parse_phone(cell)


@pytest.mark.parametrize(
    ("parse", "cell", "expected_value"),
    [
        (cell_parsers.parse_session, "GUNDUZ", "day"),
        (cell_parsers.parse_session, "evening", "evening"),
        (cell_parsers.parse_event_type, "KINA GECESİ", "henna"),
        (cell_parsers.parse_event_type, "Sünnet Düğünü", "circumcision"),
        (cell_parsers.parse_status, "IPTAL", "cancelled"),
        (cell_parsers.parse_status, "OPSİYONLU", "option"),
    ],
)
def test_choices_ignore_language_letter_case_and_diacritics(parse, cell, expected_value):
    assert parse(cell) == expected_value
