from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from telli.tenancy.models import SyncedModel, build_synced_indexes


class Role(StrEnum):
    OWNER = auto()
    STAFF = auto()


class Member(SyncedModel):
    __tablename__ = "members"
    __table_args__ = build_synced_indexes()

    # Cleared on removal, so the unique constraint allows one active membership per user.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    email: Mapped[str]
    role: Mapped[Role]
    can_create_booking: Mapped[bool]
    can_edit_booking: Mapped[bool]
    can_cancel_booking: Mapped[bool]
    can_manage_packages: Mapped[bool]

    @property
    def is_owner(self) -> bool:
        return self.role is Role.OWNER
