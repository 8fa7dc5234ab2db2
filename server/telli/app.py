from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from telli.context import AppContext
from telli.error_handlers import ErrorResponse, register_error_handlers
from telli.lifespan import run_background_services
from telli.limits import MAX_JSON_BODY_BYTES
from telli.live.hub import RevisionHub
from telli.logs.middleware import RequestLogMiddleware
from telli.routers import ROUTERS

DESCRIPTION = "Amounts are integer kuruş (1/100 TRY). Dates are calendar dates in Europe/Istanbul."

COMMON_RESPONSES: dict[int | str, dict[str, Any]] = {
    204: {"description": "No content, or a repeated Idempotency-Key"},
    413: {
        "description": "The body is over its limit",
        "model": ErrorResponse,
        "content": {"text/plain": {}},
    },
    "4XX": {"description": "The request was refused", "model": ErrorResponse},
    503: {"description": "Temporarily unavailable; retry", "model": ErrorResponse},
}


def create_api() -> FastAPI:
    """Build the routes and their OpenAPI description. Serving them needs `create_app`."""
    api = FastAPI(
        title="Telli",
        version=version("telli"),
        description=DESCRIPTION,
        # The interactive pages load their scripts from a third party's host.
        docs_url=None,
        redoc_url=None,
        responses=COMMON_RESPONSES,
        max_body_size=MAX_JSON_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        lifespan=run_background_services,
    )
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.revision_hub = RevisionHub()
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    return app
