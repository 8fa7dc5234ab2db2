"""Domain errors. `error_handlers` maps them to HTTP responses."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHENTICATED = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_CODE = auto()
    FORBIDDEN = auto()
    BUSINESS_REQUIRED = auto()
    REAUTHENTICATION_REQUIRED = auto()
    TRIAL_EXPIRED = auto()
    NOT_FOUND = auto()
    SLOT_CONFLICT = auto()
    SLOT_CLOSED = auto()
    STATUS_CONFLICT = auto()
    DUPLICATE_ID = auto()
    HALL_IN_USE = auto()
    ALREADY_MEMBER = auto()
    OFFER_CLOSED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    INVALID_TRANSITION = auto()
    INVALID_INVITE = auto()
    INVALID_IMAGE = auto()
    HALL_LIMIT_REACHED = auto()
    OVERPAYMENT = auto()
    TOTAL_REQUIRED = auto()
    TOTAL_BELOW_PAID = auto()
    REFUND_EXCEEDS_PAID = auto()
    INVALID_SPREADSHEET = auto()
    MISSING_COLUMNS = auto()
    TOO_MANY_ROWS = auto()
    SPREADSHEET_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    TOO_FEW = auto()
    TOO_MANY = auto()
    INVALID_PHONE = auto()
    DATE_IN_PAST = auto()
    DATE_IN_FUTURE = auto()
    DATE_TOO_FAR = auto()
    END_BEFORE_START = auto()
    EXPIRY_AFTER_EVENT = auto()
    OVER_CAPACITY = auto()
    SESSION_NOT_OFFERED = auto()
    ARCHIVED = auto()
    EXCEEDS_BALANCE = auto()
    EXCEEDS_PAID = auto()
    BELOW_PAID = auto()


@dataclass(frozen=True)
class FieldError:
    """Why a field was refused. `limit` is the bound that its value crossed."""

    code: FieldErrorCode
    limit: int | None = None


class DomainError(Exception):
    """A refused request. The keys of `field_errors` are JSON field names."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, FieldError] | None = None,
        booking_ids: Sequence[UUID] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.field_errors = field_errors
        self.booking_ids = booking_ids


class NotFoundError(DomainError):
    def __init__(self, entity_name: str, record_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{entity_name} id={record_id} does not exist")


class InvalidFieldError(DomainError):
    def __init__(
        self, field_name: str, code: FieldErrorCode, message: str, *, limit: int | None = None
    ) -> None:
        field_errors = {field_name: FieldError(code, limit)}
        super().__init__(ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)


class RepeatedRequestError(Exception):
    """The request's Idempotency-Key belongs to a write that is already committed."""
