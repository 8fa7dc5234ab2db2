from dataclasses import dataclass

from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session, sessionmaker

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Database:
    read_sessionmaker: sessionmaker[Session]
    """Opens transactions that see one snapshot."""
    write_sessionmaker: sessionmaker[Session]
    """Opens transactions whose statements see everything committed before a lock was granted."""


def create_postgres_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Statement parameters hold personal data, which must not reach the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c lock_timeout={LOCK_TIMEOUT_SECONDS}s -c timezone=UTC",
        },
    )


def create_database(engine: Engine) -> Database:
    snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
    return Database(
        read_sessionmaker=sessionmaker(snapshot_engine, expire_on_commit=False),
        write_sessionmaker=sessionmaker(engine, expire_on_commit=False),
    )
