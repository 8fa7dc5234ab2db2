"""Tries the stated limits at and just past their bounds, which are literals on purpose."""

import json

import pytest

from tests.support.sample_requests import FILES_BY_ROUTE, prepare_request

MEGABYTE = 1024 * 1024

# Each limit has the largest accepted value, the smallest refused value and the expected error.
NAME = ("ş" * 120, "ş" * 121, {"code": "too_long", "limit": 120})
NOTES = ("ş" * 4_000, "ş" * 4_001, {"code": "too_long", "limit": 4_000})
PASSWORD = ("ş" * 128, "ş" * 129, {"code": "too_long", "limit": 128})
MENU_ITEM = (["ş" * 200], ["ş" * 201], {"code": "too_long", "limit": 200})
MENU_ITEM_COUNT = (["Pilav"] * 60, ["Pilav"] * 61, {"code": "too_many", "limit": 60})
CAPACITY = (20_000, 20_001, {"code": "too_large", "limit": 20_000})
AMOUNT = (1_000_000_000_00, 1_000_000_000_01, {"code": "too_large", "limit": 1_000_000_000_00})
EVENT_DATE = ("2037-06-08", "2037-06-09", {"code": "date_too_far", "limit": 10})

LIMITED_FIELDS = [
    ("PATCH /me", "name", NAME),
    ("PATCH /business", "name", NAME),
    ("POST /halls", "name", NAME),
    ("PATCH /halls/{id}", "name", NAME),
    ("POST /clients", "name", NAME),
    ("PATCH /clients/{id}", "name", NAME),
    ("POST /packages", "name", NAME),
    ("PATCH /packages/{id}", "name", NAME),
    ("POST /bookings", "notes", NOTES),
    ("PATCH /bookings/{id}", "notes", NOTES),
    ("POST /clients", "notes", NOTES),
    ("PATCH /clients/{id}", "notes", NOTES),
    ("POST /packages", "notes", NOTES),
    ("PATCH /packages/{id}", "notes", NOTES),
    ("POST /waitlist-entries", "notes", NOTES),
    ("PUT /me/password", "password", PASSWORD),
    ("POST /packages", "items", MENU_ITEM),
    ("PATCH /packages/{id}", "items", MENU_ITEM),
    ("POST /packages", "items", MENU_ITEM_COUNT),
    ("PATCH /packages/{id}", "items", MENU_ITEM_COUNT),
    ("POST /halls", "capacity", CAPACITY),
    ("PATCH /halls/{id}", "capacity", CAPACITY),
    ("PATCH /bookings/{id}/money", "totalAmount", AMOUNT),
    ("PUT /packages/{id}/price", "pricePerGuest", AMOUNT),
    ("POST /bookings", "date", EVENT_DATE),
    ("PATCH /bookings/{id}", "date", EVENT_DATE),
    ("POST /hall-closures", "dateTo", EVENT_DATE),
    ("POST /waitlist-entries", "date", EVENT_DATE),
]


@pytest.mark.parametrize(("route", "field_name", "limit"), LIMITED_FIELDS)
def test_value_at_its_limit_is_accepted(owner_client, records, route, field_name, limit):
    accepted_value, _, _ = limit
    request = prepare_request(route, records)
    request["json"][field_name] = accepted_value

    response = owner_client.request(**request)

    assert response.is_success, response.text


@pytest.mark.parametrize(("route", "field_name", "limit"), LIMITED_FIELDS)
def test_value_past_its_limit_is_refused(owner_client, records, route, field_name, limit):
    _, refused_value, expected_error = limit
    request = prepare_request(route, records)
    request["json"][field_name] = refused_value

    response = owner_client.request(**request)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field_name: expected_error}


@pytest.mark.parametrize("has_content_length", [True, False])
@pytest.mark.parametrize(("byte_count", "expected_status"), [(MEGABYTE, 201), (MEGABYTE + 1, 413)])
def test_json_body_is_limited_to_1_mb(
    owner_client, has_content_length, byte_count, expected_status
):
    content = json.dumps({"name": "Kristal", "capacity": 600}).encode().ljust(byte_count)

    response = owner_client.post(
        "/halls",
        content=content if has_content_length else iter([content]),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize("route", FILES_BY_ROUTE)
@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(10 * MEGABYTE, 200), (10 * MEGABYTE + 1, 413)]
)
def test_uploaded_file_is_limited_to_10_mb(owner_client, route, byte_count, expected_status):
    file_name, content, media_type = FILES_BY_ROUTE[route]
    blank_line = b" " * 1_023 + b"\n"
    padded_content = (content + blank_line * 10 * 1_024)[:byte_count]

    response = owner_client.request(
        *route.split(), files={"file": (file_name, padded_content, media_type)}
    )

    assert response.status_code == expected_status
