from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, extract, select

from telli.bookings.models import Booking, BookingStatus
from telli.members.models import Member
from telli.notifications.models import Notification, NotificationKind
from telli.notifications.service import enqueue_notification
from telli.reminders.models import ReminderSetting
from telli.tenancy.scopes import WriteScope

SECONDS_PER_HOUR = 3_600


def select_due_warnings(now: datetime) -> Select[UUID, datetime | None, UUID]:
    """Select, in all businesses, each option and member whose warning is due and not created."""
    # Seconds since the epoch, because interval arithmetic differs between SQL dialects.
    warning_timestamp = (
        extract("epoch", Booking.option_expires_at)
        - ReminderSetting.option_lead_hours * SECONDS_PER_HOUR
    )
    has_warning = exists().where(
        Notification.business_id == Booking.business_id,
        Notification.booking_id == Booking.id,
        Notification.member_id == Member.id,
        Notification.kind == NotificationKind.OPTION_EXPIRING,
        Notification.option_expires_at == Booking.option_expires_at,
    )
    return (
        select(Booking.id, Booking.option_expires_at, Member.id)
        .join_from(Booking, Member, Member.business_id == Booking.business_id)
        .join(ReminderSetting, ReminderSetting.member_id == Member.id)
        .where(
            Booking.status == BookingStatus.OPTION,
            Booking.option_expires_at > now,
            Member.deleted_at.is_(None),
            warning_timestamp <= now.timestamp(),
            ~has_warning,
        )
    )


def warn_about_expiring_options(scope: WriteScope) -> None:
    statement = select_due_warnings(scope.now).where(Booking.business_id == scope.business_id)
    for booking_id, option_expires_at, member_id in scope.db_session.execute(statement).all():
        notification = Notification(
            member_id=member_id,
            kind=NotificationKind.OPTION_EXPIRING,
            booking_id=booking_id,
            option_expires_at=option_expires_at,
        )
        enqueue_notification(scope, notification)
