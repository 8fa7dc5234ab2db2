"""Adds the records that refer to bookings, clients and packages."""

import secrets
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from dev.seed.builder import DatasetBuilder
from dev.seed.timeline import Slot
from telli.bookings.models import Booking, EventType
from telli.clients.models import Client
from telli.language import Language
from telli.notifications.models import Notification, NotificationKind
from telli.offers.models import Offer
from telli.offers.service import OFFER_LIFETIME, TOKEN_BYTE_COUNT, build_snapshot
from telli.packages.models import Package
from telli.waitlist.models import WaitlistEntry


def add_offer(
    builder: DatasetBuilder,
    packages: Sequence[Package],
    *,
    client_id: UUID,
    days_ago: int,
    booking_id: UUID | None = None,
    show_prices: bool = True,
) -> Offer:
    created_at = builder.get_past_instant(days_ago)
    prices = builder.prices_by_package_id if show_prices else {}
    offer = Offer(
        client_id=client_id,
        booking_id=booking_id,
        package_ids=[str(package.id) for package in packages],
        packages=[build_snapshot(package, prices.get(package.id)) for package in packages],
        show_prices=show_prices,
        language=Language.TURKISH,
        token=secrets.token_hex(TOKEN_BYTE_COUNT),
        created_at=created_at,
        expires_at=created_at + OFFER_LIFETIME,
    )
    return builder.add_row(offer)


def choose_package(builder: DatasetBuilder, offer: Offer, package: Package) -> None:
    offer.chosen_package_id = package.id
    offer.chosen_at = builder.get_past_instant(days_ago=1)
    notification = Notification(
        member_id=builder.owner.id,
        kind=NotificationKind.OFFER_CHOSEN,
        offer_id=offer.id,
        created_at=offer.chosen_at,
    )
    builder.add_row(notification)


def add_option_notifications(
    builder: DatasetBuilder,
    booking: Booking,
    kind: NotificationKind,
    *,
    created_at: datetime,
    is_read: bool = False,
) -> None:
    for member in (builder.owner, builder.staff):
        notification = Notification(
            member_id=member.id,
            kind=kind,
            booking_id=booking.id,
            option_expires_at=booking.option_expires_at,
            is_read=is_read,
            created_at=created_at,
        )
        builder.add_row(notification)


def add_waitlist_entry(
    builder: DatasetBuilder, client: Client, slot: Slot, *, guest_count: int, notes: str = ""
) -> WaitlistEntry:
    entry = WaitlistEntry(
        hall_id=slot.hall.id,
        client_id=client.id,
        date=slot.date,
        session=slot.session,
        event_type=EventType.WEDDING,
        guest_count=guest_count,
        notes=notes,
        created_at=builder.get_past_instant(days_ago=2),
    )
    return builder.add_row(entry)
