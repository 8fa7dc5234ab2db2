from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, Owner
from telli.members import service
from telli.members.models import Member
from telli.members.schemas import MemberRecord, MemberUpdate
from telli.tenancy.pagination import Page, PageQuery, fetch_page
from telli.tenancy.records import get_record

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
def list_members(caller: AnyMember, query: Annotated[PageQuery, Query()]) -> Page[MemberRecord]:
    with caller.begin_read() as scope:
        return fetch_page(scope, Member, query, MemberRecord)


@router.get("/{id}")
def get_member(caller: AnyMember, id: UUID) -> MemberRecord:
    with caller.begin_read() as scope:
        return MemberRecord.model_validate(get_record(scope, Member, id))


@router.patch("/{id}")
def update_member(caller: Owner, id: UUID, body: MemberUpdate) -> MemberRecord:
    with caller.begin_write() as scope:
        member = service.update_member(scope, id, body)
    return MemberRecord.model_validate(member)


@router.delete("/{id}", status_code=204)
def remove_member(caller: Owner, id: UUID) -> None:
    with caller.begin_write(is_allowed_after_trial=True) as scope:
        service.remove_member(caller.context, scope, id)
