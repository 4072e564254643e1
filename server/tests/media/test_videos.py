import pytest

from alcada.storage.errors import MEGABYTE
from tests.support.clients import read_error, read_json
from tests.support.sample_files import PDF_CONTENT, WEBM_CONTENT, build_mp4
from tests.support.uploads import post_media


def post_video(client, lead, content, **overrides):
    return post_media(client, "lead", lead, content, kind="video", **overrides)


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [(build_mp4(), "video/mp4"), (build_mp4(brand=b"qt  "), "video/quicktime"), (WEBM_CONTENT, "video/webm")],
    ids=["mp4", "mov", "webm"],
)
def test_content_determines_the_type(agent_client, lead, content, expected_type):
    assert read_json(post_video(agent_client, lead, content, durationSec=12))["mimeType"] == expected_type


@pytest.mark.parametrize("content", [PDF_CONTENT, build_mp4(brand=b"heic")], ids=["pdf", "heic"])
def test_other_content_is_refused(agent_client, lead, content):
    assert read_error(post_video(agent_client, lead, content)) == (415, "unsupported_video")


def test_camera_overshoot_is_accepted(agent_client, lead):
    assert read_json(post_video(agent_client, lead, build_mp4(60.9)))["durationSec"] == 60.9


def test_61_second_video_is_refused_whatever_the_declared_duration(agent_client, lead):
    response = post_video(agent_client, lead, build_mp4(61), durationSec=10)

    assert read_error(response) == (422, "video_too_long")


def test_declared_duration_applies_when_the_file_states_none(agent_client, lead):
    response = post_video(agent_client, lead, WEBM_CONTENT, durationSec=61)

    assert read_error(response) == (422, "video_too_long")


@pytest.mark.parametrize("overrides", [{}, {"durationSec": -1}, {"durationSec": "NaN"}])
def test_video_of_unknown_duration_is_refused(agent_client, lead, overrides):
    response = post_video(agent_client, lead, WEBM_CONTENT, **overrides)

    assert list(response.json()["fieldErrors"]) == ["durationSec"]


@pytest.mark.parametrize(
    ("kind", "limit_megabytes", "expected_code"),
    [("video", 100, "recording_too_large"), ("photo", 25, "file_too_large")],
)
def test_size_limit_depends_on_the_kind(agent_client, lead, kind, limit_megabytes, expected_code):
    response = post_media(agent_client, "lead", lead, bytes(limit_megabytes * MEGABYTE + 1), kind=kind)

    assert read_error(response) == (413, expected_code)
