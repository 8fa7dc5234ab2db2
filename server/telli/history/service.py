from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python

from telli.history.models import HistoryAction, HistoryEntry
from telli.tenancy.scopes import WriteScope


def record_history(
    scope: WriteScope,
    *,
    booking_id: UUID,
    action: HistoryAction,
    old_values: Mapping[str, object],
    new_values: Mapping[str, object],
) -> None:
    """Add an entry to a booking's history. The keys of both mappings are column names."""
    scope.db_session.add(
        HistoryEntry(
            business_id=scope.business_id,
            booking_id=booking_id,
            member_id=scope.actor.id if scope.actor else None,
            action=action,
            old_values=to_jsonable_python(old_values),
            new_values=to_jsonable_python(new_values),
            previous_client_id=old_values.get("client_id"),
            created_at=scope.now,
        )
    )
