import shutil
from contextlib import closing
from unittest.mock import patch

import pytest

from alcada.committees import evaluations
from alcada.committees.evaluations import RETRY_DELAY, process_evaluation_requests
from alcada.core.clock import get_current_time
from alcada.core.database import Database
from alcada.scoring.scorecard import BUNDLED_MODEL_PATH
from tests.support.clients import read_json
from tests.support.committees import (
    cast_vote,
    close_committee,
    decide_item,
    get_agenda_item,
    get_item_lead,
    list_agenda_items,
    mark_attendance,
    reopen_item,
    schedule_committee,
    send_to_committee,
    start_committee,
)
from tests.support.leads import patch_lead
from tests.support.statements import save_statement

LOSS_FIGURES = {"operatingProfit": -3_000_000_00, "netProfit": -3_000_000_00}


@pytest.fixture
def item_with_statement(agent_client, committee, lead):
    save_statement(agent_client, lead)
    return read_json(send_to_committee(agent_client, lead))


@pytest.fixture
def started_committee(secretary_client, voter_client, committee, item_with_statement):
    mark_attendance(secretary_client, committee, voter_client)
    return read_json(start_committee(secretary_client, committee))


@pytest.fixture(params=["missing", "corrupt"])
def broken_model_path(request, tmp_path, settings):
    settings.scorecard_path = tmp_path / "scorecard.json"
    if request.param == "corrupt":
        settings.scorecard_path.write_text("{")
    return settings.scorecard_path


def test_item_without_statements_is_pending(agenda_item):
    assert agenda_item.items() >= {"score": None, "criteria": [], "pendingReason": "no_statements"}.items()


def test_item_is_scored_when_it_is_sent(item_with_statement):
    assert (
        item_with_statement["score"]
        == sum(criterion["points"] for criterion in item_with_statement["criteria"])
        > 0
    )


def test_first_statement_syncs_a_score(database, agent_client, lead, agenda_item):
    save_statement(agent_client, lead)
    cursor = agent_client.get("/sync").json()["cursor"]

    process_evaluation_requests(database, None)

    [synced_item] = agent_client.get("/sync", params={"cursor": cursor}).json()["agendaItems"]
    assert (synced_item["id"], synced_item["pendingReason"]) == (agenda_item["id"], None)


def test_corrected_statement_changes_the_score(database, agent_client, lead, item_with_statement):
    save_statement(agent_client, lead, **LOSS_FIGURES)

    process_evaluation_requests(database, None)

    assert get_agenda_item(agent_client, item_with_statement)["score"] < item_with_statement["score"]


def test_request_survives_a_restart(settings, database, agent_client, lead, agenda_item):
    save_statement(agent_client, lead)
    database.close()

    with closing(Database(settings.database_path)) as reopened_database:
        process_evaluation_requests(reopened_database, None)

    assert get_agenda_item(agent_client, agenda_item)["score"] is not None


@pytest.mark.usefixtures("item_with_statement")
def test_idle_job_takes_no_write_lock(database):
    process_evaluation_requests(database, None)

    with patch.object(database, "begin_write") as begin_write:
        process_evaluation_requests(database, None)

    begin_write.assert_not_called()


@pytest.mark.usefixtures("broken_model_path", "started_committee")
def test_voting_works_while_the_model_is_unavailable(voter_client, item_with_statement):
    record = cast_vote(voter_client, item_with_statement).json()

    assert (record["pendingReason"], record["tally"]["approve"]) == ("model_unavailable", 1)


def test_repaired_model_scores_the_item(
    time_machine, database, agent_client, broken_model_path, item_with_statement
):
    process_evaluation_requests(database, broken_model_path)
    shutil.copy(BUNDLED_MODEL_PATH, broken_model_path)
    time_machine.move_to(get_current_time() + RETRY_DELAY)

    process_evaluation_requests(database, broken_model_path)

    assert item_with_statement["score"] is None
    assert get_agenda_item(agent_client, item_with_statement)["score"] is not None


def test_unexpected_failure_is_retried(time_machine, database, agent_client, lead, agenda_item):
    save_statement(agent_client, lead)
    with patch.object(evaluations, "evaluate_lead", side_effect=ArithmeticError):
        process_evaluation_requests(database, None)
    time_machine.move_to(get_current_time() + RETRY_DELAY)

    process_evaluation_requests(database, None)

    assert get_agenda_item(agent_client, agenda_item)["score"] is not None


@pytest.mark.usefixtures("started_committee")
def test_first_vote_freezes_the_evaluation(database, voter_client, lead, item_with_statement):
    expected_item = read_json(cast_vote(voter_client, item_with_statement))
    save_statement(voter_client, lead, **LOSS_FIGURES)

    process_evaluation_requests(database, None)

    assert get_agenda_item(voter_client, item_with_statement) == expected_item


@pytest.mark.usefixtures("started_committee")
def test_decision_freezes_the_evaluation_even_if_reopened(
    database, secretary_client, lead, item_with_statement
):
    decide_item(secretary_client, item_with_statement)
    expected_item = read_json(reopen_item(secretary_client, item_with_statement))
    save_statement(secretary_client, lead, **LOSS_FIGURES)

    process_evaluation_requests(database, None)

    assert get_agenda_item(secretary_client, item_with_statement) == expected_item


@pytest.mark.usefixtures("started_committee")
def test_freezing_records_the_current_company_name(agent_client, voter_client, item_with_statement):
    patch_lead(agent_client, get_item_lead(agent_client, item_with_statement), companyName="Serra Azul S.A.")

    assert cast_vote(voter_client, item_with_statement).json()["companyName"] == "Serra Azul S.A."


def test_carried_over_item_is_scored_from_the_current_statements(
    database, secretary_client, voter_client, started_committee, lead, item_with_statement
):
    next_committee = schedule_committee(secretary_client)
    cast_vote(voter_client, item_with_statement)
    save_statement(voter_client, lead, **LOSS_FIGURES)
    process_evaluation_requests(database, None)
    close_committee(secretary_client, started_committee)

    process_evaluation_requests(database, None)

    [new_item] = list_agenda_items(secretary_client, next_committee)
    assert new_item["score"] < item_with_statement["score"]
