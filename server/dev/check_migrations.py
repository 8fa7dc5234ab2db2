"""Runs `alembic check` on a newly migrated database: the models must need no migration."""

from alembic import command
from alembic.config import Config

from dev.databases import create_temporary_database
from telli.database import create_postgres_engine
from telli.migrations import migrate_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        engine = create_postgres_engine(database_url)
        migrate_database(engine)
        command.check(Config("alembic.ini", attributes={"engine": engine}))
