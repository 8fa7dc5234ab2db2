from typing import Annotated

from fastapi import APIRouter, Query

from telli.auth.access import Owner
from telli.imports import service
from telli.imports.schemas import ImportReport
from telli.uploaded_files import MAX_UPLOAD_BODY_BYTES, UploadedFile

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("", max_body_size=MAX_UPLOAD_BODY_BYTES)
def import_bookings(
    caller: Owner,
    file: UploadedFile,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
    sheet_name: Annotated[str | None, Query(alias="sheetName")] = None,
) -> ImportReport:
    """Read an xlsx or CSV file and, unless it is a dry run, store its valid rows."""
    content = file.file.read()
    return service.import_bookings(caller, content, sheet_name=sheet_name, is_dry_run=is_dry_run)
