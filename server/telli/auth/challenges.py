"""One-time codes that prove access to an e-mail address."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from telli.auth.hashing import compute_keyed_hash, hash_password
from telli.auth.models import Challenge, User
from telli.auth.rate_limits import ATTEMPTS_PER_IP, CODES_PER_EMAIL, record_attempt
from telli.context import AppContext
from telli.language import Language

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_GUESS_COUNT = 5


@dataclass(frozen=True)
class IssuedChallenge:
    challenge: Challenge
    code: str


def issue_challenge(
    context: AppContext,
    *,
    email: str,
    language: Language,
    ip_address: str,
    name: str = "",
    password: str | None = None,
) -> IssuedChallenge:
    """Do the same work whether or not `email` has an account, so the timing reveals nothing."""
    record_attempt(context, {CODES_PER_EMAIL: email, ATTEMPTS_PER_IP: ip_address})
    password_hash = None if password is None else hash_password(password)
    challenge_id = uuid4()
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    with context.database.write_sessionmaker.begin() as db_session:
        account_language = db_session.scalar(select(User.language).where(User.email == email))
        challenge = Challenge(
            id=challenge_id,
            email=email,
            code_hash=hash_code(context, challenge_id, code),
            expires_at=context.clock() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            name=name,
            password_hash=password_hash,
            language=account_language or language,
        )
        db_session.add(challenge)
    return IssuedChallenge(challenge, code)


def consume_challenge(context: AppContext, challenge_id: UUID, code: str) -> Challenge | None:
    """Delete and return the challenge if `code` is valid. Otherwise commit the wrong guess."""
    statement = select(Challenge).where(
        Challenge.id == challenge_id,
        Challenge.expires_at > context.clock(),
        Challenge.guess_count < MAX_GUESS_COUNT,
    )
    with context.database.write_sessionmaker.begin() as db_session:
        challenge = db_session.scalar(statement.with_for_update())
        if challenge is None:
            return None
        if not secrets.compare_digest(challenge.code_hash, hash_code(context, challenge_id, code)):
            challenge.guess_count += 1
            return None
        db_session.delete(challenge)
        return challenge


def hash_code(context: AppContext, challenge_id: UUID, code: str) -> str:
    return compute_keyed_hash(context.settings, namespace=f"challenge/{challenge_id}", value=code)
