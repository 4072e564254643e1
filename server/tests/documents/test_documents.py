import pytest

from alcada.documents.generated import attach_generated_pdf, store_generated_pdf
from alcada.leads.models import Lead
from alcada.storage.errors import MEGABYTE
from tests.support.clients import read_error, read_json, update_row
from tests.support.sample_files import PDF_CONTENT
from tests.support.uploads import list_stored_files, post_document


@pytest.fixture
def document(agent_client, lead):
    return read_json(post_document(agent_client, lead))


@pytest.fixture
def minutes_extract(agent_client, database, settings, lead):
    pdf = store_generated_pdf(settings, "extract.pdf", PDF_CONTENT)
    with database.begin_write() as db_session:
        return attach_generated_pdf(db_session, agent_client.actor, pdf, lead_id=lead["id"], title="Extract")


def test_any_member_receives_the_document(voter_client, document):
    assert voter_client.get("/sync").json()["documents"] == [document]


@pytest.mark.usefixtures("document")
def test_another_organization_does_not_receive_it(other_organization_client):
    assert other_organization_client.get("/sync").json()["documents"] == []


@pytest.mark.parametrize("client_name", ["voter_client", "secretary_client", "admin_client"])
def test_only_an_agent_attaches_a_document(request, lead, client_name):
    assert read_error(post_document(request.getfixturevalue(client_name), lead)) == (403, "permission_denied")


def test_another_organization_cannot_attach_a_document(other_organization_client, lead):
    assert read_error(post_document(other_organization_client, lead)) == (404, "not_found")


@pytest.mark.parametrize(("field_name", "value"), [("title", " "), ("category", "invoice"), ("leadId", "42")])
def test_invalid_field_is_named(agent_client, lead, field_name, value):
    response = post_document(agent_client, lead, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_document_of_exactly_25_mb_is_accepted(agent_client, lead):
    response = post_document(agent_client, lead, PDF_CONTENT.ljust(25 * MEGABYTE))

    assert read_json(response)["sizeBytes"] == 25 * MEGABYTE


@pytest.mark.parametrize("size_bytes", [25 * MEGABYTE + 1, 30 * MEGABYTE])
def test_larger_document_gets_a_message_with_the_limit(agent_client, lead, size_bytes):
    response = post_document(agent_client, lead, PDF_CONTENT.ljust(size_bytes))

    assert read_error(response) == (413, "file_too_large")
    assert "25 MB" in response.json()["message"]


def test_lead_in_committee_accepts_a_document(agent_client, database, lead):
    update_row(database, Lead, lead["id"], is_locked=True)

    assert post_document(agent_client, lead).status_code == 201


def test_deletion_leaves_a_tombstone(agent_client, voter_client, document):
    agent_client.delete(f"/documents/{document['id']}")

    page = voter_client.get("/sync").json()

    assert (page["documents"], page["deletions"]) == ([], [{"collection": "documents", "id": document["id"]}])


def test_deleted_document_keeps_its_file(agent_client, settings, document):
    read_json(agent_client.delete(f"/documents/{document['id']}"))

    assert list_stored_files(settings) == [document["storagePath"]]


@pytest.mark.parametrize("url_template", ["/documents/{id}", "/leads/{leadId}"])
def test_deletion_blocks_the_download(agent_client, document, url_template):
    agent_client.delete(url_template.format_map(document))

    assert read_error(agent_client.get(f"/documents/{document['id']}/content")) == (404, "not_found")


@pytest.mark.parametrize(
    ("client_name", "expected_error"),
    [
        ("other_agent_client", (403, "uploader_required")),
        ("admin_client", (403, "permission_denied")),
        ("other_organization_client", (404, "not_found")),
    ],
)
def test_only_the_uploader_deletes_a_document(request, document, client_name, expected_error):
    client = request.getfixturevalue(client_name)

    assert read_error(client.delete(f"/documents/{document['id']}")) == expected_error


def test_document_of_a_lead_in_committee_cannot_be_deleted(agent_client, database, document):
    update_row(database, Lead, document["leadId"], is_locked=True)

    assert read_error(agent_client.delete(f"/documents/{document['id']}")) == (409, "document_locked")


def test_generated_document_is_downloadable(voter_client, minutes_extract):
    assert voter_client.get(f"/documents/{minutes_extract.id}/content").content == PDF_CONTENT


def test_generated_document_cannot_be_deleted(agent_client, minutes_extract):
    assert read_error(agent_client.delete(f"/documents/{minutes_extract.id}")) == (409, "document_generated")


def test_upload_cannot_be_marked_as_generated(agent_client, lead):
    response = post_document(agent_client, lead, category="minutes", isGenerated="true")

    assert read_json(response)["isGenerated"] is False
