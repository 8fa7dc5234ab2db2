from uuid import uuid4

import pytest

from telli.live.hub import RevisionHub, Subscription
from telli.live.notifier import AuthSessionRevoked, RevisionChanged


@pytest.fixture
def hub():
    return RevisionHub()


@pytest.fixture
def subscription(hub):
    """A subscription whose socket has been sent revision 5."""
    subscription = Subscription(business_id=uuid4(), auth_session_id=uuid4())
    with hub.register_subscription(subscription):
        subscription.revision = 5
        subscription.is_stale = False
        subscription.change_signal.clear()
        yield subscription


def test_unread_subscription_keeps_only_the_latest_revision(hub, subscription):
    for revision in range(6, 1_001):
        hub.dispatch_event(RevisionChanged(subscription.business_id, revision))

    assert subscription.revision == 1_000


def test_lower_revision_after_a_restore_is_signalled(hub, subscription):
    hub.dispatch_event(RevisionChanged(subscription.business_id, 3))

    assert subscription.change_signal.is_set()


@pytest.mark.parametrize("event", [RevisionChanged(uuid4(), 6), AuthSessionRevoked(uuid4())])
def test_unrelated_event_is_not_signalled(hub, subscription, event):
    hub.dispatch_event(event)

    assert not subscription.change_signal.is_set()


def test_closed_subscription_receives_no_revision(hub):
    subscription = Subscription(business_id=uuid4(), auth_session_id=uuid4())
    with hub.register_subscription(subscription):
        hub.dispatch_event(RevisionChanged(subscription.business_id, 1))

    hub.dispatch_event(RevisionChanged(subscription.business_id, 2))

    assert subscription.revision == 1
