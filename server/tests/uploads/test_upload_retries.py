from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.clients import read_error, read_json
from tests.support.sample_files import PDF_CONTENT
from tests.support.uploads import list_stored_files, post_document, post_media


def build_headers(attempt_number):
    return {
        "Idempotency-Key": "entry-1",
        "Content-Type": f"multipart/form-data; boundary=attempt-{attempt_number}",
    }


def test_retried_document_makes_one_row_and_one_file(agent_client, settings, lead):
    read_json(post_document(agent_client, lead, headers=build_headers(1)))

    document = read_json(post_document(agent_client, lead, headers=build_headers(2)))

    assert agent_client.get("/sync").json()["documents"] == [document]
    assert list_stored_files(settings) == [document["storagePath"]]


def test_concurrent_attempts_make_one_row_and_one_file(agent_client, settings, lead):
    def upload_photo(attempt_number):
        return read_json(post_media(agent_client, "lead", lead, headers=build_headers(attempt_number)))

    with ThreadPoolExecutor() as executor:
        photos = list(executor.map(upload_photo, range(4)))

    [stored_photo] = agent_client.get("/sync").json()["mediaItems"]
    assert photos == [stored_photo] * 4
    assert list_stored_files(settings) == [stored_photo["storagePath"]]


@pytest.mark.parametrize("overrides", [{"content": PDF_CONTENT + b"\n"}, {"title": "Another title"}])
def test_known_key_with_a_different_upload_is_refused(agent_client, lead, overrides):
    post_document(agent_client, lead, headers=build_headers(1))

    response = post_document(agent_client, lead, headers=build_headers(2), **overrides)

    assert response.json()["code"] == "idempotency_key_reused"


def test_used_id_does_not_replace_the_stored_file(agent_client, lead):
    document = read_json(post_document(agent_client, lead))

    response = post_document(agent_client, lead, PDF_CONTENT + b"\n", id=document["id"])

    assert read_error(response) == (409, "record_id_in_use")
    assert agent_client.get(f"/documents/{document['id']}/content").content == PDF_CONTENT
