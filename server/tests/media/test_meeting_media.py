from hashlib import sha256
from uuid import uuid4

import pytest

from alcada.committees.models import MeetingAttachment
from alcada.core.actor import Role
from alcada.storage.errors import MEGABYTE
from tests.support.clients import create_member_client, read_error, read_json
from tests.support.committees import (
    cancel_committee,
    close_committee,
    get_committee,
    patch_committee,
    schedule_committee,
    start_committee,
)
from tests.support.sample_files import PDF_CONTENT, WEBM_CONTENT, build_mp4
from tests.support.uploads import post_media

M4A_CONTENT = build_mp4(600, brand=b"M4A ")
PENDING_ID = str(uuid4())


def post_recording(client, committee, content=M4A_CONTENT, **overrides):
    return post_media(client, "meeting", committee, content, kind="audio", **overrides)


@pytest.fixture
def committee(secretary_client):
    return read_json(start_committee(secretary_client, schedule_committee(secretary_client)))


@pytest.fixture
def closed_committee(secretary_client, committee):
    return read_json(close_committee(secretary_client, committee, pendingMediaIds=[PENDING_ID]))


@pytest.fixture
def photo(secretary_client, committee):
    return read_json(post_media(secretary_client, "meeting", committee))


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (M4A_CONTENT, "audio/mp4"),
        (build_mp4(600, brand=b"mp42"), "audio/mp4"),
        (M4A_CONTENT[:40], "audio/mp4"),
        (b"\xff\xf1\x50\x80", "audio/aac"),
        (WEBM_CONTENT, "audio/webm"),
        (b"OggS\x00\x02", "audio/ogg"),
    ],
    ids=["ios-m4a", "android-m4a", "truncated-m4a", "aac", "webm", "ogg"],
)
def test_recording_is_stored_as_audio(secretary_client, committee, content, expected_type):
    assert read_json(post_recording(secretary_client, committee, content))["mimeType"] == expected_type


def test_other_content_is_refused_as_a_recording(secretary_client, committee):
    assert read_error(post_recording(secretary_client, committee, PDF_CONTENT)) == (415, "unsupported_audio")


def test_recording_has_no_duration_limit(secretary_client, committee):
    assert read_json(post_recording(secretary_client, committee, durationSec=600))["durationSec"] == 600


@pytest.mark.parametrize(("kind", "expected_status"), [("audio", 201), ("file", 413)])
def test_only_a_recording_may_exceed_25_mb(secretary_client, committee, kind, expected_status):
    response = post_media(secretary_client, "meeting", committee, M4A_CONTENT.ljust(26 * MEGABYTE), kind=kind)

    assert response.status_code == expected_status


@pytest.mark.parametrize("kind", ["audio", "file"])
def test_lead_accepts_no_meeting_kind(agent_client, lead, kind):
    assert read_error(post_media(agent_client, "lead", lead, kind=kind)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("kind", "content", "is_recording"),
    [("audio", M4A_CONTENT, True), ("file", PDF_CONTENT, False)],
    ids=["audio", "file"],
)
def test_upload_adds_an_attachment(secretary_client, database, committee, kind, content, is_recording):
    media_item = read_json(post_media(secretary_client, "meeting", committee, content, kind=kind))

    with database.begin_read() as db_session:
        attachment = db_session.get_one(MeetingAttachment, media_item["id"])
    assert (attachment.committee_id, attachment.is_recording) == (committee["id"], is_recording)
    assert attachment.sha256 == sha256(content).hexdigest()


def test_upload_does_not_conflict_with_the_minutes(secretary_client, committee):
    read_json(post_recording(secretary_client, committee))

    assert patch_committee(secretary_client, committee, minutes="Opened at 9:00.").status_code == 200


@pytest.mark.parametrize("client_name", ["agent_client", "voter_client", "admin_client"])
def test_only_a_secretary_uploads(request, committee, client_name):
    client = request.getfixturevalue(client_name)

    assert read_error(post_recording(client, committee)) == (403, "permission_denied")


def test_another_organizations_secretary_cannot_upload(other_organization_client, committee):
    assert read_error(post_recording(other_organization_client, committee)) == (404, "not_found")


def test_scheduled_meeting_accepts_a_file(secretary_client):
    committee = schedule_committee(secretary_client)

    assert post_media(secretary_client, "meeting", committee, PDF_CONTENT, kind="file").status_code == 201


def test_cancelled_meeting_accepts_no_upload(secretary_client):
    committee = read_json(cancel_committee(secretary_client, schedule_committee(secretary_client)))

    assert read_error(post_recording(secretary_client, committee)) == (409, "committee_closed")


def test_closed_meeting_refuses_an_unannounced_upload(secretary_client, closed_committee):
    assert read_error(post_recording(secretary_client, closed_committee)) == (409, "committee_closed")


def test_announced_upload_clears_its_pending_id(secretary_client, closed_committee):
    read_json(post_recording(secretary_client, closed_committee, id=PENDING_ID))

    assert get_committee(secretary_client, closed_committee)["pendingMediaIds"] == []


def test_announced_upload_can_be_retried(secretary_client, closed_committee):
    headers = {"Idempotency-Key": "entry-1"}
    recording = read_json(post_recording(secretary_client, closed_committee, id=PENDING_ID, headers=headers))

    response = post_recording(secretary_client, closed_committee, id=PENDING_ID, headers=headers)

    assert read_json(response) == recording


def test_announced_upload_cannot_be_replaced(secretary_client, closed_committee):
    post_recording(secretary_client, closed_committee, id=PENDING_ID)

    response = post_recording(secretary_client, closed_committee, WEBM_CONTENT, id=PENDING_ID)

    assert read_error(response) == (409, "record_id_in_use")


@pytest.mark.parametrize(
    ("role", "can_vote"),
    [(Role.MEMBER, False), (Role.SECRETARY, False), (Role.ADMIN, False), (Role.AGENT, True)],
)
def test_reader_of_the_minutes_receives_meeting_media(app, organization, photo, role, can_vote):
    client = create_member_client(app, organization, "Helena Prado", [role], can_vote=can_vote)

    assert client.get("/sync").json()["mediaItems"] == [photo]


@pytest.mark.parametrize("url_template", ["/sync", "/committees", "/committees/{parentId}"])
def test_agent_does_not_receive_meeting_media(agent_client, photo, url_template):
    response_body = read_json(agent_client.get(url_template.format_map(photo)))

    assert photo["id"] not in str(response_body)


@pytest.mark.parametrize("url_template", ["/media/{id}/content", "/media/{id}/thumbnail"])
def test_agent_cannot_download_meeting_media(agent_client, photo, url_template):
    assert read_error(agent_client.get(url_template.format_map(photo))) == (404, "not_found")
