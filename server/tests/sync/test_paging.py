import pytest

from telli.clients.models import Client
from telli.sync import service
from telli.tenancy.transactions import begin_business_write
from tests.support.concurrency import run_concurrently
from tests.support.records import patch_record


@pytest.fixture(autouse=True)
def reduce_page_size(monkeypatch):
    monkeypatch.setattr(service, "PAGE_ROW_COUNT", 4)


def insert_clients(api_client, row_count):
    """Insert `row_count` clients in one revision and return their ids."""
    clients = [Client(name="İlknur Işık") for _ in range(row_count)]
    context = api_client.app.state.context
    with begin_business_write(context, api_client.member.business_id) as scope:
        scope.db_session.add_all(clients)
    return [str(client.id) for client in clients]


def pull_pages(api_client, cursor=""):
    pages = [api_client.get("/sync", params={"cursor": cursor}).json()]
    while pages[-1]["hasMore"]:
        pages.append(api_client.get("/sync", params={"cursor": pages[-1]["cursor"]}).json())
    return pages


def list_client_ids(pages):
    return sorted(client["id"] for page in pages for client in page["changes"]["clients"])


def test_page_never_splits_a_revision(owner_client):
    for row_count in (9, 3, 3, 1):
        insert_clients(owner_client, row_count)

    pages = pull_pages(owner_client)

    assert [len(page["changes"]["clients"]) for page in pages] == [9, 6, 1]


def test_progress_reaches_1_on_the_last_page(owner_client):
    for _ in range(3):
        insert_clients(owner_client, 5)

    assert [page["progress"] for page in pull_pages(owner_client)] == [0.5, 0.75, 1]


def test_row_changed_between_pages_is_pulled_again(owner_client, client):
    for _ in range(2):
        insert_clients(owner_client, 5)
    cursor = owner_client.get("/sync").json()["cursor"]
    renamed_client = patch_record(owner_client, f"/clients/{client['id']}", {"name": "Can"})

    assert pull_pages(owner_client, cursor)[-1]["changes"]["clients"] == [renamed_client]


def test_pulls_during_concurrent_writes_return_every_row_once(owner_client):
    pages = pull_pages(owner_client)
    inserted_ids = []

    def write_repeatedly():
        for row_count in range(1, 9):
            inserted_ids.extend(insert_clients(owner_client, row_count))

    def pull_repeatedly():
        for _ in range(5):
            pages.extend(pull_pages(owner_client, pages[-1]["cursor"]))

    run_concurrently([pull_repeatedly, *[write_repeatedly] * 3])
    pages.extend(pull_pages(owner_client, pages[-1]["cursor"]))

    assert list_client_ids(pages) == sorted(inserted_ids)
