import logging
import re

import pytest

from telli.app import create_app
from telli.logs.configuration import RedactingFormatter
from tests.support.accounts import create_user
from tests.support.records import get_error

EMAIL = "ilknur@example.com"


@pytest.fixture(autouse=True)
def capture_formatted_log(caplog, monkeypatch):
    caplog.set_level(logging.INFO, "telli")
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@pytest.fixture
def app(context):
    """Not the shared app, because these tests add routes."""
    return create_app(context)


@pytest.fixture
def failing_path(app, context):
    """The path of a route that violates a unique constraint, whose error quotes EMAIL."""

    @app.get("/failure")
    def create_duplicate_user():
        create_user(context, email=EMAIL, name="İlknur")
        create_user(context, email=EMAIL, name="İlknur")

    return "/failure"


def test_request_is_logged_with_its_id_and_route_template(owner_client, hall, caplog):
    response = owner_client.get(f"/halls/{hall['id']}")

    request_id = response.headers["X-Request-ID"]
    pattern = rf"request_id={request_id} method=GET route=/halls/{{id}} status=200 duration_ms=\d"
    assert re.search(pattern, caplog.text)


def test_each_request_has_its_own_id(anonymous_client):
    request_ids = {anonymous_client.get("/health").headers["X-Request-ID"] for _ in range(3)}

    assert len(request_ids) == 3


def test_unknown_path_is_not_logged(anonymous_client, caplog):
    anonymous_client.get(f"/unknown/{EMAIL}")

    assert "route=unmatched status=404" in caplog.text
    assert EMAIL not in caplog.text


def test_oversized_request_is_logged_without_an_error(owner_client, caplog):
    owner_client.post("/halls", content=b" " * 2_000_000)

    assert "status=413" in caplog.text
    assert "unhandled error" not in caplog.text


def test_line_from_an_endpoint_thread_has_the_request_id(app, anonymous_client, caplog):
    app.add_api_route("/warning", lambda: logging.getLogger("telli").warning("from a thread"))

    response = anonymous_client.get("/warning")

    assert f"request_id={response.headers['X-Request-ID']} from a thread" in caplog.text


def test_unhandled_error_returns_500_internal_error(anonymous_client, failing_path):
    response = anonymous_client.get(failing_path)

    assert get_error(response) == (500, "internal_error")


def test_database_error_is_logged_without_its_values(anonymous_client, failing_path, caplog):
    anonymous_client.get(failing_path)

    assert "UniqueViolation sqlstate=23505 constraint=uq_users_email" in caplog.text
    assert "in create_duplicate_user" in caplog.text
    assert EMAIL not in caplog.text


def test_grouped_error_is_logged_without_its_message(caplog):
    logging.getLogger("telli").error("failed", exc_info=ExceptionGroup(EMAIL, [KeyError(EMAIL)]))

    assert "KeyError" in caplog.text
    assert EMAIL not in caplog.text
