from uuid import UUID

from sqlalchemy import JSON, BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from telli.tenancy.models import SyncedModel, build_synced_indexes, build_tenant_foreign_key


class Package(SyncedModel):
    __tablename__ = "packages"
    __table_args__ = build_synced_indexes()

    name: Mapped[str]
    items: Mapped[list[str]] = mapped_column(JSON)
    notes: Mapped[str] = mapped_column(default="")
    archived: Mapped[bool] = mapped_column(default=False)


class PackagePrice(SyncedModel):
    """The price of a package. Its `id` equals `package_id`."""

    __tablename__ = "package_prices"
    __table_args__ = (*build_synced_indexes(), build_tenant_foreign_key("package_id", "packages"))

    package_id: Mapped[UUID] = mapped_column(unique=True)
    price_per_guest: Mapped[int | None] = mapped_column(BigInteger)
