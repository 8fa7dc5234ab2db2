from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from telli.members.models import Member, Role
from telli.tenancy.records import select_records
from telli.tenancy.scopes import BusinessScope


def list_members(scope: BusinessScope) -> Sequence[Member]:
    return scope.db_session.scalars(select_records(scope, Member)).all()


def get_owner(scope: BusinessScope) -> Member:
    statement = select_records(scope, Member).where(Member.role == Role.OWNER)
    return scope.db_session.scalars(statement).one()


def find_membership(db_session: Session, user_id: UUID) -> Member | None:
    return db_session.scalar(select(Member).where(Member.user_id == user_id))
