import pytest
from fastapi import WebSocketDisconnect

from alcada.core.middleware import DEFAULT_MAX_BODY_BYTES
from tests.support.clients import read_error
from tests.support.uploads import post_document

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


@pytest.mark.parametrize(
    ("charset", "expected_status"),
    [("UTF-8", 201), ("ISO-8859-1", 201), ("utf-7", 400), ("punycode", 400), ("undefined", 400)],
)
def test_multipart_body_needs_a_common_charset(agent_client, lead, charset, expected_status):
    headers = {"Content-Type": f"multipart/form-data; boundary=part; charset={charset}"}

    assert post_document(agent_client, lead, headers=headers).status_code == expected_status


def test_unknown_route_is_refused_with_a_code(anonymous_client):
    assert read_error(anonymous_client.get("/missing")) == (404, "route_not_found")
