"""Resolves a bearer token to the auth session and member that it stands for."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select, update

from telli.auth.models import AuthSession
from telli.auth.tokens import decode_token
from telli.context import AppContext, Context
from telli.errors import DomainError, ErrorCode
from telli.members.models import Member

AUTH_SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(minutes=10)

PRINCIPAL_STATEMENT = (
    select(AuthSession, Member)
    .outerjoin(Member, (Member.user_id == AuthSession.user_id) & Member.deleted_at.is_(None))
    .where(AuthSession.id == bindparam("auth_session_id"))
    .where(AuthSession.last_used_at > bindparam("used_after"))
)

bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class Principal:
    """The caller. Both objects are detached from their database session."""

    auth_session: AuthSession
    member: Member | None


def authenticate_token(context: AppContext, token: str) -> Principal:
    claims = decode_token(context.settings, token)
    now = context.clock()
    parameters = {
        "auth_session_id": claims.auth_session_id,
        "used_after": now - AUTH_SESSION_IDLE_TIMEOUT,
    }
    with context.database.autocommit_sessionmaker.begin() as db_session:
        row = db_session.execute(PRINCIPAL_STATEMENT, parameters).first()
        if row is None:
            raise DomainError(ErrorCode.UNAUTHENTICATED, "the auth session has ended")
        principal = Principal(auth_session=row.AuthSession, member=row.Member)
        business_id = principal.member.business_id if principal.member else None
        if claims.business_id not in (None, business_id):
            raise DomainError(ErrorCode.UNAUTHENTICATED, "the token's membership has ended")
        if now - principal.auth_session.last_used_at > LAST_USED_RESOLUTION:
            db_session.execute(
                update(AuthSession).filter_by(id=claims.auth_session_id).values(last_used_at=now)
            )
    return principal


def get_principal(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "the Authorization header is missing")
    return authenticate_token(context, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]
