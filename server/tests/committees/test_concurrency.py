from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest

from alcada.committees.frozen_minutes import load_meeting_record
from alcada.core.actor import Role
from tests.support.clients import create_member_client, read_error, read_json
from tests.support.committees import (
    cast_vote,
    close_committee,
    download_minutes,
    get_agenda_item,
    mark_attendance,
    send_to_committee,
)


@pytest.fixture
def voter_clients(app, organization, secretary_client, started_committee):
    clients = [
        create_member_client(app, organization, f"Voter {index}", [Role.MEMBER], can_vote=True)
        for index in range(50)
    ]
    read_json(mark_attendance(secretary_client, started_committee, *clients))
    return clients


def send_concurrently(request_functions):
    barrier = Barrier(len(request_functions))

    def send_request(request_function):
        barrier.wait()
        return request_function()

    with ThreadPoolExecutor(len(request_functions)) as executor:
        return list(executor.map(send_request, request_functions))


def test_simultaneous_votes_give_an_exact_tally(secretary_client, voter_clients, agenda_item):
    choices = ["approve"] * 27 + ["reject"] * 18 + ["abstain"] * 5

    send_concurrently(
        [
            partial(cast_vote, client, agenda_item, choice)
            for client, choice in zip(voter_clients, choices, strict=True)
        ]
    )

    assert get_agenda_item(secretary_client, agenda_item)["tally"] == {
        "approve": 27,
        "reject": 18,
        "abstain": 5,
    }


@pytest.mark.usefixtures("started_committee")
def test_simultaneous_votes_of_one_voter_count_once(voter_client, agenda_item):
    responses = send_concurrently([partial(cast_vote, voter_client, agenda_item)] * 10)

    assert [response.json()["tally"]["approve"] for response in responses] == [1] * 10


def test_vote_racing_the_close_is_in_the_minutes_or_refused(
    database, secretary_client, voter_clients, committee, agenda_item
):
    request_functions = [partial(cast_vote, client, agenda_item) for client in voter_clients]
    request_functions.insert(25, partial(close_committee, secretary_client, committee))

    responses = send_concurrently(request_functions)

    read_json(responses.pop(25))
    with database.begin_read() as db_session:
        [item] = load_meeting_record(db_session, committee["id"]).snapshot.items
    recorded_voter_ids = {vote.user_id for vote in item.votes}
    assert [read_error(response) for response in responses] == [
        (200, None) if client.user_id in recorded_voter_ids else (409, "committee_closed")
        for client in voter_clients
    ]


@pytest.mark.usefixtures("committee")
def test_simultaneous_sends_create_one_item(agent_client, lead):
    responses = send_concurrently([partial(send_to_committee, agent_client, lead)] * 10)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9


def test_simultaneous_downloads_give_identical_minutes(secretary_client, started_committee):
    close_committee(secretary_client, started_committee)

    responses = send_concurrently([partial(download_minutes, secretary_client, started_committee)] * 8)

    [content] = {response.content for response in responses}
    assert content.startswith(b"%PDF")
