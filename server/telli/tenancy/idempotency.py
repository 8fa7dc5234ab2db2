from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, exists, insert, select

from telli.errors import RepeatedRequestError
from telli.tenancy.models import IdempotencyKey
from telli.tenancy.scopes import WriteScope

MEMBER_ID_PARAMETER = bindparam("member_id", type_=Uuid)
KEY_PARAMETER = bindparam("key", type_=Text)
INSERT_IF_UNUSED_STATEMENT = (
    insert(IdempotencyKey)
    .from_select(
        ["member_id", "key"],
        select(MEMBER_ID_PARAMETER, KEY_PARAMETER).where(
            ~exists().where(
                IdempotencyKey.member_id == MEMBER_ID_PARAMETER, IdempotencyKey.key == KEY_PARAMETER
            )
        ),
    )
    .returning(IdempotencyKey.key)
)


def claim_idempotency_key(scope: WriteScope, *, member_id: UUID, key: str) -> None:
    """Store `key` with the write. A refused write rolls back and leaves its key unused."""
    parameters = {"member_id": member_id, "key": key}
    if scope.db_session.connection().scalar(INSERT_IF_UNUSED_STATEMENT, parameters) is None:
        raise RepeatedRequestError
