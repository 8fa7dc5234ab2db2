from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from telli.orm import Model


class BusinessStatus(StrEnum):
    TRIAL = auto()
    ACTIVE = auto()
    EXPIRED = auto()


class Business(Model):
    __tablename__ = "businesses"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    phone: Mapped[str | None]
    address: Mapped[str] = mapped_column(default="")
    logo_id: Mapped[UUID | None]
    contract_terms: Mapped[str] = mapped_column(default="", deferred=True)
    created_at: Mapped[datetime]
    trial_ends_at: Mapped[datetime]
    status: Mapped[BusinessStatus] = mapped_column(default=BusinessStatus.TRIAL)

    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    """The change counter of all of the business's data."""
    record_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    """The revision at which this row's own synced fields last changed."""
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    """Replacing it invalidates every sync cursor."""

    def is_read_only(self, now: datetime) -> bool:
        return self.status is not BusinessStatus.ACTIVE and self.trial_ends_at <= now
