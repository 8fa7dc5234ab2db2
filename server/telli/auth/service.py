from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from telli.auth.auth_sessions import start_auth_session
from telli.auth.challenges import consume_challenge
from telli.auth.hashing import verify_password
from telli.auth.models import Challenge, User
from telli.auth.rate_limits import ATTEMPTS_PER_IP, PASSWORDS_PER_EMAIL, limit_failed_attempts
from telli.auth.schemas import CodeSignInRequest, PasswordSignInRequest
from telli.context import AppContext
from telli.errors import DomainError, ErrorCode


def sign_in_with_code(context: AppContext, body: CodeSignInRequest, *, ip_address: str) -> str:
    with limit_failed_attempts(context, {ATTEMPTS_PER_IP: ip_address}):
        challenge = consume_challenge(context, body.challenge_id, body.code)
        if challenge is None:
            raise DomainError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")
    with context.database.write_sessionmaker.begin() as db_session:
        user = get_or_create_user(context, db_session, challenge)
        return start_auth_session(
            context, db_session, user=user, device_name=body.device_name, is_code_verified=True
        )


def get_or_create_user(context: AppContext, db_session: Session, challenge: Challenge) -> User:
    """Lock and return the challenge's user. An existing user keeps every field."""
    statement = (
        insert(User)
        .values(
            email=challenge.email,
            name=challenge.name,
            password_hash=challenge.password_hash,
            language=challenge.language,
            created_at=context.clock(),
        )
        # DO NOTHING would neither lock nor return the existing row.
        .on_conflict_do_update(index_elements=["email"], set_={"email": challenge.email})
        .returning(User)
    )
    return db_session.scalars(statement).one()


def sign_in_with_password(
    context: AppContext, body: PasswordSignInRequest, *, ip_address: str
) -> str:
    with context.database.read_sessionmaker.begin() as db_session:
        password_hash = db_session.scalar(select(User.password_hash).filter_by(email=body.email))
    subjects = {PASSWORDS_PER_EMAIL: body.email, ATTEMPTS_PER_IP: ip_address}
    with limit_failed_attempts(context, subjects):
        if not verify_password(body.password, password_hash):
            raise DomainError(ErrorCode.INVALID_CREDENTIALS, "email or password is wrong")
    with context.database.write_sessionmaker.begin() as db_session:
        statement = select(User).filter_by(email=body.email, password_hash=password_hash)
        user = db_session.scalar(statement.with_for_update())
        if user is None:
            raise DomainError(ErrorCode.INVALID_CREDENTIALS, "password changed during sign-in")
        return start_auth_session(
            context, db_session, user=user, device_name=body.device_name, is_code_verified=False
        )
