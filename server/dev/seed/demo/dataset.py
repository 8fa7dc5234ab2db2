"""The demo business: every state that a screen can show, relative to today."""

from calendar import MONDAY, WEDNESDAY
from datetime import timedelta

from dev.seed.builder import DatasetBuilder
from dev.seed.demo import balances, cancellations, options
from dev.seed.demo.season import add_season
from dev.seed.demo.venue import Venue, add_venue
from dev.seed.records import add_offer
from telli.closures.models import HallClosure
from telli.halls.models import HallSession

ELAPSED_TRIAL_TIME = timedelta(days=3, hours=1)


def add_demo_dataset(builder: DatasetBuilder) -> None:
    business = builder.scope.business
    business.phone = "+902240001122"
    business.address = "Lale Sokak No: 12, Nilüfer, Bursa"
    business.created_at -= ELAPSED_TRIAL_TIME
    business.trial_ends_at -= ELAPSED_TRIAL_TIME

    venue = add_venue(builder)
    balances.add_wedding_with_waitlist(builder, venue)
    balances.add_booking_with_voided_payment(builder, venue)
    balances.add_client_with_two_bookings(builder, venue)
    balances.add_overdue_bookings(builder, venue)
    balances.add_unpriced_bookings(builder, venue)
    options.add_expiring_option(builder, venue)
    options.add_open_options(builder, venue)
    options.add_expired_option(builder, venue)
    cancellations.add_cancellation_holding_money(builder, venue)
    cancellations.add_refunded_cancellation(builder, venue)
    add_unanswered_offers(builder, venue)
    add_closure(builder, venue)
    add_season(builder, venue)


def add_unanswered_offers(builder: DatasetBuilder, venue: Venue) -> None:
    """Add an open, an expired and a revoked offer."""
    packages = [venue.gold_package, venue.silver_package]
    add_offer(builder, packages, client_id=builder.add_client("Buse Ekinci").id, days_ago=1)
    add_offer(builder, packages, client_id=builder.add_client("Cem Soylu").id, days_ago=38)
    client = builder.add_client("Dilek Öz")
    offer = add_offer(builder, packages, client_id=client.id, days_ago=9, show_prices=False)
    offer.revoked_at = builder.get_past_instant(days_ago=7)


def add_closure(builder: DatasetBuilder, venue: Venue) -> None:
    closure = HallClosure(
        hall_id=venue.large_hall.id,
        date_from=builder.get_weekday_date(MONDAY, week_offset=4),
        date_to=builder.get_weekday_date(WEDNESDAY, week_offset=4),
        sessions=list(HallSession),
        reason="Parke bakımı",
    )
    builder.add_row(closure)
