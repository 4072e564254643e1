from functools import partial
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from alcada.committees import closing
from alcada.committees.models import FrozenMinutes
from tests.support.clients import read_error, read_json
from tests.support.committees import (
    add_attachment,
    cancel_committee,
    cast_vote,
    close_committee,
    decide_item,
    get_agenda_item,
    get_item_lead,
    list_agenda_items,
    mark_attendance,
    move_item,
    patch_committee,
    reopen_item,
    schedule_committee,
    send_to_committee,
    start_committee,
    withdraw_item,
)
from tests.support.leads import patch_lead

pytestmark = pytest.mark.usefixtures("started_committee")


def test_close_postpones_open_items(secretary_client, committee, agenda_item):
    close_committee(secretary_client, committee)

    record = get_agenda_item(secretary_client, agenda_item)
    assert (record["status"], record["decision"]) == ("decided", "postponed")


def test_postponed_lead_gets_an_item_without_votes_in_the_next_meeting(
    secretary_client, voter_client, committee, agenda_item
):
    next_committee = schedule_committee(secretary_client)
    cast_vote(voter_client, agenda_item)

    close_committee(secretary_client, committee)

    [new_item] = list_agenda_items(secretary_client, next_committee)
    expected_fields = {"leadId": agenda_item["leadId"], "status": "open", "votes": [], "frozenAt": None}
    assert new_item.items() >= expected_fields.items()


def test_withdrawing_a_carried_over_item_restores_the_original_stage(secretary_client, committee):
    next_committee = schedule_committee(secretary_client)
    close_committee(secretary_client, committee)
    [new_item] = list_agenda_items(secretary_client, next_committee)

    withdraw_item(secretary_client, new_item)

    assert get_item_lead(secretary_client, new_item)["stage"] == "proposal"


def test_postponed_lead_returns_to_its_stage_without_a_next_meeting(secretary_client, committee, agenda_item):
    close_committee(secretary_client, committee)

    lead = get_item_lead(secretary_client, agenda_item)
    assert (lead["stage"], lead["isLocked"]) == ("proposal", False)


@pytest.mark.parametrize("resolve_item", [decide_item, withdraw_item])
def test_resolved_item_is_not_carried_over(secretary_client, committee, agenda_item, resolve_item):
    next_committee = schedule_committee(secretary_client)
    resolve_item(secretary_client, agenda_item)

    read_json(close_committee(secretary_client, committee))

    assert list_agenda_items(secretary_client, next_committee) == []


def test_close_unlocks_a_decided_lead(secretary_client, agent_client, committee, agenda_item):
    decide_item(secretary_client, agenda_item)
    close_committee(secretary_client, committee)

    response = patch_lead(agent_client, get_item_lead(agent_client, agenda_item), stage="client")

    assert response.json()["stage"] == "client"


@pytest.mark.parametrize("decision", ["approved", "rejected", "postponed"])
def test_document_number_stays_locked(secretary_client, agent_client, committee, agenda_item, decision):
    decide_item(secretary_client, agenda_item, decision, reason="Leverage.")
    close_committee(secretary_client, committee)

    response = patch_lead(
        agent_client, get_item_lead(agent_client, agenda_item), documentNumber="11222333000181"
    )

    assert read_error(response) == (409, "document_number_locked")


def test_rejection_binds_the_owner_after_a_later_postponement(
    secretary_client, agent_client, committee, lead, agenda_item
):
    decide_item(secretary_client, agenda_item, "rejected", reason="Leverage.")
    close_committee(secretary_client, committee)
    next_committee = schedule_committee(secretary_client)
    read_json(send_to_committee(agent_client, lead))
    start_committee(secretary_client, next_committee)
    close_committee(secretary_client, next_committee)

    response = patch_lead(agent_client, get_item_lead(agent_client, agenda_item), stage="won")

    assert read_error(response) == (409, "lead_rejected")


def test_failed_close_changes_nothing(monkeypatch, secretary_client, committee):
    monkeypatch.setattr(closing, "freeze_minutes", Mock(side_effect=OSError("disk full")))
    expected_page = secretary_client.get("/sync").json()

    with pytest.raises(OSError, match="disk full"):
        close_committee(secretary_client, committee)

    assert secretary_client.get("/sync").json() == expected_page


def test_stored_upload_is_not_left_pending(database, secretary_client, committee):
    stored_id, pending_id = add_attachment(database, committee), str(uuid4())

    response = close_committee(secretary_client, committee, pendingMediaIds=[stored_id, pending_id])

    assert response.json()["pendingMediaIds"] == [pending_id]


@pytest.mark.parametrize(
    "send_request",
    [
        start_committee,
        cancel_committee,
        close_committee,
        mark_attendance,
        partial(patch_committee, minutes="Added later."),
        partial(patch_committee, scheduledAt="2090-05-06T13:00:00Z"),
    ],
)
def test_closed_meeting_refuses_writes(secretary_client, committee, send_request):
    closed_committee = close_committee(secretary_client, committee).json()

    assert read_error(send_request(secretary_client, closed_committee)) == (409, "committee_closed")


@pytest.mark.parametrize("send_request", [move_item, withdraw_item, decide_item, reopen_item])
def test_item_of_a_closed_meeting_refuses_writes(secretary_client, committee, agenda_item, send_request):
    close_committee(secretary_client, committee)

    assert read_error(send_request(secretary_client, agenda_item)) == (409, "committee_closed")


def test_closed_meeting_refuses_votes(secretary_client, voter_client, committee, agenda_item):
    close_committee(secretary_client, committee)

    assert read_error(cast_vote(voter_client, agenda_item)) == (409, "committee_closed")


@pytest.mark.parametrize("statement", [update(FrozenMinutes).values(snapshot={}), delete(FrozenMinutes)])
def test_database_refuses_changes_to_the_frozen_record(database, secretary_client, committee, statement):
    close_committee(secretary_client, committee)

    with pytest.raises(IntegrityError, match="immutable"), database.begin_write() as db_session:
        db_session.execute(statement)
