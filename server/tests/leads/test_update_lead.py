import pytest

from alcada.leads.models import Decision, Lead
from tests.support.clients import read_error, update_row
from tests.support.leads import create_lead, patch_lead


def test_update_changes_only_the_fields_sent(agent_client, lead):
    updated_lead = patch_lead(agent_client, lead, notes="Call in March").json()

    assert (updated_lead["notes"], updated_lead["contactName"]) == ("Call in March", lead["contactName"])


def test_update_without_a_change_keeps_the_version(agent_client, lead):
    assert patch_lead(agent_client, lead, contactName=lead["contactName"]).json() == lead


def test_stale_version_returns_the_current_record(agent_client, other_agent_client, lead):
    current_lead = patch_lead(other_agent_client, lead, notes="First").json()

    response = patch_lead(agent_client, lead, notes="Second")

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["currentRecord"] == current_lead


@pytest.mark.parametrize("field_name", ["companyName", "requestedAmount", "stage", "notes", "version"])
def test_explicit_null_is_refused(agent_client, lead, field_name):
    response = patch_lead(agent_client, lead, **{field_name: None})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_number_of_another_lead_is_refused(agent_client, lead):
    other_lead = create_lead(agent_client)

    response = patch_lead(agent_client, lead, documentNumber=other_lead["documentNumber"])

    assert read_error(response) == (409, "duplicate_document_number")


def test_any_agent_moves_a_lead_forward(other_agent_client, lead):
    assert patch_lead(other_agent_client, lead, stage="proposal").json()["stage"] == "proposal"


@pytest.mark.parametrize("target_stage", ["prospect", "won", "lost", "client"])
def test_only_the_owner_closes_a_lead_or_moves_it_back(agent_client, other_agent_client, target_stage):
    lead = create_lead(agent_client, stage="qualified")

    response = patch_lead(other_agent_client, lead, stage=target_stage, lostReason="Price")

    assert read_error(response) == (403, "owner_required")


def test_committee_stage_cannot_be_set_directly(agent_client, lead):
    assert read_error(patch_lead(agent_client, lead, stage="committee")) == (422, "committee_stage_reserved")


def test_lost_stage_requires_a_reason(agent_client, lead):
    response = patch_lead(agent_client, lead, stage="lost", lostReason="  ")

    assert list(response.json()["fieldErrors"]) == ["lostReason"]


def test_leaving_lost_clears_the_reason(agent_client):
    lead = create_lead(agent_client, stage="lost", lostReason="Price")

    assert patch_lead(agent_client, lead, stage="proposal").json()["lostReason"] is None


def test_becoming_a_client_keeps_the_date_of_the_win(agent_client):
    lead = create_lead(agent_client, stage="won")

    assert patch_lead(agent_client, lead, stage="client").json()["wonAt"] == lead["createdAt"]


def test_stage_change_records_its_author(other_agent_client, lead):
    patch_lead(other_agent_client, lead, stage="qualified")

    [stage_change] = other_agent_client.get("/sync").json()["stageChanges"]

    assert (stage_change["toStage"], stage_change["changedBy"]) == ("qualified", other_agent_client.user_id)


@pytest.mark.parametrize(
    "field_values",
    [{"stage": "won"}, {"requestedAmount": 1}, {"product": "CRA"}, {"documentNumber": "12345678909"}],
)
def test_locked_lead_refuses_changes_to_the_request(agent_client, database, lead, field_values):
    update_row(database, Lead, lead["id"], is_locked=True)

    assert read_error(patch_lead(agent_client, lead, **field_values)) == (409, "lead_locked")


def test_locked_lead_accepts_notes(agent_client, database, lead):
    update_row(database, Lead, lead["id"], is_locked=True)

    assert patch_lead(agent_client, lead, notes="New contact").json()["notes"] == "New contact"


@pytest.mark.parametrize("target_stage", ["won", "client"])
def test_owner_cannot_override_a_rejection(agent_client, database, lead, target_stage):
    update_row(database, Lead, lead["id"], latest_decision=Decision.REJECTED)

    assert read_error(patch_lead(agent_client, lead, stage=target_stage)) == (409, "lead_rejected")


def test_decision_locks_the_document_number(agent_client, database, lead):
    update_row(database, Lead, lead["id"], latest_decision=Decision.APPROVED)

    response = patch_lead(agent_client, lead, documentNumber="12345678909")

    assert read_error(response) == (409, "document_number_locked")
