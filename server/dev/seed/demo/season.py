"""Fills the remaining slots with ordinary bookings that are paid on time."""

from calendar import FRIDAY, SATURDAY, SUNDAY, THURSDAY
from collections.abc import Iterator
from datetime import timedelta
from itertools import product
from random import Random

from dev.seed.builder import DatasetBuilder
from dev.seed.demo.venue import Venue
from dev.seed.timeline import BookingTimeline, Slot, add_booking
from telli.bookings.models import Booking, BookingStatus, EventType
from telli.closures.models import HallClosure
from telli.halls.models import HallSession
from telli.history.models import HistoryAction
from telli.packages.models import Package
from telli.payments.models import PaymentKind, PaymentMethod

RANDOM_SEED = 7
DAY_OFFSETS = range(-100, 365)
SUMMER_MONTHS = (6, 7, 8, 9)
INSTALMENT_LEAD_DAYS = 45
FINAL_PAYMENT_LEAD_DAYS = 3

WEEKDAY_OCCUPANCY = 0.04
PEAK_OCCUPANCY = {
    (THURSDAY, HallSession.EVENING): 0.3,
    (FRIDAY, HallSession.EVENING): 0.85,
    (SATURDAY, HallSession.DAY): 0.75,
    (SATURDAY, HallSession.EVENING): 1.0,
    (SUNDAY, HallSession.DAY): 0.65,
    (SUNDAY, HallSession.EVENING): 0.85,
}
EVENT_TYPE_WEIGHTS = {
    HallSession.DAY: {
        EventType.WEDDING: 3,
        EventType.ENGAGEMENT: 3,
        EventType.CIRCUMCISION: 3,
        EventType.OTHER: 1,
    },
    HallSession.EVENING: {EventType.WEDDING: 7, EventType.HENNA: 2, EventType.ENGAGEMENT: 1},
}

FIRST_NAMES = """
    Ahmet Aslı Barış Begüm Berk Büşra Can Cansu Damla Deniz Ebru Ece Eren Esra Fatih Furkan Gamze
    Gökhan Hande Hüseyin İbrahim İrem Kaan Kübra Mehmet Melis Mustafa Oğuz Ömer Özge Sevgi Sinem
    Şeyma Tolga Uğur Ümit Yasemin Yusuf
"""
SURNAMES = """
    Acar Akgün Altun Avcı Başaran Bozkurt Coşkun Çakır Çetin Doğan Duman Erdem Güler Gündüz İnan
    Kaplan Keskin Kılıç Korkmaz Kurt Özkan Polat Sarı Sönmez Şimşek Taş Turan Ünal Yalçın Yıldız
"""


def add_season(builder: DatasetBuilder, venue: Venue) -> None:
    random = Random(RANDOM_SEED)
    slots = [
        slot
        for slot in generate_free_slots(builder, venue)
        if random.random() < get_booking_probability(builder, venue, slot)
    ]
    names = [" ".join(parts) for parts in product(FIRST_NAMES.split(), SURNAMES.split())]
    for slot, name in zip(slots, random.sample(names, len(slots)), strict=True):
        add_ordinary_booking(builder, venue, slot, client_name=name, random=random)


def generate_free_slots(builder: DatasetBuilder, venue: Venue) -> Iterator[Slot]:
    used_slots = {(row.hall_id, row.date, row.session) for row in builder.list_rows(Booking)}
    closures = builder.list_rows(HallClosure)
    halls = (venue.large_hall, venue.medium_hall, venue.small_hall)
    for date, hall, session in product(map(builder.get_date, DAY_OFFSETS), halls, HallSession):
        is_closed = any(
            closure.hall_id == hall.id and closure.date_from <= date <= closure.date_to
            for closure in closures
        )
        if not is_closed and (hall.id, date, session) not in used_slots:
            yield Slot(hall, date, session)


def get_booking_probability(builder: DatasetBuilder, venue: Venue, slot: Slot) -> float:
    today = builder.scope.today
    month_offset = 12 * (slot.date.year - today.year) + slot.date.month - today.month
    occupancy = PEAK_OCCUPANCY.get((slot.date.weekday(), slot.session), WEEKDAY_OCCUPANCY)
    probability = occupancy * slot.hall.capacity / venue.large_hall.capacity
    if month_offset in (0, 1):
        return probability
    if month_offset <= 4 or slot.date.month in SUMMER_MONTHS:
        return 0.4 * probability
    return 0.1 * probability


def select_package(venue: Venue, event_type: EventType, random: Random) -> Package:
    if event_type is EventType.HENNA:
        return venue.henna_package
    if event_type is EventType.WEDDING:
        return random.choice([venue.gold_package, venue.silver_package])
    return random.choice([venue.silver_package, venue.cocktail_package])


def add_ordinary_booking(
    builder: DatasetBuilder, venue: Venue, slot: Slot, *, client_name: str, random: Random
) -> None:
    weights = EVENT_TYPE_WEIGHTS[slot.session]
    [event_type] = random.choices(list(weights), list(weights.values()))
    package = select_package(venue, event_type, random)
    capacity_share = random.uniform(0.5, 0.9) if event_type is EventType.WEDDING else 0.4
    guest_count = round(int(slot.hall.capacity * capacity_share), -1)
    days_since_event = (builder.scope.today - slot.date).days
    days_ago = max(days_since_event + INSTALMENT_LEAD_DAYS, 0) + random.randint(1, 150)
    timeline = add_booking(
        builder,
        builder.add_client(client_name),
        slot,
        event_type,
        guest_count=guest_count,
        days_ago=days_ago,
        package=package,
        author=random.choice([builder.owner, builder.staff]),
    )
    total_lira = guest_count * builder.get_lira_per_guest(package)
    add_payments_to_date(timeline, total_lira, booked_days_ago=days_ago, random=random)
    if days_since_event > 0:
        completed_at = builder.get_past_instant(days_since_event - 1)
        timeline.update_booking(
            HistoryAction.COMPLETED, completed_at, status=BookingStatus.COMPLETED
        )


def add_payments_to_date(
    timeline: BookingTimeline, total_lira: int, *, booked_days_ago: int, random: Random
) -> None:
    today = timeline.builder.scope.today
    event_date = timeline.booking.date
    deposit_lira = round(total_lira // 5, -3)
    instalment_lira = 2 * deposit_lira
    final_lira = total_lira - deposit_lira - instalment_lira
    schedule = [
        (PaymentKind.DEPOSIT, deposit_lira, today - timedelta(booked_days_ago)),
        (PaymentKind.INSTALMENT, instalment_lira, event_date - timedelta(INSTALMENT_LEAD_DAYS)),
        (PaymentKind.FINAL, final_lira, event_date - timedelta(FINAL_PAYMENT_LEAD_DAYS)),
    ]
    money = timeline.set_total(total_lira)
    for kind, lira, due_date in schedule:
        if due_date > today:
            money.next_due_date = due_date
            return
        method = random.choice(list(PaymentMethod))
        timeline.add_payment(lira, kind, method, days_ago=(today - due_date).days)
