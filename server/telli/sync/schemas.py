from pydantic import Field

from telli.bookings.schemas import BookingRecord
from telli.businesses.schemas import BusinessRecord
from telli.clients.schemas import ClientRecord
from telli.closures.schemas import HallClosureRecord
from telli.halls.schemas import HallRecord
from telli.members.schemas import MemberRecord
from telli.notifications.schemas import NotificationRecord
from telli.offers.schemas import OfferRecord
from telli.packages.schemas import PackagePriceRecord, PackageRecord
from telli.payments.schemas import BookingMoneyRecord, PaymentRecord
from telli.reminders.schemas import ReminderSettingRecord
from telli.schemas import ApiModel
from telli.waitlist.schemas import WaitlistEntryRecord


class SyncChanges(ApiModel):
    businesses: list[BusinessRecord]
    members: list[MemberRecord]
    halls: list[HallRecord]
    hall_closures: list[HallClosureRecord]
    clients: list[ClientRecord]
    bookings: list[BookingRecord]
    waitlist_entries: list[WaitlistEntryRecord]
    packages: list[PackageRecord]
    booking_money: list[BookingMoneyRecord]
    payments: list[PaymentRecord]
    package_prices: list[PackagePriceRecord]
    offers: list[OfferRecord]
    notifications: list[NotificationRecord]
    reminder_settings: list[ReminderSettingRecord]


class SyncPage(ApiModel):
    cursor: str
    has_more: bool
    is_reset: bool = Field(description="The cursor was obsolete: replace the cache.")
    progress: float = Field(description="The share of all revisions that `cursor` covers, 0 to 1")
    changes: SyncChanges
