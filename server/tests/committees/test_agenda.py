from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.clients import read_error, read_json
from tests.support.committees import (
    build_timestamp,
    cancel_committee,
    decide_item,
    get_item_lead,
    list_agenda_items,
    move_item,
    schedule_committee,
    send_to_committee,
    start_committee,
    withdraw_item,
)
from tests.support.leads import create_lead, patch_lead


@pytest.fixture
def agenda_items(agent_client, committee):
    return [read_json(send_to_committee(agent_client, create_lead(agent_client))) for _ in range(3)]


def test_sending_moves_the_lead_to_committee(agent_client, agenda_item):
    assert get_item_lead(agent_client, agenda_item)["stage"] == "committee"


@pytest.mark.parametrize("field_name", ["companyName", "documentNumber", "product", "requestedAmount"])
def test_item_copies_the_request(lead, agenda_item, field_name):
    assert agenda_item[field_name] == lead[field_name]


@pytest.mark.parametrize(
    "field_values",
    [{"stage": "won"}, {"requestedAmount": 1}, {"product": "CRI"}, {"documentNumber": "11222333000181"}],
)
def test_sending_locks_the_request(agent_client, agenda_item, field_values):
    response = patch_lead(agent_client, get_item_lead(agent_client, agenda_item), **field_values)

    assert read_error(response) == (409, "lead_locked")


def test_lead_goes_to_the_earliest_meeting(secretary_client, agent_client, lead):
    committees = [schedule_committee(secretary_client, build_timestamp(days=days)) for days in (9, 2, 5)]

    assert send_to_committee(agent_client, lead).json()["committeeId"] == committees[1]["id"]


def test_meeting_earlier_in_the_local_day_still_takes_leads(
    time_machine, secretary_client, agent_client, lead
):
    # At 23:30 in São Paulo, the UTC date is already the next one.
    time_machine.move_to(datetime.fromisoformat("2026-03-10T23:30-03:00"))
    committee = schedule_committee(secretary_client, "2026-03-10T09:00:00-03:00")

    assert send_to_committee(agent_client, lead).json()["committeeId"] == committee["id"]


def test_meeting_of_an_earlier_day_takes_no_leads(secretary_client, agent_client, lead):
    schedule_committee(secretary_client, build_timestamp(days=-1))

    assert read_error(send_to_committee(agent_client, lead)) == (409, "no_scheduled_committee")


@pytest.mark.parametrize("change_status", [start_committee, cancel_committee])
def test_only_a_scheduled_meeting_takes_leads(secretary_client, agent_client, committee, lead, change_status):
    change_status(secretary_client, committee)

    assert read_error(send_to_committee(agent_client, lead)) == (409, "no_scheduled_committee")


@pytest.mark.usefixtures("agenda_item")
def test_lead_has_at_most_one_open_item(agent_client, lead):
    assert read_error(send_to_committee(agent_client, lead)) == (409, "lead_already_in_committee")


@pytest.mark.usefixtures("committee")
def test_unknown_lead_cannot_be_sent(agent_client):
    assert read_error(send_to_committee(agent_client, {"id": str(uuid4())})) == (404, "not_found")


@pytest.mark.usefixtures("committee")
@pytest.mark.parametrize(
    "field_values", [{"stage": "qualified"}, {"stage": "client"}, {"stage": "lost", "lostReason": "Rate"}]
)
def test_withdrawal_restores_the_lead(agent_client, field_values):
    lead = create_lead(agent_client, **field_values)
    agenda_item = read_json(send_to_committee(agent_client, lead))

    withdraw_item(agent_client, agenda_item)

    restored_lead = get_item_lead(agent_client, agenda_item)
    for field_name in ("stage", "lostReason", "wonAt", "isLocked"):
        assert restored_lead[field_name] == lead[field_name]


def test_withdrawn_lead_can_be_sent_again(agent_client, committee, lead, agenda_item):
    withdraw_item(agent_client, agenda_item)

    send_to_committee(agent_client, lead)

    assert [item["status"] for item in list_agenda_items(agent_client, committee)] == ["withdrawn", "open"]


def test_withdrawn_prospect_cannot_be_deleted(agent_client, agenda_items):
    withdraw_item(agent_client, agenda_items[0])

    assert read_error(agent_client.delete(f"/leads/{agenda_items[0]['leadId']}")) == (
        409,
        "lead_not_deletable",
    )


def test_another_agent_cannot_withdraw(other_agent_client, agenda_item):
    assert read_error(withdraw_item(other_agent_client, agenda_item)) == (403, "owner_required")


@pytest.mark.usefixtures("started_committee")
def test_owner_cannot_withdraw_in_session(agent_client, agenda_item):
    assert read_error(withdraw_item(agent_client, agenda_item)) == (403, "secretary_required")


@pytest.mark.usefixtures("started_committee")
def test_secretary_withdraws_in_session(secretary_client, agenda_item):
    assert withdraw_item(secretary_client, agenda_item).json()["status"] == "withdrawn"


@pytest.mark.usefixtures("started_committee")
def test_decided_item_cannot_be_withdrawn(secretary_client, agenda_item):
    decide_item(secretary_client, agenda_item)

    assert read_error(withdraw_item(secretary_client, agenda_item)) == (409, "agenda_item_not_open")


@pytest.mark.parametrize(
    ("index", "order", "expected_indexes"), [(2, 1, [2, 0, 1]), (0, 2, [1, 0, 2]), (0, 10**30, [1, 2, 0])]
)
def test_moving_an_item_renumbers_the_agenda(
    secretary_client, committee, agenda_items, index, order, expected_indexes
):
    expected_ids = [agenda_items[expected_index]["id"] for expected_index in expected_indexes]

    move_item(secretary_client, agenda_items[index], order)

    positions = [(item["order"], item["id"]) for item in list_agenda_items(secretary_client, committee)]
    assert positions == list(enumerate(expected_ids, start=1))


def test_stale_move_conflicts(secretary_client, agenda_items):
    move_item(secretary_client, agenda_items[0], 2)

    assert read_error(move_item(secretary_client, agenda_items[0], 3)) == (409, "version_conflict")


@pytest.mark.parametrize("order", [0, -1, 1.5, "2", None])
def test_invalid_order_gets_a_field_error(secretary_client, agenda_item, order):
    assert list(move_item(secretary_client, agenda_item, order).json()["fieldErrors"]) == ["order"]
