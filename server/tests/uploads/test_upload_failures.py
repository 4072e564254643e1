import errno
from unittest.mock import patch

import pytest
from sqlalchemy import text

from tests.support.clients import read_error
from tests.support.sample_files import EXECUTABLE_CONTENT, PDF_CONTENT
from tests.support.uploads import list_stored_files, post_document

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


def fill_database(database):
    """Cap the size of the database, and make the next document need more pages than it has."""
    with database.begin_write() as db_session:
        db_session.execute(text("CREATE TABLE padding (content BLOB)"))
        db_session.execute(
            text(
                "CREATE TRIGGER add_padding AFTER INSERT ON documents "
                "BEGIN INSERT INTO padding VALUES (zeroblob(1000000)); END"
            )
        )
        db_session.scalar(text("PRAGMA max_page_count=1"))


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"content": b""}, (422, "empty_file")),
        ({"content": EXECUTABLE_CONTENT}, (415, "unsupported_file_type")),
        ({"leadId": "00000000-0000-4000-8000-000000000000"}, (404, "not_found")),
    ],
)
def test_refused_upload_leaves_no_file(agent_client, settings, lead, overrides, expected_error):
    response = post_document(agent_client, lead, **overrides)

    assert (read_error(response), list_stored_files(settings)) == (expected_error, [])


@pytest.mark.parametrize(
    "failing_function", ["tempfile.SpooledTemporaryFile.write", "aiofiles.open", "os.fsync"]
)
def test_full_disk_leaves_no_row_and_no_file(agent_client, settings, lead, failing_function):
    with patch(failing_function, side_effect=DISK_FULL_ERROR):
        response = post_document(agent_client, lead)

    assert read_error(response) == (507, "storage_full")
    assert (agent_client.get("/sync").json()["documents"], list_stored_files(settings)) == ([], [])


def test_full_database_leaves_no_row_and_no_file(agent_client, database, settings, lead):
    fill_database(database)

    response = post_document(agent_client, lead)

    assert read_error(response) == (507, "storage_full")
    assert (agent_client.get("/sync").json()["documents"], list_stored_files(settings)) == ([], [])


def test_retry_succeeds_once_the_disk_has_space(agent_client, lead):
    headers = {"Idempotency-Key": "entry-1"}
    with patch("os.fsync", side_effect=DISK_FULL_ERROR):
        post_document(agent_client, lead, headers=headers)

    assert post_document(agent_client, lead, headers=headers).status_code == 201


@pytest.mark.parametrize("files", [{"attachment": PDF_CONTENT}, {"file": (None, b"text field")}])
def test_missing_file_part_is_named(agent_client, lead, files):
    fields = {"leadId": lead["id"], "category": "other", "title": "Notes"}

    response = agent_client.post("/documents", data=fields, files=files)

    assert list(response.json()["fieldErrors"]) == ["file"]


def test_second_file_part_is_refused(agent_client):
    response = agent_client.post("/documents", files=[("file", PDF_CONTENT)] * 2)

    assert read_error(response) == (400, "bad_request")


@pytest.mark.parametrize(
    ("content_type", "expected_error"),
    [
        ("multipart/form-data", (400, "bad_request")),
        ("multipart/form-data; boundary=part", (400, "bad_request")),
        ("application/json", (422, "validation_failed")),
    ],
)
def test_body_that_is_not_multipart_is_refused(agent_client, content_type, expected_error):
    response = agent_client.post("/media", content=b"{}", headers={"Content-Type": content_type})

    assert read_error(response) == expected_error
