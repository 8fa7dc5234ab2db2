"""Reads of money and offers. For staff, these records do not exist."""

from collections.abc import Sequence
from uuid import UUID

from telli.errors import NotFoundError
from telli.tenancy.models import SyncedModel
from telli.tenancy.pagination import Filter, ItemT, Page, PageQuery, fetch_page
from telli.tenancy.records import ModelT, get_record
from telli.tenancy.scopes import BusinessScope


def is_owner_scope(scope: BusinessScope) -> bool:
    return scope.actor is not None and scope.actor.is_owner


def fetch_owner_page(
    scope: BusinessScope,
    model: type[SyncedModel],
    query: PageQuery,
    schema: type[ItemT],
    filters: Sequence[Filter] = (),
) -> Page[ItemT]:
    if not is_owner_scope(scope):
        return Page(items=[], next_cursor=None)
    return fetch_page(scope, model, query, schema, filters)


def get_owner_record(scope: BusinessScope, model: type[ModelT], record_id: UUID) -> ModelT:
    if not is_owner_scope(scope):
        raise NotFoundError(model.__name__, record_id)
    return get_record(scope, model, record_id)
