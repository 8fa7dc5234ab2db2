from calendar import SATURDAY, SUNDAY

from dev.seed.builder import DatasetBuilder
from dev.seed.demo.venue import Venue
from dev.seed.records import add_waitlist_entry
from dev.seed.timeline import Slot, add_booking
from telli.bookings.models import EventType
from telli.halls.models import HallSession
from telli.notifications.models import Notification, NotificationKind
from telli.payments.models import PaymentKind, PaymentMethod


def add_cancellation_holding_money(builder: DatasetBuilder, venue: Venue) -> None:
    """Add a booking that staff cancelled, which freed a slot that another client waits for."""
    event_date = builder.get_weekday_date(SATURDAY, week_offset=4)
    slot = Slot(venue.medium_hall, event_date, HallSession.EVENING)
    timeline = add_booking(
        builder,
        builder.add_client("Kemal Özdemir"),
        slot,
        EventType.WEDDING,
        guest_count=300,
        days_ago=90,
        package=venue.silver_package,
        author=builder.staff,
    )
    timeline.set_total(210_000)
    timeline.add_payment(40_000, PaymentKind.DEPOSIT, PaymentMethod.TRANSFER, days_ago=90)
    timeline.cancel_booking(reason="Düğün gelecek yıla ertelendi.", days_ago=1)
    entry = add_waitlist_entry(builder, builder.add_client("Pınar Ateş"), slot, guest_count=280)
    notification = Notification(
        member_id=builder.owner.id,
        kind=NotificationKind.WAITLIST_SLOT_FREED,
        waitlist_entry_id=entry.id,
        created_at=builder.get_past_instant(days_ago=1),
    )
    builder.add_row(notification)


def add_refunded_cancellation(builder: DatasetBuilder, venue: Venue) -> None:
    timeline = add_booking(
        builder,
        builder.add_client("Nazlı Karaca"),
        Slot(venue.small_hall, builder.get_weekday_date(SUNDAY, week_offset=2), HallSession.DAY),
        EventType.ENGAGEMENT,
        guest_count=100,
        days_ago=60,
        package=venue.cocktail_package,
    )
    money = timeline.set_total(40_000)
    timeline.add_payment(10_000, PaymentKind.DEPOSIT, PaymentMethod.CASH, days_ago=60)
    timeline.cancel_booking(reason="Nişan aile arasında yapılacak.", days_ago=5)
    timeline.add_payment(10_000, PaymentKind.REFUND, PaymentMethod.CASH, days_ago=5)
    money.is_refund_decided = True
