from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, Owner
from telli.closures import service
from telli.closures.models import HallClosure
from telli.closures.schemas import HallClosureCreate, HallClosureRecord
from telli.tenancy.deletion import soft_delete_record
from telli.tenancy.pagination import Page, PageQuery, fetch_page
from telli.tenancy.records import get_record

router = APIRouter(prefix="/hall-closures", tags=["closures"])


@router.get("")
def list_hall_closures(
    caller: AnyMember, query: Annotated[PageQuery, Query()]
) -> Page[HallClosureRecord]:
    with caller.begin_read() as scope:
        return fetch_page(scope, HallClosure, query, HallClosureRecord)


@router.post("", status_code=201)
def create_hall_closure(caller: Owner, body: HallClosureCreate) -> HallClosureRecord:
    """A closure over bookings is refused with `slot_conflict`, and `bookingIds` lists them."""
    with caller.begin_write() as scope:
        closure = service.create_hall_closure(scope, body)
    return HallClosureRecord.model_validate(closure)


@router.get("/{id}")
def get_hall_closure(caller: AnyMember, id: UUID) -> HallClosureRecord:
    with caller.begin_read() as scope:
        return HallClosureRecord.model_validate(get_record(scope, HallClosure, id))


@router.delete("/{id}", status_code=204)
def delete_hall_closure(caller: Owner, id: UUID) -> None:
    with caller.begin_write() as scope:
        soft_delete_record(scope, HallClosure, id)
