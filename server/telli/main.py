"""The production entry point: `uvicorn telli.main:app`."""

from telli.app import create_app
from telli.logs.configuration import configure_logging
from telli.startup import build_app_context, configure_garbage_collector

configure_logging()
app = create_app(build_app_context())
configure_garbage_collector()
