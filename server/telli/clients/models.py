from sqlalchemy.orm import Mapped, mapped_column

from telli.tenancy.models import SyncedModel, build_synced_indexes


class Client(SyncedModel):
    __tablename__ = "clients"
    __table_args__ = build_synced_indexes()

    name: Mapped[str]
    phone: Mapped[str | None]
    """E.164. None for a client who was imported without one, or erased."""
    notes: Mapped[str] = mapped_column(default="")
