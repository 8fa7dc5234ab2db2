"""Routes change events to the WebSockets of one worker. Use it only on the event loop."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from itertools import chain
from uuid import UUID

from telli.live.notifier import ChangeEvent, RevisionChanged

MAX_CONCURRENT_REFRESHES = 2


@dataclass(eq=False)
class Subscription:
    """Holds only the latest revision, so a slow socket needs no queue and delays no other."""

    business_id: UUID
    auth_session_id: UUID
    revision: int = 0
    is_stale: bool = False
    """Whether the auth session and the revision have to be read from the database again."""
    change_signal: asyncio.Event = field(default_factory=asyncio.Event)

    def set_revision(self, revision: int) -> None:
        # Not `>`: restoring a backup lowers the revision.
        if revision != self.revision:
            self.revision = revision
            self.change_signal.set()

    def mark_stale(self) -> None:
        self.revision = 0
        self.is_stale = True
        self.change_signal.set()


class RevisionHub:
    def __init__(self) -> None:
        # All subscriptions become stale at once. Their reads must leave threads for requests.
        self.refresh_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REFRESHES)
        self._subscriptions_by_business = defaultdict[UUID, set[Subscription]](set)

    @contextmanager
    def register_subscription(self, subscription: Subscription) -> Iterator[None]:
        # The subscription has missed any event since its token was authenticated.
        subscription.mark_stale()
        subscriptions = self._subscriptions_by_business[subscription.business_id]
        subscriptions.add(subscription)
        try:
            yield
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_business[subscription.business_id]

    def dispatch_event(self, event: ChangeEvent) -> None:
        if isinstance(event, RevisionChanged):
            for subscription in self._subscriptions_by_business.get(event.business_id, ()):
                subscription.set_revision(event.revision)
            return
        for subscription in self._iterate_subscriptions():
            if subscription.auth_session_id == event.auth_session_id:
                subscription.mark_stale()

    def mark_all_stale(self) -> None:
        for subscription in self._iterate_subscriptions():
            subscription.mark_stale()

    def _iterate_subscriptions(self) -> Iterator[Subscription]:
        return chain.from_iterable(self._subscriptions_by_business.values())
