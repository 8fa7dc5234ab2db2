from uuid import UUID

import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from telli.auth.access import Owner
from telli.businesses.schemas import BusinessRecord
from telli.context import Context
from telli.errors import NotFoundError
from telli.logos import service
from telli.logos.storage import LOGO_MEDIA_TYPE, get_logo_path
from telli.uploaded_files import MAX_UPLOAD_BODY_BYTES, UploadedFile

LOGO_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["logos"])


@router.put("/business/logo", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def replace_logo(caller: Owner, file: UploadedFile) -> BusinessRecord:
    business = await service.replace_logo(caller, await file.read())
    return BusinessRecord.model_validate(business)


@router.delete("/business/logo", status_code=204)
async def delete_logo(caller: Owner) -> None:
    await service.delete_logo(caller)


@router.get(
    "/logos/{id}", response_class=FileResponse, responses={200: {"content": {LOGO_MEDIA_TYPE: {}}}}
)
async def get_logo(context: Context, id: UUID) -> FileResponse:
    path = get_logo_path(context.settings, id)
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError("Logo", id)
    return FileResponse(path, media_type=LOGO_MEDIA_TYPE, headers=LOGO_HEADERS)
