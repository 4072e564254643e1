"""A file size limit makes real writes fail, and unlike a full file system it needs no privileges."""

from functools import partial

import pytest

from alcada.storage.errors import MEGABYTE
from tests.crashes.server_process import limit_file_size
from tests.support.clients import list_synced_records
from tests.support.leads import build_lead_payload
from tests.support.sample_files import PDF_CONTENT
from tests.support.uploads import list_stored_files, post_document

MAX_FILE_BYTES = MEGABYTE // 2
NOTES = "a" * 10_000


@pytest.fixture
def start_limited_server(start_server):
    return partial(start_server, partial(limit_file_size, MAX_FILE_BYTES))


def create_leads_until_refused(client):
    lead_ids = set()
    while (response := client.post("/leads", json=build_lead_payload(notes=NOTES))).is_success:
        lead_ids.add(response.json()["id"])
        assert len(lead_ids) * len(NOTES) < MAX_FILE_BYTES, "acknowledged more than MAX_FILE_BYTES can hold"
    return lead_ids


def test_exactly_the_acknowledged_leads_are_stored(start_server, start_limited_server):
    server = start_limited_server()

    acknowledged_ids = create_leads_until_refused(server.client)
    server.kill_process()

    assert acknowledged_ids
    assert {lead["id"] for lead in list_synced_records(start_server().client, "leads")} == acknowledged_ids


def test_partly_written_upload_is_an_error_and_leaves_no_file(start_limited_server, settings, lead):
    response = post_document(start_limited_server().client, lead, PDF_CONTENT + bytes(MAX_FILE_BYTES))

    assert (response.is_server_error, list_stored_files(settings)) == (True, [])
