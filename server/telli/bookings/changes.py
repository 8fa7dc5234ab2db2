"""Modifies a booking and records the change in its history."""

from typing import Any

from telli.bookings.models import Booking
from telli.history.models import HistoryAction
from telli.history.service import record_history
from telli.tenancy.scopes import WriteScope

BookingValues = dict[str, Any]
"""Values by column name."""


def filter_changed_values(booking: Booking, values: BookingValues) -> BookingValues:
    return {name: value for name, value in values.items() if getattr(booking, name) != value}


def apply_changes(
    scope: WriteScope, booking: Booking, action: HistoryAction, changes: BookingValues
) -> None:
    old_values = {name: getattr(booking, name) for name in changes}
    for name, value in changes.items():
        setattr(booking, name, value)
    record_history(
        scope, booking_id=booking.id, action=action, old_values=old_values, new_values=changes
    )
