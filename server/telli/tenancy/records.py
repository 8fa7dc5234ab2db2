"""Tenant-scoped access to synced rows. Every query of business data starts here."""

from collections.abc import Mapping
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Executable, Select, bindparam, select

from telli.errors import DomainError, ErrorCode, NotFoundError
from telli.tenancy.models import SyncedModel
from telli.tenancy.scopes import BusinessScope, WriteScope

ModelT = TypeVar("ModelT", bound=SyncedModel)


def select_records(scope: BusinessScope, model: type[ModelT]) -> Select[ModelT]:
    return select(model).where(model.business_id == scope.business_id, model.deleted_at.is_(None))


def fetch_row_values(
    scope: BusinessScope, statement: Executable, parameters: Mapping[str, object]
) -> list[dict[str, Any]]:
    """Return plain dictionaries, which load and validate several times faster than ORM objects."""
    result = scope.db_session.connection().execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


@cache
def select_record_by_id(model: type[SyncedModel]) -> Executable:
    return select(model).filter_by(id=bindparam("id"))


@cache
def select_owning_business_id(model: type[SyncedModel]) -> Executable:
    return select(model.business_id).filter_by(id=bindparam("id"))


def find_record(scope: BusinessScope, model: type[ModelT], record_id: UUID) -> ModelT | None:
    record: ModelT | None = scope.db_session.scalar(select_record_by_id(model), {"id": record_id})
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
    business_id = scope.db_session.scalar(select_owning_business_id(model), {"id": record_id})
    if business_id is None:
        return
    if business_id != scope.business_id:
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
