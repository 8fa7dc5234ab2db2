from sqlalchemy import delete

from telli.auth.auth_sessions import revoke_auth_sessions
from telli.auth.models import AuthSession, Challenge, RateLimitCounter
from telli.auth.principal import AUTH_SESSION_IDLE_TIMEOUT
from telli.context import AppContext
from telli.invites.models import Invite


def delete_stale_auth_records(context: AppContext) -> None:
    """Delete expired rows. Used codes and used or revoked invites are deleted immediately."""
    now = context.clock()
    for model in (Challenge, RateLimitCounter, Invite):
        with context.database.write_sessionmaker.begin() as db_session:
            db_session.execute(delete(model).where(model.expires_at <= now))
    with context.database.write_sessionmaker.begin() as db_session:
        is_idle = AuthSession.last_used_at <= now - AUTH_SESSION_IDLE_TIMEOUT
        revoke_auth_sessions(context, db_session, is_idle)
