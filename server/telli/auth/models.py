from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import JSON, ForeignKey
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
    """Empty after a first sign-in by code, until the user enters one."""
    password_hash: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.TURKISH)
    created_at: Mapped[datetime]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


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


class Challenge(Model):
    """A mailed one-time code. Verifying it deletes the row.

    `name`, `password_hash` and `language` describe the account to create if `email` has none.
    They stay here until then, so an unverified sign-up cannot plant a password on an address.
    """

    __tablename__ = "challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    code_hash: Mapped[str]
    guess_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    name: Mapped[str]
    password_hash: Mapped[str | None]
    language: Mapped[Language]


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    """A keyed hash, so the table holds no e-mail or IP address."""
    attempt_timestamps: Mapped[list[float]] = mapped_column(JSON)
    expires_at: Mapped[datetime]
