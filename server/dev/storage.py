"""The storage modes of the development server: persistent, temporary and in memory."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import QueuePool, create_engine, text
from sqlalchemy.orm import sessionmaker

from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.fakes import InProcessChangeNotifier
from telli.database import Database, create_database, create_postgres_engine
from telli.live.notifier import ChangeNotifier
from telli.live.postgres_notifier import PostgresChangeNotifier
from telli.migrations import migrate_database
from telli.orm import Model

UPLOAD_DIRECTORY = Path(__file__).parent.parent / "uploads"
MEMORY_DATABASE_URL = "sqlite://"


@dataclass(frozen=True)
class Storage:
    database_url: str
    database: Database
    change_notifier: ChangeNotifier
    upload_directory: Path


@contextmanager
def open_postgres_storage(database_url: str, upload_directory: Path) -> Iterator[Storage]:
    engine = create_postgres_engine(database_url)
    change_notifier = PostgresChangeNotifier(database_url)
    try:
        migrate_database(engine)
        yield Storage(database_url, create_database(engine), change_notifier, upload_directory)
    finally:
        engine.dispose()


@contextmanager
def open_persistent_storage() -> Iterator[Storage]:
    database_url = get_database_url()
    create_database_if_missing(database_url)
    with open_postgres_storage(database_url, UPLOAD_DIRECTORY) as storage:
        yield storage


@contextmanager
def open_temporary_storage() -> Iterator[Storage]:
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as upload_directory,
        open_postgres_storage(database_url, Path(upload_directory)) as storage,
    ):
        yield storage


@contextmanager
def open_memory_storage() -> Iterator[Storage]:
    # SQLite has no row locks. A pool of one connection serializes the transactions instead.
    engine = create_engine(
        MEMORY_DATABASE_URL,
        poolclass=QueuePool,
        pool_size=1,
        max_overflow=0,
        connect_args={"check_same_thread": False},
    )
    with engine.begin() as connection:
        connection.execute(text("PRAGMA foreign_keys = ON"))
        Model.metadata.create_all(connection)
    shared_sessionmaker = sessionmaker(engine, expire_on_commit=False)
    with TemporaryDirectory() as upload_directory:
        yield Storage(
            database_url=MEMORY_DATABASE_URL,
            database=Database(
                read_sessionmaker=shared_sessionmaker,
                write_sessionmaker=shared_sessionmaker,
                autocommit_sessionmaker=shared_sessionmaker,
                discard_query_plans=lambda db_session: None,
            ),
            change_notifier=InProcessChangeNotifier(),
            upload_directory=Path(upload_directory),
        )
