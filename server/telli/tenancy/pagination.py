import operator
from collections.abc import Callable, Sequence
from functools import cache
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Executable, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute

from telli.schemas import ApiModel
from telli.tenancy.models import SyncedModel
from telli.tenancy.records import fetch_row_values
from telli.tenancy.scopes import BusinessScope

DEFAULT_PAGE_SIZE = 200
MAX_PAGE_SIZE = 1_000

ItemT = TypeVar("ItemT", bound=ApiModel)
Comparison = Callable[[Any, Any], ColumnElement[bool]]
Condition = tuple[str, Comparison, str]
"""A column name, a comparison and a parameter name."""


class PageQuery(ApiModel):
    cursor: UUID | None = Field(default=None, description="`nextCursor` of the previous page")
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: UUID | None


class Filter(NamedTuple):
    """Keeps the rows where `comparison(column, value)` holds, or every row if `value` is None."""

    column: InstrumentedAttribute[Any]
    comparison: Comparison
    value: object


def fetch_page(
    scope: BusinessScope,
    model: type[SyncedModel],
    query: PageQuery,
    schema: type[ItemT],
    filters: Sequence[Filter] = (),
) -> Page[ItemT]:
    """Return the business's records that match `filters` and follow `query.cursor`, by id."""
    parameters: dict[str, object] = {"business_id": scope.business_id, "limit": query.limit + 1}
    conditions: list[Condition] = []
    for column, comparison, value in [*filters, Filter(model.id, operator.gt, query.cursor)]:
        if value is not None:
            parameter_name = f"value_{len(conditions)}"
            parameters[parameter_name] = value
            conditions.append((column.key, comparison, parameter_name))

    rows = fetch_row_values(scope, build_page_statement(model, *conditions), parameters)
    page_rows = rows[: query.limit]
    return Page(
        items=[schema.model_validate(row) for row in page_rows],
        next_cursor=page_rows[-1]["id"] if len(rows) > query.limit else None,
    )


@cache
def build_page_statement(model: type[SyncedModel], *conditions: Condition) -> Executable:
    """Cached because building the statement takes longer than running it."""
    columns = model.__table__.columns
    statement = select(model.__table__).filter_by(
        business_id=bindparam("business_id"), deleted_at=None
    )
    for column_name, comparison, parameter_name in conditions:
        statement = statement.where(comparison(columns[column_name], bindparam(parameter_name)))
    return statement.order_by(columns.id).limit(bindparam("limit"))
