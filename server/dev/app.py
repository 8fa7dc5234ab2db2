import re

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.context import DevContext
from dev.router import router
from telli.app import create_app


def create_dev_app(context: DevContext) -> ASGIApp:
    app = create_app(context)
    app.include_router(router)
    preview_hosts = ["localhost", "127.0.0.1", str(context.settings.public_base_url.host)]
    # Wrapping the app, unlike `add_middleware`, adds the headers to 413 and 500 responses too.
    return CORSMiddleware(
        app,
        allow_origin_regex=rf"https?://({'|'.join(map(re.escape, preview_hosts))})(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
