from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.responses import FileResponse

from telli.auth.access import AnyMember
from telli.businesses.models import Business
from telli.context import Context
from telli.documents.schemas import HtmlDocument
from telli.errors import DomainError, ErrorCode
from telli.offer_page import pages, service
from telli.offer_page.printing import render_cards
from telli.offers.models import Offer
from telli.offers.schemas import OfferRecord
from telli.static_files import ASSET_DIRECTORY, MEDIA_TYPES_BY_FILE_NAME
from telli.tenancy.owner_records import get_owner_record
from telli.tenancy.transactions import begin_business_write

ASSET_HEADERS = {"Cache-Control": "public, max-age=604800"}

HTML_CONTENT = {"text/html": {"schema": {"type": "string"}}}
UNAVAILABLE_RESPONSES: dict[int | str, dict[str, Any]] = {
    404: {"description": "The token is unknown", "content": HTML_CONTENT},
    410: {"description": "The offer is expired or revoked", "content": HTML_CONTENT},
}

router = APIRouter(tags=["offer_page"])


@router.get(
    "/o/{token}",
    response_class=Response,
    responses={200: {"content": HTML_CONTENT}, **UNAVAILABLE_RESPONSES},
)
def get_offer_page(context: Context, token: str) -> Response:
    public_offer = service.find_public_offer(context, token)
    if public_offer is None or not public_offer.is_open:
        return pages.render_unavailable_page(context.settings, public_offer)
    return pages.render_offer_page(context.settings, public_offer)


@router.post(
    "/o/{token}/choice",
    status_code=303,
    response_class=Response,
    responses={
        422: {"description": "`packageId` is not in the offer", "content": HTML_CONTENT},
        **UNAVAILABLE_RESPONSES,
    },
)
def choose_package(
    context: Context, token: str, package_id: Annotated[str, Form(alias="packageId")] = ""
) -> Response:
    public_offer = service.find_public_offer(context, token)
    if public_offer is None or not public_offer.is_open:
        return pages.render_unavailable_page(context.settings, public_offer)
    package = public_offer.find_package(package_id)
    if package is None:
        return pages.render_offer_page(context.settings, public_offer, is_choice_invalid=True)
    # A write increments the revision and wakes every device, so a repeated choice opens none.
    if package.id != public_offer.offer.chosen_package_id:
        with begin_business_write(context, public_offer.business.id) as scope:
            service.record_choice(scope, public_offer.offer.id, package.id)
    return pages.redirect_to_confirmation(context.settings, token)


@router.get("/offers/{id}/cards")
def get_offer_cards(caller: AnyMember, id: UUID) -> HtmlDocument:
    with caller.begin_read() as scope:
        offer = OfferRecord.model_validate(get_owner_record(scope, Offer, id))
        business = scope.db_session.get_one(Business, scope.business_id)
    return HtmlDocument(html=render_cards(caller.context.settings, offer, business))


@router.get("/assets/{file_name}", include_in_schema=False)
async def get_asset(file_name: str) -> FileResponse:
    media_type = MEDIA_TYPES_BY_FILE_NAME.get(file_name)
    if media_type is None:
        raise DomainError(ErrorCode.NOT_FOUND, "file_name is not an asset of the offer page")
    return FileResponse(ASSET_DIRECTORY / file_name, media_type=media_type, headers=ASSET_HEADERS)
