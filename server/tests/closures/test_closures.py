import pytest

from tests.support.calendar import build_closure, create_closure
from tests.support.records import generate_id


def test_create_closure_returns_201_with_the_record(owner_client, hall):
    body = build_closure(hall)

    response = owner_client.post("/hall-closures", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("dateTo", "2027-06-18", {"code": "end_before_start"}),
        ("dateTo", "2037-06-09", {"code": "date_too_far", "limit": 10}),
        ("sessions", [], {"code": "too_few", "limit": 1}),
        ("reason", "", {"code": "too_short", "limit": 1}),
    ],
)
def test_create_closure_names_the_invalid_field(
    owner_client, hall, field_name, value, expected_error
):
    response = owner_client.post("/hall-closures", json=build_closure(hall, **{field_name: value}))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field_name: expected_error}


def test_create_closure_returns_404_for_a_hall_of_another_business(other_owner_client, hall):
    assert other_owner_client.post("/hall-closures", json=build_closure(hall)).status_code == 404


def test_list_closures_omits_deleted_closures(owner_client, hall):
    closure = create_closure(owner_client, hall)
    owner_client.delete(f"/hall-closures/{create_closure(owner_client, hall)['id']}")

    assert owner_client.get("/hall-closures").json()["items"] == [closure]


def test_deleting_a_closure_again_returns_204(owner_client, hall):
    path = f"/hall-closures/{create_closure(owner_client, hall)['id']}"
    owner_client.delete(path)

    assert owner_client.delete(path).status_code == 204


def test_deleting_an_unknown_closure_returns_404(owner_client):
    assert owner_client.delete(f"/hall-closures/{generate_id()}").status_code == 404


def test_staff_can_read_a_closure(owner_client, staff_client, hall):
    closure = create_closure(owner_client, hall)

    assert staff_client.get(f"/hall-closures/{closure['id']}").json() == closure


def test_staff_cannot_create_a_closure(staff_client, hall):
    assert staff_client.post("/hall-closures", json=build_closure(hall)).status_code == 403


def test_staff_cannot_delete_a_closure(owner_client, staff_client, hall):
    closure = create_closure(owner_client, hall)

    assert staff_client.delete(f"/hall-closures/{closure['id']}").status_code == 403
