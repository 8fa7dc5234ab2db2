"""A small business whose texts are near their limits and whose amounts have eight digits."""

from datetime import timedelta
from textwrap import shorten

from dev.seed.builder import DatasetBuilder
from dev.seed.records import (
    add_offer,
    add_option_notifications,
    add_waitlist_entry,
    choose_package,
)
from dev.seed.timeline import Slot, add_booking
from telli import limits
from telli.bookings.models import EventType
from telli.clients.models import Client
from telli.closures.models import HallClosure
from telli.halls.models import Hall, HallSession
from telli.notifications.models import NotificationKind
from telli.packages.models import Package
from telli.payments.models import PaymentKind, PaymentMethod


def repeat_text(text: str, max_length: int = limits.MAX_NAME_LENGTH) -> str:
    """Repeat `text` up to the last whole word that fits in `max_length`."""
    return shorten(f"{text} " * (max_length // len(text) + 1), max_length, placeholder="")


NOTES = repeat_text(
    "Şehir dışından gelecek davetliler için otopark, vestiyer ve karşılama masası hazırlanacak.",
    limits.MAX_NOTES_LENGTH,
)
MENU_ITEM = "Ağır ateşte pişirilmiş kuzu incik, hünkârbeğendi ve bademli iç pilav eşliğinde"


def add_long_names_dataset(builder: DatasetBuilder) -> None:
    business = builder.scope.business
    business.name = repeat_text("Büyükçekmece Şehzadebaşı Uluslararası Düğün ve Davet Sarayları")
    business.phone = "+902120001122"
    business.address = repeat_text(
        "Mimarsinan Mahallesi, Gazi Mustafa Kemal Paşa Bulvarı No: 1453, Büyükçekmece, İstanbul",
        limits.MAX_ADDRESS_LENGTH,
    )
    hall = builder.add_hall(
        repeat_text("Boğaziçi Manzaralı Kristal Avizeli Büyük Balo Salonu"),
        capacity=limits.MAX_CAPACITY,
    )
    other_hall = builder.add_hall(repeat_text("Havuzbaşı Kır Düğünü Bahçesi"), capacity=12_500)
    add_closure(builder, other_hall)
    packages = [
        add_package(builder, "Osmanlı Saray Mutfağı Ziyafet Menüsü", limits.MAX_MENU_ITEM_COUNT),
        add_package(builder, "Güneydoğu Anadolu Yöresel Lezzetler Menüsü", item_count=3),
    ]
    client = add_client(builder, "Abdurrahman Muhammed Mustafa Küçükkaraosmanoğulları")
    add_wedding(builder, client, hall, packages[0], day_offset=2, due_day_offset=-12)
    add_wedding(builder, client, hall, packages[1], day_offset=9, due_day_offset=1)
    add_expiring_option(builder, hall)
    offer = add_offer(builder, packages, client_id=client.id, days_ago=2)
    choose_package(builder, offer, packages[1])


def add_client(builder: DatasetBuilder, name: str) -> Client:
    return builder.add_client(repeat_text(name), notes=NOTES)


def add_package(builder: DatasetBuilder, name: str, item_count: int) -> Package:
    items = [
        repeat_text(f"{number}. {MENU_ITEM}", limits.MAX_MENU_ITEM_LENGTH)
        for number in range(1, item_count + 1)
    ]
    return builder.add_package(repeat_text(name), items=items, lira_per_guest=12_750, notes=NOTES)


def add_wedding(
    builder: DatasetBuilder,
    client: Client,
    hall: Hall,
    package: Package,
    *,
    day_offset: int,
    due_day_offset: int,
) -> None:
    timeline = add_booking(
        builder,
        client,
        Slot(hall, builder.get_date(day_offset), HallSession.EVENING),
        EventType.WEDDING,
        guest_count=hall.capacity,
        days_ago=60,
        package=package,
        notes=NOTES,
    )
    timeline.set_total(98_765_432, next_due_date=builder.get_date(due_day_offset))
    timeline.add_payment(23_456_789, PaymentKind.DEPOSIT, PaymentMethod.CASH, days_ago=60)
    timeline.add_payment(34_567_890, PaymentKind.INSTALMENT, PaymentMethod.TRANSFER, days_ago=0)


def add_expiring_option(builder: DatasetBuilder, hall: Hall) -> None:
    now = builder.scope.now
    slot = Slot(hall, builder.get_date(2), HallSession.DAY)
    booking = add_booking(
        builder,
        add_client(builder, "Şerife Gülbahar Nurcihan Hacıabdullahoğlu Büyükyıldırım"),
        slot,
        EventType.CIRCUMCISION,
        guest_count=18_888,
        days_ago=3,
        option_expires_at=now + timedelta(hours=14),
        author=builder.staff,
    ).booking
    add_option_notifications(builder, booking, NotificationKind.OPTION_EXPIRING, created_at=now)
    waiting_client = add_client(builder, "Ümmügülsüm Feyzanur Çalışkantürkoğlu Karamehmetoğlu")
    add_waitlist_entry(builder, waiting_client, slot, guest_count=15_000, notes=NOTES)


def add_closure(builder: DatasetBuilder, hall: Hall) -> None:
    closure = HallClosure(
        hall_id=hall.id,
        date_from=builder.get_date(2),
        date_to=builder.get_date(5),
        sessions=list(HallSession),
        reason=repeat_text("Havalandırma ve aydınlatma sistemlerinin yenilenmesi"),
    )
    builder.add_row(closure)
