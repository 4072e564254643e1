import pytest

from alcada.core.actor import Role
from tests.support.clients import create_member_client, read_json
from tests.support.committees import mark_attendance, schedule_committee, send_to_committee, start_committee
from tests.support.leads import create_lead


@pytest.fixture
def other_voter_client(app, organization):
    return create_member_client(app, organization, "Helena Prado", [Role.MEMBER], can_vote=True)


@pytest.fixture
def nonvoting_member_client(app, organization):
    return create_member_client(app, organization, "Otávio Reis", [Role.MEMBER])


@pytest.fixture
def lead(agent_client):
    return create_lead(agent_client, stage="proposal")


@pytest.fixture
def committee(secretary_client):
    return schedule_committee(secretary_client)


@pytest.fixture
def agenda_item(agent_client, committee, lead):
    return read_json(send_to_committee(agent_client, lead))


@pytest.fixture
def started_committee(secretary_client, voter_client, other_voter_client, committee, agenda_item):
    """In session, with `agenda_item` open and both voters present."""
    read_json(mark_attendance(secretary_client, committee, voter_client, other_voter_client))
    return read_json(start_committee(secretary_client, committee))
