import datetime as dt
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from telli.halls.models import HallSession
from telli.tenancy.models import SyncedModel, build_synced_indexes, build_tenant_foreign_key

OCCUPIES_SLOT = text("status <> 'cancelled'")


class EventType(StrEnum):
    WEDDING = auto()
    ENGAGEMENT = auto()
    HENNA = auto()
    CIRCUMCISION = auto()
    OTHER = auto()


class BookingStatus(StrEnum):
    OPTION = auto()
    BOOKED = auto()
    CANCELLED = auto()
    COMPLETED = auto()


class CancellationCause(StrEnum):
    EXPIRED = auto()
    MANUAL = auto()


class Slot(NamedTuple):
    hall_id: UUID
    date: dt.date
    session: HallSession


class Booking(SyncedModel):
    __tablename__ = "bookings"
    __table_args__ = (
        *build_synced_indexes(),
        build_tenant_foreign_key("hall_id", "halls"),
        build_tenant_foreign_key("client_id", "clients"),
        build_tenant_foreign_key("package_id", "packages"),
        Index(
            "uq_bookings_occupied_slot",
            "hall_id",
            "date",
            "session",
            unique=True,
            postgresql_where=OCCUPIES_SLOT,
            sqlite_where=OCCUPIES_SLOT,
        ),
        Index(None, "business_id", "hall_id", "date"),
        Index(None, "business_id", "client_id"),
        Index(None, "status", "date"),
    )

    hall_id: Mapped[UUID]
    client_id: Mapped[UUID]
    date: Mapped[dt.date]
    session: Mapped[HallSession]
    event_type: Mapped[EventType]
    package_id: Mapped[UUID | None]
    guest_count: Mapped[int | None]
    """None only for a booking that was imported without one."""
    status: Mapped[BookingStatus]
    option_expires_at: Mapped[dt.datetime | None]
    notes: Mapped[str] = mapped_column(default="")
    cancellation_cause: Mapped[CancellationCause | None]
    cancellation_reason: Mapped[str] = mapped_column(default="")

    @property
    def slot(self) -> Slot:
        return Slot(self.hall_id, self.date, self.session)

    @property
    def is_cancelled(self) -> bool:
        return self.status is BookingStatus.CANCELLED

    def is_blocking_slot(self, now: dt.datetime) -> bool:
        """An option past its expiry does not block its slot, even before the job cancels it."""
        if self.status is BookingStatus.OPTION:
            return self.option_expires_at is not None and self.option_expires_at > now
        return not self.is_cancelled
