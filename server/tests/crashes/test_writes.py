from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from queue import Queue

import httpx2
import pytest

from tests.crashes.server_process import AFTER_COMMIT, BEFORE_COMMIT, IDEMPOTENCY_HEADERS, TIMEOUT_SEC
from tests.support.clients import list_synced_records, read_json
from tests.support.leads import build_lead_payload, create_lead
from tests.support.sample_files import PDF_CONTENT
from tests.support.uploads import post_document

LEAD_PAYLOAD = build_lead_payload()
WRITER_COUNT = 4
MIN_ACKNOWLEDGED_COUNT = 20


def post_lead(client):
    return client.post("/leads", json=LEAD_PAYLOAD, headers=IDEMPOTENCY_HEADERS)


def kill_under_load(server):
    """Kill `server` while clients add leads and documents, and return the ids that it acknowledged."""
    id_queue = Queue()

    def write_until_disconnected():
        with suppress(httpx2.TransportError):
            while True:
                lead = create_lead(server.client)
                id_queue.put(lead["id"])
                id_queue.put(read_json(post_document(server.client, lead))["id"])

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(write_until_disconnected) for _ in range(WRITER_COUNT)]
        try:
            first_ids = [id_queue.get(timeout=TIMEOUT_SEC) for _ in range(MIN_ACKNOWLEDGED_COUNT)]
        finally:
            server.kill_process()
    for writer in writers:
        writer.result()
    return {*first_ids, *id_queue.queue}


def test_acknowledged_writes_survive_a_kill(start_server):
    acknowledged_ids = kill_under_load(start_server())

    page = read_json(start_server().client.get("/sync"))

    assert acknowledged_ids <= {record["id"] for record in page["leads"] + page["documents"]}


def test_every_document_has_its_file_after_a_kill(start_server):
    kill_under_load(start_server())

    client = start_server().client

    documents = list_synced_records(client, "documents")
    assert {client.get(f"/documents/{document['id']}/content").content for document in documents} == {
        PDF_CONTENT
    }


@pytest.mark.parametrize(("crash_point", "expected_count"), [(BEFORE_COMMIT, 0), (AFTER_COMMIT, 1)])
def test_only_a_committed_write_survives_a_crash(crash_and_restart, crash_point, expected_count):
    client = crash_and_restart(crash_point, post_lead).client

    assert len(list_synced_records(client, "leads")) == expected_count


@pytest.mark.parametrize("crash_point", [BEFORE_COMMIT, AFTER_COMMIT])
def test_retry_after_a_crash_makes_one_record(crash_and_restart, crash_point):
    client = crash_and_restart(crash_point, post_lead).client

    lead = read_json(post_lead(client))

    assert list_synced_records(client, "leads") == [lead]
