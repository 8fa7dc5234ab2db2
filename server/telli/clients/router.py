from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, ClientEditor, Owner
from telli.clients import erasure, service
from telli.clients.models import Client
from telli.clients.schemas import ClientCreate, ClientRecord, ClientUpdate
from telli.tenancy.pagination import Page, PageQuery, fetch_page
from telli.tenancy.records import get_record

router = APIRouter(prefix="/clients", tags=["clients"])


@router.get("")
def list_clients(caller: AnyMember, query: Annotated[PageQuery, Query()]) -> Page[ClientRecord]:
    with caller.begin_read() as scope:
        return fetch_page(scope, Client, query, ClientRecord)


@router.post("", status_code=201)
def create_client(caller: ClientEditor, body: ClientCreate) -> ClientRecord:
    with caller.begin_write() as scope:
        client = service.create_client(scope, body)
    return ClientRecord.model_validate(client)


@router.get("/{id}")
def get_client(caller: AnyMember, id: UUID) -> ClientRecord:
    with caller.begin_read() as scope:
        return ClientRecord.model_validate(get_record(scope, Client, id))


@router.patch("/{id}")
def update_client(caller: ClientEditor, id: UUID, body: ClientUpdate) -> ClientRecord:
    with caller.begin_write() as scope:
        client = service.update_client(scope, id, body)
    return ClientRecord.model_validate(client)


@router.delete("/{id}", status_code=204)
def erase_client(caller: Owner, id: UUID) -> None:
    """Erase the client's personal data. Their bookings and amounts are kept."""
    with caller.begin_write() as scope:
        erasure.erase_client(scope, id)
