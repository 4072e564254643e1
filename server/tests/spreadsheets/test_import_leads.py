import pytest

from alcada.accounts.models import Membership
from alcada.core.errors import PermissionDeniedError
from alcada.leads.reassignment import ActiveAgentRequiredError
from alcada.spreadsheets.parser import parse_lead_file
from alcada.spreadsheets.service import BATCH_SIZE, import_leads
from tests.support.clients import read_json, update_row
from tests.support.leads import build_lead_payload
from tests.support.spreadsheets import HEADER, build_csv, build_distinct_rows


def build_leads(lead_count):
    return parse_lead_file(build_csv([HEADER, *build_distinct_rows(lead_count)])).leads


def test_imported_leads_sync_to_their_owner(database, admin_client, agent_client):
    import_leads(database, admin_client.actor, build_leads(2), agent_client.user_id)

    synced_leads = read_json(agent_client.get("/sync"))["leads"]
    assert [lead["ownerId"] for lead in synced_leads] == [agent_client.user_id] * 2


def test_second_import_adds_nothing(database, admin_client, agent_client):
    import_leads(database, admin_client.actor, build_leads(2), agent_client.user_id)

    assert import_leads(database, admin_client.actor, build_leads(2), agent_client.user_id) == 0


def test_lead_that_a_phone_saves_between_batches_is_skipped(database, admin_client, agent_client):
    leads = build_leads(BATCH_SIZE + 1)
    payload = build_lead_payload(documentNumber=leads[-1].document_number)
    database.add_change_listener(lambda _org_id: agent_client.post("/leads", json=payload))

    assert import_leads(database, admin_client.actor, leads, agent_client.user_id) == BATCH_SIZE


@pytest.mark.parametrize("owner_fixture", ["voter_client", "other_organization_client"])
def test_owner_must_be_an_agent_of_the_organization(request, database, admin_client, owner_fixture):
    owner_id = request.getfixturevalue(owner_fixture).user_id

    with pytest.raises(ActiveAgentRequiredError):
        import_leads(database, admin_client.actor, build_leads(1), owner_id)


def test_owner_must_be_active(database, admin_client, agent_client):
    update_row(database, Membership, agent_client.user_id, is_active=False)

    with pytest.raises(ActiveAgentRequiredError):
        import_leads(database, admin_client.actor, build_leads(1), agent_client.user_id)


def test_only_an_admin_imports_for_someone_else(database, agent_client, other_agent_client):
    with pytest.raises(PermissionDeniedError):
        import_leads(database, agent_client.actor, build_leads(1), other_agent_client.user_id)
