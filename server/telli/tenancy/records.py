"""Tenant-scoped access to synced rows. Every query of business data starts here."""

from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, select

from telli.errors import DomainError, ErrorCode, NotFoundError
from telli.tenancy.models import SyncedModel
from telli.tenancy.scopes import BusinessScope, WriteScope

ModelT = TypeVar("ModelT", bound=SyncedModel)


def select_records(scope: BusinessScope, model: type[ModelT]) -> Select[ModelT]:
    return select(model).where(model.business_id == scope.business_id, model.deleted_at.is_(None))


def find_record(scope: BusinessScope, model: type[ModelT], record_id: UUID) -> ModelT | None:
    record = scope.db_session.get(model, record_id)
    if record is None or record.business_id != scope.business_id or record.deleted_at is not None:
        return None
    return record


def get_record(scope: BusinessScope, model: type[ModelT], record_id: UUID) -> ModelT:
    record = find_record(scope, model, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def require_unused_id(scope: WriteScope, model: type[SyncedModel], record_id: UUID) -> None:
    """Check an id that a device generated."""
    record = scope.db_session.get(model, record_id)
    if record is None:
        return
    if record.business_id != scope.business_id:
        raise NotFoundError(model.__name__, record_id)
    raise DomainError(ErrorCode.DUPLICATE_ID, f"{model.__name__} id={record_id} already exists")


def insert_record(scope: WriteScope, record: ModelT) -> ModelT:
    scope.db_session.add(record)
    scope.db_session.flush()
    return record


def apply_patch(record: object, patch: BaseModel) -> None:
    """Copy the fields that the request included from `patch` to `record`."""
    for field_name, value in patch.model_dump(exclude_unset=True).items():
        setattr(record, field_name, value)
