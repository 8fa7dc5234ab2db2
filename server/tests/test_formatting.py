from datetime import UTC, datetime

import pytest

from telli.formatting import format_amount, format_instant, spell_amount
from telli.language import Language


@pytest.mark.parametrize(
    ("amount", "language", "expected_text"),
    [
        (150_000_00, Language.TURKISH, "₺150.000"),
        (12_500_70, Language.TURKISH, "₺12.500,70"),
        (12_500_70, Language.ENGLISH, "₺12,500.70"),
        (0, Language.ENGLISH, "₺0"),
    ],
)
def test_format_amount_uses_the_separators_of_the_language(amount, language, expected_text):
    assert format_amount(amount, language) == expected_text


@pytest.mark.parametrize(
    ("amount", "expected_text"),
    [
        (101_500_00, "yüz bir bin beş yüz Türk lirası"),
        (1_000_00, "bin Türk lirası"),
        (1_001_000_00, "bir milyon bin Türk lirası"),
        (12_500_75, "on iki bin beş yüz Türk lirası yetmiş beş kuruş"),
        (5, "beş kuruş"),
        (1_000_000_000_00, "bir milyar Türk lirası"),
    ],
)
def test_spell_amount_writes_turkish_words(amount, expected_text):
    assert spell_amount(amount, Language.TURKISH) == expected_text


@pytest.mark.parametrize(
    ("amount", "expected_text"),
    [
        (101_500_00, "one hundred one thousand five hundred Turkish lira"),
        (20_75, "twenty Turkish lira and seventy-five kuruş"),
    ],
)
def test_spell_amount_writes_english_words(amount, expected_text):
    assert spell_amount(amount, Language.ENGLISH) == expected_text


def test_format_instant_uses_the_time_in_istanbul():
    instant = datetime(2027, 6, 8, 21, 30, tzinfo=UTC)

    assert format_instant(instant, Language.TURKISH) == "9 Haziran 2027, 00:30"
