import asyncio
import logging
from collections.abc import Callable

import psycopg
from psycopg.conninfo import make_conninfo
from pydantic import TypeAdapter
from sqlalchemy import make_url, text
from sqlalchemy.orm import Session

from telli.database import CONNECTION_PARAMETERS
from telli.live.notifier import ChangeEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
LISTEN_STATEMENT = "LISTEN telli_changes"
NOTIFY_STATEMENT = text("SELECT pg_notify('telli_changes', :payload)")

event_adapter = TypeAdapter[ChangeEvent](ChangeEvent)


class PostgresChangeNotifier:
    def __init__(self, database_url: str) -> None:
        libpq_url = make_url(database_url).set(drivername="postgresql")
        self._conninfo = make_conninfo(
            libpq_url.render_as_string(hide_password=False), **CONNECTION_PARAMETERS
        )

    def publish_event(self, db_session: Session, event: ChangeEvent) -> None:
        db_session.execute(NOTIFY_STATEMENT, {"payload": event_adapter.dump_json(event).decode()})

    async def listen_for_events(
        self, *, on_event: Callable[[ChangeEvent], None], on_connect: Callable[[], None]
    ) -> None:
        while True:
            try:
                connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
                async with connection:
                    await connection.execute(LISTEN_STATEMENT)
                    on_connect()
                    async for notification in connection.notifies():
                        on_event(event_adapter.validate_json(notification.payload))
            except psycopg.OperationalError:
                logger.warning("change listener disconnected from the database; reconnecting")
            except Exception:
                logger.exception("change listener failed; reconnecting")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
