"""The development entry: `python -m dev`."""

import os
import signal
from contextlib import AbstractContextManager
from types import FrameType
from typing import Annotated

import typer
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.context import create_dev_context
from dev.network import LOOPBACK_HOST, get_public_host
from dev.seed.businesses import DEMO_PASSWORD, OWNER_EMAIL, STAFF_EMAIL, seed_demo_business_once
from dev.storage import (
    Storage,
    open_memory_storage,
    open_persistent_storage,
    open_temporary_storage,
)

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)
SHUTDOWN_TIMEOUT_SECONDS = 2

MemoryFlag = Annotated[
    bool, typer.Option("--memory", help="Keep the data in memory, without PostgreSQL.")
]
TemporaryFlag = Annotated[
    bool, typer.Option("--temporary-database", help="Use a new database and drop it on exit.")
]


def exit_process(signal_number: int, frame: FrameType | None) -> None:
    # A terminal and a process manager may each send a signal. The second must not abort cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise SystemExit


def open_storage(*, is_in_memory: bool, is_temporary: bool) -> AbstractContextManager[Storage]:
    if is_in_memory and is_temporary:
        raise typer.BadParameter("--memory and --temporary-database are mutually exclusive")
    if is_in_memory:
        return open_memory_storage()
    if is_temporary:
        return open_temporary_storage()
    return open_persistent_storage()


def run_server(
    host: str = LOOPBACK_HOST,
    port: int = 8000,
    is_in_memory: MemoryFlag = False,
    is_temporary: TemporaryFlag = False,
) -> None:
    """Serve the API with a demo business and stand-ins for mail and push."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_process)
    public_base_url = os.environ.get("PUBLIC_BASE_URL") or f"http://{get_public_host(host)}:{port}"
    with open_storage(is_in_memory=is_in_memory, is_temporary=is_temporary) as storage:
        context = create_dev_context(storage, public_base_url=public_base_url)
        seed_demo_business_once(context)
        typer.echo(f"Telli development server: {public_base_url}")
        typer.echo(f"Database: {make_url(storage.database_url)}")
        typer.echo(f"Test logins: {OWNER_EMAIL} and {STAFF_EMAIL}, password {DEMO_PASSWORD}")
        uvicorn.run(
            create_dev_app(context),
            host=host,
            port=port,
            # Request lines would scroll the mailed codes out of view.
            access_log=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )


if __name__ == "__main__":
    typer.run(run_server)
