from uuid import uuid4

import pytest

from tests.support.clients import read_error, read_json
from tests.support.committees import (
    build_timestamp,
    cancel_committee,
    cast_vote,
    close_committee,
    decide_item,
    mark_attendance,
    patch_committee,
    schedule_committee,
    start_committee,
    withdraw_item,
)


def test_scheduled_meeting_is_synced(voter_client, committee):
    assert voter_client.get("/sync").json()["committees"] == [committee]


@pytest.mark.parametrize(
    "scheduled_at", [None, "", "tomorrow", "2030-05-06T10:00:00", "9999-01-01T00:00:00Z"]
)
def test_invalid_time_gets_a_field_error(secretary_client, scheduled_at):
    response = secretary_client.post("/committees", json={"scheduledAt": scheduled_at})

    assert list(response.json()["fieldErrors"]) == ["scheduledAt"]


def test_pages_list_meetings_in_chronological_order(secretary_client):
    third_meeting, first_meeting, second_meeting = [
        schedule_committee(secretary_client, build_timestamp(days=days)) for days in (3, 1, 2)
    ]

    first_page = secretary_client.get("/committees", params={"limit": 2}).json()
    last_page = secretary_client.get("/committees", params={"cursor": first_page["nextCursor"]}).json()

    assert (first_page["items"], last_page["items"]) == ([first_meeting, second_meeting], [third_meeting])


def test_secretary_reschedules_a_meeting(secretary_client, committee):
    response = patch_committee(secretary_client, committee, scheduledAt="2090-05-06T10:00:00-03:00")

    assert response.json()["scheduledAt"] == "2090-05-06T13:00:00Z"


def test_started_meeting_cannot_be_rescheduled(secretary_client, started_committee):
    response = patch_committee(secretary_client, started_committee, scheduledAt=build_timestamp(days=9))

    assert read_error(response) == (409, "committee_already_started")


def test_start_puts_the_meeting_in_session(secretary_client, committee):
    assert start_committee(secretary_client, committee).json()["status"] == "in_session"


@pytest.mark.parametrize("send_request", [start_committee, cancel_committee])
def test_started_meeting_cannot_be_started_or_cancelled(secretary_client, started_committee, send_request):
    assert read_error(send_request(secretary_client, started_committee)) == (409, "committee_already_started")


def test_vote_waits_for_the_start(secretary_client, voter_client, committee, agenda_item):
    mark_attendance(secretary_client, committee, voter_client)

    assert read_error(cast_vote(voter_client, agenda_item)) == (409, "committee_not_started")


def test_decision_waits_for_the_start(secretary_client, agenda_item):
    assert read_error(decide_item(secretary_client, agenda_item)) == (409, "committee_not_started")


def test_close_waits_for_the_start(secretary_client, committee):
    assert read_error(close_committee(secretary_client, committee)) == (409, "committee_not_started")


@pytest.mark.usefixtures("agenda_item")
def test_meeting_with_an_open_item_cannot_be_cancelled(secretary_client, committee):
    assert read_error(cancel_committee(secretary_client, committee)) == (409, "committee_has_open_items")


def test_meeting_with_only_withdrawn_items_can_be_cancelled(secretary_client, committee, agenda_item):
    withdraw_item(secretary_client, agenda_item)

    record = cancel_committee(secretary_client, committee).json()

    assert record["cancelledAt"] is not None
    assert (record["status"], record["closedAt"]) == ("closed", None)


def test_minutes_are_stored_as_typed(secretary_client, committee):
    assert (
        patch_committee(secretary_client, committee, minutes=" Opened.\n\n").json()["minutes"]
        == " Opened.\n\n"
    )


def test_attendance_and_votes_do_not_conflict_with_the_minutes(
    secretary_client, voter_client, started_committee, agenda_item
):
    read_json(mark_attendance(secretary_client, started_committee, voter_client))
    read_json(cast_vote(voter_client, agenda_item))

    record = patch_committee(secretary_client, started_committee, minutes="Opened.").json()

    assert (record["minutes"], record["attendeeIds"]) == ("Opened.", [voter_client.user_id])


def test_stale_minutes_conflict_and_return_the_stored_text(secretary_client, committee):
    patch_committee(secretary_client, committee, minutes="First draft.")

    response = patch_committee(secretary_client, committee, minutes="Second draft.")

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["currentRecord"]["minutes"] == "First draft."


def test_repeated_update_is_not_a_conflict(secretary_client, committee):
    expected_record = patch_committee(secretary_client, committee, minutes="Opened.").json()

    assert patch_committee(secretary_client, committee, minutes="Opened.").json() == expected_record


def test_version_ahead_of_the_server_conflicts(secretary_client, committee):
    response = patch_committee(secretary_client, committee, version=99, minutes="Opened.")

    assert read_error(response) == (409, "version_conflict")


@pytest.mark.parametrize(
    "field_values",
    [
        {"minutes": None},
        {"minutes": "x" * 100_001},
        {"scheduledAt": None},
        {"attendeeIds": None},
        {"attendeeIds": [str(uuid4())]},
    ],
)
def test_invalid_update_gets_a_field_error(secretary_client, committee, field_values):
    response = patch_committee(secretary_client, committee, **field_values)

    assert response.json()["fieldErrors"].keys() == field_values.keys()
