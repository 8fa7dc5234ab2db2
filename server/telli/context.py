from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from telli.clock import Clock
from telli.database import Database
from telli.live.notifier import ChangeNotifier
from telli.mail.mailer import Mailer
from telli.push.gateway import PushGateway
from telli.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The server's outside dependencies. An entry point builds it for `create_app`."""

    settings: Settings
    database: Database
    clock: Clock
    mailer: Mailer
    push_gateway: PushGateway | None
    """None when no push relay is configured."""
    change_notifier: ChangeNotifier


@dataclass(frozen=True)
class DatabaseContext:
    """The part of `AppContext` that transactions use. DATABASE_URL is enough to build it."""

    database: Database
    clock: Clock
    change_notifier: ChangeNotifier


TransactionContext = AppContext | DatabaseContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
