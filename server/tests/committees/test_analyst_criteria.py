import pytest
from pydantic import ValidationError

from alcada.committees.analyst_criteria import (
    AnalystCriterionInput,
    add_criterion,
    list_criteria,
    list_editable_items,
    remove_criterion,
    update_criterion,
)
from alcada.committees.errors import AgendaItemNotOpenError, EvaluationFrozenError
from alcada.committees.evaluations import process_evaluation_requests
from alcada.core.errors import NotFoundError, PermissionDeniedError
from tests.support.clients import read_json
from tests.support.committees import (
    cast_vote,
    get_agenda_item,
    schedule_committee,
    send_to_committee,
    withdraw_item,
)
from tests.support.leads import create_lead
from tests.support.services import call_service
from tests.support.statements import save_statement

PAYLOAD = AnalystCriterionInput(name="Governance", result="attention", rationale="No audited statements.")


@pytest.fixture
def criterion(voter_client, agenda_item):
    return call_service(voter_client, add_criterion, agenda_item["id"], PAYLOAD)


@pytest.mark.usefixtures("criterion")
def test_criterion_is_listed_without_weight(agent_client, agenda_item):
    assert get_agenda_item(agent_client, agenda_item)["criteria"] == [
        PAYLOAD.model_dump() | {"source": "analyst", "weight": 0, "points": 0, "maxPoints": 0}
    ]


@pytest.mark.usefixtures("criterion")
def test_criterion_survives_a_new_evaluation(database, agent_client, lead, agenda_item):
    save_statement(agent_client, lead)

    process_evaluation_requests(database, None)

    criteria = get_agenda_item(agent_client, agenda_item)["criteria"]
    assert (criteria[0]["source"], criteria[-1]["source"]) == ("ai", "analyst")


def test_secretary_edits_a_criterion(secretary_client, agenda_item, criterion):
    payload = AnalystCriterionInput(name="Governance", result="pass", rationale="Audited since 2024.")

    call_service(secretary_client, update_criterion, agenda_item["id"], criterion.id, payload)

    [stored_criterion] = call_service(secretary_client, list_criteria, agenda_item["id"])
    assert stored_criterion.model_dump() == payload.model_dump() | {"id": criterion.id}


def test_member_removes_a_criterion(voter_client, agenda_item, criterion):
    call_service(voter_client, remove_criterion, agenda_item["id"], criterion.id)

    assert get_agenda_item(voter_client, agenda_item)["criteria"] == []


def test_unknown_criterion_is_not_found(voter_client, agenda_item):
    with pytest.raises(NotFoundError):
        call_service(voter_client, remove_criterion, agenda_item["id"], "unknown")


@pytest.mark.parametrize("field_name", ["name", "result", "rationale"])
def test_blank_field_is_invalid(field_name):
    with pytest.raises(ValidationError, match=field_name):
        AnalystCriterionInput.model_validate(PAYLOAD.model_dump() | {field_name: " "})


@pytest.mark.parametrize("client_fixture", ["agent_client", "admin_client"])
def test_other_roles_cannot_add_criteria(request, agenda_item, client_fixture):
    with pytest.raises(PermissionDeniedError):
        call_service(request.getfixturevalue(client_fixture), add_criterion, agenda_item["id"], PAYLOAD)


@pytest.mark.usefixtures("started_committee")
@pytest.mark.parametrize(
    ("service_function", "arguments"),
    [(add_criterion, [PAYLOAD]), (update_criterion, ["id", PAYLOAD]), (remove_criterion, ["id"])],
)
def test_first_vote_freezes_the_criteria(voter_client, agenda_item, service_function, arguments):
    cast_vote(voter_client, agenda_item)

    with pytest.raises(EvaluationFrozenError):
        call_service(voter_client, service_function, agenda_item["id"], *arguments)


def test_withdrawn_item_takes_no_criteria(secretary_client, agenda_item):
    withdraw_item(secretary_client, agenda_item)

    with pytest.raises(AgendaItemNotOpenError):
        call_service(secretary_client, add_criterion, agenda_item["id"], PAYLOAD)


@pytest.mark.usefixtures("started_committee")
def test_frozen_item_is_not_listed_as_editable(secretary_client, agent_client, voter_client, agenda_item):
    schedule_committee(secretary_client)
    editable_item = read_json(send_to_committee(agent_client, create_lead(agent_client)))

    cast_vote(voter_client, agenda_item)

    assert [item.id for item in call_service(voter_client, list_editable_items)] == [editable_item["id"]]
