from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, Owner
from telli.halls import service
from telli.halls.models import Hall
from telli.halls.schemas import HallCreate, HallRecord, HallUpdate
from telli.tenancy.pagination import Page, PageQuery, fetch_page
from telli.tenancy.records import get_record

router = APIRouter(prefix="/halls", tags=["halls"])


@router.get("")
def list_halls(caller: AnyMember, query: Annotated[PageQuery, Query()]) -> Page[HallRecord]:
    with caller.begin_read() as scope:
        return fetch_page(scope, Hall, query, HallRecord)


@router.post("", status_code=201)
def create_hall(caller: Owner, body: HallCreate) -> HallRecord:
    with caller.begin_write() as scope:
        hall = service.create_hall(scope, body)
    return HallRecord.model_validate(hall)


@router.get("/{id}")
def get_hall(caller: AnyMember, id: UUID) -> HallRecord:
    with caller.begin_read() as scope:
        return HallRecord.model_validate(get_record(scope, Hall, id))


@router.patch("/{id}")
def update_hall(caller: Owner, id: UUID, body: HallUpdate) -> HallRecord:
    with caller.begin_write() as scope:
        hall = service.update_hall(scope, id, body)
    return HallRecord.model_validate(hall)
