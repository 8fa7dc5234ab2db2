from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

PLACEHOLDER_WORDS = ("changeme", "changethis", "replaceme", "placeholder", "example", "yoursecret")
MIN_DISTINCT_SECRET_CHARACTERS = 8


class DatabaseSettings(BaseSettings):
    """The settings of commands that only open the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except (ArgumentError, ValueError):
            # The parser's own message may quote a part of the password.
            raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE") from None
        # libpq accepts this shorter scheme, and SQLAlchemy does not.
        if url.drivername == "postgres":
            return database_url.replace("postgres", "postgresql", 1)
        return database_url


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_base_url: HttpUrl
    smtp_host: str
    smtp_port: int
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    support_email: str
    upload_directory: Path
    push_relay_url: HttpUrl | None = None
    push_relay_token: SecretStr | None = None
    """The bearer token of a relay that has authentication enabled."""
    ios_bundle_id: str = "app.telli"
    """The APNs topic. It must equal `ios.bundleIdentifier` in the app's configuration."""

    @field_validator("jwt_secret")
    @classmethod
    def reject_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        characters = "".join(filter(str.isalnum, secret.get_secret_value().lower()))
        has_placeholder_word = any(word in characters for word in PLACEHOLDER_WORDS)
        if has_placeholder_word or len(set(characters)) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("a placeholder is not a secret; use `openssl rand -hex 32`")
        return secret

    def build_public_url(self, path: str) -> str:
        return str(self.public_base_url).rstrip("/") + path
