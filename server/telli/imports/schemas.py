import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field
from pydantic.dataclasses import dataclass

from telli.bookings.models import BookingStatus, CancellationCause, EventType
from telli.halls.models import HallSession
from telli.schemas import Amount, ApiModel


class ImportColumn(StrEnum):
    DATE = "date"
    HALL = "hall"
    SESSION = "session"
    CLIENT = "client"
    PHONE = "phone"
    EVENT_TYPE = "eventType"
    GUEST_COUNT = "guestCount"
    STATUS = "status"
    OPTION_EXPIRES_AT = "optionExpiresAt"
    TOTAL_AMOUNT = "totalAmount"
    PAID_AMOUNT = "paidAmount"
    NEXT_DUE_DATE = "nextDueDate"
    NOTES = "notes"


class ImportErrorCode(StrEnum):
    REQUIRED = auto()
    TOO_LONG = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    INVALID_DATE = auto()
    MONTH_FIRST_DATE = auto()
    DATE_TOO_FAR = auto()
    INVALID_AMOUNT = auto()
    INVALID_NUMBER = auto()
    INVALID_PHONE = auto()
    UNKNOWN_VALUE = auto()
    UNKNOWN_HALL = auto()
    AMBIGUOUS_HALL = auto()
    SESSION_NOT_OFFERED = auto()
    EXPIRY_AFTER_EVENT = auto()
    COMPLETED_IN_FUTURE = auto()
    PAID_WITHOUT_TOTAL = auto()
    PAID_EXCEEDS_TOTAL = auto()
    FORMULA_ERROR = auto()
    """The cell's formula failed, or was saved without its result."""
    CONFLICTING_COLUMNS = auto()
    """Two columns with the same meaning, such as Kapora and Ödenen, hold different values."""
    EXTRA_CELLS = auto()
    """A CSV row is wider than its header, so an unquoted delimiter may have shifted its cells."""
    SLOT_CONFLICT = auto()
    SLOT_CONFLICT_IN_FILE = auto()
    SLOT_CLOSED = auto()


class ImportOutcome(StrEnum):
    READY = auto()
    SKIPPED = auto()
    ERROR = auto()


class ImportRowError(ApiModel):
    column: ImportColumn | None = Field(description="Null when the error is about the whole row")
    code: ImportErrorCode
    text: str = Field(description="The start of the cell's text")
    limit: int | None = Field(
        default=None, description="The crossed bound: characters, guests, kuruş or years ahead"
    )
    conflicting_row_number: int | None = None
    conflicting_booking_id: UUID | None = None


# A report holds up to 20,000 rows, which take far more memory as models than with slots.
@dataclass(slots=True, kw_only=True, config=ApiModel.model_config)
class ImportValues:
    """A row as it is stored, defaults included. An empty or unreadable cell is null."""

    date: dt.date | None
    hall_id: UUID | None
    hall_name: str | None
    session: HallSession | None
    client_name: str | None
    phone: str | None = Field(description="E.164")
    event_type: EventType | None
    guest_count: int | None
    status: BookingStatus | None
    cancellation_cause: CancellationCause | None
    option_expires_at: dt.datetime | None
    total_amount: Amount | None
    paid_amount: Amount | None
    next_due_date: dt.date | None
    notes: str


@dataclass(slots=True, kw_only=True, config=ApiModel.model_config)
class ImportRow:
    row_number: int = Field(description="As a spreadsheet program shows it, starting at 1")
    outcome: ImportOutcome = Field(
        description="`ready` rows are stored unless it is a dry run. "
        "A `skipped` row equals a booking that was stored before."
    )
    values: ImportValues
    defaulted_columns: list[ImportColumn] = Field(
        description="The columns whose value the server chose, or adjusted to today's date"
    )
    errors: list[ImportRowError]

    def add_error(self, error: ImportRowError) -> None:
        self.errors.append(error)
        self.outcome = ImportOutcome.ERROR


class ImportReport(ApiModel):
    is_dry_run: bool
    sheet_name: str | None = Field(description="The sheet that was read; null for a CSV file")
    other_sheet_names: list[str] = Field(
        description="Unread sheets that also have booking columns. Pass one as `sheetName`."
    )
    unrecognized_columns: list[str] = Field(
        description="The header of each unread column, or its letter if it has no header"
    )
    duplicate_columns: list[str] = Field(
        description="Headers that share their meaning with another, such as Kapora and Ödenen. "
        "Their values are never added up."
    )
    ignored_row_numbers: list[int] = Field(description="Totals rows and repeated headers")
    ready_count: int
    skipped_count: int
    error_count: int
    new_client_count: int
    rows: list[ImportRow]
