from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID, uuid4

from telli.imports.cells import fold_text
from telli.imports.vocabulary import ERASED_CLIENT_TERM
from telli.language import Language

ERASED_NAMES = {fold_text(ERASED_CLIENT_TERM.get_label(language)) for language in Language}


@dataclass(slots=True)
class IndexedClient:
    id: UUID
    name: str
    """Empty for an erased client."""
    phone: str | None


def build_name_key(name: str) -> str:
    key = fold_text(name)
    return "" if key in ERASED_NAMES else key


class ClientIndex:
    """The stored clients and those that the import adds."""

    def __init__(self, stored_clients: Iterable[IndexedClient]) -> None:
        self.new_clients: dict[UUID, IndexedClient] = {}
        self.added_phones: dict[UUID, str] = {}
        """The phones found for stored clients who had none."""
        self.clients_by_name: defaultdict[str, dict[str | None, IndexedClient]] = defaultdict(dict)
        for client in stored_clients:
            self.clients_by_name[build_name_key(client.name)].setdefault(client.phone, client)

    def resolve_client_id(self, name: str, phone: str | None) -> UUID:
        """Match by name and phone, or by name alone where a phone is missing; else add a client."""
        name_key = build_name_key(name)
        clients_by_phone = self.clients_by_name[name_key]
        if phone in clients_by_phone:
            return clients_by_phone[phone].id
        # Among several clients of this name, a row without a phone identifies none.
        if phone is None and len(clients_by_phone) == 1:
            return next(iter(clients_by_phone.values())).id

        if phone is not None and None in clients_by_phone and name_key:
            client = clients_by_phone.pop(None)
            client.phone = phone
            if client.id not in self.new_clients:
                self.added_phones[client.id] = phone
        else:
            client = IndexedClient(uuid4(), name, phone) if name_key else build_erased_client()
            self.new_clients[client.id] = client
        clients_by_phone[client.phone] = client
        return client.id


def build_erased_client() -> IndexedClient:
    return IndexedClient(uuid4(), name="", phone=None)
