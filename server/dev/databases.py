"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

DEFAULT_DATABASE_URL = "postgresql:///telli_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    try:
        return engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL={url}: {reason}") from None


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(statement, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database beside DATABASE_URL, and drop it afterwards."""
    name = f"telli_test_{secrets.token_hex(6)}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
