from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from telli.language import Language
from telli.orm import Model


class PushPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.TURKISH)
    created_at: Mapped[datetime]


class AuthSession(Model):
    """One sign-in on one device. Revoking it deletes the row."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
    code_verified_at: Mapped[datetime | None]
    push_token: Mapped[str | None] = mapped_column(index=True)
    push_platform: Mapped[PushPlatform | None]
