from functools import partial

import pytest

from alcada.accounts.models import Membership
from tests.support.clients import read_error, read_json, update_row
from tests.support.committees import (
    build_timestamp,
    cancel_committee,
    cast_vote,
    close_committee,
    decide_item,
    download_minutes,
    get_agenda_item,
    mark_attendance,
    move_item,
    patch_committee,
    reopen_item,
    send_to_committee,
    start_committee,
    withdraw_item,
)

MEETING_WRITES = [start_committee, cancel_committee, close_committee, partial(patch_committee, minutes="x")]
SECRETARY_ITEM_WRITES = [move_item, decide_item, reopen_item]
# Formatted with an agenda item.
READ_PATHS = ["/sync", "/committees", "/committees/{committeeId}", "/agenda-items/{id}"]
CONFIDENTIAL_TEXT = "The partner is under investigation."


@pytest.fixture(params=["agent_client", "voter_client", "admin_client"])
def non_secretary_client(request):
    return request.getfixturevalue(request.param)


@pytest.fixture(params=["voter_client", "secretary_client", "admin_client", "nonvoting_member_client"])
def non_agent_client(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def deliberations(secretary_client, voter_client, started_committee, agenda_item):
    read_json(cast_vote(voter_client, agenda_item, "reject", comment=CONFIDENTIAL_TEXT))
    read_json(patch_committee(secretary_client, started_committee, minutes=CONFIDENTIAL_TEXT))


def test_only_a_secretary_schedules(non_secretary_client):
    response = non_secretary_client.post("/committees", json={"scheduledAt": build_timestamp(days=1)})

    assert read_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("send_request", MEETING_WRITES)
def test_only_a_secretary_changes_a_meeting(non_secretary_client, committee, send_request):
    assert read_error(send_request(non_secretary_client, committee)) == (403, "permission_denied")


@pytest.mark.parametrize("send_request", SECRETARY_ITEM_WRITES)
def test_only_a_secretary_orders_and_decides_items(non_secretary_client, agenda_item, send_request):
    assert read_error(send_request(non_secretary_client, agenda_item)) == (403, "permission_denied")


def test_only_an_agent_sends_a_lead(non_agent_client, lead):
    assert read_error(send_to_committee(non_agent_client, lead)) == (403, "permission_denied")


def test_member_cannot_withdraw(voter_client, agenda_item):
    assert read_error(withdraw_item(voter_client, agenda_item)) == (403, "permission_denied")


@pytest.mark.usefixtures("deliberations")
@pytest.mark.parametrize("path", READ_PATHS)
def test_committee_roles_read_deliberations(non_agent_client, agenda_item, path):
    assert CONFIDENTIAL_TEXT in non_agent_client.get(path.format_map(agenda_item)).text


@pytest.mark.usefixtures("deliberations")
@pytest.mark.parametrize("path", READ_PATHS)
def test_agent_reads_no_deliberations(agent_client, agenda_item, path):
    response = agent_client.get(path.format_map(agenda_item))

    assert response.status_code == 200
    assert CONFIDENTIAL_TEXT not in response.text
    assert '"choice"' not in response.text


@pytest.mark.usefixtures("deliberations")
def test_agent_reads_the_tally(agent_client, agenda_item):
    assert get_agenda_item(agent_client, agenda_item)["tally"] == {"approve": 0, "reject": 1, "abstain": 0}


@pytest.mark.usefixtures("deliberations")
def test_agent_with_voting_rights_reads_deliberations(database, agent_client):
    update_row(database, Membership, agent_client.user_id, can_vote=True)

    assert CONFIDENTIAL_TEXT in agent_client.get("/sync").text


@pytest.mark.usefixtures("deliberations")
def test_stale_version_gives_an_agent_no_current_record(agent_client, committee, agenda_item):
    responses = [
        patch_committee(agent_client, committee, version=0, minutes="x"),
        move_item(agent_client, agenda_item | {"version": 0}),
    ]

    assert [set(response.json()) for response in responses] == [{"code", "message"}] * 2


def test_attending_agent_cannot_download_the_minutes(secretary_client, agent_client, started_committee):
    mark_attendance(secretary_client, started_committee, agent_client)
    close_committee(secretary_client, started_committee)

    assert read_error(download_minutes(agent_client, started_committee)) == (403, "permission_denied")
