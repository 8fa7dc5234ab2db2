"""Staff receive no offer, because its token opens a page with prices."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, Owner
from telli.offers import service
from telli.offers.models import Offer
from telli.offers.schemas import OfferCreate, OfferRecord
from telli.tenancy.owner_records import fetch_owner_page, get_owner_record
from telli.tenancy.pagination import Page, PageQuery

router = APIRouter(prefix="/offers", tags=["offers"])


@router.get("")
def list_offers(caller: AnyMember, query: Annotated[PageQuery, Query()]) -> Page[OfferRecord]:
    with caller.begin_read() as scope:
        return fetch_owner_page(scope, Offer, query, OfferRecord)


@router.post("", status_code=201)
def create_offer(caller: Owner, body: OfferCreate) -> OfferRecord:
    with caller.begin_write() as scope:
        offer = service.create_offer(scope, body)
    return OfferRecord.model_validate(offer)


@router.get("/{id}")
def get_offer(caller: AnyMember, id: UUID) -> OfferRecord:
    with caller.begin_read() as scope:
        return OfferRecord.model_validate(get_owner_record(scope, Offer, id))


@router.delete("/{id}", status_code=204)
def revoke_offer(caller: Owner, id: UUID) -> None:
    """Close the offer's page. The record stays, with `revokedAt` set."""
    with caller.begin_write() as scope:
        service.revoke_offer(scope, id)
