"""The status changes that the passing of time causes."""

from collections.abc import Sequence
from dataclasses import replace

from telli.bookings.changes import apply_changes
from telli.bookings.models import Booking, BookingStatus, CancellationCause
from telli.history.models import HistoryAction
from telli.members.queries import get_owner
from telli.notifications.models import Notification, NotificationKind
from telli.notifications.service import enqueue_notification
from telli.tenancy.records import select_records
from telli.tenancy.scopes import WriteScope
from telli.waitlist.notifications import notify_freed_slots


def expire_options(scope: WriteScope) -> None:
    statement = select_records(scope, Booking).where(
        Booking.status == BookingStatus.OPTION, Booking.option_expires_at <= scope.now
    )
    options = scope.db_session.scalars(statement).all()
    cancel_expired_options(scope, options)
    notify_freed_slots(scope, [option.slot for option in options])


def cancel_expired_options(scope: WriteScope, options: Sequence[Booking]) -> None:
    # The history must not attribute the expiry to a member whose request found it.
    server_scope = replace(scope, actor=None)
    owner = get_owner(scope)
    changes = {"status": BookingStatus.CANCELLED, "cancellation_cause": CancellationCause.EXPIRED}
    for option in options:
        apply_changes(server_scope, option, HistoryAction.EXPIRED, changes)
        notification = Notification(
            member_id=owner.id,
            kind=NotificationKind.OPTION_EXPIRED,
            booking_id=option.id,
            option_expires_at=option.option_expires_at,
        )
        enqueue_notification(scope, notification)


def complete_past_bookings(scope: WriteScope) -> None:
    statement = select_records(scope, Booking).where(
        Booking.status == BookingStatus.BOOKED, Booking.date < scope.today
    )
    for booking in scope.db_session.scalars(statement).all():
        apply_changes(scope, booking, HistoryAction.COMPLETED, {"status": BookingStatus.COMPLETED})
