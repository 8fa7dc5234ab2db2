import tomllib
from functools import cache, partial
from pathlib import Path

from telli import formatting
from telli.language import Language
from telli.phones import format_phone

LOCALE_DIRECTORY = Path(__file__).parent / "locales"


@cache
def load_texts(language: Language) -> dict[str, object]:
    return tomllib.loads((LOCALE_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def build_locale_variables(language: Language) -> dict[str, object]:
    """Build the template variables for the texts and formatters of `language`."""
    return {
        "language": language,
        "texts": load_texts(language),
        "format_amount": partial(formatting.format_amount, language=language),
        "spell_amount": partial(formatting.spell_amount, language=language),
        "format_count": partial(formatting.format_count, language=language),
        "format_date": partial(formatting.format_long_date, language=language),
        "format_weekday": partial(formatting.format_weekday, language=language),
        "format_instant": partial(formatting.format_instant, language=language),
        "format_phone": format_phone,
        "format_receipt_number": "{:06d}".format,
    }
