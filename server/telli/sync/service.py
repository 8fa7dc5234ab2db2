from collections.abc import Sequence

from telli.businesses.models import Business
from telli.errors import DomainError, ErrorCode
from telli.members.models import Member
from telli.sync.cursor import decode_cursor, encode_cursor
from telli.sync.schemas import SyncChanges, SyncPage
from telli.sync.statements import select_changed_rows, select_first_revisions, select_page_end
from telli.sync.visibility import SYNCED_MODELS, list_visible_entities
from telli.tenancy.records import fetch_row_values
from telli.tenancy.scopes import BusinessScope

PAGE_ROW_COUNT = 2_000

RowsByEntity = dict[str, Sequence[object]]


def pull_changes(scope: BusinessScope, *, member: Member, cursor: str) -> SyncPage:
    """Return about one page of the rows that changed after `cursor`, in whole revisions."""
    business = scope.db_session.get(Business, scope.business_id)
    if business is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "the member's business was deleted")
    cursor_revision = decode_cursor(business, cursor) if cursor else 0
    from_revision = cursor_revision or 0
    changes, to_revision = fetch_next_rows(
        scope, member, from_revision=from_revision, last_revision=business.revision
    )
    has_business_changed = from_revision < business.record_revision <= to_revision
    changes["businesses"] = [business] if has_business_changed else []
    return SyncPage(
        cursor=encode_cursor(business, to_revision),
        has_more=to_revision < business.revision,
        is_reset=cursor_revision is None,
        progress=to_revision / business.revision,
        changes=SyncChanges.model_validate(changes),
    )


def fetch_next_rows(
    scope: BusinessScope, member: Member, *, from_revision: int, last_revision: int
) -> tuple[RowsByEntity, int]:
    """Return the rows of one page, and the revision at which that page ends."""
    rows_by_entity: RowsByEntity = {entity_name: [] for entity_name in SYNCED_MODELS}
    if from_revision == last_revision:
        return rows_by_entity, last_revision

    entity_names = list_visible_entities(member)
    parameters = {
        "business_id": member.business_id,
        "member_id": member.id,
        "from_revision": from_revision,
    }
    page_end = scope.db_session.scalar(select_page_end(entity_names, PAGE_ROW_COUNT), parameters)
    to_revision = page_end or last_revision
    (first_revisions,) = fetch_row_values(scope, select_first_revisions(entity_names), parameters)
    for entity_name, first_revision in first_revisions.items():
        if first_revision is not None and first_revision <= to_revision:
            rows_by_entity[entity_name] = fetch_row_values(
                scope, select_changed_rows(entity_name), {**parameters, "to_revision": to_revision}
            )
    return rows_by_entity, to_revision
