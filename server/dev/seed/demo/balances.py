"""Confirmed bookings whose balance is due, overdue or not known yet."""

from calendar import FRIDAY, SATURDAY, SUNDAY

from dev.seed.builder import DatasetBuilder
from dev.seed.demo.venue import Venue
from dev.seed.records import add_waitlist_entry
from dev.seed.timeline import Slot, add_booking
from telli.bookings.models import EventType
from telli.halls.models import HallSession
from telli.payments.models import PaymentKind, PaymentMethod


def add_wedding_with_waitlist(builder: DatasetBuilder, venue: Venue) -> None:
    event_date = builder.get_weekday_date(SATURDAY, week_offset=2)
    slot = Slot(venue.large_hall, event_date, HallSession.EVENING)
    timeline = add_booking(
        builder,
        builder.add_client("Selin Çelik", notes="Hafta içi 18.00'den sonra aranmak istiyor."),
        slot,
        EventType.WEDDING,
        guest_count=400,
        days_ago=114,
        package=venue.gold_package,
        notes="Nikâh 19.30'da bahçede kıyılacak. On iki vejetaryen tabak.",
    )
    timeline.set_total(380_000, next_due_date=builder.get_date(7))
    timeline.add_payment(80_000, PaymentKind.DEPOSIT, PaymentMethod.CASH, days_ago=114)
    timeline.add_payment(150_000, PaymentKind.INSTALMENT, PaymentMethod.TRANSFER, days_ago=0)
    waiting_client = builder.add_client("Çağrı Şen")
    add_waitlist_entry(builder, waiting_client, slot, guest_count=350, notes="Pazar da olabilir.")


def add_booking_with_voided_payment(builder: DatasetBuilder, venue: Venue) -> None:
    timeline = add_booking(
        builder,
        builder.add_client("Murat Kaya"),
        Slot(venue.large_hall, builder.get_weekday_date(SATURDAY, week_offset=1), HallSession.DAY),
        EventType.CIRCUMCISION,
        guest_count=250,
        days_ago=40,
        package=venue.cocktail_package,
    )
    timeline.set_total(100_000, next_due_date=builder.get_date(1))
    payment = timeline.add_payment(3_000, PaymentKind.DEPOSIT, PaymentMethod.CASH, days_ago=40)
    timeline.void_payment(payment, reason="Tutar yanlış girildi.")
    timeline.add_payment(30_000, PaymentKind.DEPOSIT, PaymentMethod.CASH, days_ago=40)


def add_client_with_two_bookings(builder: DatasetBuilder, venue: Venue) -> None:
    client = builder.add_client("Derya Koç")
    henna_date = builder.get_weekday_date(FRIDAY, week_offset=5)
    henna = add_booking(
        builder,
        client,
        Slot(venue.small_hall, henna_date, HallSession.EVENING),
        EventType.HENNA,
        guest_count=120,
        days_ago=75,
        package=venue.henna_package,
    )
    henna.set_total(54_000)
    henna.add_payment(14_000, PaymentKind.DEPOSIT, PaymentMethod.CASH, days_ago=75)
    henna.add_payment(40_000, PaymentKind.FINAL, PaymentMethod.CASH, days_ago=0)
    wedding_date = builder.get_weekday_date(SATURDAY, week_offset=5)
    wedding = add_booking(
        builder,
        client,
        Slot(venue.large_hall, wedding_date, HallSession.EVENING),
        EventType.WEDDING,
        guest_count=500,
        days_ago=75,
        package=venue.silver_package,
    )
    wedding.set_total(350_000, next_due_date=builder.get_date(13))
    wedding.add_payment(70_000, PaymentKind.DEPOSIT, PaymentMethod.TRANSFER, days_ago=75)
    wedding.add_payment(70_000, PaymentKind.INSTALMENT, PaymentMethod.CARD, days_ago=0)


def add_overdue_bookings(builder: DatasetBuilder, venue: Venue) -> None:
    wedding_date = builder.get_weekday_date(SATURDAY, week_offset=3)
    wedding = add_booking(
        builder,
        builder.add_client("Hakan Demir"),
        Slot(venue.large_hall, wedding_date, HallSession.EVENING),
        EventType.WEDDING,
        guest_count=300,
        days_ago=130,
        package=venue.silver_package,
    )
    wedding.set_total(210_000, next_due_date=builder.get_date(-7))
    wedding.add_payment(50_000, PaymentKind.DEPOSIT, PaymentMethod.CASH, days_ago=130)
    wedding.add_payment(70_000, PaymentKind.INSTALMENT, PaymentMethod.TRANSFER, days_ago=55)
    engagement = add_booking(
        builder,
        builder.add_client("Gizem Arslan"),
        Slot(venue.small_hall, builder.get_weekday_date(SUNDAY, week_offset=3), HallSession.DAY),
        EventType.ENGAGEMENT,
        guest_count=90,
        days_ago=45,
        package=venue.cocktail_package,
    )
    engagement.set_total(36_000, next_due_date=builder.get_date(-3))
    engagement.add_payment(12_000, PaymentKind.DEPOSIT, PaymentMethod.CARD, days_ago=45)


def add_unpriced_bookings(builder: DatasetBuilder, venue: Venue) -> None:
    for week_offset, name in enumerate(["Elif Şahin", "Tuğba Erdoğan", "Şule Güneş"], start=2):
        event_date = builder.get_weekday_date(FRIDAY, week_offset=week_offset)
        add_booking(
            builder,
            builder.add_client(name),
            Slot(venue.medium_hall, event_date, HallSession.EVENING),
            EventType.HENNA,
            guest_count=180,
            days_ago=2,
            author=builder.staff,
        )
