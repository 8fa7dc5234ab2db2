from uuid import UUID

from telli.bookings.dates import MAX_SYNC_DELAY, check_event_date
from telli.bookings.validation import check_capacity, check_hall_session
from telli.clients.models import Client
from telli.halls.models import Hall
from telli.tenancy.deletion import soft_delete_record
from telli.tenancy.records import get_record, insert_record, require_unused_id
from telli.tenancy.scopes import WriteScope
from telli.waitlist.models import WaitlistEntry
from telli.waitlist.schemas import WaitlistEntryCreate


def create_waitlist_entry(scope: WriteScope, body: WaitlistEntryCreate) -> WaitlistEntry:
    """The slot may be free, or recently past: the request may have been queued offline."""
    require_unused_id(scope, WaitlistEntry, body.id)
    hall = get_record(scope, Hall, body.hall_id)
    get_record(scope, Client, body.client_id)
    check_hall_session(hall, body.session)
    check_capacity(hall, body.guest_count)
    check_event_date(body.date, earliest_date=scope.today - MAX_SYNC_DELAY, today=scope.today)
    return insert_record(scope, WaitlistEntry(**body.model_dump()))


def delete_waitlist_entry(scope: WriteScope, entry_id: UUID) -> None:
    entry = soft_delete_record(scope, WaitlistEntry, entry_id)
    entry.notes = ""
