from pydantic.alias_generators import to_camel

from telli.bookings.models import Slot
from telli.bookings.schemas import BookingUpdate
from telli.errors import FieldErrorCode, InvalidFieldError
from telli.halls.models import Hall, HallSession

SLOT_FIELDS = frozenset(Slot._fields)
TRANSITION_FIELDS = frozenset({"status", "option_expires_at"})


def check_hall_session(hall: Hall, session: HallSession) -> None:
    if hall.archived:
        raise InvalidFieldError("hallId", FieldErrorCode.ARCHIVED, f"Hall id={hall.id} is archived")
    if session not in hall.sessions:
        message = f"Hall id={hall.id} does not offer session={session}"
        raise InvalidFieldError("session", FieldErrorCode.SESSION_NOT_OFFERED, message)


def check_capacity(hall: Hall, guest_count: int | None) -> None:
    if guest_count is not None and guest_count > hall.capacity:
        message = f"guestCount={guest_count} exceeds capacity={hall.capacity}"
        raise InvalidFieldError(
            "guestCount", FieldErrorCode.OVER_CAPACITY, message, limit=hall.capacity
        )


def check_dependent_fields(body: BookingUpdate) -> None:
    """Refuse a `body` that holds part of a slot, or a transition without `previous_status`."""
    sent_fields = body.model_fields_set
    required_fields: set[str] = set()
    if sent_fields & SLOT_FIELDS:
        required_fields |= SLOT_FIELDS
    if sent_fields & TRANSITION_FIELDS:
        required_fields.add("previous_status")
    if missing_fields := required_fields - sent_fields:
        field_name = to_camel(min(missing_fields))
        message = f"{field_name} is required with {', '.join(sorted(map(to_camel, sent_fields)))}"
        raise InvalidFieldError(field_name, FieldErrorCode.REQUIRED, message)
