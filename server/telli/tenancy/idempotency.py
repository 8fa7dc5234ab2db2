from uuid import UUID

from telli.errors import RepeatedRequestError
from telli.tenancy.models import IdempotencyKey
from telli.tenancy.scopes import WriteScope


def claim_idempotency_key(scope: WriteScope, *, member_id: UUID, key: str) -> None:
    """Store `key` with the write. A refused write rolls back and leaves its key unused."""
    if scope.db_session.get(IdempotencyKey, (member_id, key)) is not None:
        raise RepeatedRequestError
    scope.db_session.add(IdempotencyKey(member_id=member_id, key=key))
