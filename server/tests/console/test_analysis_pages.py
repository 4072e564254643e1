import pytest

from alcada.committees.analyst_criteria import list_criteria
from tests.support.clients import read_json
from tests.support.committees import cast_vote, get_agenda_item, send_to_committee
from tests.support.console import create_browser, read_input_value, read_main_text
from tests.support.pages import submit_form

CRITERION_FIELDS = {"name": "Garantias", "result": "attention", "rationale": "Imóvel sem laudo."}


@pytest.fixture
def browser(voter_client):
    return create_browser(voter_client)


@pytest.fixture
def item_path(agenda_item):
    return f"/console/analysis/{agenda_item['id']}"


@pytest.fixture
def criterion_path(database, browser, voter_client, agenda_item, item_path):
    submit_form(browser, item_path, **CRITERION_FIELDS)
    with database.begin_read() as db_session:
        (criterion,) = list_criteria(db_session, voter_client.actor, agenda_item["id"])
    return f"{item_path}/criteria/{criterion.id}"


def list_analyst_results(client, agenda_item):
    criteria = get_agenda_item(client, agenda_item)["criteria"]
    return [criterion["result"] for criterion in criteria if criterion["source"] == "analyst"]


def test_empty_list_says_when_leads_appear(browser):
    assert "Nothing to analyse" in read_main_text(browser.get("/console/analysis"))


def test_list_links_to_an_open_item(browser, item_path):
    assert f'href="{item_path}"' in browser.get("/console/analysis").text


def test_statements_are_side_by_side(browser, item_path):
    text = read_main_text(browser.get(item_path))

    assert "Fiscal year 2024 2023 Net sales R$ 10,000,000.00 R$ 8,000,000.00" in text


def test_item_without_statements_is_pending(browser, agent_client, committee, lead):
    agenda_item = read_json(send_to_committee(agent_client, lead))

    assert "Pending evaluation" in read_main_text(browser.get(f"/console/analysis/{agenda_item['id']}"))


@pytest.mark.usefixtures("criterion_path")
def test_added_criterion_reaches_the_app(agent_client, agenda_item):
    assert list_analyst_results(agent_client, agenda_item) == ["attention"]


def test_edit_form_opens_with_the_saved_values(browser, criterion_path):
    assert read_input_value(browser.get(criterion_path), "name") == "Garantias"


def test_edit_replaces_the_criterion(browser, agent_client, agenda_item, criterion_path):
    submit_form(browser, criterion_path, **CRITERION_FIELDS | {"result": "pass"})

    assert list_analyst_results(agent_client, agenda_item) == ["pass"]


def test_removed_criterion_leaves_the_app(browser, agent_client, agenda_item, criterion_path):
    submit_form(browser, f"{criterion_path}/remove")

    assert list_analyst_results(agent_client, agenda_item) == []


def test_blank_rationale_keeps_the_name(browser, item_path):
    response = submit_form(browser, item_path, **CRITERION_FIELDS | {"rationale": " "})

    assert "Explain the result" in read_main_text(response)
    assert read_input_value(response, "name") == "Garantias"


def test_vote_cast_while_typing_keeps_the_text(browser, voter_client, agenda_item, item_path):
    cast_vote(voter_client, agenda_item)

    text = read_main_text(submit_form(browser, item_path, **CRITERION_FIELDS))

    assert "The evaluation cannot change after the first vote" in text
    assert "Imóvel sem laudo." in text


def test_frozen_item_has_no_form(browser, voter_client, agenda_item, item_path):
    cast_vote(voter_client, agenda_item)

    assert "Add criterion" not in read_main_text(browser.get(item_path))
