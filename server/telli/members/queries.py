from collections.abc import Sequence

from telli.members.models import Member, Role
from telli.tenancy.records import select_records
from telli.tenancy.scopes import BusinessScope


def list_members(scope: BusinessScope) -> Sequence[Member]:
    return scope.db_session.scalars(select_records(scope, Member)).all()


def get_owner(scope: BusinessScope) -> Member:
    statement = select_records(scope, Member).where(Member.role == Role.OWNER)
    return scope.db_session.scalars(statement).one()
