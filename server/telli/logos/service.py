from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool

from telli.auth.access import Caller
from telli.businesses.models import Business
from telli.logos.images import normalize_logo
from telli.logos.storage import remove_logo_file, write_logo_file


async def replace_logo(caller: Caller, content: bytes) -> Business:
    """Write the new file before the commit and remove the old one after it."""
    settings = caller.context.settings
    logo_id = uuid4()
    await write_logo_file(settings, logo_id, await run_in_threadpool(normalize_logo, content))
    try:
        business, previous_logo_id = await run_in_threadpool(commit_logo_id, caller, logo_id)
    except Exception:
        await remove_logo_file(settings, logo_id)
        raise
    await remove_logo_file(settings, previous_logo_id)
    return business


async def delete_logo(caller: Caller) -> None:
    _, previous_logo_id = await run_in_threadpool(commit_logo_id, caller, None)
    await remove_logo_file(caller.context.settings, previous_logo_id)


def commit_logo_id(caller: Caller, logo_id: UUID | None) -> tuple[Business, UUID | None]:
    """Return the updated business and its previous `logo_id`."""
    with caller.begin_write() as scope:
        previous_logo_id = scope.business.logo_id
        scope.business.logo_id = logo_id
    return scope.business, previous_logo_id
