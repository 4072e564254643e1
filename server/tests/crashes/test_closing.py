import time
from functools import partial

import pytest

from alcada.core.clock import get_current_time
from alcada.mail.queue import send_queued_mail
from alcada.storage.cleanup import MAX_PENDING_FILE_AGE, remove_abandoned_files
from tests.crashes.server_process import AFTER_COMMIT, BEFORE_COMMIT, IDEMPOTENCY_HEADERS, TIMEOUT_SEC
from tests.support import committees
from tests.support.clients import list_synced_records, read_json
from tests.support.leads import create_lead
from tests.support.uploads import list_stored_files

BEFORE_SNAPSHOT = "alcada.committees.closing.freeze_minutes"
DURING_PUBLICATION = "alcada.committees.publication.queue_minutes_mail"
ITEM_COUNT = 2
POLL_INTERVAL_SEC = 0.05


@pytest.fixture
def close_committee(setup_client):
    """The request that closes a meeting with one approved and one open item."""
    committee = committees.schedule_committee(setup_client)
    agenda_items = [
        read_json(committees.send_to_committee(setup_client, create_lead(setup_client)))
        for _ in range(ITEM_COUNT)
    ]
    read_json(committees.mark_attendance(setup_client, committee, setup_client))
    read_json(committees.start_committee(setup_client, committee))
    read_json(committees.decide_item(setup_client, agenda_items[0]))
    return partial(post_close, committee=committee)


def post_close(client, committee):
    return client.post(f"/committees/{committee['id']}/close", headers=IDEMPOTENCY_HEADERS)


def wait_for_extracts(client):
    deadline = time.monotonic() + TIMEOUT_SEC
    while not (documents := list_synced_records(client, "documents")):
        assert time.monotonic() < deadline, f"no extract within TIMEOUT_SEC={TIMEOUT_SEC}"
        time.sleep(POLL_INTERVAL_SEC)
    return documents


@pytest.mark.parametrize("crash_point", [BEFORE_SNAPSHOT, BEFORE_COMMIT])
def test_interrupted_close_changes_nothing(crash_and_restart, setup_client, close_committee, crash_point):
    expected_page = read_json(setup_client.get("/sync"))

    client = crash_and_restart(crash_point, close_committee).client

    assert read_json(client.get("/sync")) == expected_page


def test_committed_close_is_complete(crash_and_restart, close_committee):
    page = read_json(crash_and_restart(AFTER_COMMIT, close_committee).client.get("/sync"))

    assert [committee["status"] for committee in page["committees"]] == ["closed"]
    assert {item["decision"] for item in page["agendaItems"]} == {"approved", "postponed"}
    assert {lead["isLocked"] for lead in page["leads"]} == {False}


@pytest.mark.parametrize("crash_point", [AFTER_COMMIT, DURING_PUBLICATION])
def test_each_lead_gets_one_extract(crash_and_restart, close_committee, crash_point):
    client = crash_and_restart(crash_point, close_committee).client

    extracts = wait_for_extracts(client)

    lead_ids = [lead["id"] for lead in list_synced_records(client, "leads")]
    assert sorted(extract["leadId"] for extract in extracts) == sorted(lead_ids)


@pytest.mark.parametrize("crash_point", [AFTER_COMMIT, DURING_PUBLICATION])
def test_each_outcome_and_the_minutes_are_mailed_once(
    crash_and_restart, close_committee, database, mailer, crash_point
):
    server = crash_and_restart(crash_point, close_committee)
    wait_for_extracts(server.client)
    server.stop_gracefully()

    send_queued_mail(database, mailer)

    assert len(list(mailer.output_directory.iterdir())) == ITEM_COUNT + 1


def test_cleanup_removes_the_extracts_of_an_interrupted_publication(
    crash_and_restart, close_committee, settings, time_machine
):
    extracts = wait_for_extracts(crash_and_restart(DURING_PUBLICATION, close_committee).client)
    time_machine.move_to(get_current_time() + 2 * MAX_PENDING_FILE_AGE)

    remove_abandoned_files(settings)

    assert set(list_stored_files(settings)) == {extract["storagePath"] for extract in extracts}
