"""The jobs that change business data. Each finds its work in the data, so none is ever missed."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from telli.bookings.expiry import complete_past_bookings, expire_options
from telli.bookings.models import Booking, BookingStatus
from telli.businesses.models import Business, BusinessStatus
from telli.clock import get_business_date
from telli.notifications.models import Notification
from telli.notifications.service import delete_old_notifications, select_old_notifications
from telli.reminders.service import select_due_warnings, warn_about_expiring_options
from telli.tenancy.scopes import WriteScope


@dataclass(frozen=True)
class BusinessJob:
    select_business_ids: Callable[[datetime], Select[UUID]]
    """Selects the businesses in which `update_business` has work at the given time."""
    update_business: Callable[[WriteScope], object]


def select_businesses_with_expired_options(now: datetime) -> Select[UUID]:
    return select(Booking.business_id).where(
        Booking.status == BookingStatus.OPTION, Booking.option_expires_at <= now
    )


def select_businesses_with_past_bookings(now: datetime) -> Select[UUID]:
    return select(Booking.business_id).where(
        Booking.status == BookingStatus.BOOKED, Booking.date < get_business_date(now)
    )


def select_businesses_with_due_warnings(now: datetime) -> Select[UUID]:
    return select_due_warnings(now).with_only_columns(Booking.business_id)


def select_businesses_with_ended_trial(now: datetime) -> Select[UUID]:
    return select(Business.id).where(
        Business.status == BusinessStatus.TRIAL, Business.trial_ends_at <= now
    )


def select_businesses_with_old_notifications(now: datetime) -> Select[UUID]:
    return select_old_notifications(now).with_only_columns(Notification.business_id)


def expire_trial(scope: WriteScope) -> None:
    scope.business.status = BusinessStatus.EXPIRED


BUSINESS_JOBS = (
    BusinessJob(select_businesses_with_expired_options, expire_options),
    BusinessJob(select_businesses_with_past_bookings, complete_past_bookings),
    BusinessJob(select_businesses_with_due_warnings, warn_about_expiring_options),
    BusinessJob(select_businesses_with_ended_trial, expire_trial),
    BusinessJob(select_businesses_with_old_notifications, delete_old_notifications),
)
