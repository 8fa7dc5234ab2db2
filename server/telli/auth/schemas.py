from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from telli import limits
from telli.language import Language
from telli.schemas import ApiModel, Name, TrimmedText


def normalize_email(email: str) -> str:
    # A Turkish keyboard capitalizes "i" as "İ", whose lower case has a combining dot.
    return email.lower().replace("i\N{COMBINING DOT ABOVE}", "i")


def validate_local_part(email: str) -> str:
    local_part, _ = email.rsplit("@", 1)
    # After a typo such as "ayşe@", the user would wait for a code that cannot arrive.
    if not local_part.isascii():
        raise ValueError("the local part has non-ASCII characters")
    # Mail libraries decode it, so the code would go to another mailbox.
    if "=?" in local_part:
        raise ValueError("the local part has an RFC 2047 encoded word")
    return email


def normalize_code(code: str) -> str:
    """Ignore letter case and the spaces or dashes that people type between groups."""
    return "".join(filter(str.isalnum, code)).upper()


Email = Annotated[EmailStr, AfterValidator(normalize_email), AfterValidator(validate_local_part)]
Code = Annotated[Name, AfterValidator(normalize_code)]
Password = Annotated[str, Field(max_length=limits.MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=limits.MIN_PASSWORD_LENGTH)]
DeviceName = Annotated[TrimmedText, Field(max_length=limits.MAX_NAME_LENGTH)]


class CodeRequest(ApiModel):
    email: Email
    language: Language = Field(
        default=Language.TURKISH, description="Ignored if the address has an account"
    )


class SignUpRequest(CodeRequest):
    name: Name
    password: NewPassword | None = None


class ChallengeResponse(ApiModel):
    challenge_id: UUID


class CodeVerification(ApiModel):
    challenge_id: UUID
    code: Code


class CodeSignInRequest(CodeVerification):
    device_name: DeviceName | None = None


class PasswordSignInRequest(ApiModel):
    email: Email
    password: Password
    device_name: DeviceName | None = None


class TokenResponse(ApiModel):
    token: str
