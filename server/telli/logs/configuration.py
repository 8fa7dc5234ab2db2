"""Sends every log line through one formatter, and keeps secrets and personal data out."""

import logging
import traceback

import psycopg

from telli.logs.middleware import current_request_id

TIME_FORMAT = "%Y-%m-%dT%H:%M:%S%z"


def describe_error(error: BaseException) -> str:
    """Name `error` without its message, which often quotes the value that caused it."""
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error):
        return f"{name} sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
    if isinstance(error, OSError):
        return f"{name} errno={error.errno}"
    return name


def list_related_errors(error: BaseException) -> list[BaseException]:
    """Return `error`, its chain of causes, and the members of any exception group in it."""
    errors: list[BaseException] = []
    unvisited_errors: list[BaseException | None] = [error]
    while unvisited_errors:
        current_error = unvisited_errors.pop()
        if current_error is None or current_error in errors:
            continue
        errors.append(current_error)
        unvisited_errors.append(current_error.__cause__ or current_error.__context__)
        if isinstance(current_error, BaseExceptionGroup):
            unvisited_errors.extend(current_error.exceptions)
    return errors


def format_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"Traceback (most recent call last):\n{frames}{describe_error(error)}"


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        line = (
            f"{self.formatTime(record, TIME_FORMAT)} {record.levelname} {record.name} "
            f"request_id={current_request_id.get()} {record.getMessage()}"
        )
        error = record.exc_info[1] if record.exc_info else None
        if error is None:
            return line
        return "\n".join([line, *map(format_traceback, reversed(list_related_errors(error)))])


def is_free_of_request_data(record: logging.LogRecord) -> bool:
    """uvicorn writes each WebSocket's IP address, path and query string to its error log."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    # At the DEBUG level uvicorn logs WebSocket messages, and the first one holds a token.
    handler.setLevel(logging.INFO)
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("telli").setLevel(logging.INFO)

    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    logging.getLogger("uvicorn.error").addFilter(is_free_of_request_data)
    # The access log holds IP addresses and offer tokens. RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").handlers.clear()
    logging.getLogger("uvicorn.access").propagate = False
