"""What the business had stored before the import, loaded in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from telli.bookings.models import Booking, Slot
from telli.bookings.queries import select_occupying_bookings
from telli.clients.models import Client
from telli.closures.models import HallClosure
from telli.imports.client_matching import ClientIndex, IndexedClient, build_name_key
from telli.tenancy.records import select_records
from telli.tenancy.scopes import BusinessScope

SLOT_COLUMNS = (Booking.hall_id, Booking.date, Booking.session)


@dataclass(frozen=True)
class StoredCalendar:
    occupant_ids: dict[Slot, UUID]
    client_phones: dict[tuple[Slot, str], list[str | None]]
    """By slot and client name key, for every booking, cancelled ones too."""
    closures: Sequence[HallClosure]

    def has_booking(self, slot: Slot, client_name: str, phone: str | None) -> bool:
        stored_phones = self.client_phones.get((slot, build_name_key(client_name)), [])
        return any(phone is None or stored_phone in (phone, None) for stored_phone in stored_phones)

    def is_closed(self, slot: Slot) -> bool:
        return any(
            closure.date_from <= slot.date <= closure.date_to
            and closure.hall_id in (slot.hall_id, None)
            and slot.session in closure.sessions
            for closure in self.closures
        )


def load_stored_calendar(scope: BusinessScope) -> StoredCalendar:
    occupants = select_occupying_bookings(scope).with_only_columns(Booking.id, *SLOT_COLUMNS)
    occupant_ids = {
        Slot(hall_id, date, session): booking_id
        for booking_id, hall_id, date, session in scope.db_session.execute(occupants)
    }

    bookings = (
        select_records(scope, Booking)
        .join(Client)
        .with_only_columns(*SLOT_COLUMNS, Client.name, Client.phone)
    )
    client_phones = defaultdict(list)
    for hall_id, date, session, name, phone in scope.db_session.execute(bookings):
        client_phones[Slot(hall_id, date, session), build_name_key(name)].append(phone)

    closures = scope.db_session.scalars(select_records(scope, HallClosure)).all()
    return StoredCalendar(occupant_ids, client_phones, closures)


def load_client_index(scope: BusinessScope) -> ClientIndex:
    statement = (
        select_records(scope, Client)
        .with_only_columns(Client.id, Client.name, Client.phone)
        .order_by(Client.created_at)
    )
    return ClientIndex(IndexedClient(*row) for row in scope.db_session.execute(statement))
