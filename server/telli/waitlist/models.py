import datetime as dt
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from telli.bookings.models import EventType, Slot
from telli.halls.models import HallSession
from telli.tenancy.models import SyncedModel, build_synced_indexes, build_tenant_foreign_key


class WaitlistEntry(SyncedModel):
    __tablename__ = "waitlist_entries"
    __table_args__ = (
        *build_synced_indexes(),
        build_tenant_foreign_key("hall_id", "halls"),
        build_tenant_foreign_key("client_id", "clients"),
        Index(None, "business_id", "hall_id", "date"),
        Index(None, "business_id", "client_id"),
    )

    hall_id: Mapped[UUID]
    client_id: Mapped[UUID]
    date: Mapped[dt.date]
    session: Mapped[HallSession]
    event_type: Mapped[EventType]
    guest_count: Mapped[int | None]
    notes: Mapped[str] = mapped_column(default="")

    @property
    def slot(self) -> Slot:
        return Slot(self.hall_id, self.date, self.session)
