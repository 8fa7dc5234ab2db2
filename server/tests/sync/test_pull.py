from tests.support.records import create_hall, pull_records


def test_first_pull_returns_only_the_records_of_the_own_business(
    owner_client, other_owner_client, hall
):
    create_hall(other_owner_client)

    assert pull_records(owner_client, "halls") == [hall]


def test_pull_returns_only_records_changed_after_the_cursor(owner_client, hall):
    cursor = owner_client.get("/sync").json()["cursor"]
    new_hall = create_hall(owner_client)

    changes = owner_client.get("/sync", params={"cursor": cursor}).json()["changes"]

    assert {name: records for name, records in changes.items() if records} == {"halls": [new_hall]}
