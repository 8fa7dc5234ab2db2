from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Session

from telli.businesses.models import Business
from telli.clock import get_business_date
from telli.members.models import Member


@dataclass(frozen=True)
class BusinessScope:
    """An open transaction on the data of one business."""

    db_session: Session
    business_id: UUID
    now: datetime
    actor: Member | None
    """None for jobs, operator commands and the public offer page."""

    @property
    def today(self) -> date:
        return get_business_date(self.now)


@dataclass(frozen=True)
class WriteScope(BusinessScope):
    """A scope that holds the business's lock, so what it reads stays true until it commits."""

    business: Business
