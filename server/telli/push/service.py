from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from telli.auth.models import AuthSession, PushPlatform
from telli.database import Database
from telli.members.models import Member


def clear_push_token(db_session: Session, token: str) -> None:
    db_session.execute(
        update(AuthSession).filter_by(push_token=token).values(push_token=None, push_platform=None)
    )


def store_push_token(
    database: Database, *, auth_session_id: UUID, token: str, platform: PushPlatform
) -> None:
    """Move `token` to the auth session, so a device gets no pushes for its previous user."""
    with database.write_sessionmaker.begin() as db_session:
        clear_push_token(db_session, token)
        db_session.execute(
            update(AuthSession)
            .filter_by(id=auth_session_id)
            .values(push_token=token, push_platform=platform)
        )


def list_push_tokens(database: Database, member_id: UUID) -> Sequence[tuple[str, PushPlatform]]:
    statement = (
        select(AuthSession.push_token, AuthSession.push_platform)
        .join(Member, Member.user_id == AuthSession.user_id)
        .where(Member.id == member_id)
    )
    with database.read_sessionmaker.begin() as db_session:
        rows = db_session.execute(statement).all()
    return [(token, platform) for token, platform in rows if token and platform]
