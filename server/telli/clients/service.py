from uuid import UUID

from telli.clients.models import Client
from telli.clients.schemas import ClientCreate, ClientUpdate
from telli.tenancy.records import apply_patch, get_record, insert_record, require_unused_id
from telli.tenancy.scopes import WriteScope


def create_client(scope: WriteScope, body: ClientCreate) -> Client:
    require_unused_id(scope, Client, body.id)
    return insert_record(scope, Client(**body.model_dump()))


def update_client(scope: WriteScope, client_id: UUID, body: ClientUpdate) -> Client:
    client = get_record(scope, Client, client_id)
    apply_patch(client, body)
    return client
