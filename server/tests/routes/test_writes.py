import pytest
from sqlalchemy import func, select

from alcada.audit.models import AuditEvent
from tests.routes.api_samples import API_READS, API_WRITES
from tests.routes.page_samples import CONSOLE_WRITES
from tests.routes.sample_request import SampleRequest
from tests.support.clients import read_json

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "entry-1"}


def count_audit_events(server):
    statement = select(func.count()).where(AuditEvent.actor_id == server.tenant.placeholder_values["user"])
    with server.database.begin_read() as db_session:
        return db_session.scalar(statement)


def fetch_sync_page(server, cursor=""):
    return server.send_sample(SampleRequest("GET", "/sync", query={"cursor": cursor}))


@pytest.mark.parametrize("sample", API_READS, ids=str)
def test_read_changes_nothing(server, sample):
    expected_dump = server.dump_database()

    server.send_sample(sample)

    assert server.dump_database() == expected_dump


@pytest.mark.parametrize("sample", API_WRITES + CONSOLE_WRITES, ids=str)
def test_write_is_audited(server, sample):
    previous_count = count_audit_events(server)

    server.send_sample(sample)

    assert count_audit_events(server) > previous_count


@pytest.mark.parametrize("sample", API_WRITES, ids=str)
def test_write_reaches_the_change_feed(server, sample):
    cursor = fetch_sync_page(server).json()["cursor"]

    record = read_json(server.send_sample(sample))

    assert f'"id":"{record["id"]}"' in fetch_sync_page(server, cursor).text


@pytest.mark.parametrize("sample", API_WRITES, ids=str)
def test_retry_only_replays_the_response(server, sample):
    expected_record = read_json(server.send_sample(sample, IDEMPOTENCY_HEADERS))
    expected_dump = server.dump_database()

    record = read_json(server.send_sample(sample, IDEMPOTENCY_HEADERS))

    assert (record, server.dump_database()) == (expected_record, expected_dump)
