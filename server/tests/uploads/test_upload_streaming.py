"""These tests use a real server, because `TestClient` buffers each request body."""

import tracemalloc
from contextlib import closing
from http.client import HTTPConnection

import httpx2
import pytest

from alcada.storage.errors import MEGABYTE
from tests.support.clients import read_error, read_json
from tests.support.live_server import serve_app
from tests.support.sample_files import build_mp4
from tests.support.uploads import post_media

PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
TIMEOUT_SEC = 60


@pytest.fixture
def server_address(app):
    with serve_app(app, trusted_proxy="127.0.0.1") as address:
        yield address


@pytest.fixture
def streaming_client(server_address, agent_client):
    headers = PROXY_HEADERS | {"Authorization": f"Bearer {agent_client.token}"}
    base_url = f"http://{server_address}"
    with httpx2.Client(base_url=base_url, headers=headers, timeout=TIMEOUT_SEC, trust_env=False) as client:
        yield client


def send_headers_only(server_address, url, token, size_bytes):
    """Declare a body of `size_bytes`, send none of it, and return the status of the response."""
    headers = {"Authorization": f"Bearer {token}", "Content-Length": size_bytes}
    with closing(HTTPConnection(server_address, timeout=TIMEOUT_SEC)) as connection:
        connection.request("POST", url, headers=PROXY_HEADERS | MULTIPART_HEADERS | headers)
        return connection.getresponse().status


@pytest.mark.parametrize("url", ["/documents", "/media"])
def test_token_is_checked_before_the_body_is_read(server_address, url):
    assert send_headers_only(server_address, url, "invalid-token", MEGABYTE) == 401


@pytest.mark.parametrize(("url", "size_bytes"), [("/documents", 26 * MEGABYTE), ("/media", 101 * MEGABYTE)])
def test_size_is_checked_before_the_body_is_read(server_address, agent_client, url, size_bytes):
    assert send_headers_only(server_address, url, agent_client.token, size_bytes) == 413


def test_limit_applies_to_a_chunked_body(streaming_client):
    part_header = b'--part\r\nContent-Disposition: form-data; name="file"; filename="contract.pdf"\r\n\r\n'
    chunks = iter([part_header] + [bytes(MEGABYTE)] * 26)

    response = streaming_client.post("/documents", content=chunks, headers=MULTIPART_HEADERS)

    assert read_error(response) == (413, "file_too_large")


def test_100_mb_video_allocates_under_30_mb(streaming_client, tmp_path, lead):
    with (tmp_path / "video.mp4").open("w+b") as video_file:
        video_file.write(build_mp4())
        video_file.truncate(100 * MEGABYTE)

        tracemalloc.start()
        response = post_media(streaming_client, "lead", lead, video_file, kind="video")
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()

    assert read_json(response)["sizeBytes"] == 100 * MEGABYTE
    assert peak_bytes < 30 * MEGABYTE
