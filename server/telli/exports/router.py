from typing import Any

from fastapi import APIRouter, Response

from telli.auth.access import Owner
from telli.exports import service
from telli.exports.records import load_export_records
from telli.language import Language

router = APIRouter(tags=["exports"])

TEMPLATE_FILE_STEMS = {Language.TURKISH: "telli-sablon", Language.ENGLISH: "telli-template"}
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


def build_download(content: bytes, file_stem: str) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_stem}.xlsx"',
        "Cache-Control": "no-store",
    }
    return Response(content, headers=headers, media_type=XLSX_MEDIA_TYPE)


@router.get("/exports/workbook", response_class=Response, responses=XLSX_RESPONSES)
def export_workbook(caller: Owner, language: Language = Language.TURKISH) -> Response:
    with caller.begin_read() as scope:
        records = load_export_records(scope)
    return build_download(service.write_export(records, language), f"telli-{scope.today}")


@router.get("/imports/template", response_class=Response, responses=XLSX_RESPONSES)
def get_import_template(caller: Owner, language: Language = Language.TURKISH) -> Response:
    with caller.begin_read() as scope:
        content = service.write_import_template(scope, language)
    return build_download(content, TEMPLATE_FILE_STEMS[language])
