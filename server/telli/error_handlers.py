"""The one place where errors become HTTP responses."""

import logging
from collections.abc import Mapping, Sequence
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import Field
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from telli.errors import DomainError, ErrorCode, FieldError, FieldErrorCode, RepeatedRequestError
from telli.schemas import ApiModel

logger = logging.getLogger(__name__)

DEFAULT_STATUS_CODE = 422
STATUS_CODES = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.BUSINESS_REQUIRED: 403,
    ErrorCode.REAUTHENTICATION_REQUIRED: 403,
    ErrorCode.TRIAL_EXPIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.SLOT_CONFLICT: 409,
    ErrorCode.SLOT_CLOSED: 409,
    ErrorCode.STATUS_CONFLICT: 409,
    ErrorCode.DUPLICATE_ID: 409,
    ErrorCode.HALL_IN_USE: 409,
    ErrorCode.ALREADY_MEMBER: 409,
    ErrorCode.OFFER_CLOSED: 410,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}

FRAMEWORK_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}

PYDANTIC_ERROR_CODES = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_short": FieldErrorCode.TOO_FEW,
    "too_long": FieldErrorCode.TOO_MANY,
    "greater_than_equal": FieldErrorCode.TOO_SMALL,
    "less_than_equal": FieldErrorCode.TOO_LARGE,
    "invalid_phone": FieldErrorCode.INVALID_PHONE,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, FieldError] | None = None
    booking_ids: Sequence[UUID] | None = Field(
        default=None, description="The bookings that prevent the change"
    )


def build_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> Response:
    content = body.model_dump_json(by_alias=True, exclude_none=True)
    return Response(content, status_code, headers, media_type="application/json")


def get_field_name(details: ErrorDetails) -> str:
    """Return the top-level field of a location such as ("body", "items", 3)."""
    source, *path = details["loc"]
    return path[0] if path and isinstance(path[0], str) else str(source)


def build_field_error(details: ErrorDetails) -> FieldError:
    code = PYDANTIC_ERROR_CODES.get(details["type"], FieldErrorCode.INVALID)
    bounds = (value for value in details.get("ctx", {}).values() if isinstance(value, int))
    return FieldError(code, limit=next(bounds, None))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> Response:
        body = ErrorResponse(
            code=error.code,
            message=str(error),
            field_errors=error.field_errors,
            booking_ids=error.booking_ids,
        )
        return build_response(STATUS_CODES.get(error.code, DEFAULT_STATUS_CODE), body)

    @app.exception_handler(RepeatedRequestError)
    async def handle_repeated_request(request: Request, error: RepeatedRequestError) -> Response:
        return Response(status_code=204)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # The input is not echoed: it may hold a password, or a value that JSON cannot encode.
        first_errors = {get_field_name(details): details for details in reversed(error.errors())}
        body = ErrorResponse(
            code=ErrorCode.VALIDATION_FAILED,
            message="; ".join(f"{name}: {item['msg']}" for name, item in first_errors.items()),
            field_errors={name: build_field_error(item) for name, item in first_errors.items()},
        )
        return build_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.BAD_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return build_response(error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.warning("database unavailable: %s", type(error.__cause__ or error).__name__)
        message = "the database is unreachable or a lock timed out"
        return build_response(
            503, ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message=message)
        )
