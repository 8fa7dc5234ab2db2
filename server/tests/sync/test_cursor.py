from uuid import uuid4

import pytest
from sqlalchemy import update

from telli.businesses.models import Business


def test_first_pull_is_not_a_reset(owner_client):
    assert owner_client.get("/sync").json()["isReset"] is False


def test_pull_without_changes_is_empty_and_keeps_the_cursor(owner_client, hall):
    cursor = owner_client.get("/sync").json()["cursor"]

    page = owner_client.get("/sync", params={"cursor": cursor}).json()

    assert (page["cursor"], page["hasMore"], page["isReset"]) == (cursor, False, False)
    assert not any(page["changes"].values())


def test_new_epoch_resets_the_pull(engine, owner_client, hall):
    cursor = owner_client.get("/sync").json()["cursor"]
    with engine.begin() as connection:
        connection.execute(update(Business).values(sync_epoch=uuid4()))

    page = owner_client.get("/sync", params={"cursor": cursor}).json()

    assert page["isReset"] is True
    assert page["changes"]["halls"] == [hall]


def test_cursor_ahead_of_the_server_resets_the_pull(owner_client):
    epoch, revision = owner_client.get("/sync").json()["cursor"].split(".")

    page = owner_client.get("/sync", params={"cursor": f"{epoch}.{int(revision) + 1}"}).json()

    assert page["isReset"] is True


def test_cursor_of_another_business_resets_the_pull(owner_client, other_owner_client):
    cursor = other_owner_client.get("/sync").json()["cursor"]

    assert owner_client.get("/sync", params={"cursor": cursor}).json()["isReset"] is True


@pytest.mark.parametrize("suffix", ["", ".", ".-1", ".1.2", ".1\n", "." + "9" * 19])
def test_malformed_cursor_is_refused(owner_client, suffix):
    response = owner_client.get("/sync", params={"cursor": "a" * 32 + suffix})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"cursor": {"code": "invalid"}}
