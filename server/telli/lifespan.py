import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio.to_thread import current_default_thread_limiter
from fastapi import FastAPI

from telli.context import AppContext
from telli.database import POOL_SIZE
from telli.jobs.scheduler import start_scheduler
from telli.live.hub import RevisionHub

# The threads beyond POOL_SIZE serve work that holds no connection, such as password hashing.
# Further requests queue for a thread in order of arrival, instead of competing for a connection.
REQUEST_THREAD_COUNT = POOL_SIZE + 6


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    hub: RevisionHub = app.state.revision_hub
    current_default_thread_limiter().total_tokens = REQUEST_THREAD_COUNT
    listener = asyncio.create_task(
        context.change_notifier.listen_for_events(
            on_event=hub.dispatch_event, on_connect=hub.mark_all_stale
        )
    )
    scheduler = start_scheduler(context)
    try:
        yield
    finally:
        listener.cancel()
        await asyncio.wait([listener])
        await asyncio.to_thread(scheduler.shutdown)
