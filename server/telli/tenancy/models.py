from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from telli.orm import Model


class SyncedModel(Model):
    """A row that belongs to one business and is copied to its devices.

    `stamp_changed_rows` fills `business_id`, `revision`, `created_at` and `updated_at`.
    """

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    business_id: Mapped[UUID] = mapped_column(
        ForeignKey("businesses.id", ondelete="CASCADE"), sort_order=-1
    )
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


def build_synced_indexes() -> tuple[UniqueConstraint, Index]:
    """Build the target of composite foreign keys and the index that `GET /sync` reads."""
    return UniqueConstraint("business_id", "id"), Index(None, "business_id", "revision")


def build_tenant_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Build a foreign key that can only refer to a row of the same business."""
    return ForeignKeyConstraint(
        ["business_id", column_name],
        [f"{table_name}.business_id", f"{table_name}.id"],
        ondelete="CASCADE",
    )


class IdempotencyKey(Model):
    """Kept for as long as its member: a device may retry after any time offline."""

    __tablename__ = "idempotency_keys"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
