"""Fails for a route or a field without a sample request, which the other tests here would not reach."""

import pytest
from fastapi.routing import iter_route_contexts
from starlette.routing import WebSocketRoute

from tests.routes.api_samples import API_SAMPLES
from tests.routes.page_samples import CONSOLE_SAMPLES, PUBLIC_SAMPLES

ALL_SAMPLES = API_SAMPLES + CONSOLE_SAMPLES + PUBLIC_SAMPLES


def list_http_routes(app):
    """List pairs of method and route in matching order. The static mount declares no methods."""
    return [
        (method, route)
        for route in iter_route_contexts(app.routes)
        if not isinstance(route.original_route, WebSocketRoute)
        for method in (route.methods or {"GET"}) - {"HEAD"}
    ]


def group_samples_by_route(app):
    routes = list_http_routes(app)
    samples_by_route = {(method, route.path): [] for method, route in routes}
    for sample in ALL_SAMPLES:
        route_key = next(
            (method, route.path)
            for method, route in routes
            if method == sample.method and route.path_regex.match(sample.path)
        )
        samples_by_route[route_key].append(sample)
    return samples_by_route


def list_declared_fields(openapi, operation):
    parameters = operation.get("parameters", [])
    field_names = [parameter["name"] for parameter in parameters if parameter["in"] == "query"]
    for content in operation.get("requestBody", {}).get("content", {}).values():
        # An optional body is a union of its schema and null.
        schema, *_ = content["schema"].get("anyOf", [content["schema"]])
        field_names += openapi["components"]["schemas"][schema["$ref"].rpartition("/")[2]]["properties"]
    return field_names


def test_every_http_route_has_a_sample(server):
    samples_by_route = group_samples_by_route(server.app)

    assert [route_key for route_key, samples in samples_by_route.items() if not samples] == []


def test_event_socket_is_the_only_websocket_route(server):
    routes = [route.original_route for route in iter_route_contexts(server.app.routes)]

    assert [route.path for route in routes if isinstance(route, WebSocketRoute)] == ["/events"]


def test_every_declared_field_is_in_a_sample(server):
    openapi = server.app.openapi()
    declared_fields = {
        (method.upper(), path, field_name)
        for path, operations in openapi["paths"].items()
        for method, operation in operations.items()
        for field_name in list_declared_fields(openapi, operation)
    }

    sampled_fields = {
        (*route_key, field_name)
        for route_key, samples in group_samples_by_route(server.app).items()
        for sample in samples
        for field_name in sample.list_field_names()
    }

    assert declared_fields - sampled_fields == set()


@pytest.mark.parametrize("sample", ALL_SAMPLES, ids=str)
def test_sample_succeeds_for_an_authorized_user(server, sample):
    response = server.send_sample(sample)

    assert not response.is_error, response.text


@pytest.mark.parametrize("sample", CONSOLE_SAMPLES, ids=str)
def test_console_sends_an_authorized_user_to_sign_in_only_after_sign_out(server, sample):
    location = server.send_sample(sample).headers.get("Location")

    assert (location == "/console/sign-in") == (sample.path == "/console/sign-out")
