from uuid import UUID

from telli.errors import NotFoundError
from telli.tenancy.records import ModelT
from telli.tenancy.scopes import WriteScope


def soft_delete_record(scope: WriteScope, model: type[ModelT], record_id: UUID) -> ModelT:
    """Deleting again succeeds, because two offline devices may queue the same deletion."""
    record = scope.db_session.get(model, record_id)
    if record is None or record.business_id != scope.business_id:
        raise NotFoundError(model.__name__, record_id)
    record.deleted_at = record.deleted_at or scope.now
    return record
