from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from telli.auth.models import AuthSession, User
from telli.auth.principal import Principal
from telli.context import AppContext
from telli.errors import DomainError, ErrorCode


@contextmanager
def begin_user_read(context: AppContext, principal: Principal) -> Iterator[tuple[Session, User]]:
    with context.database.read_sessionmaker.begin() as db_session:
        yield db_session, get_signed_in_user(db_session, principal, should_lock=False)


@contextmanager
def begin_user_write(context: AppContext, principal: Principal) -> Iterator[tuple[Session, User]]:
    """Lock the user, which serializes changes to their password and membership.

    A transaction that needs both locks takes this one before the business's.
    """
    with context.database.write_sessionmaker.begin() as db_session:
        yield db_session, get_signed_in_user(db_session, principal, should_lock=True)


def get_signed_in_user(db_session: Session, principal: Principal, *, should_lock: bool) -> User:
    user = db_session.get(User, principal.auth_session.user_id, with_for_update=should_lock)
    # Another request may have deleted either row since `principal` was authenticated.
    if user is None or db_session.get(AuthSession, principal.auth_session.id) is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "the auth session has ended")
    return user
