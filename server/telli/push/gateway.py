from typing import Protocol
from uuid import UUID

from telli.auth.models import PushPlatform


class PushDeliveryError(Exception):
    """Delivery failed temporarily and should be retried."""


class PushGateway(Protocol):
    """Both methods open their own database sessions, so call them outside a transaction."""

    def register(self, *, auth_session_id: UUID, token: str, platform: PushPlatform) -> None: ...

    def send(self, *, member_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        """Send to each device of the member. `PushDeliveryError` means that none was reached."""
