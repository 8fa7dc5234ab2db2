from collections.abc import Sequence

from sqlalchemy import RowMapping, select, union_all

from telli.businesses.models import Business
from telli.errors import DomainError, ErrorCode
from telli.members.models import Member
from telli.sync.cursor import decode_cursor, encode_cursor
from telli.sync.schemas import SyncChanges, SyncPage
from telli.sync.visibility import SYNCED_MODELS, build_visibility_filter
from telli.tenancy.scopes import BusinessScope

PAGE_ROW_COUNT = 2_000


def pull_changes(scope: BusinessScope, *, member: Member, cursor: str) -> SyncPage:
    """Return about one page of the rows that changed after `cursor`, in whole revisions."""
    business = scope.db_session.get(Business, scope.business_id)
    if business is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "the member's business was deleted")
    cursor_revision = decode_cursor(business, cursor) if cursor else 0
    from_revision = cursor_revision or 0
    to_revision = find_page_end(scope, member, from_revision) or business.revision

    changes: dict[str, Sequence[object]] = {
        entity_name: fetch_changed_rows(scope, member, entity_name, from_revision, to_revision)
        for entity_name in SYNCED_MODELS
    }
    has_business_changed = from_revision < business.record_revision <= to_revision
    changes["businesses"] = [business] if has_business_changed else []
    return SyncPage(
        cursor=encode_cursor(business, to_revision),
        has_more=to_revision < business.revision,
        is_reset=cursor_revision is None,
        progress=to_revision / business.revision,
        changes=SyncChanges.model_validate(changes),
    )


def find_page_end(scope: BusinessScope, member: Member, from_revision: int) -> int | None:
    """Return the revision of the page's last row, or None if all remaining rows fit in it."""
    revisions = union_all(
        *(
            select(model.revision).where(
                build_visibility_filter(entity_name, member), model.revision > from_revision
            )
            for entity_name, model in SYNCED_MODELS.items()
        )
    )
    return scope.db_session.scalar(revisions.order_by("revision").offset(PAGE_ROW_COUNT).limit(1))


def fetch_changed_rows(
    scope: BusinessScope, member: Member, entity_name: str, from_revision: int, to_revision: int
) -> Sequence[RowMapping]:
    model = SYNCED_MODELS[entity_name]
    statement = select(model.__table__).where(
        build_visibility_filter(entity_name, member),
        model.revision > from_revision,
        model.revision <= to_revision,
    )
    return scope.db_session.execute(statement).mappings().all()
