from enum import StrEnum, auto

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from telli.tenancy.models import SyncedModel, build_synced_indexes


class HallSession(StrEnum):
    DAY = auto()
    EVENING = auto()


class Hall(SyncedModel):
    __tablename__ = "halls"
    __table_args__ = build_synced_indexes()

    name: Mapped[str]
    capacity: Mapped[int]
    sessions: Mapped[list[str]] = mapped_column(JSON)
    archived: Mapped[bool] = mapped_column(default=False)

    @property
    def bookable_sessions(self) -> set[str]:
        return set() if self.archived else set(self.sessions)
