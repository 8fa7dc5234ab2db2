"""Logo files. Each upload gets a new id, so the content of a file never changes."""

from base64 import b64encode
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from telli.settings import Settings

LOGO_MEDIA_TYPE = "image/png"


def get_logo_path(settings: Settings, logo_id: UUID) -> Path:
    return settings.upload_directory / "logos" / f"{logo_id}.png"


def read_logo_data_url(settings: Settings, logo_id: UUID | None) -> str | None:
    """Return the logo for a self-contained document, or None if there is no such file."""
    if logo_id is None:
        return None
    try:
        content = get_logo_path(settings, logo_id).read_bytes()
    except FileNotFoundError:
        return None
    return f"data:{LOGO_MEDIA_TYPE};base64,{b64encode(content).decode()}"


async def write_logo_file(settings: Settings, logo_id: UUID, content: bytes) -> None:
    path = get_logo_path(settings, logo_id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)


async def remove_logo_file(settings: Settings, logo_id: UUID | None) -> None:
    if logo_id is not None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(get_logo_path(settings, logo_id))
