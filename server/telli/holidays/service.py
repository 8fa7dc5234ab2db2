from functools import cache

from holidays import country_holidays

from telli.holidays.schemas import Holiday
from telli.language import Language
from telli.limits import MAX_YEARS_AHEAD

LOCALES_BY_LANGUAGE = {Language.TURKISH: "tr", Language.ENGLISH: "en_US"}


@cache
def list_holidays(*, current_year: int, language: Language) -> tuple[Holiday, ...]:
    years = range(current_year - 1, current_year + MAX_YEARS_AHEAD + 1)
    names_by_date = country_holidays("TR", years=years, language=LOCALES_BY_LANGUAGE[language])
    return tuple(Holiday(date=date, name=name) for date, name in sorted(names_by_date.items()))
