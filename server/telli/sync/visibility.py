"""Which rows each member's devices receive. The keys are the fields of `SyncChanges`."""

from sqlalchemy import ColumnElement, bindparam

from telli.bookings.models import Booking
from telli.clients.models import Client
from telli.closures.models import HallClosure
from telli.halls.models import Hall
from telli.members.models import Member
from telli.notifications.models import Notification
from telli.offers.models import Offer
from telli.packages.models import Package, PackagePrice
from telli.payments.models import BookingMoney, Payment
from telli.reminders.models import ReminderSetting
from telli.tenancy.models import SyncedModel
from telli.waitlist.models import WaitlistEntry

SHARED_MODELS: dict[str, type[SyncedModel]] = {
    "members": Member,
    "halls": Hall,
    "hall_closures": HallClosure,
    "clients": Client,
    "bookings": Booking,
    "waitlist_entries": WaitlistEntry,
    "packages": Package,
}
OWNER_MODELS: dict[str, type[SyncedModel]] = {
    "booking_money": BookingMoney,
    "payments": Payment,
    "package_prices": PackagePrice,
    "offers": Offer,
}
PERSONAL_MODELS: dict[str, type[Notification | ReminderSetting]] = {
    "notifications": Notification,
    "reminder_settings": ReminderSetting,
}
SYNCED_MODELS = SHARED_MODELS | OWNER_MODELS | PERSONAL_MODELS


def list_visible_entities(member: Member) -> tuple[str, ...]:
    return tuple(SYNCED_MODELS if member.is_owner else SHARED_MODELS | PERSONAL_MODELS)


def build_visibility_filter(entity_name: str) -> ColumnElement[bool]:
    """The filter's parameters are `business_id` and `member_id`."""
    is_same_business = SYNCED_MODELS[entity_name].business_id == bindparam("business_id")
    if entity_name in PERSONAL_MODELS:
        return is_same_business & (PERSONAL_MODELS[entity_name].member_id == bindparam("member_id"))
    return is_same_business
