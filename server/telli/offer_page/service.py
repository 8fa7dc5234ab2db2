"""What a client can do with the token of an offer."""

import re
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from telli.businesses.models import Business
from telli.context import AppContext
from telli.members.queries import get_owner
from telli.notifications.models import Notification, NotificationKind, PendingPush
from telli.notifications.service import enqueue_notification
from telli.offer_page.schemas import PublicOffer
from telli.offers.models import Offer
from telli.tenancy.records import get_record, select_records
from telli.tenancy.scopes import WriteScope

TOKEN_PATTERN = re.compile(r"[\w-]{32}", re.ASCII)
NOTIFICATION_INTERVAL = timedelta(minutes=15)


def find_public_offer(context: AppContext, token: str) -> PublicOffer | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    statement = (
        select(Offer, Business)
        .join(Business, Business.id == Offer.business_id)
        .where(Offer.token == token, Offer.deleted_at.is_(None))
    )
    with context.database.read_sessionmaker.begin() as db_session:
        row = db_session.execute(statement).first()
    if row is None:
        return None
    return PublicOffer(
        offer=row.Offer, business=row.Business, is_open=row.Offer.is_open(context.clock())
    )


def record_choice(scope: WriteScope, offer_id: UUID, package_id: UUID) -> None:
    """Do nothing if the offer closed, or got this `package_id`, before the lock was granted."""
    offer = get_record(scope, Offer, offer_id)
    if offer.is_open(scope.now) and offer.chosen_package_id != package_id:
        offer.chosen_package_id = package_id
        offer.chosen_at = scope.now
        notify_owner(scope, offer)


def notify_owner(scope: WriteScope, offer: Offer) -> None:
    """Create at most one notification for `offer` in each `NOTIFICATION_INTERVAL`."""
    statement = select_records(scope, Notification).where(
        Notification.offer_id == offer.id,
        Notification.created_at > scope.now - NOTIFICATION_INTERVAL,
    )
    recent_notification = scope.db_session.scalar(statement)
    if recent_notification is not None:
        reschedule_notification(scope, recent_notification)
        return
    notification = Notification(
        member_id=get_owner(scope).id,
        kind=NotificationKind.OFFER_CHOSEN,
        offer_id=offer.id,
        booking_id=offer.booking_id,
    )
    enqueue_notification(scope, notification)


def reschedule_notification(scope: WriteScope, notification: Notification) -> None:
    """Push `notification` again when its interval ends, so the last push names the last choice."""
    notification.is_read = False
    push_at = notification.created_at + NOTIFICATION_INTERVAL
    push = scope.db_session.get(PendingPush, notification.id, with_for_update=True)
    if push is None:
        scope.db_session.add(PendingPush(notification_id=notification.id, next_attempt_at=push_at))
    elif push.attempt_count > 0:
        # A worker may be sending the previous choice. It keeps a row whose attempt_count changed.
        push.attempt_count = 0
        push.next_attempt_at = push_at
