"""The statements of a pull, each built once.

Their parameters are `business_id`, `member_id`, `from_revision` and those named below.
"""

from functools import cache

from sqlalchemy import ColumnElement, Executable, Select, bindparam, select, union_all

from telli.sync.visibility import SYNCED_MODELS, build_visibility_filter


def build_change_filter(entity_name: str) -> ColumnElement[bool]:
    is_changed = SYNCED_MODELS[entity_name].revision > bindparam("from_revision")
    return build_visibility_filter(entity_name) & is_changed


def select_revisions(entity_name: str) -> Select[int]:
    revision = SYNCED_MODELS[entity_name].revision
    return select(revision).where(build_change_filter(entity_name)).order_by(revision)


@cache
def select_first_revisions(entity_names: tuple[str, ...]) -> Executable:
    """Select one row that holds, for each entity, the revision of its first change or NULL."""
    return select(*(select_revisions(name).limit(1).label(name) for name in entity_names))


@cache
def select_page_end(entity_names: tuple[str, ...], row_count: int) -> Executable:
    """Select the revision of the change that follows the first `row_count` changes."""
    # Without the inner limits, every page would sort all of the remaining rows.
    subqueries = [select_revisions(name).limit(row_count + 1).subquery() for name in entity_names]
    revisions = union_all(*(select(subquery) for subquery in subqueries))
    return revisions.order_by("revision").offset(row_count).limit(1)


@cache
def select_changed_rows(entity_name: str) -> Executable:
    """Select the changes up to and including the parameter `to_revision`."""
    model = SYNCED_MODELS[entity_name]
    return select(model.__table__).where(
        build_change_filter(entity_name), model.revision <= bindparam("to_revision")
    )
