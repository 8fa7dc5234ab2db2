from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session


@dataclass(frozen=True)
class RevisionChanged:
    business_id: UUID
    revision: int


@dataclass(frozen=True)
class AuthSessionRevoked:
    auth_session_id: UUID


ChangeEvent = RevisionChanged | AuthSessionRevoked


class ChangeNotifier(Protocol):
    """Carries events from a transaction to the WebSockets of every worker."""

    def publish_event(self, db_session: Session, event: ChangeEvent) -> None:
        """Deliver `event` to every listener if and when `db_session` commits."""

    async def listen_for_events(
        self, *, on_event: Callable[[ChangeEvent], None], on_connect: Callable[[], None]
    ) -> None:
        """Run until cancelled. `on_connect` is called whenever events may have been missed."""
