from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import delete, select

from alcada.audit.models import AuditEvent
from alcada.scoring.models import EvaluationRequest
from alcada.scoring.service import get_current_year
from tests.support.clients import read_error
from tests.support.statements import STATEMENT_FIGURES, put_statement, save_statement


@pytest.fixture
def statement(agent_client, lead):
    return save_statement(agent_client, lead)


def pull_statements(client):
    return client.get("/sync").json()["financialStatements"]


def test_new_statement_holds_its_figures_and_author(agent_client, lead):
    statement = save_statement(agent_client, lead, 2024, version=0)

    expected = {"leadId": lead["id"], "fiscalYear": 2024, "version": 1, "enteredBy": agent_client.user_id}
    assert statement.items() >= (STATEMENT_FIGURES | expected).items()


def test_new_statement_takes_the_client_id(agent_client, lead):
    statement_id = str(uuid4())

    assert save_statement(agent_client, lead, id=statement_id)["id"] == statement_id


def test_id_of_another_statement_is_refused(agent_client, lead, statement):
    response = put_statement(agent_client, lead, 2023, id=statement["id"])

    assert read_error(response) == (409, "record_id_in_use")


@pytest.mark.parametrize("version", [1, None])
def test_correction_replaces_the_statement(agent_client, lead, statement, version):
    save_statement(agent_client, lead, version=version, netProfit=-5_000_00)

    [corrected] = pull_statements(agent_client)
    assert (corrected["id"], corrected["version"], corrected["netProfit"]) == (statement["id"], 2, -5_000_00)


@pytest.mark.usefixtures("statement")
@pytest.mark.parametrize("client_name", ["other_agent_client", "voter_client", "secretary_client"])
def test_correction_records_its_author(request, lead, client_name):
    client = request.getfixturevalue(client_name)

    assert save_statement(client, lead, netProfit=1)["enteredBy"] == client.user_id


def test_saving_the_same_figures_changes_nothing(voter_client, lead, statement):
    assert save_statement(voter_client, lead) == statement


@pytest.mark.parametrize("version", [0, 2])
def test_version_mismatch_returns_the_current_record(agent_client, lead, statement, version):
    response = put_statement(agent_client, lead, version=version, netProfit=1)

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["currentRecord"] == statement


def test_correcting_a_missing_statement_is_not_found(agent_client, lead):
    assert read_error(put_statement(agent_client, lead, version=1)) == (404, "not_found")


def test_replayed_request_does_not_conflict_with_itself(agent_client, lead):
    agent_client.headers["Idempotency-Key"] = str(uuid4())
    statement = save_statement(agent_client, lead, version=0)

    assert save_statement(agent_client, lead, version=0) == statement


@pytest.mark.parametrize("field_name", ["operatingProfit", "netProfit", "retainedEarnings"])
def test_losses_are_accepted(agent_client, lead, field_name):
    assert save_statement(agent_client, lead, **{field_name: -1})[field_name] == -1


def test_negative_equity_is_accepted(agent_client, lead):
    response = put_statement(agent_client, lead, totalLiabilities=2 * STATEMENT_FIGURES["totalAssets"])

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("currentAssets", STATEMENT_FIGURES["totalAssets"] + 1),
        ("currentLiabilities", STATEMENT_FIGURES["totalLiabilities"] + 1),
        ("netSales", -1),
        ("depreciation", -1),
        ("totalAssets", 10**15 + 1),
        ("netProfit", -(10**15) - 1),
        ("netProfit", 10.5),
        ("retainedEarnings", None),
    ],
)
def test_impossible_figure_gets_a_field_error(agent_client, lead, field_name, value):
    response = put_statement(agent_client, lead, **{field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field_name])


@pytest.mark.parametrize("fiscal_year", [1999, datetime.now(UTC).year + 1, 10**30])
def test_year_out_of_range_gets_a_field_error(agent_client, lead, fiscal_year):
    response = put_statement(agent_client, lead, fiscal_year)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["fiscalYear"])


def test_current_year_follows_the_organizations_time_zone(agent_client, database):
    with time_machine.travel(datetime(2026, 1, 1, 1, tzinfo=UTC)), database.begin_read() as db_session:
        assert get_current_year(db_session, agent_client.actor) == 2025


def test_admin_cannot_enter_a_statement(admin_client, lead):
    assert read_error(put_statement(admin_client, lead)) == (403, "permission_denied")


def test_lead_of_another_organization_is_not_found(other_organization_client, lead):
    assert read_error(put_statement(other_organization_client, lead)) == (404, "not_found")


@pytest.mark.usefixtures("statement")
def test_feed_excludes_other_organizations(other_organization_client):
    assert pull_statements(other_organization_client) == []


@pytest.mark.usefixtures("statement")
def test_feed_excludes_deleted_leads(agent_client, lead):
    agent_client.delete(f"/leads/{lead['id']}")

    assert pull_statements(agent_client) == []


@pytest.mark.usefixtures("statement")
def test_corrections_leave_one_evaluation_request(agent_client, database, lead):
    with database.begin_write() as db_session:
        db_session.execute(delete(EvaluationRequest))

    save_statement(agent_client, lead, netProfit=1)
    save_statement(agent_client, lead, netProfit=2)

    with database.begin_read() as db_session:
        assert db_session.scalars(select(EvaluationRequest.lead_id)).all() == [lead["id"]]


def test_correction_is_audited_with_both_values(agent_client, database, lead, statement):
    save_statement(agent_client, lead, netProfit=1)

    with database.begin_read() as db_session:
        event_details = db_session.scalars(select(AuditEvent.details)).all()
    assert {"fiscal_year": 2024, "net_profit": {"old": statement["netProfit"], "new": 1}} in event_details
