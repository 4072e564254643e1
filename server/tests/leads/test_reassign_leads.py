import pytest

from alcada.core.errors import NotFoundError, PermissionDeniedError
from alcada.leads.reassignment import ActiveAgentRequiredError, reassign_leads
from tests.support.clients import read_error, read_json
from tests.support.leads import patch_lead


def reassign_between(database, acting_client, current_owner, new_owner):
    with database.begin_write() as db_session:
        reassign_leads(db_session, acting_client.actor, current_owner.user_id, new_owner.user_id)


@pytest.mark.usefixtures("lead")
def test_new_owner_reaches_phones(database, admin_client, agent_client, other_agent_client):
    cursor = read_json(agent_client.get("/sync"))["cursor"]

    reassign_between(database, admin_client, agent_client, other_agent_client)

    (synced_lead,) = read_json(agent_client.get("/sync", params={"cursor": cursor}))["leads"]
    assert synced_lead["ownerId"] == other_agent_client.user_id


def test_edit_queued_earlier_conflicts(database, admin_client, agent_client, other_agent_client, lead):
    reassign_between(database, admin_client, agent_client, other_agent_client)

    assert read_error(patch_lead(agent_client, lead, notes="Ligar")) == (409, "version_conflict")


def test_new_owner_must_be_an_agent(database, admin_client, agent_client, voter_client):
    with pytest.raises(ActiveAgentRequiredError):
        reassign_between(database, admin_client, agent_client, voter_client)


def test_only_an_admin_reassigns(database, agent_client, other_agent_client):
    with pytest.raises(PermissionDeniedError):
        reassign_between(database, other_agent_client, agent_client, other_agent_client)


def test_owner_in_another_organization_is_not_found(database, other_organization_client, agent_client):
    with pytest.raises(NotFoundError):
        reassign_between(database, other_organization_client, agent_client, other_organization_client)
