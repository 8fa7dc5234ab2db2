"""Decides which of the valid rows are stored."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from telli.bookings.models import BookingStatus, Slot
from telli.imports.client_matching import ClientIndex
from telli.imports.schemas import (
    ImportColumn,
    ImportErrorCode,
    ImportOutcome,
    ImportRow,
    ImportRowError,
    ImportValues,
)
from telli.imports.stored_calendar import StoredCalendar, load_client_index, load_stored_calendar
from telli.tenancy.scopes import BusinessScope


@dataclass(frozen=True, slots=True)
class PlannedBooking:
    id: UUID
    slot: Slot
    client_id: UUID
    values: ImportValues


@dataclass(frozen=True)
class ImportPlan:
    bookings: list[PlannedBooking]
    client_index: ClientIndex


def plan_import(scope: BusinessScope, rows: list[ImportRow]) -> ImportPlan:
    """Mark the skipped and the conflicting `rows`, and plan a booking for each other valid one."""
    calendar = load_stored_calendar(scope)
    plan = ImportPlan(bookings=[], client_index=load_client_index(scope))
    row_numbers_by_slot: dict[Slot, int] = {}
    for row in rows:
        values = row.values
        slot = get_slot(values)
        if row.errors or slot is None or values.client_name is None:
            continue
        if calendar.has_booking(slot, values.client_name, values.phone):
            row.outcome = ImportOutcome.SKIPPED
            continue
        if values.status is not BookingStatus.CANCELLED:
            if conflict := find_conflict(slot, calendar, row_numbers_by_slot):
                row.add_error(conflict)
                continue
            row_numbers_by_slot[slot] = row.row_number
        client_id = plan.client_index.resolve_client_id(values.client_name, values.phone)
        plan.bookings.append(PlannedBooking(uuid4(), slot, client_id, values))
    return plan


def get_slot(values: ImportValues) -> Slot | None:
    if values.hall_id is None or values.date is None or values.session is None:
        return None
    return Slot(values.hall_id, values.date, values.session)


def find_conflict(
    slot: Slot, calendar: StoredCalendar, row_numbers_by_slot: dict[Slot, int]
) -> ImportRowError | None:
    if slot in calendar.occupant_ids:
        code = ImportErrorCode.SLOT_CONFLICT
    elif slot in row_numbers_by_slot:
        code = ImportErrorCode.SLOT_CONFLICT_IN_FILE
    elif calendar.is_closed(slot):
        code = ImportErrorCode.SLOT_CLOSED
    else:
        return None
    return ImportRowError(
        column=ImportColumn.DATE,
        code=code,
        text=f"{slot.date:%d.%m.%Y}",
        conflicting_booking_id=calendar.occupant_ids.get(slot),
        conflicting_row_number=row_numbers_by_slot.get(slot),
    )
