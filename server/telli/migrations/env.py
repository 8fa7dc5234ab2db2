from importlib import import_module

from alembic import context
from sqlalchemy import Engine

from telli.database import create_postgres_engine
from telli.orm import Model
from telli.settings import DatabaseSettings


def get_engine() -> Engine:
    """Use the engine that `migrate_database` passed, or DATABASE_URL for the alembic command."""
    engine: Engine | None = context.config.attributes.get("engine")
    return engine or create_postgres_engine(DatabaseSettings().database_url)


# The routers import every model, which registers its table in `Model.metadata`.
import_module("telli.routers")

with get_engine().begin() as connection:
    context.configure(connection, target_metadata=Model.metadata, user_module_prefix="")
    context.run_migrations()
