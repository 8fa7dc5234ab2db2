from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select

from telli.schemas import ApiModel
from telli.tenancy.records import ModelT
from telli.tenancy.scopes import BusinessScope

DEFAULT_PAGE_SIZE = 200
MAX_PAGE_SIZE = 1_000

ItemT = TypeVar("ItemT", bound=ApiModel)


class PageQuery(ApiModel):
    cursor: UUID | None = Field(default=None, description="`nextCursor` of the previous page")
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: UUID | None


def fetch_page(
    scope: BusinessScope, statement: Select[ModelT], query: PageQuery, schema: type[ItemT]
) -> Page[ItemT]:
    """Return the rows of `statement` that follow `query.cursor`, ordered by id."""
    id_column = statement.selected_columns.id
    if query.cursor is not None:
        statement = statement.where(id_column > query.cursor)
    rows = scope.db_session.scalars(statement.order_by(id_column).limit(query.limit + 1)).all()
    page_rows = rows[: query.limit]
    return Page(
        items=[schema.model_validate(row) for row in page_rows],
        next_cursor=page_rows[-1].id if len(rows) > query.limit else None,
    )
