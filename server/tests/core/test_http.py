import pytest
from fastapi import WebSocketDisconnect

from alcada.core.middleware import DEFAULT_MAX_BODY_BYTES
from tests.support.clients import read_error

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (DEFAULT_MAX_BODY_BYTES + 1)


def test_cleartext_request_is_refused(anonymous_client):
    assert read_error(anonymous_client.get("http://testserver/health")) == (403, "https_required")


def test_cleartext_socket_is_refused(anonymous_client):
    with pytest.raises(WebSocketDisconnect), anonymous_client.websocket_connect("ws://testserver/events"):
        pass


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_is_refused_with_a_code(agent_client, content):
    response = agent_client.post("/leads", content=content, headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("content", [b"{", b"[]", b'{"companyName": "\\ud800"}'])
def test_malformed_json_is_refused_with_a_code(agent_client, content):
    response = agent_client.post("/leads", content=content, headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation_failed")


def test_unknown_route_is_refused_with_a_code(anonymous_client):
    assert read_error(anonymous_client.get("/missing")) == (404, "route_not_found")
