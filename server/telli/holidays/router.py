from fastapi import APIRouter

from telli.auth.access import AnyMember
from telli.clock import get_business_date
from telli.holidays import service
from telli.holidays.schemas import Holiday
from telli.language import Language
from telli.tenancy.pagination import Page

router = APIRouter(tags=["holidays"])


@router.get("/holidays")
def list_holidays(caller: AnyMember, language: Language = Language.TURKISH) -> Page[Holiday]:
    """Return Turkish public and religious holidays from last year to ten years ahead."""
    current_year = get_business_date(caller.context.clock()).year
    holidays = service.list_holidays(current_year=current_year, language=language)
    return Page(items=list(holidays), next_cursor=None)
