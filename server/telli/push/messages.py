"""Renders a notification from the records as they are when it is pushed."""

from dataclasses import dataclass
from uuid import UUID

from babel.dates import format_datetime

from telli.auth.models import User
from telli.bookings.models import Booking, BookingStatus
from telli.bookings.queries import select_occupying_bookings
from telli.clients.models import Client
from telli.clock import BUSINESS_TIME_ZONE
from telli.formatting import format_long_date
from telli.halls.models import Hall
from telli.language import Language
from telli.members.models import Member
from telli.notifications.models import Notification, NotificationKind
from telli.offers.models import Offer
from telli.push.texts import PUSH_TEXTS
from telli.tenancy.records import find_record, get_record
from telli.tenancy.scopes import BusinessScope
from telli.waitlist.models import WaitlistEntry

Subject = Booking | Offer | WaitlistEntry
"""The record that a notification is about."""


@dataclass(frozen=True)
class PushMessage:
    member_id: UUID
    title: str
    body: str
    data: dict[str, str]


def render_push_message(scope: BusinessScope, notification: Notification) -> PushMessage | None:
    """Return None if `notification` no longer needs a push."""
    member = find_record(scope, Member, notification.member_id)
    subject = find_subject(scope, notification)
    if member is None or subject is None or is_obsolete(scope, notification, subject):
        return None
    language = scope.db_session.get_one(User, member.user_id).language
    return PushMessage(
        member_id=member.id,
        title=PUSH_TEXTS[language].titles[notification.kind],
        body=render_body(scope, notification, subject, language),
        data=build_data(notification),
    )


def find_subject(scope: BusinessScope, notification: Notification) -> Subject | None:
    if notification.offer_id is not None:
        return find_record(scope, Offer, notification.offer_id)
    if notification.waitlist_entry_id is not None:
        return find_record(scope, WaitlistEntry, notification.waitlist_entry_id)
    if notification.booking_id is not None:
        return find_record(scope, Booking, notification.booking_id)
    return None


def is_obsolete(scope: BusinessScope, notification: Notification, subject: Subject) -> bool:
    if notification.is_read or notification.deleted_at is not None:
        return True
    if isinstance(subject, Offer):
        return subject.revoked_at is not None
    if isinstance(subject, WaitlistEntry):
        statement = select_occupying_bookings(scope).filter_by(
            hall_id=subject.hall_id, date=subject.date, session=subject.session
        )
        return scope.db_session.scalar(statement) is not None
    if notification.kind is NotificationKind.OPTION_EXPIRED:
        return subject.status is not BookingStatus.CANCELLED
    return (
        subject.status is not BookingStatus.OPTION
        or subject.option_expires_at is None
        or subject.option_expires_at <= scope.now
        or subject.option_expires_at != notification.option_expires_at
    )


def render_body(
    scope: BusinessScope, notification: Notification, subject: Subject, language: Language
) -> str:
    texts = PUSH_TEXTS[language]
    client = find_record(scope, Client, subject.client_id)
    parts = [client.name] if client else []
    if isinstance(subject, Offer):
        chosen_id = str(subject.chosen_package_id)
        parts += [package["name"] for package in subject.packages if package["id"] == chosen_id]
    else:
        event_date = format_long_date(subject.date, language)
        parts.append(f"{event_date}, {texts.sessions[subject.session]}")
        parts.append(get_record(scope, Hall, subject.hall_id).name)
    if notification.kind is NotificationKind.OPTION_EXPIRING:
        expiry = format_datetime(
            notification.option_expires_at, "d MMMM HH:mm", BUSINESS_TIME_ZONE, language.value
        )
        parts.append(texts.option_expiry.format(expiry=expiry))
    return " · ".join(parts)


def build_data(notification: Notification) -> dict[str, str]:
    values = {
        "notificationId": notification.id,
        "kind": notification.kind,
        "bookingId": notification.booking_id,
        "offerId": notification.offer_id,
        "waitlistEntryId": notification.waitlist_entry_id,
    }
    return {key: str(value) for key, value in values.items() if value is not None}
