from tests.access.route_tables import (
    AUTHENTICATED_ROUTES,
    BUSINESS_ROUTES,
    ID_FIELDS_BY_ROUTE,
    PUBLIC_ROUTES,
)
from tests.support.sample_requests import OPENAPI, OPERATIONS_BY_ROUTE


def list_uuid_fields(route):
    content = OPERATIONS_BY_ROUTE[route].get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    properties = OPENAPI["components"]["schemas"][schema_name]["properties"]
    return [name for name, schema in properties.items() if "uuid" in str(schema)]


def test_every_openapi_route_is_in_exactly_one_caller_table():
    assert sorted([*PUBLIC_ROUTES, *AUTHENTICATED_ROUTES]) == sorted(OPERATIONS_BY_ROUTE)


def test_only_public_routes_are_documented_without_a_token():
    routes = [route for route, item in OPERATIONS_BY_ROUTE.items() if "security" not in item]

    assert sorted(routes) == sorted(PUBLIC_ROUTES)


def test_every_uuid_in_a_request_body_is_in_the_id_field_table():
    routes = filter(list_uuid_fields, BUSINESS_ROUTES)

    assert {route: list_uuid_fields(route) for route in routes} == ID_FIELDS_BY_ROUTE
