from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from telli.auth.models import AuthSession, User
from telli.auth.tokens import encode_token
from telli.context import AppContext
from telli.live.notifier import AuthSessionRevoked
from telli.members.queries import find_membership


def start_auth_session(
    context: AppContext,
    db_session: Session,
    *,
    user: User,
    device_name: str | None,
    is_code_verified: bool,
) -> str:
    """Return the new auth session's token."""
    now = context.clock()
    auth_session = AuthSession(
        user_id=user.id,
        device_name=device_name or None,
        created_at=now,
        last_used_at=now,
        code_verified_at=now if is_code_verified else None,
    )
    db_session.add(auth_session)
    db_session.flush()
    member = find_membership(db_session, user.id)
    return encode_token(context.settings, auth_session_id=auth_session.id, member=member)


def revoke_auth_sessions(
    context: AppContext, db_session: Session, condition: ColumnElement[bool]
) -> Sequence[UUID]:
    """Delete the auth sessions that match `condition`, close their WebSockets, return their ids."""
    statement = delete(AuthSession).where(condition).returning(AuthSession.id)
    auth_session_ids = db_session.scalars(statement).all()
    for auth_session_id in auth_session_ids:
        context.change_notifier.publish_event(db_session, AuthSessionRevoked(auth_session_id))
    return auth_session_ids
