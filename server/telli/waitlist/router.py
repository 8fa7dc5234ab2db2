from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, ClientEditor
from telli.tenancy.pagination import Page, PageQuery, fetch_page
from telli.tenancy.records import get_record
from telli.waitlist import service
from telli.waitlist.models import WaitlistEntry
from telli.waitlist.schemas import WaitlistEntryCreate, WaitlistEntryRecord

router = APIRouter(prefix="/waitlist-entries", tags=["waitlist"])


@router.get("")
def list_waitlist_entries(
    caller: AnyMember, query: Annotated[PageQuery, Query()]
) -> Page[WaitlistEntryRecord]:
    with caller.begin_read() as scope:
        return fetch_page(scope, WaitlistEntry, query, WaitlistEntryRecord)


@router.post("", status_code=201)
def create_waitlist_entry(caller: ClientEditor, body: WaitlistEntryCreate) -> WaitlistEntryRecord:
    with caller.begin_write() as scope:
        entry = service.create_waitlist_entry(scope, body)
    return WaitlistEntryRecord.model_validate(entry)


@router.get("/{id}")
def get_waitlist_entry(caller: AnyMember, id: UUID) -> WaitlistEntryRecord:
    with caller.begin_read() as scope:
        return WaitlistEntryRecord.model_validate(get_record(scope, WaitlistEntry, id))


@router.delete("/{id}", status_code=204)
def delete_waitlist_entry(caller: ClientEditor, id: UUID) -> None:
    with caller.begin_write() as scope:
        service.delete_waitlist_entry(scope, id)
