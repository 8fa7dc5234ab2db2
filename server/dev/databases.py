"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import ArgumentError, DBAPIError

DEFAULT_DATABASE_URL = "postgresql:///telli_dev"
DATABASE_URL_FORMAT = "postgresql://[user[:password]@][host[:port]]/database"


def get_database_url() -> str:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    if not is_postgres_url(database_url):
        # The value is not repeated: a password in a malformed URL cannot be masked.
        raise SystemExit(f"DATABASE_URL must have the form {DATABASE_URL_FORMAT}")
    return database_url


def is_postgres_url(database_url: str) -> bool:
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        return False
    return url.drivername in ("postgresql", "postgresql+psycopg") and bool(url.database)


def build_exit(summary: str, database_url: str, error: DBAPIError) -> SystemExit:
    reason = str(error.orig).splitlines()[0]
    # A formatted URL object masks its password.
    return SystemExit(f"{summary} at DATABASE_URL={make_url(database_url)}: {reason}")


def connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url).set(database="postgres")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    try:
        return engine.connect()
    except DBAPIError as error:
        raise build_exit("Cannot connect to PostgreSQL", database_url, error) from None


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(statement, {"name": name}):
            return
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        try:
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
        except DBAPIError as error:
            raise build_exit("Cannot create the database", database_url, error) from None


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
