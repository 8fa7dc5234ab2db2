import logging
import secrets
import time
from contextvars import ContextVar

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from telli.error_handlers import ErrorResponse, build_response
from telli.errors import ErrorCode

logger = logging.getLogger("telli.requests")

current_request_id = ContextVar("current_request_id", default="-")


def get_route_template(scope: Scope) -> str:
    """Return a template such as "/o/{token}". The path itself may hold a secret."""
    return getattr(scope.get("route"), "path", "unmatched")


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome, and answers an unhandled error with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None
        is_sending = False

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code, is_sending
            if message["type"] == "http.response.start":
                status_code = message["status"]
                header = (b"x-request-id", request_id.encode())
                message["headers"] = [*message.get("headers", ()), header]
            is_sending = True
            await send(message)
            is_sending = False

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            if is_sending:
                # The body size limiter raises from `send` to end a request that it has answered.
                raise
            logger.exception("unhandled error")
            if status_code is None:
                body = ErrorResponse(
                    code=ErrorCode.INTERNAL_ERROR, message=f"request_id={request_id} failed"
                )
                await build_response(500, body)(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "method=%s route=%s status=%s duration_ms=%.1f",
                scope["method"],
                get_route_template(scope),
                status_code,
                (time.perf_counter() - start_time) * 1_000,
            )
            current_request_id.reset(context_token)
