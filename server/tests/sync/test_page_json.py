from datetime import UTC, datetime

import pytest
import time_machine

from alcada.leads.models import Lead
from alcada.sync.schemas import SyncPage
from tests.support.clients import list_synced_records, update_row
from tests.support.leads import create_lead
from tests.support.statements import save_statement


def test_page_has_the_fields_of_its_openapi_schema(agent_client):
    assert set(agent_client.get("/sync").json()) == set(SyncPage.model_json_schema()["properties"])


@pytest.mark.parametrize(
    "notes", ['"quoted" \\ slash', "two\nlines\tand\x00NUL", "ação 🙂", '{"a": 1}', "007"]
)
def test_synced_text_equals_the_write_response(agent_client, notes):
    lead = create_lead(agent_client, notes=notes)

    assert list_synced_records(agent_client, "leads") == [lead]


@pytest.mark.parametrize("microsecond", [0, 120_000, 123_456])
def test_synced_timestamps_equal_the_write_response(agent_client, microsecond):
    with time_machine.travel(datetime.now(UTC).replace(microsecond=microsecond), tick=False):
        lead = create_lead(agent_client)

    assert list_synced_records(agent_client, "leads") == [lead]


@pytest.mark.parametrize("is_locked", [True, False])
def test_synced_flag_is_a_json_boolean(agent_client, database, lead, is_locked):
    update_row(database, Lead, lead["id"], is_locked=is_locked)

    assert list_synced_records(agent_client, "leads")[0]["isLocked"] is is_locked


def test_synced_statement_keeps_large_and_negative_figures(agent_client, lead):
    statement = save_statement(agent_client, lead, netSales=10**15 - 1, netProfit=-1)

    assert list_synced_records(agent_client, "financialStatements") == [statement]
