"""Sends pending pushes. No transaction is open while the gateway is called."""

import logging
import time
from dataclasses import asdict, dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select, update

from telli.context import AppContext
from telli.notifications.models import Notification, PendingPush
from telli.push.gateway import PushDeliveryError, PushGateway
from telli.push.messages import render_push_message
from telli.tenancy.transactions import begin_business_read

logger = logging.getLogger(__name__)

CLAIM_TIMEOUT = timedelta(minutes=5)
"""How long a push stays claimed by a worker that was killed while sending it."""
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=30)
MAX_PUSH_AGE = timedelta(days=2)
MAX_RUN_SECONDS = 15
"""Shutdown waits for a running job, so a slow relay must not prolong a run without limit."""


@dataclass(frozen=True)
class PushClaim:
    notification: Notification
    attempt_count: int

    def build_filter(self) -> ColumnElement[bool]:
        """Match the claimed row, unless it has been claimed again or rescheduled since."""
        is_same_push = PendingPush.notification_id == self.notification.id
        return is_same_push & (PendingPush.attempt_count == self.attempt_count)


def deliver_pending_pushes(context: AppContext) -> None:
    if context.push_gateway is None:
        # Devices schedule these reminders themselves. A relay added later must not repeat them.
        with context.database.write_sessionmaker.begin() as db_session:
            db_session.execute(delete(PendingPush))
        return
    deadline = time.monotonic() + MAX_RUN_SECONDS
    while time.monotonic() < deadline and (claim := claim_next_push(context)):
        try:
            send_notification(context, context.push_gateway, claim.notification)
        except PushDeliveryError:
            schedule_retry(context, claim)
        except Exception:
            logger.exception("push of notification_id=%s failed", claim.notification.id)
            schedule_retry(context, claim)
        else:
            delete_pending_push(context, claim)


def claim_next_push(context: AppContext) -> PushClaim | None:
    """Hide the oldest due push from other workers for `CLAIM_TIMEOUT`."""
    now = context.clock()
    statement = (
        select(PendingPush)
        .where(PendingPush.next_attempt_at <= now)
        .order_by(PendingPush.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with context.database.write_sessionmaker.begin() as db_session:
        push = db_session.scalar(statement)
        if push is None:
            return None
        push.attempt_count += 1
        push.next_attempt_at = now + CLAIM_TIMEOUT
        notification = db_session.get_one(Notification, push.notification_id)
        return PushClaim(notification, push.attempt_count)


def send_notification(
    context: AppContext, push_gateway: PushGateway, notification: Notification
) -> None:
    with begin_business_read(context, notification.business_id) as scope:
        message = render_push_message(scope, notification)
    if message is not None:
        push_gateway.send(**asdict(message))


def calculate_retry_delay(attempt_count: int) -> timedelta:
    max_factor = MAX_RETRY_DELAY // FIRST_RETRY_DELAY
    factor: int = min(2 ** (attempt_count - 1), max_factor)
    return FIRST_RETRY_DELAY * factor


def schedule_retry(context: AppContext, claim: PushClaim) -> None:
    now = context.clock()
    if now - claim.notification.created_at >= MAX_PUSH_AGE:
        logger.error("push of notification_id=%s exceeded MAX_PUSH_AGE", claim.notification.id)
        delete_pending_push(context, claim)
        return
    with context.database.write_sessionmaker.begin() as db_session:
        db_session.execute(
            update(PendingPush)
            .where(claim.build_filter())
            .values(next_attempt_at=now + calculate_retry_delay(claim.attempt_count))
        )


def delete_pending_push(context: AppContext, claim: PushClaim) -> None:
    with context.database.write_sessionmaker.begin() as db_session:
        db_session.execute(delete(PendingPush).where(claim.build_filter()))
