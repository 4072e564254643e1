import pytest

from alcada.accounts.models import Membership
from alcada.core.changes import SyncState
from alcada.sync import service
from tests.support.clients import read_error, update_row
from tests.support.leads import create_lead, patch_lead


def pull_changes(client, cursor=""):
    return client.get("/sync", params={"cursor": cursor})


@pytest.fixture
def cursor(agent_client, lead):
    return pull_changes(agent_client).json()["cursor"]


def test_first_page_holds_the_organizations_leads(voter_client, lead):
    assert pull_changes(voter_client).json()["leads"] == [lead]


@pytest.mark.usefixtures("lead")
def test_page_excludes_other_organizations(other_organization_client):
    assert pull_changes(other_organization_client).json()["leads"] == []


def test_cursor_skips_unchanged_records(agent_client, cursor):
    new_lead = create_lead(agent_client)

    assert pull_changes(agent_client, cursor).json()["leads"] == [new_lead]


def test_deletion_leaves_a_tombstone(agent_client, lead, cursor):
    agent_client.delete(f"/leads/{lead['id']}")

    page = pull_changes(agent_client, cursor).json()

    assert (page["leads"], page["deletions"]) == ([], [{"collection": "leads", "id": lead["id"]}])


def test_children_of_a_deleted_lead_are_not_sent(agent_client):
    lead = create_lead(agent_client, stage="qualified")
    patch_lead(agent_client, lead, stage="prospect")

    agent_client.delete(f"/leads/{lead['id']}")

    assert pull_changes(agent_client).json()["stageChanges"] == []


def test_pages_deliver_each_record_once(agent_client, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    expected_leads = [create_lead(agent_client) for _ in range(5)]

    pages = [pull_changes(agent_client).json()]
    while pages[-1]["hasMore"]:
        pages.append(pull_changes(agent_client, pages[-1]["cursor"]).json())

    assert [lead for page in pages for lead in page["leads"]] == expected_leads


def test_role_change_expires_the_cursor(agent_client, database, cursor):
    update_row(database, Membership, agent_client.user_id, membership_version=2)

    assert read_error(pull_changes(agent_client, cursor)) == (410, "cursor_expired")


@pytest.mark.parametrize("column_values", [{"sync_epoch": "restored"}, {"change_sequence": 0}])
def test_replaced_database_expires_the_cursor(agent_client, database, organization, cursor, column_values):
    update_row(database, SyncState, organization.id, **column_values)

    assert read_error(pull_changes(agent_client, cursor)) == (410, "cursor_expired")


def test_page_is_compressed(agent_client):
    assert pull_changes(agent_client).headers["Content-Encoding"] == "gzip"
