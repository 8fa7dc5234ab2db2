"""The proof of identity that a password change or an account deletion needs.

A wrong password or code is a field error here, because the app signs out on any 401.
"""

from datetime import timedelta

from sqlalchemy import update

from telli.auth.challenges import consume_challenge
from telli.auth.hashing import verify_password
from telli.auth.models import AuthSession
from telli.auth.principal import Principal
from telli.auth.rate_limits import ATTEMPTS_PER_IP, PASSWORDS_PER_EMAIL, limit_failed_attempts
from telli.auth.schemas import CodeVerification
from telli.auth.users import begin_user_read, begin_user_write
from telli.context import AppContext
from telli.errors import DomainError, ErrorCode, FieldErrorCode, InvalidFieldError

CODE_VERIFICATION_LIFETIME = timedelta(minutes=10)


def reauthenticate_with_code(
    context: AppContext, principal: Principal, body: CodeVerification, *, ip_address: str
) -> None:
    with limit_failed_attempts(context, {ATTEMPTS_PER_IP: ip_address}):
        challenge = consume_challenge(context, body.challenge_id, body.code)
        with begin_user_write(context, principal) as (db_session, user):
            if challenge is None or challenge.email != user.email:
                message = "code is wrong, expired, already used or for another address"
                raise InvalidFieldError("code", FieldErrorCode.INVALID, message)
            statement = update(AuthSession).filter_by(id=principal.auth_session.id)
            db_session.execute(statement.values(code_verified_at=context.clock()))


def require_reauthentication(
    context: AppContext, principal: Principal, *, password: str | None, field_name: str
) -> None:
    """Verify `password`, or require a recently verified code if there is none."""
    if password:
        require_password(context, principal, password=password, field_name=field_name)
    else:
        require_recent_code(context, principal)


def require_password(
    context: AppContext, principal: Principal, *, password: str, field_name: str
) -> None:
    with begin_user_read(context, principal) as (_, user):
        email, password_hash = user.email, user.password_hash
    with limit_failed_attempts(context, {PASSWORDS_PER_EMAIL: email}):
        if not verify_password(password, password_hash):
            raise InvalidFieldError(field_name, FieldErrorCode.INVALID, f"{field_name} is wrong")


def require_recent_code(context: AppContext, principal: Principal) -> None:
    verified_at = principal.auth_session.code_verified_at
    if verified_at is None or context.clock() - verified_at > CODE_VERIFICATION_LIFETIME:
        message = "the request needs the current password or a recently verified code"
        raise DomainError(ErrorCode.REAUTHENTICATION_REQUIRED, message)
