from collections import Counter

from tests.support.concurrency import run_concurrently
from tests.support.records import build_hall

HEADERS = {"Idempotency-Key": "change-1"}


def test_repeated_write_does_not_overwrite_a_later_change(owner_client, hall):
    path = f"/halls/{hall['id']}"
    owner_client.patch(path, json={"name": "First"}, headers=HEADERS)
    owner_client.patch(path, json={"name": "Second"})

    response = owner_client.patch(path, json={"name": "First"}, headers=HEADERS)

    assert response.status_code == 204
    assert owner_client.get(path).json()["name"] == "Second"


def test_simultaneous_repeats_create_one_record(owner_client):
    body = build_hall()

    responses = run_concurrently(
        [lambda: owner_client.post("/halls", json=body, headers=HEADERS)] * 16
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 204: 15}


def test_refused_write_leaves_its_key_unused(owner_client, hall):
    owner_client.post("/halls", json=build_hall(id=hall["id"]), headers=HEADERS)

    response = owner_client.post("/halls", json=build_hall(), headers=HEADERS)

    assert response.status_code == 201
