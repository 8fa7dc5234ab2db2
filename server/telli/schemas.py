"""The base class and the field types of request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from telli import limits
from telli.errors import FieldErrorCode
from telli.phones import normalize_phone

# PostgreSQL cannot store NUL in a text column.
NUL_FREE_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class SyncedRecord(ApiModel):
    """The fields of every record that `GET /sync` returns."""

    id: UUID
    business_id: UUID
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None


def validate_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise PydanticCustomError(FieldErrorCode.INVALID_PHONE.value, "not a valid phone number")
    return phone


TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NUL_FREE_PATTERN)]
Name = Annotated[TrimmedText, Field(min_length=1, max_length=limits.MAX_NAME_LENGTH)]
Notes = Annotated[TrimmedText, Field(max_length=limits.MAX_NOTES_LENGTH)]
Phone = Annotated[Name, AfterValidator(validate_phone)]
GuestCount = Annotated[int, Field(strict=True, ge=1, le=limits.MAX_CAPACITY)]
Amount = Annotated[
    int, Field(strict=True, ge=0, le=limits.MAX_AMOUNT, description="Integer kuruş (1/100 TRY)")
]
# The bounds keep date arithmetic and time zone conversion from overflowing.
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
