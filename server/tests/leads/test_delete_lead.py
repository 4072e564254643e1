import pytest

from alcada.leads.models import Lead, Stage
from tests.support.clients import read_error, update_row
from tests.support.leads import create_lead


def test_deleted_lead_is_not_found(agent_client, lead):
    agent_client.delete(f"/leads/{lead['id']}")

    assert read_error(agent_client.get(f"/leads/{lead['id']}")) == (404, "not_found")


def test_deleted_lead_keeps_its_row(agent_client, database, lead):
    agent_client.delete(f"/leads/{lead['id']}")

    with database.begin_read() as db_session:
        assert db_session.get_one(Lead, lead["id"]).deleted_at is not None


def test_number_of_a_deleted_lead_is_reusable(agent_client, lead):
    agent_client.delete(f"/leads/{lead['id']}")

    assert create_lead(agent_client, documentNumber=lead["documentNumber"])["id"] != lead["id"]


def test_only_the_owner_deletes(other_agent_client, lead):
    assert read_error(other_agent_client.delete(f"/leads/{lead['id']}")) == (403, "owner_required")


@pytest.mark.parametrize("column_values", [{"stage": Stage.QUALIFIED}, {"has_agenda_items": True}])
def test_only_a_prospect_without_agenda_items_is_deletable(agent_client, database, lead, column_values):
    update_row(database, Lead, lead["id"], **column_values)

    assert read_error(agent_client.delete(f"/leads/{lead['id']}")) == (409, "lead_not_deletable")
