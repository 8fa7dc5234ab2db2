"""Stand-ins for the server's outside dependencies."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.event import listen
from sqlalchemy.orm import Session

from telli.auth.models import PushPlatform
from telli.clock import get_system_time
from telli.live.notifier import ChangeEvent
from telli.mail.mailer import Mail
from telli.push.gateway import PushDeliveryError


@dataclass
class FakeClock:
    now: datetime

    def __call__(self) -> datetime:
        return self.now

    def advance_time(self, duration: timedelta) -> None:
        self.now += duration


@dataclass
class OffsetClock:
    """Runs in real time, `offset` ahead of the system clock."""

    offset: timedelta = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self.offset


@dataclass
class FakeMailer:
    sent_mails: list[Mail] = field(default_factory=list)

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)


class PrintingMailer(FakeMailer):
    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)


@dataclass(frozen=True)
class SentPush:
    member_id: UUID
    title: str
    body: str
    data: dict[str, str]


@dataclass
class FakePushGateway:
    is_available: bool = True
    tokens_by_auth_session: dict[UUID, str] = field(default_factory=dict)
    sent_pushes: list[SentPush] = field(default_factory=list)

    def register(self, *, auth_session_id: UUID, token: str, platform: PushPlatform) -> None:
        self.tokens_by_auth_session[auth_session_id] = token

    def send(self, *, member_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        if not self.is_available:
            raise PushDeliveryError("is_available=False")
        self.sent_pushes.append(SentPush(member_id, title, body, data))


class InProcessChangeNotifier:
    """Serves one worker, for databases without LISTEN/NOTIFY."""

    def __init__(self) -> None:
        self._listeners: dict[Callable[[ChangeEvent], None], asyncio.AbstractEventLoop] = {}

    def publish_event(self, db_session: Session, event: ChangeEvent) -> None:
        def dispatch_event(committed_session: Session) -> None:
            for on_event, event_loop in list(self._listeners.items()):
                event_loop.call_soon_threadsafe(on_event, event)

        listen(db_session, "after_commit", dispatch_event, once=True)

    async def listen_for_events(
        self, *, on_event: Callable[[ChangeEvent], None], on_connect: Callable[[], None]
    ) -> None:
        self._listeners[on_event] = asyncio.get_running_loop()
        try:
            on_connect()
            await asyncio.Future()
        finally:
            del self._listeners[on_event]
