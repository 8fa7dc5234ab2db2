"""Builds the real dependencies from the environment, for the server and the CLI."""

import gc
import sys
from typing import NoReturn, TypeVar

from pydantic import ValidationError
from sqlalchemy import Engine, inspect
from sqlalchemy.exc import DBAPIError
from uvicorn.config import STARTUP_FAILURE

from telli.businesses.models import Business
from telli.clock import get_system_time
from telli.context import AppContext, DatabaseContext
from telli.database import Database, create_database, create_postgres_engine
from telli.live.postgres_notifier import PostgresChangeNotifier
from telli.mail.smtp_mailer import SmtpMailer
from telli.push.gorush_gateway import GorushPushGateway
from telli.settings import DatabaseSettings, Settings

ALLOCATIONS_PER_COLLECTION = 50_000

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def abort_startup(message: str) -> NoReturn:
    print(message, file=sys.stderr)
    # After any other exit code, `uvicorn --workers` restarts the worker without end.
    sys.exit(STARTUP_FAILURE)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        abort_startup("\n".join(["Missing or invalid environment variables:", *lines]))


def connect_engine(settings: DatabaseSettings) -> Engine:
    if not settings.database_url.startswith(("postgresql://", "postgresql+psycopg://")):
        abort_startup("DATABASE_URL must start with postgresql://")
    engine = create_postgres_engine(settings.database_url)
    try:
        engine.connect().close()
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        abort_startup(f"Cannot connect to PostgreSQL at DATABASE_URL: {reason}")
    return engine


def open_database(settings: DatabaseSettings) -> Database:
    engine = connect_engine(settings)
    if not inspect(engine).has_table(Business.__tablename__):
        abort_startup("The database at DATABASE_URL is not migrated. Run `telli migrate`.")
    return create_database(engine)


def build_database_context() -> DatabaseContext:
    settings = load_settings(DatabaseSettings)
    return DatabaseContext(
        database=open_database(settings),
        clock=get_system_time,
        change_notifier=PostgresChangeNotifier(settings.database_url),
    )


def build_app_context() -> AppContext:
    settings = load_settings(Settings)
    database = open_database(settings)
    return AppContext(
        settings=settings,
        database=database,
        clock=get_system_time,
        mailer=SmtpMailer(settings),
        push_gateway=GorushPushGateway(settings, database) if settings.push_relay_url else None,
        change_notifier=PostgresChangeNotifier(settings.database_url),
    )


def configure_garbage_collector() -> None:
    """By default a response of thousands of rows triggers repeated scans of the whole heap."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
