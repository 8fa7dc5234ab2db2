"""Reads of money and offers. For staff, these records do not exist."""

from uuid import UUID

from sqlalchemy import Select, false

from telli.errors import NotFoundError
from telli.tenancy.records import ModelT, get_record, select_records
from telli.tenancy.scopes import BusinessScope


def is_owner_scope(scope: BusinessScope) -> bool:
    return scope.actor is not None and scope.actor.is_owner


def select_owner_records(scope: BusinessScope, model: type[ModelT]) -> Select[ModelT]:
    statement = select_records(scope, model)
    return statement if is_owner_scope(scope) else statement.where(false())


def get_owner_record(scope: BusinessScope, model: type[ModelT], record_id: UUID) -> ModelT:
    if not is_owner_scope(scope):
        raise NotFoundError(model.__name__, record_id)
    return get_record(scope, model, record_id)
