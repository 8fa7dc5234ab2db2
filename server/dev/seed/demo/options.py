"""Options that are open, about to expire and expired."""

from calendar import SATURDAY, SUNDAY, THURSDAY, WEDNESDAY
from datetime import timedelta

from dev.seed.builder import DatasetBuilder
from dev.seed.demo.venue import Venue
from dev.seed.records import add_offer, add_option_notifications, choose_package
from dev.seed.timeline import Slot, add_booking
from telli.bookings.models import BookingStatus, CancellationCause, EventType
from telli.clock import get_end_of_day
from telli.halls.models import HallSession
from telli.history.models import HistoryAction
from telli.notifications.models import NotificationKind


def add_expiring_option(builder: DatasetBuilder, venue: Venue) -> None:
    client = builder.add_client("Zeynep Aydın")
    event_date = builder.get_weekday_date(SUNDAY, week_offset=1)
    expires_at = builder.scope.now + timedelta(hours=14)
    booking = add_booking(
        builder,
        client,
        Slot(venue.large_hall, event_date, HallSession.EVENING),
        EventType.ENGAGEMENT,
        guest_count=220,
        days_ago=3,
        option_expires_at=expires_at,
        notes="Ailesiyle görüşüp haber verecek.",
    ).booking
    reminded_at = expires_at - timedelta(hours=48)
    add_option_notifications(
        builder, booking, NotificationKind.OPTION_EXPIRING, created_at=reminded_at
    )
    packages = [venue.gold_package, venue.silver_package, venue.cocktail_package]
    offer = add_offer(builder, packages, client_id=client.id, booking_id=booking.id, days_ago=3)
    choose_package(builder, offer, venue.silver_package)


def add_open_options(builder: DatasetBuilder, venue: Venue) -> None:
    options = [
        ("İlknur Işık", venue.large_hall, 2, THURSDAY, HallSession.EVENING),
        ("Burak Öztürk", venue.large_hall, 2, SUNDAY, HallSession.DAY),
        ("Merve Aksoy", venue.small_hall, 2, SATURDAY, HallSession.EVENING),
        ("Onur Yavuz", venue.large_hall, 3, WEDNESDAY, HallSession.EVENING),
        ("Ceren Bulut", venue.large_hall, 6, SUNDAY, HallSession.EVENING),
        ("Serkan Uçar", venue.medium_hall, 22, SATURDAY, HallSession.EVENING),
    ]
    for index, (name, hall, week_offset, weekday, session) in enumerate(options):
        guest_count = hall.capacity * 2 // 5 + 20 * index
        timeline = add_booking(
            builder,
            builder.add_client(name),
            Slot(hall, builder.get_weekday_date(weekday, week_offset=week_offset), session),
            EventType.WEDDING,
            guest_count=guest_count,
            days_ago=1,
            package=venue.silver_package,
            option_expires_at=get_end_of_day(builder.get_date(3 + index)),
        )
        timeline.set_total(guest_count * builder.get_lira_per_guest(venue.silver_package))


def add_expired_option(builder: DatasetBuilder, venue: Venue) -> None:
    expired_at = get_end_of_day(builder.get_date(-3))
    timeline = add_booking(
        builder,
        builder.add_client("Volkan Tekin"),
        Slot(venue.medium_hall, builder.get_weekday_date(SUNDAY, week_offset=4), HallSession.DAY),
        EventType.CIRCUMCISION,
        guest_count=200,
        days_ago=6,
        option_expires_at=expired_at,
        author=builder.staff,
    )
    timeline.update_booking(
        HistoryAction.EXPIRED,
        expired_at,
        status=BookingStatus.CANCELLED,
        cancellation_cause=CancellationCause.EXPIRED,
    )
    add_option_notifications(
        builder,
        timeline.booking,
        NotificationKind.OPTION_EXPIRED,
        created_at=expired_at,
        is_read=True,
    )
