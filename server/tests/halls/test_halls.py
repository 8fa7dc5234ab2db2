import pytest

from tests.support.records import build_hall, create_hall


def test_create_hall_returns_201_with_the_record(owner_client):
    body = build_hall()

    response = owner_client.post("/halls", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("name", "  ", {"code": "too_short", "limit": 1}),
        ("name", "x" * 121, {"code": "too_long", "limit": 120}),
        ("name", "a\x00b", {"code": "invalid"}),
        ("name", None, {"code": "invalid"}),
        ("capacity", 0, {"code": "too_small", "limit": 1}),
        ("capacity", 20_001, {"code": "too_large", "limit": 20_000}),
        ("sessions", [], {"code": "too_few", "limit": 1}),
    ],
)
def test_update_hall_names_the_invalid_field(owner_client, hall, field_name, value, expected_error):
    response = owner_client.patch(f"/halls/{hall['id']}", json={field_name: value})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field_name: expected_error}


def test_update_hall_keeps_fields_that_the_request_omits(owner_client, hall):
    response = owner_client.patch(f"/halls/{hall['id']}", json={"name": "Bahçe"})

    assert response.json() == hall | {"name": "Bahçe"}


def test_list_halls_continues_from_next_cursor(owner_client):
    hall_ids = sorted(create_hall(owner_client)["id"] for _ in range(3))
    cursor = owner_client.get("/halls", params={"limit": 2}).json()["nextCursor"]

    page = owner_client.get("/halls", params={"limit": 2, "cursor": cursor}).json()

    assert [hall["id"] for hall in page["items"]] == hall_ids[2:]
    assert page["nextCursor"] is None


def test_create_hall_orders_and_deduplicates_sessions(owner_client):
    hall = create_hall(owner_client, sessions=["evening", "day", "evening"])

    assert hall["sessions"] == ["day", "evening"]


def test_staff_can_read_a_hall(staff_client, hall):
    assert staff_client.get(f"/halls/{hall['id']}").json() == hall


def test_staff_cannot_create_a_hall(staff_client):
    assert staff_client.post("/halls", json=build_hall()).status_code == 403


def test_staff_cannot_update_a_hall(staff_client, hall):
    assert staff_client.patch(f"/halls/{hall['id']}", json={"name": "Bahçe"}).status_code == 403
