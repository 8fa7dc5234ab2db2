from dataclasses import dataclass

from dev.fakes import FakeMailer, FakePushGateway, OffsetClock, PrintingMailer
from dev.storage import Storage
from telli.context import AppContext
from telli.settings import Settings


@dataclass(frozen=True)
class DevContext(AppContext):
    """Narrows the dependencies to the stand-ins that the `/dev` routes read and adjust."""

    clock: OffsetClock
    mailer: FakeMailer
    push_gateway: FakePushGateway


def create_dev_context(storage: Storage, *, public_base_url: str) -> DevContext:
    settings = Settings(
        database_url=storage.database_url,
        jwt_secret="a-signing-key-that-only-development-uses",
        public_base_url=public_base_url,
        smtp_host="127.0.0.1",
        smtp_port=0,
        mail_from="Telli <no-reply@telli.example>",
        support_email="support@telli.example",
        upload_directory=storage.upload_directory,
    )
    return DevContext(
        settings=settings,
        database=storage.database,
        clock=OffsetClock(),
        mailer=PrintingMailer(),
        push_gateway=FakePushGateway(),
        change_notifier=storage.change_notifier,
    )
