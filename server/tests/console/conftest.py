import pytest

from tests.support.clients import read_json
from tests.support.committees import mark_attendance, schedule_committee, send_to_committee, start_committee
from tests.support.console import create_browser
from tests.support.statements import save_statement


@pytest.fixture
def admin_browser(admin_client):
    return create_browser(admin_client)


@pytest.fixture
def committee(secretary_client):
    return schedule_committee(secretary_client)


@pytest.fixture
def agenda_item(agent_client, secretary_client, voter_client, committee, lead):
    """A scored item in a meeting that is in session."""
    save_statement(agent_client, lead, 2023, netSales=8_000_000_00)
    save_statement(agent_client, lead, 2024)
    agenda_item = read_json(send_to_committee(agent_client, lead))
    mark_attendance(secretary_client, committee, voter_client)
    start_committee(secretary_client, committee)
    return agenda_item
