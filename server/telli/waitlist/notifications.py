from collections.abc import Iterable

from sqlalchemy import tuple_

from telli.bookings.models import Slot
from telli.halls.models import Hall
from telli.members.queries import list_members
from telli.notifications.models import Notification, NotificationKind
from telli.notifications.service import enqueue_notification
from telli.tenancy.records import select_records
from telli.tenancy.scopes import WriteScope
from telli.waitlist.models import WaitlistEntry


def notify_freed_slots(scope: WriteScope, slots: Iterable[Slot]) -> None:
    """Notify every member once of each future slot in `slots` that has a waitlist."""
    entries = list_first_entries(scope, [slot for slot in slots if slot.date >= scope.today])
    if not entries:
        return
    for member in list_members(scope):
        for entry in entries:
            notification = Notification(
                member_id=member.id,
                kind=NotificationKind.WAITLIST_SLOT_FREED,
                waitlist_entry_id=entry.id,
            )
            enqueue_notification(scope, notification)


def list_first_entries(scope: WriteScope, slots: list[Slot]) -> list[WaitlistEntry]:
    """Return the oldest entry of each slot that its hall still offers."""
    statement = (
        select_records(scope, WaitlistEntry)
        .join(Hall)
        .add_columns(Hall)
        .where(tuple_(WaitlistEntry.hall_id, WaitlistEntry.date, WaitlistEntry.session).in_(slots))
        .order_by(WaitlistEntry.created_at, WaitlistEntry.revision)
    )
    entries_by_slot: dict[Slot, WaitlistEntry] = {}
    for entry, hall in scope.db_session.execute(statement):
        if entry.session in hall.bookable_sessions:
            entries_by_slot.setdefault(entry.slot, entry)
    return list(entries_by_slot.values())
