import pytest

from tests.support.clients import read_error, read_json
from tests.support.uploads import post_media
from tests.support.visits import create_visit, generate_ids, patch_visit, post_visit

PENDING_ID, STORED_ID = generate_ids(2)


def fetch_only_visit(client):
    [visit] = client.get("/visits").json()["items"]
    return visit


@pytest.fixture
def visit(agent_client, lead):
    """A visit with one of its two files stored."""
    visit = create_visit(agent_client, lead, mediaIds=[PENDING_ID, STORED_ID])
    read_json(post_media(agent_client, "visit", visit, id=STORED_ID))
    return fetch_only_visit(agent_client)


def test_visit_without_files_is_synced(agent_client, lead):
    assert create_visit(agent_client, lead)["syncState"] == "synced"


def test_visit_is_uploading_while_a_file_is_missing(visit):
    assert (visit["syncState"], visit["pendingMediaIds"]) == ("uploading", [PENDING_ID])


def test_last_file_sends_the_synced_visit_to_other_phones(agent_client, voter_client, visit):
    cursor = voter_client.get("/sync").json()["cursor"]

    post_media(agent_client, "visit", visit, id=PENDING_ID)

    [pulled_visit] = voter_client.get("/sync", params={"cursor": cursor}).json()["visits"]
    assert pulled_visit["syncState"] == "synced"


def test_display_order_is_independent_of_upload_order(agent_client, visit):
    read_json(post_media(agent_client, "visit", visit, id=PENDING_ID))

    assert fetch_only_visit(agent_client)["mediaIds"] == [PENDING_ID, STORED_ID]


def test_unannounced_file_is_appended(agent_client, visit):
    photo = read_json(post_media(agent_client, "visit", visit))

    assert fetch_only_visit(agent_client)["mediaIds"] == [PENDING_ID, STORED_ID, photo["id"]]


def test_repeated_media_id_counts_once(agent_client, lead):
    assert create_visit(agent_client, lead, mediaIds=[PENDING_ID] * 2)["pendingMediaIds"] == [PENDING_ID]


def test_upload_does_not_conflict_with_a_queued_correction(agent_client, visit):
    read_json(post_media(agent_client, "visit", visit, id=PENDING_ID))

    assert read_json(patch_visit(agent_client, visit, findings="Corrected"))["findings"] == "Corrected"


def test_visit_cannot_announce_21_files(agent_client, lead):
    response = post_visit(agent_client, lead, mediaIds=generate_ids(21))

    assert read_error(response) == (422, "too_many_media_items")


def test_20th_upload_is_accepted(agent_client, lead):
    visit = create_visit(agent_client, lead, mediaIds=generate_ids(19))

    assert post_media(agent_client, "visit", visit).status_code == 201


def test_21st_upload_is_refused(agent_client, lead):
    visit = create_visit(agent_client, lead, mediaIds=generate_ids(20))

    assert read_error(post_media(agent_client, "visit", visit)) == (422, "too_many_media_items")


def test_discarding_the_missing_file_syncs_the_visit(agent_client, visit):
    updated_visit = read_json(patch_visit(agent_client, visit, discardedMediaIds=[PENDING_ID]))

    assert (updated_visit["syncState"], updated_visit["mediaIds"]) == ("synced", [STORED_ID])


def test_stored_file_cannot_be_discarded(agent_client, visit):
    assert read_json(patch_visit(agent_client, visit, discardedMediaIds=[STORED_ID])) == visit


def test_discarding_ignores_and_keeps_the_version(agent_client, visit):
    response = patch_visit(agent_client, visit, version=0, discardedMediaIds=[PENDING_ID])

    assert read_json(response)["version"] == visit["version"]


def test_deleted_visit_and_its_files_become_one_tombstone(agent_client, voter_client, visit):
    agent_client.delete(f"/visits/{visit['id']}")

    page = voter_client.get("/sync").json()

    assert (page["visits"], page["mediaItems"]) == ([], [])
    assert page["deletions"] == [{"collection": "visits", "id": visit["id"]}]


def test_deleted_visit_accepts_no_file(agent_client, visit):
    agent_client.delete(f"/visits/{visit['id']}")

    assert read_error(post_media(agent_client, "visit", visit, id=PENDING_ID)) == (404, "not_found")


def test_synced_visit_cannot_be_deleted(agent_client, visit):
    post_media(agent_client, "visit", visit, id=PENDING_ID)

    assert read_error(agent_client.delete(f"/visits/{visit['id']}")) == (409, "visit_not_deletable")


@pytest.mark.parametrize(
    ("client_name", "expected_error"),
    [("other_agent_client", (403, "author_required")), ("other_organization_client", (404, "not_found"))],
)
class TestOtherUsers:
    def test_cannot_add_a_file(self, request, visit, client_name, expected_error):
        client = request.getfixturevalue(client_name)

        assert read_error(post_media(client, "visit", visit)) == expected_error

    def test_cannot_delete_the_visit(self, request, visit, client_name, expected_error):
        client = request.getfixturevalue(client_name)

        assert read_error(client.delete(f"/visits/{visit['id']}")) == expected_error
