from datetime import date
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from telli.tenancy.models import SyncedModel, build_synced_indexes, build_tenant_foreign_key


class HallClosure(SyncedModel):
    __tablename__ = "hall_closures"
    __table_args__ = (*build_synced_indexes(), build_tenant_foreign_key("hall_id", "halls"))

    hall_id: Mapped[UUID | None]
    """None closes every hall."""
    date_from: Mapped[date]
    date_to: Mapped[date]
    sessions: Mapped[list[str]] = mapped_column(JSON)
    reason: Mapped[str]
