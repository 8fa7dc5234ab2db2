"""Sends generated requests to every route. SCHEMATHESIS_EXAMPLE_COUNT lengthens the run."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.sample_requests import (
    OPERATIONS_BY_ROUTE,
    get_collection_record,
    prepare_request,
)

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "6"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema(shared_app):
    async def serve_request(scope, receive, send):
        # Schemathesis never ends a lifespan, which would leave the scheduler running.
        if scope["type"] != "lifespan":
            await shared_app(scope, receive, send)

    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_asgi("/openapi.json", serve_request, config=config)


@pytest.fixture
def sample_record(route, records):
    return get_collection_record(route, records) if "{" in route else {}


@pytest.fixture
def sample_body(route, records):
    return prepare_request(route, records).get("json", {})


@st.composite
def draw_case(draw, operation, sample_record, sample_body):
    """Draw a case. Most get sample ids and fields, so that they reach the domain's rules."""
    case = draw(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    should_use_samples = draw(st.sampled_from([True, True, True, False]))
    if not should_use_samples:
        return case
    case.headers.pop("Idempotency-Key", None)
    case.path_parameters = {name: sample_record[name] for name in case.path_parameters}
    if sample_body and isinstance(case.body, dict) and case.body:
        field_names = draw(st.lists(st.sampled_from(list(case.body)), min_size=1, max_size=3))
        valid_fields = {name: value for name, value in sample_body.items() if name != "id"}
        case.body = valid_fields | {name: case.body[name] for name in field_names}
    return case


@pytest.mark.parametrize("route", OPERATIONS_BY_ROUTE)
@given(data=st.data())
# Examples share a database, so a failure cannot be replayed for shrinking.
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
def test_response_is_documented(schema, owner_client, route, sample_record, sample_body, data):
    method, path = route.split()
    case = data.draw(draw_case(schema[path][method], sample_record, sample_body))

    case.call_and_validate(
        headers={"Authorization": f"Bearer {owner_client.token}"},
        checks=CHECKS,
        allow_redirects=False,
    )
