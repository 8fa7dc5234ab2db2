from functools import cache
from uuid import UUID

import jwt
from pydantic import Field, SecretStr, ValidationError

from telli.errors import DomainError, ErrorCode
from telli.members.models import Member, Role
from telli.schemas import ApiModel
from telli.settings import Settings

ALGORITHM = "HS256"


class TokenClaims(ApiModel):
    """There is no `exp` claim: the auth session's row decides how long the token is valid."""

    auth_session_id: UUID = Field(alias="sub")
    business_id: UUID | None
    role: Role | None


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, *, auth_session_id: UUID, member: Member | None) -> str:
    claims = TokenClaims(
        auth_session_id=auth_session_id,
        business_id=member.business_id if member else None,
        role=member.role if member else None,
    )
    payload = claims.model_dump(mode="json", by_alias=True)
    return jwt.encode(payload, load_signing_key(settings.jwt_secret), ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, load_signing_key(settings.jwt_secret), [ALGORITHM])
        return TokenClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "the bearer token is invalid") from error
