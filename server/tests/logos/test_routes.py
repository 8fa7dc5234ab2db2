from datetime import timedelta

import pytest

from telli.limits import MAX_UPLOAD_BYTES, MEGABYTE
from tests.support.offers import LOGO_CONTENT, upload_logo
from tests.support.records import generate_id, get_error


@pytest.fixture
def logo_id(owner_client):
    return upload_logo(owner_client).raise_for_status().json()["logoId"]


def list_stored_logo_ids(settings):
    return [path.stem for path in settings.upload_directory.rglob("*.png")]


def get_current_logo_id(api_client):
    return api_client.get("/me").json()["business"]["logoId"]


def test_upload_sets_the_logo_of_the_business(owner_client, logo_id):
    assert get_current_logo_id(owner_client) == logo_id


def test_logo_is_public_and_immutable(anonymous_client, logo_id):
    response = anonymous_client.get(f"/logos/{logo_id}")

    assert response.headers["Content-Type"] == "image/png"
    assert "immutable" in response.headers["Cache-Control"]


def test_unknown_logo_returns_404(anonymous_client):
    assert anonymous_client.get(f"/logos/{generate_id()}").status_code == 404


def test_upload_removes_the_previous_file(owner_client, settings, logo_id):
    new_logo_id = upload_logo(owner_client).json()["logoId"]

    assert list_stored_logo_ids(settings) == [new_logo_id]


def test_refused_write_keeps_only_the_previous_file(owner_client, settings, clock, logo_id):
    clock.advance_time(timedelta(days=16))

    response = upload_logo(owner_client)

    assert response.json()["code"] == "trial_expired"
    assert list_stored_logo_ids(settings) == [logo_id]


def test_invalid_image_keeps_the_previous_logo(owner_client, logo_id):
    response = upload_logo(owner_client, b"plain text")

    assert get_error(response) == (422, "invalid_image")
    assert get_current_logo_id(owner_client) == logo_id


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(9 * MEGABYTE, 200), (MAX_UPLOAD_BYTES + 1, 413)]
)
def test_upload_is_limited_to_10_mb(owner_client, byte_count, expected_status):
    content = LOGO_CONTENT.ljust(byte_count, b"\0")

    assert upload_logo(owner_client, content).status_code == expected_status


def test_upload_returns_403_for_staff(staff_client):
    assert upload_logo(staff_client).status_code == 403


def test_delete_logo_removes_the_id_and_the_file(owner_client, settings, logo_id):
    owner_client.delete("/business/logo")

    assert get_current_logo_id(owner_client) is None
    assert list_stored_logo_ids(settings) == []


def test_delete_logo_returns_403_for_staff(staff_client):
    assert staff_client.delete("/business/logo").status_code == 403
