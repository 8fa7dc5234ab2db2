from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import bindparam, event, select, update
from sqlalchemy.orm import Session

from telli.businesses.models import Business
from telli.context import TransactionContext
from telli.errors import NotFoundError
from telli.live.notifier import RevisionChanged
from telli.members.models import Member
from telli.tenancy.models import SyncedModel
from telli.tenancy.scopes import BusinessScope, WriteScope

WRITE_SCOPE_KEY = "write_scope"

LOCK_STATEMENT = (
    select(Business)
    .from_statement(
        update(Business)
        .where(Business.id == bindparam("business_id"))
        .values(revision=Business.revision + 1)
        .returning(Business)
    )
    .execution_options(populate_existing=True)
)


@contextmanager
def begin_business_read(
    context: TransactionContext, business_id: UUID, *, actor: Member | None = None
) -> Iterator[BusinessScope]:
    with context.database.read_sessionmaker.begin() as db_session:
        yield BusinessScope(db_session, business_id, context.clock(), actor)


@contextmanager
def begin_business_write(
    context: TransactionContext, business_id: UUID, *, actor: Member | None = None
) -> Iterator[WriteScope]:
    with context.database.write_sessionmaker.begin() as db_session:
        yield lock_business(context, db_session, business_id, actor=actor)


def lock_business(
    context: TransactionContext,
    db_session: Session,
    business_id: UUID,
    *,
    actor: Member | None = None,
) -> WriteScope:
    """Increment the business's revision, which serializes its writes until the commit."""
    business = db_session.scalar(LOCK_STATEMENT, {"business_id": business_id})
    if business is None:
        raise NotFoundError(Business.__name__, business_id)
    scope = WriteScope(db_session, business_id, context.clock(), actor, business)
    db_session.info[WRITE_SCOPE_KEY] = scope
    event = RevisionChanged(business_id, business.revision)
    context.change_notifier.publish_event(db_session, event)
    return scope


@event.listens_for(Session, "before_flush")
def stamp_changed_rows(db_session: Session, *flush_arguments: object) -> None:
    """Give each new or modified row the transaction's revision, so that devices pull it."""
    changed_rows = [*db_session.new, *filter(db_session.is_modified, db_session.dirty)]
    scope: WriteScope | None = db_session.info.get(WRITE_SCOPE_KEY)
    if scope is not None and scope.business in changed_rows:
        scope.business.record_revision = scope.business.revision
    for row in changed_rows:
        if not isinstance(row, SyncedModel):
            continue
        if scope is None:
            raise RuntimeError(f"{type(row).__name__} was modified without lock_business")
        row.business_id = row.business_id or scope.business_id
        row.created_at = row.created_at or scope.now
        row.updated_at = scope.now
        row.revision = scope.business.revision
