from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from telli.language import Language
from telli.tenancy.models import SyncedModel, build_synced_indexes, build_tenant_foreign_key


class Offer(SyncedModel):
    __tablename__ = "offers"
    __table_args__ = (
        *build_synced_indexes(),
        build_tenant_foreign_key("client_id", "clients"),
        build_tenant_foreign_key("booking_id", "bookings"),
        Index(None, "business_id", "client_id"),
        Index(None, "business_id", "booking_id"),
    )

    client_id: Mapped[UUID]
    booking_id: Mapped[UUID | None]
    package_ids: Mapped[list[str]] = mapped_column(JSON)
    packages: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    """The `OfferPackage` snapshots that were taken when the offer was created."""
    show_prices: Mapped[bool]
    language: Mapped[Language]
    token: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    chosen_package_id: Mapped[UUID | None]
    chosen_at: Mapped[datetime | None]

    def is_open(self, now: datetime) -> bool:
        return self.revoked_at is None and now < self.expires_at
